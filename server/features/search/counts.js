import { FACT_FILTERS } from '#domain/search/fact-filters.js';
import { MAX_EXACT_TOTAL } from '#domain/search/filters.js';
import { PRICES_SAMPLED, barsOf, withoutBudget } from '#domain/search/price-bars.js';
import { fromStart } from './results.js';
import { runSearch } from './run.js';

const ENOUGH = MAX_EXACT_TOTAL + 1;

/** Exact up to `MAX_EXACT_TOTAL`. */
export async function countMatches(services, filters) {
  const [{ total }] = await runSearch(services, 'count', filters, { enough: ENOUGH });
  return total;
}

async function countUnstated(services, filters) {
  const isUsed = ({ names }) => names.some((name) => (filters[name] ?? null) !== null);
  let count = 0;
  for (const { fact } of FACT_FILTERS.filter((one) => one.leavesOutUnstated && isUsed(one))) {
    const values = { omitted: fact.name, enough: ENOUGH - count };
    const [{ total }] = await runSearch(services, 'omitters', filters, values);
    count += total;
  }
  return count;
}

/** How many match, and how many more would but for not stating a fact that is filtered. */
export async function countsOf(services, filters) {
  const [total, unstated] = await Promise.all([
    countMatches(services, filters),
    countUnstated(services, filters),
  ]);
  return { total, unstated };
}

/** The prices of a search's newest matches, at most `PRICES_SAMPLED`. */
export async function newestPrices(services, filters) {
  const newest = { ...fromStart('newest', filters), limit: PRICES_SAMPLED };
  const [{ prices }] = await runSearch(services, 'prices', filters, newest);
  return prices;
}

export const priceBars = async (services, search) => ({
  bars: barsOf(search.purpose, await newestPrices(services, withoutBudget(search))),
});
