import { deferred } from '../deferred';

export const savedSearchesRoutes = [
  { name: 'SavedSearches', component: deferred('SavedSearchesScreen'), path: 'saved-searches' },
];
