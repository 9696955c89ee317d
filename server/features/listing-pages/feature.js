import { listingPageRoutes, myListingRoutes } from './routes.js';

export default { routes: [listingPageRoutes, myListingRoutes] };
