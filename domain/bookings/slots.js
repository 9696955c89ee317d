import { HOUR, MINUTE, addDays, fromIst, istDate } from '../basics/time.js';
import { CATEGORIES } from './categories.js';

const HOURS_OF_NOTICE = 3;
const MAX_DAYS_AHEAD = 90;

const [FIRST_HOUR, LAST_HOUR] = [8, 20];

/** The starts that the app offers, as `HH:mm` in India. The API takes any time between them. */
export const SLOT_TIMES = Array.from(
  { length: LAST_HOUR - FIRST_HOUR + 1 },
  (_, index) => `${String(FIRST_HOUR + index).padStart(2, '0')}:00`,
);

export const lastOpenDay = (now) => addDays(istDate(now), MAX_DAYS_AHEAD);

/** Why a slot cannot be booked, or nothing when it can. */
export function slotProblem(slotStart, now) {
  const start = new Date(slotStart);
  const [first, last] = [SLOT_TIMES[0], SLOT_TIMES.at(-1)];
  // While the clock still shows 07:00, a person sees 10:00 as three hours ahead.
  const thisMinute = Math.floor(now / MINUTE) * MINUTE;
  if (start - thisMinute < HOURS_OF_NOTICE * HOUR) {
    return `Choose a slot at least ${HOURS_OF_NOTICE} hours from now`;
  }
  const day = istDate(start);
  if (day > lastOpenDay(now)) return `Choose a day within the next ${MAX_DAYS_AHEAD} days`;
  const isInHours = start >= fromIst(day, first) && start <= fromIst(day, last);
  return isInHours ? undefined : `Choose a slot from ${first} to ${last} IST`;
}

/** Today, or tomorrow once today's last slot is too close. */
export function firstOpenDay(now) {
  const today = istDate(now);
  return slotProblem(fromIst(today, SLOT_TIMES.at(-1)), now) ? addDays(today, 1) : today;
}

/** Whether accepting a quote now would confirm work for a time that has passed. */
export const needsNewSlot = ({ category, slotStart }, now) =>
  !CATEGORIES[category].meetsFirst && new Date(slotStart) <= now;
