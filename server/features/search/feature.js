import { searchRoutes } from './routes.js';

export default { routes: [searchRoutes] };
