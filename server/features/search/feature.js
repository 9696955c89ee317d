import { takeOutOfSearch } from './departures.js';
import { searchRoutes } from './routes.js';

export default { routes: [searchRoutes], on: { accountDeleted: takeOutOfSearch } };
