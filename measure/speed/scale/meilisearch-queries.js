import { withoutBudget } from '#domain/search/price-bars.js';
import { conditionsOf, orderOf } from './rival-filters.js';

const WORDINGS = {
  in: (field, values) => `${field} IN ${JSON.stringify(values)}`,
  hasAny: (field, values) => WORDINGS.in(field, values),
  by: (field, day) => `${field} <= ${Date.parse(day) / 1000}`,
  around: (_, { lat, lng, km }) => `_geoRadius(${lat}, ${lng}, ${km * 1000})`,
  either: (_, conditions) => `(${conditions.map(wording).join(' OR ')})`,
};

const wording = ([field, test, value]) =>
  WORDINGS[test]?.(field, value) ?? `${field} ${test} ${JSON.stringify(value)}`;

// One closed range costs it less than two open ones.
const filterOf = (filters) =>
  conditionsOf(filters)
    .map(wording)
    .join(' AND ')
    .replace(/(\w+) >= (\S+) AND \1 <=/g, '$1 $2 TO');

/** It cannot add two distances, so it goes by the first place alone. */
function sortOf(filters) {
  const { field, direction } = orderOf(filters);
  if (field) return `${field}:${direction}`;
  const [{ lat, lng }] = filters.near;
  return `_geoPoint(${lat}, ${lng}):asc`;
}

const QUERIES = {
  '': (filters) => ({ filter: filterOf(filters), sort: [sortOf(filters)] }),
  '/count': (filters) => ({ filter: filterOf(filters), limit: 0 }),
  '/prices': (filters) => ({
    filter: filterOf(withoutBudget(filters)),
    facets: ['priceBar'],
    limit: 0,
  }),
};

/** @param {import('./workload.js').Visit['route']} route */
export const meilisearchQuery = (filters, route) => QUERIES[route](filters);

/** Its guide advises `offset` and `limit` as the faster way to page. */
export const meilisearchRequest = (query, { offset, limit }) => ({
  method: 'POST',
  path: '/indexes/listings/search',
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify({ offset, limit, ...query }),
});

export function readMeilisearchAnswer(answer) {
  const { hits, estimatedTotalHits, facetDistribution } = JSON.parse(answer);
  const bars = facetDistribution && Object.values(facetDistribution.priceBar);
  return { items: hits, total: estimatedTotalHits, bars: bars?.map((count) => ({ count })) };
}
