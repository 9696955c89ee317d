import { clearListingsOfAccount } from './closing.js';
import { listingRoutes, myListingRoutes } from './routes.js';

export default {
  routes: [listingRoutes, myListingRoutes],
  on: { accountDeleted: clearListingsOfAccount },
};
