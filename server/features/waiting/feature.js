import { waitingRoutes } from './routes.js';

export default { routes: [waitingRoutes] };
