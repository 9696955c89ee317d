import { startPayingAfterWait } from './payout-changes.js';
import { payoutAccountRoutes } from './payout-routes.js';
import { payeeRoutes } from './routes.js';
import { keepPaidPayee } from './saved-payees.js';

// A deleted account's payees go with its payments: see ../payments/retention.js.
export default {
  routes: [payeeRoutes, payoutAccountRoutes],
  afterWait: { payout_account: startPayingAfterWait },
  on: { paymentStarting: keepPaidPayee },
};
