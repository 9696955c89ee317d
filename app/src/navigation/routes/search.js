import { deferred } from '../deferred';

export const searchRoutes = [
  {
    name: 'Search',
    component: deferred('SearchScreen'),
    path: 'search',
    audience: 'guest',
    tab: { icon: 'search' },
  },
  {
    name: 'ChooseLocality',
    component: deferred('SearchBoxScreen'),
    path: 'locality',
    audience: 'guest',
  },
  { name: 'ChoosePlaces', component: deferred('ChoosePlacesScreen'), path: 'near' },
];
