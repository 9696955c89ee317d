import { statsRoutes } from './routes.js';

export default { routes: [statsRoutes] };
