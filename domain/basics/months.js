import { addDays } from './time.js';

/**
 * The same day of the month, some months on: or that month's last day, when it is too short. Count
 * every month from the first date, since 31 January by way of 28 February would drift to 28 March.
 * @param {string} date `YYYY-MM-DD`
 */
export function addMonths(date, months) {
  const [year, month, day] = date.split('-').map(Number);
  const sameDay = Date.UTC(year, month - 1 + months, day);
  const lastDay = Date.UTC(year, month + months, 0);
  return new Date(Math.min(sameDay, lastDay)).toISOString().slice(0, 10);
}

/**
 * The last day of a term: the eve of its anniversary, or the end of a month too short to have one.
 * Eleven months from 1 February end on 31 December, and one from 31 January on 28 February.
 */
export function lastDayOfTerm(startDate, months) {
  const anniversary = addMonths(startDate, months);
  return anniversary.slice(8) === startDate.slice(8) ? addDays(anniversary, -1) : anniversary;
}
