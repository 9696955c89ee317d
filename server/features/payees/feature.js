import { CHECK_PAUSE, checkPendingPayees, makeCheckDue } from './checks.js';
import { startPayingAfterWait } from './payout-changes.js';
import { payoutAccountRoutes } from './payout-routes.js';
import { payeeRoutes } from './routes.js';
import { keepPaidPayee } from './saved-payees.js';
import { forgetUpiIds, startShowingAfterWait } from './upi-ids.js';
import { upiIdRoutes } from './upi-routes.js';

// A deleted account's payees go with its payments: see ../payments/retention.js.
export default {
  routes: [payeeRoutes, payoutAccountRoutes, upiIdRoutes],
  sweeps: [{ name: 'check pending payees', everyMs: CHECK_PAUSE.least, run: checkPendingPayees }],
  afterWait: { payout_account: startPayingAfterWait, upi_id: startShowingAfterWait },
  on: { paymentStarting: keepPaidPayee, payeeQueried: makeCheckDue, accountDeleted: forgetUpiIds },
};
