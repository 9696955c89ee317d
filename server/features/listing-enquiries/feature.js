import { listingEnquiryRoutes } from './routes.js';

export default { routes: [listingEnquiryRoutes] };
