import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useMembersOnly } from '../../hooks/useErrand';
import {
  selectEnquiryId,
  useOpenEnquiryMutation,
  useRevealPhoneMutation,
} from '../../redux/api/enquiriesApi';
import { withToast } from '../../services/toasts';
import { Button } from '../kit';
import { ContactSheet } from './ContactSheet';
import { useContactFromPage } from './useContactFromPage';

/** Opens the enquiry, reveals the owner's number and offers to call. After that it leads to the thread. */
export function ContactOwnerButton({ listing }) {
  const navigation = useNavigation();
  const enquiryId = useSelector((state) => selectEnquiryId(state, listing.id));
  const [openEnquiry, opening] = useOpenEnquiryMutation();
  const [revealPhone, revealing] = useRevealPhoneMutation();
  const [contact, setContact] = useState({ isOpen: false });

  const close = () => setContact((shown) => ({ ...shown, isOpen: false }));

  function showThread({ id }) {
    close();
    navigation.navigate('Thread', { id });
  }

  async function contactOwner() {
    const enquiry = await withToast(openEnquiry({ listingId: listing.id }));
    if (!enquiry) return;
    if (enquiry.status === 'closed') showThread(enquiry);
    else setContact({ isOpen: true, enquiry, reveal: await revealPhone(listing.id) });
  }

  const askOwner = useMembersOnly('contact', contactOwner, listing.id);
  useContactFromPage(listing.id, askOwner);

  const isBusy = opening.isLoading || revealing.isLoading;
  return (
    <>
      {enquiryId && !isBusy ? (
        <Button title="Open conversation" onPress={() => showThread({ id: enquiryId })} />
      ) : (
        <Button title="Contact owner" writes isBusy={isBusy} onPress={askOwner} />
      )}
      <ContactSheet {...contact} onClose={close} onMessage={() => showThread(contact.enquiry)} />
    </>
  );
}
