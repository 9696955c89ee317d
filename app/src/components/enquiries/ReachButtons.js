import { listingName } from '#domain/listings/wording.js';
import { call } from '../../services/calls';
import { chatOnWhatsApp } from '../../services/otherApps';
import { Button, ButtonRow } from '../kit';

const greeting = (listing) => `Hello, I saw your listing on Chaabi: ${listingName(listing)}.`;

/** The ways to reach an owner whose number has been revealed. */
export function ReachButtons({ phoneE164, listing }) {
  return (
    <ButtonRow>
      <Button icon="phone" title="Call" className="grow" onPress={() => call(phoneE164)} />
      <Button
        kind="secondary"
        icon="whatsapp"
        title="WhatsApp"
        className="grow"
        onPress={() => chatOnWhatsApp(phoneE164, greeting(listing))}
      />
    </ButtonRow>
  );
}
