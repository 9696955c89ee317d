import { payRoutes } from './routes.js';

export default { routes: [payRoutes] };
