import { deferred } from '../deferred';

export const postingRoutes = [
  { name: 'PostListing', component: deferred('PostListingScreen'), path: 'post' },
];
