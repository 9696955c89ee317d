import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useMembersOnly } from '../../hooks/useErrand';
import {
  selectEnquiryId,
  useOpenEnquiryMutation,
  useRevealPhoneMutation,
} from '../../redux/api/enquiriesApi';
import { withToast } from '../../services/toasts';
import { Button } from '../kit';
import { useContactFromPage } from './useContactFromPage';

/** Opens the enquiry, reveals the owner's number and hands both to `onContacted`. After that it leads to the thread. */
export function ContactOwnerButton({ listing, onContacted }) {
  const navigation = useNavigation();
  const enquiryId = useSelector((state) => selectEnquiryId(state, listing.id));
  const [openEnquiry, opening] = useOpenEnquiryMutation();
  const [revealPhone, revealing] = useRevealPhoneMutation();
  const showThread = ({ id }) => navigation.navigate('Thread', { id });

  async function contactOwner() {
    const enquiry = await withToast(openEnquiry({ listingId: listing.id }));
    if (!enquiry) return;
    if (enquiry.status === 'closed') showThread(enquiry);
    else onContacted({ enquiry, reveal: await revealPhone(listing.id) });
  }

  const askOwner = useMembersOnly('contact', contactOwner, listing.id);
  useContactFromPage(listing.id, askOwner);

  const isBusy = opening.isLoading || revealing.isLoading;
  if (enquiryId && !isBusy)
    return <Button title="Open conversation" onPress={() => showThread({ id: enquiryId })} />;
  return <Button title="Contact owner" writes isBusy={isBusy} onPress={askOwner} />;
}
