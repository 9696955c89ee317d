import { HOUR, addDays, fromIst, istDate, later } from '../basics/time.js';

const VISIT_LENGTH = HOUR;

const eveningBefore = ({ startsAt }) => fromIst(addDays(istDate(startsAt), -1), '18:00');
const shortlyBefore = ({ startsAt }) => later(startsAt, -2 * HOUR);

export const endOf = ({ startsAt }) => later(startsAt, VISIT_LENGTH);

/** People run late, so a confirmed visit stays in sight until it would have ended. */
const lapsesAt = (visit) =>
  visit.status === 'confirmed' ? endOf(visit) : new Date(visit.startsAt);

export const hasLapsed = (visit, now) => lapsesAt(visit) <= now;

/** When a proposed or confirmed visit next needs something done: a reminder, or its lapsing. */
export function nextDueAt(visit, now) {
  const reminders =
    visit.status === 'confirmed' ? [eveningBefore(visit), shortlyBefore(visit)] : [];
  return reminders.find((time) => time > now) ?? lapsesAt(visit);
}

/** A late reminder is of use until midnight if it is the evening's, and else until the visit. */
export const isWorthReminding = (visit, now) =>
  istDate(now) < istDate(visit.startsAt) ||
  (shortlyBefore(visit) <= now && now < new Date(visit.startsAt));

/** Whether it is too late for the evening's reminder. */
export const isShortNotice = (visit, now) => eveningBefore(visit) <= now;
