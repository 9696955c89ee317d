import { addMonths, lastDayOfTerm } from '../basics/months.js';
import { DAY, addDays, fromIst } from '../basics/time.js';

export const monthOf = (date) => date.slice(0, 7);

export const dayOfMonth = (date) => Number(date.slice(8));

export const daysBetween = (from, to) => (fromIst(to) - fromIst(from)) / DAY;

export const termEndOf = ({ startDate, termMonths }) => lastDayOfTerm(startDate, termMonths);

/** 2026 for any month or date from April 2026 to March 2027. */
export const financialYearOf = (month) => Number(addMonths(`${monthOf(month)}-01`, -3).slice(0, 4));

export const formatFinancialYear = (year) => `April ${year} to March ${year + 1}`;

function dayInMonthOf(date, day) {
  const first = `${monthOf(date)}-01`;
  return addDays(first, Math.min(day, dayOfMonth(lastDayOfTerm(first, 1))) - 1);
}

function firstDueDateFrom(date, dueDay) {
  const sameMonth = dayInMonthOf(date, dueDay);
  return sameMonth >= date ? sameMonth : dayInMonthOf(addMonths(date, 1), dueDay);
}

/** @returns {{ month: string, from: string, to: string, dueDate: string }[]} The whole term's. */
export function periodsOf(tenancy) {
  const { startDate, termMonths, dueDay } = tenancy;
  const starts = Array.from({ length: termMonths }, (_, index) => addMonths(startDate, index));
  return starts.map((from, index) => ({
    month: monthOf(from),
    from,
    to: starts[index + 1] ? addDays(starts[index + 1], -1) : termEndOf(tenancy),
    dueDate: firstDueDateFrom(from, dueDay),
  }));
}

/** Each period with its rent. One that notice cuts short is charged by the day, and later ones not. */
export const scheduleOf = (tenancy) =>
  periodsOf(tenancy).map((period) => {
    const { rent, endDate } = tenancy;
    const { from, to } = period;
    if (endDate >= to) return { ...period, due: rent };
    if (endDate < from) return { ...period, due: 0 };
    const due = Math.round((rent * (daysBetween(from, endDate) + 1)) / (daysBetween(from, to) + 1));
    return { ...period, to: endDate, due };
  });
