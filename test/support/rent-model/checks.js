import assert from 'node:assert/strict';
import { sum } from './figures.js';

const MONTH_FIGURES = [
  'month',
  'dueDate',
  'due',
  'charges',
  'waived',
  'paid',
  'rentPaid',
  'pending',
  'left',
  'disputed',
];

export const pick = (source, names) =>
  Object.fromEntries(names.map((name) => [name, source[name]]));

const rowsOf = ({ months }) =>
  months.filter(({ due, charges }) => due + charges > 0).map((row) => pick(row, MONTH_FIGURES));

/** @param shown A book as the product gives it. */
export function assertBookAgrees(shown, figures) {
  assert.deepEqual(rowsOf(shown), rowsOf(figures));
  assert.deepEqual(
    [shown.totals, shown.credit, shown.depositStatement.balance, shown.nextDue?.month],
    [figures.totals, figures.credit, figures.balance, figures.nextDue?.month],
  );
}

/** Across all its terms, each rupee that the tenant handed over has paid a month, gone or is held. */
export function assertMoneyIsKept(shown, life, figures) {
  const statements = shown.map(({ depositStatement }) => depositStatement);
  const paid = sum(
    shown.map(({ totals }) => totals),
    'paid',
  );
  const [deducted, returned, balance] = ['deducted', 'returned', 'balance'].map((name) =>
    sum(statements, name),
  );
  assert.equal(
    paid + deducted + returned + balance,
    life.depositPaidIn() + sum(figures, 'received'),
  );
}

/** Runs a life's steps, and on a failure says which seed and moves led to it. */
export async function liveOut(seed, life, steps, step) {
  const moves = [];
  try {
    while (moves.length < steps) {
      moves.push(life.next());
      await step(moves.at(-1));
    }
  } catch (cause) {
    const story = [life.terms, ...moves].map((each) => JSON.stringify(each)).join('\n');
    throw new Error(`Seed ${seed}, on ${life.today}:\n${story}\n${cause.message}`, { cause });
  }
  return moves;
}
