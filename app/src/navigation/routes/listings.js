import { deferred } from '../deferred';

export const listingsRoutes = [
  { name: 'MyListings', component: deferred('MyListingsScreen'), path: 'my-listings' },
  {
    name: 'ReviewListing',
    component: deferred('ReviewListingScreen'),
    path: 'staff/listings/:id',
    audience: 'staff',
  },
];
