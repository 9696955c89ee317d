import { CRORE, LAKH } from '../basics/rupees.js';
import { BUDGET } from './changes.js';

/** A histogram is of a search's newest matches, and of no more than this many. */
export const PRICES_SAMPLED = 300;

const THOUSANDS = [0, 5, 7.5, 10, 12.5, 15, 20, 25, 30, 35, 40, 50, 60, 80, 100, 150];
const LAKHS = [0, 20, 30, 40, 50, 60, 80];
const CRORES = [1, 1.25, 1.5, 2, 2.5, 3, 4, 5, 10];

/** Where each bar starts. They widen as prices rise, and end at round amounts that people choose. */
export const BAR_STARTS = {
  rent: THOUSANDS.map((thousands) => thousands * 1000),
  sale: [...LAKHS.map((lakhs) => lakhs * LAKH), ...CRORES.map((crores) => crores * CRORE)],
};

/**
 * A bar holds its `to` and not its `from`, so the bars up to an amount are what that budget finds.
 * @param {number[]} prices
 * @returns {{ from: number, to: number | null, count: number }[]}
 */
export const barsOf = (purpose, prices) =>
  BAR_STARTS[purpose].map((from, index, starts) => {
    const to = starts[index + 1] ?? null;
    const isHeld = (price) => price > from && price <= (to ?? Infinity);
    return { from, to, count: prices.filter(isHeld).length };
  });

/** A histogram shows what any budget would find. */
export const withoutBudget = (search) => ({
  ...search,
  ...Object.fromEntries(BUDGET.map((name) => [name, null])),
});
