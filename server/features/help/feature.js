import { HOUR } from '#domain/basics/time.js';
import { countWaiting } from './desk.js';
import { closeQuietRequests, dropOldRequests, requestsOfAccount } from './retention.js';
import { helpRoutes } from './routes.js';
import { staffHelpRoutes } from './staff-routes.js';

export default {
  routes: [helpRoutes, staffHelpRoutes],
  queues: { help: countWaiting },
  sweeps: [
    { name: 'close answered requests for help', everyMs: HOUR, run: closeQuietRequests },
    { name: 'drop old requests for help', everyMs: HOUR, run: dropOldRequests },
  ],
  belongings: [requestsOfAccount],
};
