import { forgetReports, reportEditedText } from './filing.js';
import { countReports } from './queue.js';
import { reportQueueRoutes, reportingRoutes, suspensionRoutes } from './routes.js';
import { forgetSuspendedAccount, keepOutOfSearch } from './suspensions.js';

async function accountDeleted(services, { user }) {
  await forgetReports(services, user);
  await forgetSuspendedAccount(services, user);
}

export default {
  routes: [reportingRoutes, reportQueueRoutes, suspensionRoutes],
  queues: { reports: countReports },
  on: {
    listingEdited: reportEditedText,
    listingApproved: keepOutOfSearch,
    listingReopened: keepOutOfSearch,
    accountDeleted,
  },
};
