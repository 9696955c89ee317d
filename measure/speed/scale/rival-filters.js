// A search in the terms of the contenders that Chaabi is compared with.
import { toSnakeCase } from 'drizzle-orm/casing';
import { localityScope } from '#domain/localities.js';
import { FACT_FILTERS } from '#domain/search/fact-filters.js';

/** Each fact that is filtered, as a `field` of theirs and the SQL for its `value`. */
export const FACT_FIELDS = FACT_FILTERS.map(({ fact, ceiling, test, names }) => {
  const column = toSnakeCase(fact.name);
  return {
    ...{ column, test, names },
    field: ceiling ? `${fact.name}Choice` : fact.name,
    value: ceiling ? `least(coalesce(${column}, 0), ${ceiling})` : column,
  };
});

const COMPARISONS = {
  anyOf: (chosen) => [['in', chosen]],
  allOf: (chosen) => (chosen ?? []).map((one) => ['has', one]),
  between: (min, max) => Object.entries({ '>=': min, '<=': max }),
  atLeast: (min) => [['>=', min]],
  onOrBefore: (day) => [['by', day]],
};

function factConditions({ field, test, names }, filters) {
  const comparisons = COMPARISONS[test](...names.map((name) => filters[name]));
  return comparisons.map((comparison) => [field, ...comparison]);
}

/**
 * @param {import('#domain/search/filters.js').Filters} filters
 * @returns {[field: string, test: '=' | '<=' | '>=' | 'in' | 'has' | 'by', value: unknown][]}
 */
export function conditionsOf(filters) {
  const [west, south, east, north] = filters.bbox ?? [];
  const scope = filters.locality ? localityScope(filters.cityId, filters.locality) : {};
  return [
    ['cityId', '=', filters.cityId],
    ['purpose', '=', filters.purpose],
    ['familyKey', 'in', scope.familyKeys],
    ['localityKey', '=', scope.key],
    ...FACT_FIELDS.flatMap((fact) => factConditions(fact, filters)),
    ['lat', '>=', south],
    ['lat', '<=', north],
    ['lng', '>=', west],
    ['lng', '<=', east],
  ].filter(([, , value]) => (value ?? null) !== null);
}

const SORT_FIELDS = { newest: 'listedAt', price: 'price', area: 'areaSqft' };

export function orderOf({ sort }) {
  const [by, direction = 'desc'] = (sort ?? 'newest').split('_');
  return { field: SORT_FIELDS[by], direction };
}

const MEILISEARCH_TESTS = { in: 'IN', has: '=', by: '<=' };

export function meilisearchQuery(filters) {
  const { field, direction } = orderOf(filters);
  const filter = conditionsOf(filters).map(([name, test, value]) => {
    const operand = test === 'by' ? Date.parse(value) / 1000 : value;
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
