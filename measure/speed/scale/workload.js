import { queryString, searchSchema } from '#domain/search/filters.js';
import { createRandom } from '../../../dev/tools/random.js';
import { SEARCH_KINDS } from '../../../test/support/random-search.js';
import { randomQuery } from '../../support/listings.js';

const VISITS = 20_000;
const PAGES_READ = [1, 1, 1, 1, 1, 1, 1, 2, 2, 5];

/** The kinds that ask for figures about any search, and the routes beneath `/listings` that give them. */
const FIGURES = { count: '/count', histogram: '/prices' };

export const KINDS = [...Object.keys(SEARCH_KINDS), ...Object.keys(FIGURES)];

/**
 * @typedef {object} Visit
 * @property {number} number
 * @property {string} kind
 * @property {'' | '/count' | '/prices'} route
 * @property {string} query
 * @property {import('#domain/search/filters.js').Filters} filters
 * @property {number} pages How many its seeker reads.
 */

/** Seeded searches. Half are plain, and the other kinds share the rest. @returns {Visit[]} */
export function createVisits(seed) {
  const random = createRandom(`visits ${seed}`);
  return Array.from({ length: VISITS }, (_, number) => {
    const kind = random.chance(0.5) ? 'plain' : random.pick(KINDS.slice(1));
    const route = FIGURES[kind] ?? '';
    const search = randomQuery(random, route ? undefined : kind);
    return {
      ...{ number, kind, route },
      query: queryString(search),
      filters: searchSchema.parse(search),
      pages: route ? 1 : random.pick(PAGES_READ),
    };
  });
}
