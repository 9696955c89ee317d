import { countOf } from './words.js';

// India has one zone and no daylight saving, so a fixed offset is exact. It also keeps these
// functions off Intl, which differs between phones.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const IST_OFFSET = 5.5 * HOUR;
export const MONTHS = [
  'Jan',
  'Feb',
  'Mar',
  'Apr',
  'May',
  'Jun',
  'Jul',
  'Aug',
  'Sep',
  'Oct',
  'Nov',
  'Dec',
];

/** @typedef {Date | string | number} Instant A Date, an ISO 8601 string or epoch milliseconds. */

/** The Date that comes `milliseconds` after an instant. */
export const later = (instant, milliseconds) =>
  new Date(new Date(instant).getTime() + milliseconds);

const istWallClock = (instant) => later(instant, IST_OFFSET).toISOString();

/** The calendar day in India, as `YYYY-MM-DD`. */
export const istDate = (instant) => istWallClock(instant).slice(0, 10);

/** The time of day in India, as `HH:mm`. */
export const istTime = (instant) => istWallClock(instant).slice(11, 16);

/** The instant at which India's clocks show this day and `HH:mm` time. */
export const fromIst = (date, time = '00:00') => new Date(`${date}T${time}:00+05:30`);

export const addDays = (date, days) => istDate(later(fromIst(date), days * DAY));

export const nextIstMidnight = (instant) => later(fromIst(istDate(instant)), DAY);

/** `2027-02` or `2027-02-01` as "Feb 2027". */
export const formatMonth = (month) =>
  `${MONTHS[Number(month.slice(5, 7)) - 1]} ${month.slice(0, 4)}`;

/** `2027-02-01` as "1 Feb". */
export const formatDayAndMonth = (date) =>
  `${Number(date.slice(8, 10))} ${MONTHS[Number(date.slice(5, 7)) - 1]}`;

/** `2027-02-01` as "1 Feb 2027". */
export const formatDate = (date) => `${Number(date.slice(8, 10))} ${formatMonth(date)}`;

/** An instant's day in India, as "1 Feb 2027". */
export const formatDay = (instant) => formatDate(istDate(instant));

/** An instant as "1 Feb 2027, 14:00 IST". */
export const formatInstant = (instant) => `${formatDay(instant)}, ${istTime(instant)} IST`;

/** A length of time in its largest whole unit, as "5 minutes" or "2 days". */
export function formatDuration(milliseconds) {
  const units = { day: DAY, hour: HOUR, minute: MINUTE, second: SECOND };
  const unit = Object.keys(units).find((name) => milliseconds >= units[name]) ?? 'second';
  return countOf(Math.max(1, Math.floor(milliseconds / units[unit])), unit);
}

export function formatAge(instant, now) {
  const age = new Date(now) - new Date(instant);
  return age < MINUTE ? 'just now' : `${formatDuration(age)} ago`;
}
