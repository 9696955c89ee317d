import { forgetReporter, reportEditedText } from './filing.js';
import { keepOpenAccusations, noteSuccessor } from './leavers.js';
import { penaltyRoutes } from './penalty-routes.js';
import { countReports } from './queue.js';
import { reportQueueRoutes, reportingRoutes, suspensionRoutes } from './routes.js';
import { forgetSuspendedAccount, keepOutOfSearch } from './suspensions.js';
import { refuseWhileReported, releaseApproved } from './withholding.js';

async function listingApproved(services, event) {
  await keepOutOfSearch(services, event);
  await releaseApproved(services, event);
}

async function listingReopened(services, event) {
  await keepOutOfSearch(services, event);
  await refuseWhileReported(services, event);
}

async function accountDeleted(services, { user }) {
  await forgetReporter(services, user);
  await forgetSuspendedAccount(services, user);
}

export default {
  routes: [reportingRoutes, reportQueueRoutes, penaltyRoutes, suspensionRoutes],
  queues: { reports: countReports },
  on: {
    listingEdited: reportEditedText,
    listingApproved,
    listingReopened,
    accountDeleting: keepOpenAccusations,
    accountDeleted,
    signedIn: noteSuccessor,
    numberChanged: noteSuccessor,
  },
};
