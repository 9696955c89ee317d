import { posterRoutes } from './routes.js';

export default { routes: [posterRoutes] };
