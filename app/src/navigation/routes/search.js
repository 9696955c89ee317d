import { ChoosePlacesScreen } from '../../screens/search/ChoosePlacesScreen';
import { SearchBoxScreen } from '../../screens/search/SearchBoxScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';

export const searchRoutes = [
  { name: 'Search', component: SearchScreen, path: 'search', tab: { icon: 'search' } },
  { name: 'ChooseLocality', component: SearchBoxScreen, path: 'locality' },
  { name: 'ChoosePlaces', component: ChoosePlacesScreen, path: 'near' },
];
