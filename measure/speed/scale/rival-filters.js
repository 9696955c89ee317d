// A search in the terms of the contenders that Chaabi is compared with.
import { localityScope } from '#domain/localities.js';

/**
 * @param {import('#domain/search/filters.js').Filters} filters
 * @returns {[field: string, test: '=' | '<=' | '>=' | 'in' | 'has', value: unknown][]}
 */
export function conditionsOf(filters) {
  const [west, south, east, north] = filters.bbox ?? [];
  const scope = filters.locality ? localityScope(filters.cityId, filters.locality) : {};
  return [
    ['cityId', '=', filters.cityId],
    ['purpose', '=', filters.purpose],
    ['familyKey', 'in', scope.familyKeys],
    ['localityKey', '=', scope.key],
    ['type', 'in', filters.type],
    ['roomChoice', 'in', filters.rooms],
    ['furnishing', 'in', filters.furnishing],
    ['price', '>=', filters.priceMin],
    ['price', '<=', filters.priceMax],
    ['areaSqft', '>=', filters.areaMin],
    ['areaSqft', '<=', filters.areaMax],
    ['lat', '>=', south],
    ['lat', '<=', north],
    ['lng', '>=', west],
    ['lng', '<=', east],
    ['availableFrom', '<=', filters.availableFrom],
    ...(filters.amenities ?? []).map((amenity) => ['amenities', 'has', amenity]),
  ].filter(([, , value]) => (value ?? null) !== null);
}

const SORT_FIELDS = { newest: 'listedAt', price: 'price', area: 'areaSqft' };

export function orderOf({ sort }) {
  const [by, direction = 'desc'] = (sort ?? 'newest').split('_');
  return { field: SORT_FIELDS[by], direction };
}

const MEILISEARCH_TESTS = { in: 'IN', has: '=' };

export function meilisearchQuery(filters) {
  const { field, direction } = orderOf(filters);
  const filter = conditionsOf(filters).map(([name, test, value]) => {
    const operand = name === 'availableFrom' ? Date.parse(value) / 1000 : value;
    return `${name} ${MEILISEARCH_TESTS[test] ?? test} ${JSON.stringify(operand)}`;
  });
  // One closed range costs it less than two open ones.
  const withRanges = filter.join(' AND ').replace(/(\w+) >= (\S+) AND \1 <=/g, '$1 $2 TO');
  return { filter: withRanges, sort: [`${field}:${direction}`] };
}

/** Its guide advises `offset` and `limit` as the faster way to page. */
export const meilisearchRequest = (query, { offset, limit }) => ({
  method: 'POST',
  path: '/indexes/listings/search',
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify({ ...query, offset, limit }),
});

export function readMeilisearchAnswer(answer) {
  const { hits, estimatedTotalHits } = JSON.parse(answer);
  return { items: hits, total: estimatedTotalHits };
}
