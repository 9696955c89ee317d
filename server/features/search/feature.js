import { alternativeRoutes } from './alternative-routes.js';
import { takeOutOfSearch } from './departures.js';
import { searchRoutes } from './routes.js';

export default {
  routes: [searchRoutes, alternativeRoutes],
  on: { accountDeleted: takeOutOfSearch },
};
