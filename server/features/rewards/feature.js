import {
  earnCashback,
  forgetRewards,
  restoreCashback,
  spendCashback,
  undoCashback,
} from './ledger.js';
import { rewardRoutes } from './routes.js';

export default {
  routes: [rewardRoutes],
  on: {
    paymentStarting: spendCashback,
    paymentSettled: earnCashback,
    paymentFailed: restoreCashback,
    paymentRefunded: undoCashback,
    accountDeleted: forgetRewards,
  },
};
