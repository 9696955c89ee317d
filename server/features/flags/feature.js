import { keepFingerprint, ownFingerprints } from './pictures.js';
import { forgetLowPrice, forgetLowPrices, judgeEditedPrice, judgePrice } from './prices.js';

export default {
  belongings: [ownFingerprints],
  on: {
    photoStored: keepFingerprint,
    listingSubmitted: judgePrice,
    listingEdited: judgeEditedPrice,
    listingDeleted: forgetLowPrice,
    accountDeleted: (services, { user }) => forgetLowPrices(services, user),
  },
};
