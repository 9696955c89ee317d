import { queueRoutes } from './queues.js';

export default { routes: [queueRoutes] };
