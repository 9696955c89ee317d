import { providerRoutes } from './routes.js';

export default { routes: [providerRoutes] };
