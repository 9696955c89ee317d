import { payeeRoutes, payoutAccountRoutes } from './routes.js';
import { keepPaidPayee } from './saved-payees.js';

// A deleted account's payees go with its payments: see ../payments/retention.js.
export default {
  routes: [payeeRoutes, payoutAccountRoutes],
  on: { paymentStarting: keepPaidPayee },
};
