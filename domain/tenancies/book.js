import { daysBetween, scheduleOf } from './schedule.js';

export const DUE_WITHIN_DAYS = 30;

export const MONTH_STATES = {
  upcoming: { label: 'Upcoming', tone: 'neutral' },
  due: { label: 'Due', tone: 'waiting' },
  part_paid: { label: 'Part paid', tone: 'waiting' },
  processing: { label: 'Processing', tone: 'info' },
  overdue: { label: 'Overdue', tone: 'bad' },
  paid: { label: 'Paid', tone: 'good' },
};

export const sumOf = (rows, name) => rows.reduce((total, row) => total + row[name], 0);

const isDueSoon = ({ dueDate }, today) =>
  dueDate >= today && daysBetween(today, dueDate) <= DUE_WITHIN_DAYS;

function stateOf(row, today) {
  if (row.paid >= row.due) return 'paid';
  if (row.left === 0) return 'processing';
  if (row.dueDate < today) return 'overdue';
  if (row.paid > 0) return 'part_paid';
  return isDueSoon(row, today) ? 'due' : 'upcoming';
}

/**
 * The rent book, which is never stored: it is the schedule with the entries added up. A card
 * payment on its way is not `paid` yet, but is no longer `left` to pay.
 * @param {{ month: string | null, amount: number, status: string }[]} entries Or their sums.
 */
export const bookOf = (tenancy, entries, today) =>
  scheduleOf(tenancy).flatMap((period) => {
    const own = entries.filter(({ month }) => month === period.month);
    const onTheirWay = own.filter(({ status }) => status === 'pending');
    const [total, pending] = [sumOf(own, 'amount'), sumOf(onTheirWay, 'amount')];
    if (period.due === 0 && total === 0) return [];
    const left = Math.max(0, period.due - total);
    const row = { ...period, paid: total - pending, pending, left };
    return { ...row, state: stateOf(row, today) };
  });

export function totalsOf(months, today) {
  const leftWhere = (test) => sumOf(months.filter(test), 'left');
  return {
    paid: sumOf(months, 'paid'),
    due: leftWhere((row) => isDueSoon(row, today)),
    overdue: leftWhere(({ state }) => state === 'overdue'),
  };
}

export const nextDueOf = (months) => months.find(({ left }) => left > 0) ?? null;

/** Months with nothing against them that had already fallen due when the tenancy was entered. */
export const backlogOf = (months, enteredOn) =>
  months.filter(({ dueDate, due, left }) => dueDate < enteredOn && left > 0 && left === due);
