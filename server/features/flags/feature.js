import { forgetFingerprints, keepFingerprint } from './photos.js';
import { forgetLowPrice, forgetLowPrices, judgeEditedPrice, judgePrice } from './prices.js';

async function accountDeleted(services, { user }) {
  await forgetFingerprints(services, user);
  await forgetLowPrices(services, user);
}

export default {
  on: {
    photoStored: keepFingerprint,
    listingSubmitted: judgePrice,
    listingEdited: judgeEditedPrice,
    listingDeleted: forgetLowPrice,
    accountDeleted,
  },
};
