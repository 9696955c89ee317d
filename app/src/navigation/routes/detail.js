import { deferred } from '../deferred';

export const detailRoutes = [
  {
    name: 'ListingDetail',
    component: deferred('ListingDetailScreen'),
    path: 'listings/:id',
    audience: 'guest',
  },
];
