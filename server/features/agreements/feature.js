import { countAgreementQueue } from './queue.js';
import { eraseRequests } from './requests.js';
import { agreementRoutes } from './routes.js';
import { staffAgreementRoutes } from './staff-routes.js';

export default {
  routes: [agreementRoutes, staffAgreementRoutes],
  queues: { agreements: countAgreementQueue },
  on: { accountDeleted: eraseRequests },
};
