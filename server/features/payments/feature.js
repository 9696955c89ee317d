import { DAY, MINUTE, SECOND } from '#domain/basics/time.js';
import { actionRoutes } from './action-routes.js';
import { tellOfFailure, tellOfRefund, tellOfSettlement } from './notices.js';
import { receiptRoutes } from './receipts.js';
import { makeAllChecksDue, recheckPayments, reconcilePayments } from './reconciliation.js';
import { anonymisePayments, purgeAnonymousPayments } from './retention.js';
import { historyRoutes } from './routes.js';
import { countSlowPayments } from './staff-queue.js';
import { staffPaymentRoutes } from './staff-routes.js';
import { webhookRoutes } from './webhooks.js';

export default {
  routes: [historyRoutes, receiptRoutes, staffPaymentRoutes, actionRoutes, webhookRoutes],
  sweeps: [
    { name: 'make all payment checks due', everyMs: DAY, run: makeAllChecksDue },
    { name: 'reconcile payments', everyMs: SECOND / 2, run: reconcilePayments },
    { name: 'recheck ended payments', everyMs: MINUTE, run: recheckPayments },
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
