import { SECOND } from '#domain/basics/time.js';
import {
  finishAlerts,
  finishAlertsTo,
  forgetAlertsOf,
  forgetAlertsTo,
  startAlerts,
} from './alerts.js';
import { savedSearchRoutes } from './routes.js';
import { removeSearchesOf } from './searches.js';

export default {
  routes: [savedSearchRoutes],
  sweeps: [{ name: 'finish saved-search alerts', everyMs: SECOND, run: finishAlerts }],
  on: {
    listingApproved: (services, { listing, isFirst }) =>
      isFirst && startAlerts(services, [listing.id]),
    inboxOpening: (services, { user }) => finishAlertsTo(services, user),
    listingDeleted: (services, { listing }) => forgetAlertsOf(services, listing),
    async accountDeleted(services, { user }) {
      await removeSearchesOf(services, user);
      await forgetAlertsTo(services, user);
    },
  },
};
