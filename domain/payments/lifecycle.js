import { DAY, MINUTE } from '../basics/time.js';

export const DUPLICATE_WINDOW = 10 * MINUTE;

/** How long the gateway may keep us waiting before staff see the payment, and before it is overdue. */
export const SLOW_PAYMENT = { shownAfter: 5 * MINUTE, overdueAfter: DAY };

export const PENDING_STATUSES = ['initiated', 'authorized'];

/** The statuses of a payment whose money reached the payee. */
export const PAID_STATUSES = ['settled', 'refunded'];

/** @type {import('../basics/lifecycle.js').Lifecycle} */
export const PAYMENT_LIFECYCLE = {
  noun: 'payment',
  states: {
    initiated: { label: 'Checking', tone: 'waiting' },
    authorized: { label: 'Processing', tone: 'info' },
    settled: { label: 'Paid', tone: 'good' },
    failed: { label: 'Failed', tone: 'bad' },
    refunded: { label: 'Refunded', tone: 'neutral' },
  },
  moves: {
    authorize: { from: ['initiated'], to: 'authorized', by: ['gateway'] },
    settle: { from: PENDING_STATUSES, to: 'settled', by: ['gateway'] },
    fail: { from: PENDING_STATUSES, to: 'failed', by: ['gateway'] },
    refund: { from: ['settled'], to: 'refunded', by: ['staff'] },
  },
};

export const isPending = ({ status }) => PENDING_STATUSES.includes(status);
