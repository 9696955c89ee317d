import { useState } from 'react';
import { formatPhone } from '#domain/accounts/accounts.js';
import { useRevealPhoneMutation } from '../../redux/api/enquiriesApi';
import { withToast } from '../../services/toasts';
import { IconButton, Sheet, Text } from '../kit';
import { ReachButtons } from './ReachButtons';
import { partyName } from './threadText';

/** Shows the owner's number with the ways to use it, revealing it first if need be. */
export function CallButton({ enquiry: { listing, otherParty, ownerPhoneE164 } }) {
  const [revealPhone, { isLoading, data: revealed }] = useRevealPhoneMutation();
  const [isOpen, setIsOpen] = useState(false);
  const phoneE164 = ownerPhoneE164 ?? revealed?.phoneE164;

  async function showNumber() {
    if (ownerPhoneE164 || (await withToast(revealPhone(listing.id)))) setIsOpen(true);
  }

  return (
    <>
      <IconButton
        icon="phone"
        label="Call owner"
        writes={!ownerPhoneE164}
        disabled={isLoading}
        onPress={showNumber}
      />
      {phoneE164 && (
        <Sheet title={partyName(otherParty)} isOpen={isOpen} onClose={() => setIsOpen(false)}>
          <Text variant="section" selectable>
            {formatPhone(phoneE164)}
          </Text>
          <ReachButtons {...{ phoneE164, listing }} />
        </Sheet>
      )}
    </>
  );
}
