import { startPayingAfterWait } from './payout-changes.js';
import { payoutAccountRoutes } from './payout-routes.js';
import { payeeRoutes } from './routes.js';
import { keepPaidPayee } from './saved-payees.js';
import { forgetUpiIds, startShowingAfterWait } from './upi-ids.js';
import { upiIdRoutes } from './upi-routes.js';

// A deleted account's payees go with its payments: see ../payments/retention.js.
export default {
  routes: [payeeRoutes, payoutAccountRoutes, upiIdRoutes],
  afterWait: { payout_account: startPayingAfterWait, upi_id: startShowingAfterWait },
  on: { paymentStarting: keepPaidPayee, accountDeleted: forgetUpiIds },
};
