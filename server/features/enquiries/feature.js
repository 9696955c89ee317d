import { contactRoutes } from './contact-routes.js';
import { messageRoutes } from './message-routes.js';
import { proposalRoutes } from './proposal-routes.js';
import { accountDeleted, listingApproved, listingsClosed, listingDeleted } from './reactions.js';
import { enquiryRoutes } from './routes.js';

export default {
  routes: [contactRoutes, enquiryRoutes, messageRoutes, proposalRoutes],
  on: { accountDeleted, listingApproved, listingsClosed, listingDeleted },
};
