import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useOpenEnquiryMutation, useRevealPhoneMutation } from '../../redux/api/enquiriesApi';
import { withToast } from '../../services/toasts';
import { Button } from '../kit';
import { ContactSheet } from './ContactSheet';

/** Opens the enquiry, reveals the owner's number and offers to call. Also takes Button's props. */
export function ContactOwnerButton({ listing, ...buttonProps }) {
  const navigation = useNavigation();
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

  return (
    <>
      <Button
        title="Contact owner"
        writes
        isBusy={opening.isLoading || revealing.isLoading}
        onPress={contactOwner}
        {...buttonProps}
      />
      <ContactSheet {...contact} onClose={close} onMessage={() => showThread(contact.enquiry)} />
    </>
  );
}
