// A tenancy's figures for one financial year. Rent and bills go by the month that they are for, as on
// the tenant's receipts, and the deposit by the day on which it moved.
import { addDays, istDate } from '../basics/time.js';
import { spentCreditOf } from './deposit.js';
import { ENTRY_KINDS, countsOn, sumOf, totalOf } from './entries.js';
import { earliestOf, financialYearOf, latestOf } from './schedule.js';

export const YEAR_FIGURES = {
  rent: 'Rent for the year',
  bills: 'Maintenance and bills',
  waived: 'Waived',
  rentReceived: 'Rent received',
  taxWithheld: 'Of that, tax withheld',
  billsReceived: 'Maintenance and bills received',
  unconfirmed: 'Received but not confirmed',
  overdue: 'Overdue',
};

/** The first two and `carried`, less the other three, make the last. */
export const DEPOSIT_FIGURES = {
  heldAtStart: 'Deposit held on 1 April',
  received: 'Deposit received',
  carried: 'Deposit carried between terms',
  from_deposit: 'Deposit taken for rent and bills',
  deduction: 'Deposit deducted',
  deposit_return: 'Deposit returned',
  heldAtEnd: 'Deposit held on 31 March',
};

function rentFiguresOf({ months, entries }, year, today) {
  const own = months.filter(({ month }) => financialYearOf(month) === year);
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const parts = own.flatMap(({ payments }) => payments);
  const partsWhere = (test) => parts.filter(({ entryId }) => test(byId.get(entryId)));
  return {
    rent: sumOf(own, 'due'),
    bills: sumOf(own, 'charges'),
    waived: sumOf(own, 'waived'),
    rentReceived: sumOf(own, 'rentPaid'),
    taxWithheld: sumOf(
      partsWhere(({ kind }) => kind === 'tax_withheld'),
      'rent',
    ),
    billsReceived: sumOf(own, 'paid') - sumOf(own, 'rentPaid'),
    unconfirmed: totalOf(partsWhere(({ status }) => status !== 'confirmed')),
    overdue: sumOf(
      own.filter(({ dueDate }) => dueDate < today),
      'left',
    ),
  };
}

/** Money into the deposit is positive. An overpayment that simply went back was never in it. */
function depositMovesOf(book, today) {
  const { deposit, depositCarried, startDate, endDate, createdAt, renewsId, entries, changes } =
    book;
  const topUps = changes
    .filter(({ kind, status }) => kind === 'deposit' && status === 'accepted')
    .map(({ terms, answeredAt }) => ({
      kind: 'received',
      amount: terms.amount,
      date: istDate(answeredAt),
    }));
  const first = renewsId
    ? { kind: 'carried', date: startDate }
    : { kind: 'received', date: earliestOf(startDate, istDate(createdAt)) };
  const taken = entries.filter(
    (entry) => ENTRY_KINDS[entry.kind].isOfDeposit && countsOn(today, entry),
  );
  const outgoings = [
    ...taken.map(({ kind, date, amount, ofCredit }) => ({ kind, date, amount: ofCredit - amount })),
    ...(depositCarried
      ? [{ kind: 'carried', date: addDays(endDate, 1), amount: -depositCarried }]
      : []),
  ];
  const overpaid = {
    kind: 'received',
    amount: spentCreditOf(book, entries, today) - sumOf(taken, 'ofCredit'),
    date: latestOf(first.date, ...outgoings.map(({ date }) => date)),
  };
  return [{ ...first, amount: deposit - totalOf(topUps) }, ...topUps, ...outgoings, overpaid];
}

function depositFiguresOf(book, year, today) {
  const moves = depositMovesOf(book, today);
  const totalWhere = (test) =>
    totalOf(moves.filter(({ kind, date }) => test(financialYearOf(date), kind)));
  const inYear = (wanted) => totalWhere((at, kind) => at === year && kind === wanted);
  return {
    heldAtStart: totalWhere((at) => at < year),
    received: inYear('received'),
    carried: inYear('carried'),
    from_deposit: Math.abs(inYear('from_deposit')),
    deduction: Math.abs(inYear('deduction')),
    deposit_return: Math.abs(inYear('deposit_return')),
    heldAtEnd: totalWhere((at) => at <= year),
  };
}

/** @param book A tenancy with its `entries`, its `changes` and all that `bookOf` gives. */
export const yearFiguresOf = (book, year, today) => ({
  ...rentFiguresOf(book, year, today),
  ...depositFiguresOf(book, year, today),
});
