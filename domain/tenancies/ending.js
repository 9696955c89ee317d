import { lastDayOfTerm } from '../basics/months.js';
import { addDays } from '../basics/time.js';
import { sumOf } from './book.js';
import { termEndOf } from './schedule.js';

const RENEWAL_DAYS_AHEAD = 45;
const PARTIES = ['tenant', 'landlord'];

/** @type {import('../basics/lifecycle.js').Lifecycle} The status follows from the dates: see `statusOf`. */
export const TENANCY_LIFECYCLE = {
  noun: 'tenancy',
  states: {
    upcoming: { label: 'Not started', tone: 'info' },
    active: { label: 'Active', tone: 'good' },
    expiring: { label: 'Ending soon', tone: 'waiting' },
    on_notice: { label: 'On notice', tone: 'waiting' },
    ended: { label: 'Ended', tone: 'neutral' },
  },
  moves: {
    giveNotice: { from: ['upcoming', 'active', 'expiring'], to: 'on_notice', by: PARTIES },
    withdrawNotice: { from: ['on_notice'], to: 'active', by: PARTIES },
    settleDeposit: { from: ['expiring', 'on_notice', 'ended'], by: PARTIES },
    renew: { from: ['expiring', 'ended'], by: PARTIES },
  },
};

export const renewalOpensOn = (tenancy) => addDays(termEndOf(tenancy), -RENEWAL_DAYS_AHEAD);

export function statusOf(tenancy, today) {
  if (today > tenancy.endDate) return 'ended';
  if (tenancy.noticeOn) return 'on_notice';
  if (today < tenancy.startDate) return 'upcoming';
  return today >= renewalOpensOn(tenancy) ? 'expiring' : 'active';
}

/** Notice given on `day` runs its period and outlasts the lock-in, but never the term. */
export function earliestLastDay(tenancy, day) {
  const { startDate, lockInMonths, noticeMonths } = tenancy;
  const bounds = [day, lastDayOfTerm(day, noticeMonths), lastDayOfTerm(startDate, lockInMonths)];
  return [bounds.sort().at(-1), termEndOf(tenancy)].sort()[0];
}

/** `advance` is rent paid for days that notice later took off the term. */
export function depositStatementOf({ deposit }, months, entries) {
  const totalOf = (wanted) =>
    sumOf(
      entries.filter(({ kind }) => kind === wanted),
      'amount',
    );
  const advance = months.reduce((total, { paid, due }) => total + Math.max(0, paid - due), 0);
  const [deducted, returned] = [totalOf('deduction'), totalOf('deposit_return')];
  return { advance, deducted, returned, balance: deposit + advance - deducted - returned };
}
