import { DAY, SECOND } from '#domain/basics/time.js';
import { tellOfFailure, tellOfRefund, tellOfSettlement } from './notices.js';
import { receiptRoutes } from './receipts.js';
import { makeAllChecksDue, reconcilePayments } from './reconciliation.js';
import { anonymisePayments, purgeAnonymousPayments } from './retention.js';
import { historyRoutes } from './routes.js';
import { countSlowPayments } from './staff-queue.js';
import { staffPaymentRoutes } from './staff-routes.js';

export default {
  routes: [historyRoutes, receiptRoutes, staffPaymentRoutes],
  sweeps: [
    { name: 'make all payment checks due', everyMs: DAY, run: makeAllChecksDue },
    { name: 'reconcile payments', everyMs: SECOND / 2, run: reconcilePayments },
    { name: 'purge anonymous payments', everyMs: DAY, run: purgeAnonymousPayments },
  ],
  queues: { payments: countSlowPayments },
  on: {
    paymentSettled: tellOfSettlement,
    paymentFailed: tellOfFailure,
    paymentRefunded: tellOfRefund,
    accountDeleted: anonymisePayments,
  },
};
