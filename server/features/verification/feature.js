import { countWaitingListings } from './queue.js';
import { verificationRoutes } from './routes.js';

export default { routes: [verificationRoutes], queues: { listings: countWaitingListings } };
