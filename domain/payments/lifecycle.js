import { DAY, MINUTE, later } from '../basics/time.js';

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
    refund: { from: ['settled'], to: 'refunded', by: ['staff', 'gateway'] },
  },
};

export const isPending = ({ status }) => PENDING_STATUSES.includes(status);

/** A payment's `label` and `tone`, which say more than its status can. */
export function paymentStanding({ status, action, reversal }) {
  const state = PAYMENT_LIFECYCLE.states[status];
  if (action) return { ...state, label: 'Waiting for you' };
  return reversal === 'chargeback' ? { ...state, label: 'Charged back' } : state;
}

// A card's holder has months in which to dispute a payment, and a bank days in which to approve late.
const RECHECKS = {
  settled: { shortestGap: DAY, lastsFor: 180 * DAY },
  failed: { shortestGap: 15 * MINUTE, lastsFor: 7 * DAY },
};
const LONGEST_RECHECK_GAP = 7 * DAY;

/** When next to ask whether an ended payment has stayed so, or null. The gaps grow with its age. */
export function nextRecheck({ status, createdAt }, now) {
  const rule = RECHECKS[status];
  const age = now - createdAt;
  if (!rule || age >= rule.lastsFor) return null;
  return later(now, Math.min(Math.max(age, rule.shortestGap), LONGEST_RECHECK_GAP));
}

/** The web app leaves this in its tab's storage, so that the way back from a bank leads to it. */
export const PAYING_ON_THE_WEB = 'chaabi.paying';
