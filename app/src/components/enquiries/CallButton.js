import { formatPhone } from '#domain/accounts/accounts.js';
import { useRevealPhoneMutation } from '../../redux/api/enquiriesApi';
import { call } from '../../services/calls';
import { withToast } from '../../services/toasts';
import { IconButton, useConfirm } from '../kit';
import { partyName } from './threadText';

/** Shows the owner's number and offers to call it, revealing it first if need be. */
export function CallButton({ enquiry: { listingId, otherParty, ownerPhoneE164 } }) {
  const confirm = useConfirm();
  const [revealPhone, { isLoading }] = useRevealPhoneMutation();

  async function offerCall() {
    const phone = ownerPhoneE164 ?? (await withToast(revealPhone(listingId)))?.phoneE164;
    if (!phone) return;
    const question = {
      title: partyName(otherParty),
      message: formatPhone(phone),
      confirmTitle: 'Call',
    };
    if (await confirm(question)) call(phone);
  }

  return (
    <IconButton
      icon="phone"
      label="Call owner"
      writes={!ownerPhoneE164}
      disabled={isLoading}
      onPress={offerCall}
    />
  );
}
