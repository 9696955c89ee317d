import { openWebRoutes } from './routes.js';

export default { routes: [openWebRoutes] };
