import { staffLogRoutes } from './routes.js';

export default { routes: [staffLogRoutes] };
