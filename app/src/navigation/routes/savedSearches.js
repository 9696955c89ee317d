import { SavedSearchesScreen } from '../../screens/saved-searches/SavedSearchesScreen';

export const savedSearchesRoutes = [
  { name: 'SavedSearches', component: SavedSearchesScreen, path: 'saved-searches' },
];
