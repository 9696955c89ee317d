import { lookUpRoutes } from './routes.js';

export default { routes: [lookUpRoutes] };
