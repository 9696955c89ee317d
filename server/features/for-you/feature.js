import { forYouRoutes } from './routes.js';

export default { routes: [forYouRoutes] };
