import { MINUTE } from '#domain/basics/time.js';
import { actionRoutes } from './action-routes.js';
import { markRent, releaseRent, reserveRent, unmarkRent } from './card-rent.js';
import { leaveTenancies } from './departures.js';
import { documentRoutes } from './document-routes.js';
import { readdressInvitations } from './invitations.js';
import {
  tellTenantsOfChange,
  tellTenantsOfReadyAccount,
  tellTenantsOfRemovedUpiId,
} from './new-account.js';
import { sendRentReminders } from './reminders.js';
import { readingRoutes, startingRoutes } from './routes.js';

export default {
  routes: [startingRoutes, readingRoutes, actionRoutes, documentRoutes],
  sweeps: [{ name: 'send rent reminders', everyMs: MINUTE, run: sendRentReminders }],
  on: {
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
