import { addMonths, lastDayOfTerm } from '../basics/months.js';
import { risen } from '../basics/rupees.js';
import { DAY, addDays, fromIst } from '../basics/time.js';
import { PRICE_LIMITS } from '../listings/input.js';

/**
 * @typedef {{ rent: number, maintenance: number, dueDay: number }} MonthlyTerms
 * @typedef {{ from: string } & Partial<MonthlyTerms>} Step What was agreed from a month on.
 * @typedef {MonthlyTerms & { month: string, from: string, to: string, dueDate: string, days: number }} Period
 *   Named by the month in which it starts. `days` is the length that a whole rent pays for.
 */

/** The stored last day of a tenancy that runs from month to month. */
export const NO_END = '2099-12-31';

/** How far ahead such a tenancy lists its months. */
const LISTED_DAYS_AHEAD = 31;

export const monthOf = (date) => date.slice(0, 7);

export const dayOfMonth = (date) => Number(date.slice(8));

export const daysBetween = (from, to) => (fromIst(to) - fromIst(from)) / DAY;

export const earliestOf = (...dates) => dates.sort()[0];

export const latestOf = (...dates) => dates.sort().at(-1);

export const termEndOf = ({ startDate, termMonths }) => lastDayOfTerm(startDate, termMonths);

/** The last day if nobody gives notice. */
export const plannedEndOf = (tenancy) => (tenancy.isMonthToMonth ? NO_END : termEndOf(tenancy));

export const isOpenEnded = ({ isMonthToMonth, noticeOn }) => isMonthToMonth && !noticeOn;

/** 2026 for any month or date from April 2026 to March 2027. */
export const financialYearOf = (month) => Number(addMonths(`${monthOf(month)}-01`, -3).slice(0, 4));

export const formatFinancialYear = (year) => `April ${year} to March ${year + 1}`;

/** Compounded over decades, a steep rise would outgrow what a number can hold. */
const afterRise = (rent, percent) => Math.min(risen(rent, percent), PRICE_LIMITS.rent.max);

function dayInMonthOf(date, day) {
  const first = `${monthOf(date)}-01`;
  return addDays(first, Math.min(day, dayOfMonth(lastDayOfTerm(first, 1))) - 1);
}

function dueDateOf(from, dueDay, { isFirstMonthByDay }) {
  const sameMonth = dayInMonthOf(from, dueDay);
  if (sameMonth >= from) return sameMonth;
  return isFirstMonthByDay ? from : dayInMonthOf(addMonths(from, 1), dueDay);
}

/** Whole months from the first day or, when the first is charged by the day, calendar months. */
function spansOf(tenancy, today) {
  const { startDate, endDate, termMonths, isFirstMonthByDay } = tenancy;
  const termEnd = termEndOf(tenancy);
  const through = latestOf(
    termEnd,
    isOpenEnded(tenancy) ? addDays(today, LISTED_DAYS_AHEAD) : endDate,
  );
  const anchor = isFirstMonthByDay ? `${monthOf(startDate)}-01` : startDate;
  // A term from the 31st may end a day after its last month would.
  const closing = !isFirstMonthByDay && through === termEnd ? termMonths : null;
  const spans = [];
  for (let opens = anchor; opens <= through;) {
    const count = spans.length + 1;
    const next = count === closing ? addDays(termEnd, 1) : addMonths(anchor, count);
    const from = latestOf(opens, startDate);
    spans.push({
      month: monthOf(from),
      from,
      to: addDays(next, -1),
      days: daysBetween(opens, next),
    });
    opens = next;
  }
  return spans;
}

/**
 * The whole term's periods and any beyond it, each with the terms in force. A yearly rise starts
 * with the first period on or after each anniversary, unless a new rent was agreed from that month.
 * @returns {Period[]}
 */
export function periodsOf(tenancy, today) {
  const { startDate, yearlyRise, steps, rent, maintenance, dueDay } = tenancy;
  const terms = { rent, maintenance, dueDay };
  let [years, lastMonth] = [1, ''];
  return spansOf(tenancy, today).map((span) => {
    if (yearlyRise && span.from >= addMonths(startDate, 12 * years)) {
      terms.rent = afterRise(terms.rent, yearlyRise);
      years += 1;
    }
    for (const { from, ...agreed } of steps) {
      if (from > lastMonth && from <= span.month) Object.assign(terms, agreed);
    }
    lastMonth = span.month;
    return { ...span, ...terms, dueDate: dueDateOf(span.from, terms.dueDay, tenancy) };
  });
}

/** The period that a day falls in, or the nearest one. */
export function periodOn(tenancy, day) {
  const periods = periodsOf(tenancy, day);
  const within = earliestOf(day, tenancy.endDate);
  return periods.find(({ to }) => to >= within) ?? periods.at(-1);
}

/** The rent to suggest for the next term. People who agree a yearly rise apply it to 11 months too. */
export const renewalRentOf = (tenancy) =>
  afterRise(periodOn(tenancy, tenancy.endDate).rent, tenancy.yearlyRise ?? 0);

/**
 * Each period with its rent as `due`. A part month is charged by the day, and one after the last
 * day not at all.
 */
export const scheduleOf = (tenancy, today) =>
  periodsOf(tenancy, today).map(({ month, from, to, dueDate, days, rent, maintenance }) => {
    const { endDate } = tenancy;
    const daysLived = Math.max(0, daysBetween(from, earliestOf(to, endDate)) + 1);
    const byTheDay = (amount) => Math.round((amount * daysLived) / days);
    return {
      ...{ month, from, dueDate },
      to: daysLived > 0 ? earliestOf(to, endDate) : to,
      due: byTheDay(rent),
      maintenance: byTheDay(maintenance),
      isPartMonth: daysLived < days,
      isCutShort: endDate < to && endDate !== termEndOf(tenancy),
    };
  });
