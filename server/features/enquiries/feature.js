import { MINUTE } from '#domain/basics/time.js';
import { belongings, forgetAccount } from './belongings.js';
import { remindAndLapseVisits } from './coming-visits.js';
import { contactRoutes } from './contact-routes.js';
import { introductionRoutes } from './introduction-routes.js';
import { messageRoutes } from './message-routes.js';
import { proposalRoutes } from './proposal-routes.js';
import { listingApproved, listingsClosed, listingDeleted } from './reactions.js';
import { enquiryRoutes } from './routes.js';
import { waiting } from './waiting.js';

export default {
  routes: [contactRoutes, enquiryRoutes, introductionRoutes, messageRoutes, proposalRoutes],
  sweeps: [{ name: 'remind of and lapse visits', everyMs: MINUTE, run: remindAndLapseVisits }],
  waiting,
  belongings,
  on: { accountDeleted: forgetAccount, listingApproved, listingsClosed, listingDeleted },
};
