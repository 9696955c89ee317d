import { ChooseLocalityScreen } from '../../screens/search/ChooseLocalityScreen';
import { ChoosePlacesScreen } from '../../screens/search/ChoosePlacesScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';

export const searchRoutes = [
  { name: 'Search', component: SearchScreen, path: 'search', tab: { icon: 'search' } },
  { name: 'ChooseLocality', component: ChooseLocalityScreen, path: 'locality' },
  { name: 'ChoosePlaces', component: ChoosePlacesScreen, path: 'near' },
];
