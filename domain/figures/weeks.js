import { addDays, istDate } from '../basics/time.js';

export const WEEKS_SHOWN = { usually: 12, atMost: 260 };

/** The Monday that begins a day's week. */
export const mondayOf = (day) => addDays(day, -((new Date(day).getUTCDay() + 6) % 7));

export const weekOf = (instant) => mondayOf(istDate(instant));

/** The Mondays of the latest weeks, ending with this one. */
export const latestWeeks = (now, count) =>
  Array.from({ length: count }, (_, index) => addDays(weekOf(now), 7 * (index + 1 - count)));
