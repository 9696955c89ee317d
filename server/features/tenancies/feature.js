import { MINUTE } from '#domain/basics/time.js';
import { actionRoutes } from './action-routes.js';
import { followAgreement } from './agreement-terms.js';
import { markRent, releaseRent, reserveRent, unmarkRent } from './card-rent.js';
import { leaveTenancies } from './departures.js';
import { ledgerRoutes, receiptRoutes, statementRoutes } from './document-routes.js';
import { readdressInvitations } from './invitees.js';
import {
  tellTenantsOfChange,
  tellTenantsOfReadyAccount,
  tellTenantsOfRemovedUpiId,
} from './new-account.js';
import { sendRentReminders } from './reminders.js';
import { dropLapsedOffers } from './renewals.js';
import { readingRoutes, startingRoutes } from './routes.js';
import { renewSummaries } from './summaries.js';

export default {
  routes: [
    startingRoutes,
    readingRoutes,
    actionRoutes,
    receiptRoutes,
    ledgerRoutes,
    statementRoutes,
  ],
  sweeps: [
    { name: 'send rent reminders', everyMs: MINUTE, run: sendRentReminders },
    { name: 'drop lapsed renewals', everyMs: MINUTE, run: dropLapsedOffers },
    { name: 'summarise rent books', everyMs: MINUTE, run: renewSummaries },
  ],
  on: {
    agreementCorrected: followAgreement,
    paymentStarting: reserveRent,
    paymentSettled: markRent,
    paymentFailed: releaseRent,
    paymentRefunded: unmarkRent,
    changeUpdated: tellTenantsOfChange,
    payoutAccountReady: tellTenantsOfReadyAccount,
    upiIdRemoved: tellTenantsOfRemovedUpiId,
    accountDeleted: leaveTenancies,
    numberChanged: readdressInvitations,
  },
};
