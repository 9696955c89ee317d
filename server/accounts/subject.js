import { profileRoutes } from './routes.js';

export default { routes: [profileRoutes] };
