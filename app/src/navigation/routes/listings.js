import { MyListingsScreen } from '../../screens/listings/MyListingsScreen';
import { ReviewListingScreen } from '../../screens/listings/ReviewListingScreen';

export const listingsRoutes = [
  { name: 'MyListings', component: MyListingsScreen, path: 'my-listings' },
  {
    name: 'ReviewListing',
    component: ReviewListingScreen,
    path: 'staff/listings/:id',
    audience: 'staff',
  },
];
