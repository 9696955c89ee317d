import { deferred } from '../deferred';

export const enquiriesRoutes = [
  {
    name: 'Enquiries',
    component: deferred('EnquiriesScreen'),
    path: 'enquiries',
    tab: { icon: 'message-circle', Badge: deferred('EnquiriesBadge') },
  },
  { name: 'Thread', component: deferred('ThreadScreen'), path: 'enquiries/:id' },
  {
    name: 'ListingEnquiries',
    component: deferred('ListingEnquiriesScreen'),
    path: 'listings/:id/enquiries',
  },
];
