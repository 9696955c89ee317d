import { noticeKinds, pageOf } from './entries.js';

export const AGREEMENT_NOTICES = noticeKinds(
  { topic: 'services', opens: pageOf('Agreement', 'agreementId') },
  {
    agreement_drafting: {
      title: 'We are drafting your agreement',
      body: 'We will tell you as soon as it is ready.',
    },
    agreement_corrected: {
      title: "We updated your agreement's details",
      body: 'Open the request to check them.',
    },
    agreement_delivered: {
      title: 'Your agreement is ready',
      body: 'Next: stamp, sign and register.',
      sms: 'Your agreement is ready. Next: stamp, sign and register.',
    },
    agreement_replaced: {
      title: 'Your agreement has been corrected',
      body: 'Use the new PDF in place of the earlier one.',
      sms: 'Your agreement has been corrected. Use the new PDF in place of the earlier one.',
    },
    agreement_cancelled: {
      title: 'We could not prepare your agreement',
      body: 'Open the request to see why.',
    },
  },
);
