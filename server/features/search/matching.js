// The `where` clauses that pick a search's matches out of `live_listings`.
import { and, sql } from 'drizzle-orm';
import { ON_OPTIONAL_FACTS, meets, omitsFirst } from './conditions.js';
import { NO_FILTERS } from './criteria.js';
import { liveListings as live } from './tables.js';

/**
 * All that a statement's text depends on. A search's values arrive later, through placeholders.
 * @typedef {object} Shape
 * @property {import('./sources.js').Source} source
 * @property {import('./finders.js').Finder} finder
 * @property {keyof import('./orders.js').ORDERS} [sort]
 * @property {string} [omitted] A fact, for counting the listings that do not state it.
 * @property {string[]} unused The conditions that the search does not need.
 */

export const given = sql.placeholder;

export const wanted = Object.fromEntries(
  Object.keys(NO_FILTERS).map((name) => [name, given(name)]),
);

const isWithinKindRanges = sql`${live.type} between ${given('firstType')} and ${given('lastType')}
  and ${live.rooms} between ${given('fewestRooms')} and ${given('mostRooms')}`;

/** The tests that are left, for rows that are `guaranteed` to meet some conditions. */
function meetsTheRest({ unused }, guaranteed) {
  const conditions = meets(wanted, [...unused, ...guaranteed]);
  return guaranteed.includes('kind') ? conditions : and(conditions, isWithinKindRanges);
}

/**
 * Reaches the matches through the finder's index, in no order.
 * @param {Shape} shape
 */
export function matchesThroughFinder(shape) {
  const { column, guarantees } = shape.finder;
  return and(sql`${live[column]} = any(${given('keys')})`, meetsTheRest(shape, guarantees));
}

/**
 * Reaches in the same way the listings that would match, but for facts that they do not state.
 * @param {Shape} shape
 */
export function omittersThroughFinder(shape) {
  const unused = [...shape.unused, ...ON_OPTIONAL_FACTS];
  return and(matchesThroughFinder({ ...shape, unused }), omitsFirst(shape.omitted, wanted));
}

/**
 * Reaches the matches through the index that holds their market in an order.
 * @param {Shape} shape
 * @param {import('./orders.js').Order} order
 */
export const matchesAlongOrder = (shape, { marketColumn }) =>
  and(sql`${marketColumn} = ${wanted.market}`, meetsTheRest(shape, ['market']));
