import { FACT_FILTERS } from '#domain/search/fact-filters.js';
import { MAX_EXACT_TOTAL } from '#domain/search/filters.js';
import { PRICES_SAMPLED, barsOf, withoutBudget } from '#domain/search/price-bars.js';
import { fromStart } from './results.js';
import { runSearch } from './run.js';

const LEAVING_OUT = FACT_FILTERS.filter(({ leavesOutUnstated }) => leavesOutUnstated).flatMap(
  ({ names }) => names,
);

async function count(services, question, filters) {
  const [{ total }] = await runSearch(services, question, filters, { enough: MAX_EXACT_TOTAL + 1 });
  return total;
}

/** Exact up to `MAX_EXACT_TOTAL`. */
export const countMatches = (services, filters) => count(services, 'count', filters);

/** How many match, and how many more would but for not stating a fact that is filtered. */
export async function countsOf(services, filters) {
  const leavesOut = LEAVING_OUT.some((name) => (filters[name] ?? null) !== null);
  const [total, unstated] = await Promise.all([
    countMatches(services, filters),
    leavesOut ? count(services, 'omitters', filters) : 0,
  ]);
  return { total, unstated };
}

export async function priceBars(services, search) {
  const filters = withoutBudget(search);
  const newest = { ...fromStart('newest', filters), limit: PRICES_SAMPLED };
  const [{ prices }] = await runSearch(services, 'prices', filters, newest);
  return { bars: barsOf(filters.purpose, prices) };
}
