// The few figures of a book that lists, Home and the rent roll need.
import { addMonths } from '../basics/months.js';
import { addDays } from '../basics/time.js';
import { owedFor, totalsOf } from './book.js';
import { awaitsAnswerFrom, isFreshlyDisputed, sumOf } from './entries.js';
import { NO_END, monthOf } from './schedule.js';

const CHART_MONTHS = 6;
export const CHART_FIGURES = ['owed', 'rent', 'paid', 'due', 'overdue', 'disputed'];

export const chartMonthsOn = (today) =>
  Array.from({ length: CHART_MONTHS }, (_, index) =>
    monthOf(addMonths(today, index + 1 - CHART_MONTHS)),
  );

/** Each of `CHART_FIGURES` for each of the chart's months, in one list that a database can add up. */
function chartOf(months, today) {
  return chartMonthsOn(today).flatMap((month) => {
    const own = months.filter((row) => row.month === month);
    const rent = sumOf(own, 'due');
    const owed = own.reduce((total, row) => total + owedFor(row), 0);
    const figures = { owed, rent, ...totalsOf(own, today) };
    return CHART_FIGURES.map((name) => figures[name]);
  });
}

/** Such a book reads the same on every later day, until someone writes in it. */
const isAtRest = ({ endDate, months, entries }, today) =>
  endDate < today &&
  months.every(({ dueDate }) => monthOf(dueDate) < chartMonthsOn(today)[0]) &&
  entries.every((entry) => entry.date <= today && !isFreshlyDisputed(entry, today));

/**
 * `toConfirm` and `toAnswer` count the entries and the disputes that wait for the landlord.
 * @param book A tenancy with its `entries` and all that `bookOf` gives.
 */
export function summaryOf(book, today) {
  const { totals, nextDue, months, entries, isOffer } = book;
  const waiting = entries.filter((entry) => awaitsAnswerFrom('landlord', entry, today));
  const toConfirm = waiting.filter(({ status }) => status === 'recorded').length;
  return {
    summary: {
      ...totals,
      nextDue,
      toConfirm,
      toAnswer: waiting.length - toConfirm,
    },
    chart: chartOf(isOffer ? [] : months, today),
    summaryStaleOn: isAtRest(book, today) ? NO_END : addDays(today, 1),
  };
}
