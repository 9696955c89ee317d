import { deferred } from '../deferred';

export const listingsRoutes = [
  { name: 'MyListings', component: deferred('MyListingsScreen'), path: 'my-listings' },
  {
    name: 'ListingStats',
    component: deferred('ListingStatsScreen'),
    path: 'my-listings/:id/stats',
  },
  { name: 'Deal', component: deferred('DealScreen'), path: 'deals/:id' },
  {
    name: 'ListingPapers',
    component: deferred('ListingPapersScreen'),
    path: 'my-listings/:id/papers',
  },
  {
    name: 'ReviewListing',
    component: deferred('ReviewListingScreen'),
    path: 'staff/listings/:id',
    audience: 'staff',
  },
];
