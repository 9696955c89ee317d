import { canMove } from '../basics/lifecycle.js';
import { addMonths, lastDayOfTerm } from '../basics/months.js';
import { addDays, formatDate } from '../basics/time.js';
import { otherRole } from './parties.js';
import { NO_END, earliestOf, latestOf, plannedEndOf, termEndOf } from './schedule.js';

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

export const isCalledOff = ({ endAgreedOn, startDate, endDate }) =>
  Boolean(endAgreedOn) && endDate < startDate;

/** A last day that both have agreed counts as notice. */
export function statusOf(tenancy, today) {
  if (tenancy.isOffer) return 'upcoming';
  if (today > tenancy.endDate || isCalledOff(tenancy)) return 'ended';
  if (tenancy.noticeOn || tenancy.endAgreedOn) return 'on_notice';
  if (today < tenancy.startDate) return 'upcoming';
  return !tenancy.isMonthToMonth && today >= renewalOpensOn(tenancy) ? 'expiring' : 'active';
}

/** Notice given on `day` runs its period and outlasts the lock-in, but never the term. */
export function lastDaysByNotice(tenancy, day) {
  const { startDate, lockInMonths, noticeMonths, isMonthToMonth } = tenancy;
  const bounds = [day, lastDayOfTerm(day, noticeMonths), lastDayOfTerm(startDate, lockInMonths)];
  const min = earliestOf(latestOf(...bounds), plannedEndOf(tenancy));
  if (tenancy.noticeOn) return { min, max: addDays(tenancy.endDate, -1) };
  return { min, max: isMonthToMonth ? addMonths(min, 12) : termEndOf(tenancy) };
}

/** A notice for a far-off day does not hold the other side to it: theirs can name an earlier one. */
export function canGiveNotice(tenancy, today) {
  const { status, role, noticeBy, endDate } = tenancy;
  if (canMove(TENANCY_LIFECYCLE, status, 'giveNotice', role)) return !tenancy.isOffer;
  return noticeBy === otherRole(role) && lastDaysByNotice(tenancy, today).min < endDate;
}

export const NO_NOTICE = { noticeBy: null, noticeOn: null, earlierNotice: null };

/** The ending once its latest notice is undone, which brings back one that it had overtaken. */
export const withoutNotice = (tenancy) => ({
  ...NO_NOTICE,
  ...tenancy.earlierNotice,
  endDate: earliestOf(plannedEndOf(tenancy), tenancy.earlierNotice?.endDate ?? NO_END),
});

/** Both sides together can choose any day since moving in, up to a year beyond the term or today. */
export const lastDaysByAgreement = (tenancy, today) => ({
  min: tenancy.startDate,
  max: addMonths(latestOf(termEndOf(tenancy), today), 12),
});

/** The problem by its field, if a last day is outside those that may be chosen. */
export const lastDayProblem = (lastDay, { min, max }) =>
  (lastDay < min || lastDay > max) && {
    lastDay: `Choose a day from ${formatDate(min)} to ${formatDate(max)}`,
  };
