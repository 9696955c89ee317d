import { MONTHS } from '../basics/time.js';
import { plainDigits } from './typed-numbers.js';

const DAY_FIRST = /^(\d\d?)(?:st|nd|rd|th)?[ ./-]+(\d\d?|[a-z]{3,9})[ ,./-]+(\d{4}|\d\d)$/i;
const MONTH_NAME_FIRST = /^([a-z]{3,9})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/i;
const YEAR_FIRST = /^(\d{4})[./-](\d\d?)[./-](\d\d?)$/;
// A spreadsheet or a database saves a date with the time at which its day begins.
const MIDNIGHT = /[ T]0?0:00(?::00)?$/;

const monthNumber = (month) =>
  Number(month) ||
  MONTHS.findIndex((name) => month.toLowerCase().startsWith(name.toLowerCase())) + 1;

const twoDigits = (number) => String(number).padStart(2, '0');

/**
 * Rewrites "14/03/2027", "14-Mar-27" or "March 14, 2027" as `YYYY-MM-DD`, for `field.date` to check.
 * The day comes first, as it does in India. Any other text stays as it is.
 */
export function toIsoDate(typed) {
  const text = plainDigits(typed).replace(MIDNIGHT, '');
  const dayFirst = text.replace(MONTH_NAME_FIRST, '$2 $1 $3').replace(YEAR_FIRST, '$3 $2 $1');
  const [, day, month, year] = DAY_FIRST.exec(dayFirst) ?? [];
  return day
    ? `${year.padStart(4, '20')}-${twoDigits(monthNumber(month))}-${twoDigits(day)}`
    : text;
}
