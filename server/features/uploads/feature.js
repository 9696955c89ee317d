import { photoRoutes, uploadRoutes } from './routes.js';

export default { routes: [uploadRoutes, photoRoutes] };
