import { ownerCardRoutes } from './routes.js';

export default { routes: [ownerCardRoutes] };
