import { deferred } from '../deferred';

export const searchRoutes = [
  { name: 'Search', component: deferred('SearchScreen'), path: 'search', tab: { icon: 'search' } },
  { name: 'ChooseLocality', component: deferred('SearchBoxScreen'), path: 'locality' },
  { name: 'ChoosePlaces', component: deferred('ChoosePlacesScreen'), path: 'near' },
];
