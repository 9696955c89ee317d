import { AMOUNT_LIMITS } from '../payments/pricing.js';
import { allocate, withoutLast } from './allocation.js';
import { depositStatementOf, spentCreditOf } from './deposit.js';
import { ENTRY_KINDS, countsOn, isDenied, isDisputed, ofKind, sumOf, totalOf } from './entries.js';
import { daysBetween, latestOf, scheduleOf } from './schedule.js';

export const DUE_WITHIN_DAYS = 30;

export const MONTH_STATES = {
  upcoming: { label: 'Upcoming', tone: 'neutral' },
  due: { label: 'Due', tone: 'waiting' },
  part_paid: { label: 'Part paid', tone: 'waiting' },
  processing: { label: 'Processing', tone: 'info' },
  overdue: { label: 'Overdue', tone: 'bad' },
  disputed: { label: 'Disputed', tone: 'bad' },
  paid: { label: 'Paid', tone: 'good' },
};

/**
 * @typedef {object} Month `due + charges = waived + paid + pending + left`
 * @property {number} due Its rent.
 * @property {number} charges Its `maintenance` and bills.
 * @property {number} waived Comes off the rent first.
 * @property {number} paid Never more than is owed, and goes to the rent first.
 * @property {number} rentPaid The part of `paid` that a rent receipt can show.
 * @property {number} pending Card payments on their way.
 * @property {number} left
 * @property {number} disputed The part of `left` that the two sides disagree on.
 * @property {{ entryId: string, amount: number, rent: number }[]} payments What makes up `paid`.
 */

export const owedFor = ({ due, charges, waived }) => due + charges - waived;

const isDueSoon = ({ dueDate }, today) =>
  dueDate >= today && daysBetween(today, dueDate) <= DUE_WITHIN_DAYS;

function stateOf(row, today) {
  if (row.left === 0) return row.pending > 0 ? 'processing' : 'paid';
  if (row.left === row.disputed) return 'disputed';
  if (row.dueDate < today) return 'overdue';
  if (row.paid > 0) return 'part_paid';
  return isDueSoon(row, today) ? 'due' : 'upcoming';
}

const inMonth = (month, rows) => rows.filter((row) => row.month === month);

/** A bill outlasts a change of dates that removes its month, in the nearest one. */
function billsOf(schedule, counted) {
  const [first, last] = [schedule[0].month, schedule.at(-1).month];
  return ofKind('charge', counted).map((bill) => ({
    ...bill,
    month: [first, bill.month, last].sort()[1],
  }));
}

function debtsOf(schedule, counted) {
  const [bills, waivers] = [billsOf(schedule, counted), ofKind('waiver', counted)];
  return schedule.map((period) => {
    const own = inMonth(period.month, bills);
    const charges = period.maintenance + totalOf(own);
    const waived = Math.min(period.due + charges, totalOf(inMonth(period.month, waivers)));
    const owed = owedFor({ ...period, charges, waived });
    const undisputed = Math.max(0, owed - totalOf(own.filter(isDisputed)));
    return { ...period, charges, waived, owed, undisputed, billIds: own.map(({ id }) => id) };
  });
}

/** Tax is withheld from rent, so it is the first to pay it. */
function splitByRent(parts, rent) {
  const isTax = ({ entry }) => entry.kind === 'tax_withheld';
  let rentLeft = rent;
  return [...parts.filter(isTax), ...parts.filter((part) => !isTax(part))].map((part) => {
    const toRent = Math.min(part.amount, rentLeft);
    rentLeft -= toRent;
    return { entryId: part.entry.id, amount: part.amount, rent: toRent };
  });
}

function monthRowOf({ owed, undisputed, isCutShort, ...debt }, parts, today) {
  const [settled, onTheirWay, contested] = parts.map((tier) => inMonth(debt.month, tier));
  const payments = splitByRent(settled, Math.max(0, debt.due - debt.waived));
  const [paid, pending] = [totalOf(settled), totalOf(onTheirWay)];
  const left = owed - paid - pending;
  const disputed = Math.min(left, owed - undisputed + totalOf(contested));
  const row = {
    ...debt,
    paid,
    rentPaid: sumOf(payments, 'rent'),
    pending,
    left,
    disputed,
    payments,
  };
  return { ...row, state: stateOf(row, today) };
}

export function totalsOf(months, today) {
  const leftWhere = (test) => sumOf(months.filter(test), 'left');
  return {
    paid: sumOf(months, 'paid'),
    due: leftWhere((row) => isDueSoon(row, today)),
    overdue: leftWhere(({ dueDate }) => dueDate < today),
    disputed: sumOf(months, 'disputed'),
  };
}

const toPay = (months) => sumOf(months, 'left') - sumOf(months, 'disputed');

/** The earliest month that is owed. Its `toPay` takes in any later ones that have fallen due too. */
function nextDueOf(months, today) {
  const next = months.find((row) => toPay([row]) > 0);
  if (!next) return null;
  return { ...next, toPay: toPay(months.filter((row) => row === next || row.dueDate <= today)) };
}

/** A renewal that is only offered owes nothing, whatever the date. */
const BEFORE_ANY_RENT = '1949-01-01';

/**
 * The rent book as it stands on a day. It follows from the terms and the entries alone.
 * @param {object[]} entries Oldest first, from `withReversals`.
 * @returns {{ months: Month[], totals: object, nextDue: Month | null, credit: number,
 *   depositStatement: object }} `credit` is paid beyond what is owed, and still with the landlord.
 */
export function bookOf(tenancy, entries, day) {
  const today = tenancy.isOffer ? BEFORE_ANY_RENT : day;
  const counted = entries.filter((entry) => countsOn(today, entry));
  const debts = debtsOf(scheduleOf(tenancy, today), counted);

  const payments = counted.filter(({ kind }) => ENTRY_KINDS[kind].pays);
  const settled = withoutLast(spentCreditOf(tenancy, entries, today), allocate(debts, payments));
  const pending = entries.filter(({ status }) => status === 'pending');
  const onTheirWay = allocate(debts, pending, settled);
  const inDoubt = entries
    .filter(({ kind }) => ENTRY_KINDS[kind].receiver === 'landlord')
    .filter((entry) => isDenied(entry) || entry.isReversalDisputed);
  const contested = allocate(debts, inDoubt, [...settled, ...onTheirWay]);

  const named = new Set(entries.map(({ month }) => month));
  const months = debts
    .filter(({ month, due, charges }) => due + charges > 0 || named.has(month))
    .map((debt) => monthRowOf(debt, [settled, onTheirWay, contested], today));
  const totals = totalsOf(months, today);
  return {
    months,
    totals,
    nextDue: tenancy.isOffer ? null : nextDueOf(months, today),
    credit: totalOf(inMonth(null, settled)),
    depositStatement: depositStatementOf(tenancy, entries, today, totalOf(payments) - totals.paid),
  };
}

/** The entries that a month's page lists: those that name it, and those that pay or add to it. */
export function entriesOfMonth({ month, payments, billIds }, entries) {
  const ids = new Set([...billIds, ...payments.map(({ entryId }) => entryId)]);
  return entries.filter((entry) => entry.month === month || ids.has(entry.id));
}

/** The months that an entry names or pays. */
export const monthsOfEntry = (entry, months) =>
  months.filter((row) => entriesOfMonth(row, [entry]).length > 0).map(({ month }) => month);

/**
 * The month to name for a payment meant for this one. If it is larger, or dated later, it names none
 * and goes to the oldest debts. Naming it lets the server refuse rent that both sides record.
 */
export const monthToName = (row, { amount, date }, today) =>
  row && amount <= row.left && date <= latestOf(today, row.to) ? row.month : null;

/** What a form fills in for a month: what is disputed only once nothing else is left. */
export const usualAmountFor = ({ left, disputed }) => left - disputed || left;

/** What Pay fills in. Below its smallest payment, the rest goes towards the months that follow. */
export const cardAmountFor = (row) =>
  Math.min(Math.max(usualAmountFor(row), AMOUNT_LIMITS.min), AMOUNT_LIMITS.max);

/** Months with nothing against them that had already fallen due when the tenancy was entered. */
export const backlogOf = (months, enteredOn) =>
  months.filter(
    ({ dueDate, left, paid, pending, disputed }) =>
      dueDate < enteredOn && left > 0 && paid + pending + disputed === 0,
  );
