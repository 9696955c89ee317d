import { downloadRoutes } from './routes.js';

export default { routes: [downloadRoutes] };
