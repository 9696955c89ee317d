import { ListingDetailScreen } from '../../screens/detail/ListingDetailScreen';

export const detailRoutes = [
  { name: 'ListingDetail', component: ListingDetailScreen, path: 'listings/:id' },
];
