// A search in the terms of the contenders that Chaabi is compared with.
import { toSnakeCase } from 'drizzle-orm/casing';
import { societyKey } from '#domain/listings/societies.js';
import { localityScope } from '#domain/localities.js';
import { FACT_FILTERS } from '#domain/search/fact-filters.js';
import { reachOf } from '#domain/search/near.js';
import { BAR_STARTS } from '#domain/search/price-bars.js';

const WORKED_OUT = { total: '(price + coalesce(maintenance, 0))' };

/** Each fact that is filtered, as a `field` of theirs and the SQL for its `value`. */
export const FACT_FIELDS = FACT_FILTERS.map((filter) => {
  const { fact, ceiling } = filter;
  const column = WORKED_OUT[fact.name] ?? toSnakeCase(fact.name);
  return {
    ...filter,
    column,
    field: ceiling ? `${fact.name}Choice` : fact.name,
    value: ceiling ? `least(coalesce(${column}, 0), ${ceiling})` : column,
  };
});

/** The SQL for which bar of the histogram holds a listing. */
export const PRICE_BAR = `width_bucket(price - 1, case purpose
  when 'rent' then array[${BAR_STARTS.rent}] else array[${BAR_STARTS.sale}] end)`;

const COMPARISONS = {
  anyOf: ({ fact, suitsAll }, chosen) => [
    [fact.isList ? 'hasAny' : 'in', chosen?.concat(suitsAll ?? [])],
  ],
  allOf: (_, chosen) => (chosen ?? []).map((one) => ['hasAny', [one]]),
  between: (_, min, max) => Object.entries({ '>=': min, '<=': max }),
  atLeast: (_, min) => [['>=', min]],
  atMost: (_, max) => [['<=', max]],
  within: (_, km) => [['<=', km && km * 1000]],
  onOrBefore: (_, day) => [['by', day]],
};

function factConditions(filter, filters) {
  const { field, test, names } = filter;
  const comparisons = COMPARISONS[test](filter, ...names.map((name) => filters[name]));
  return comparisons.map((comparison) => [field, ...comparison]);
}

function inLocalities({ cityId, locality }) {
  const scopes = locality.map((typed) => localityScope(cityId, typed));
  return [
    ['familyKey', 'in', scopes.flatMap(({ familyKeys, key }) => (key ? [] : familyKeys))],
    ['localityKey', 'in', scopes.flatMap(({ key }) => key ?? [])],
  ].filter(([, , keys]) => keys.length > 0);
}

/**
 * @typedef {'=' | '<=' | '>=' | 'in' | 'hasAny' | 'by' | 'around' | 'either'} Test
 * @param {import('#domain/search/filters.js').Filters} filters
 * @returns {[field: string, test: Test, value: unknown][]}
 */
export function conditionsOf(filters) {
  const [west, south, east, north] = filters.bbox ?? [];
  return [
    ['cityId', '=', filters.cityId],
    ['purpose', '=', filters.purpose],
    ['locality', 'either', filters.locality && inLocalities(filters)],
    ['societyKey', '=', societyKey(filters.society)],
    ...FACT_FIELDS.flatMap((fact) => factConditions(fact, filters)),
    ['lat', '>=', south],
    ['lat', '<=', north],
    ['lng', '>=', west],
    ['lng', '<=', east],
    ...(filters.near ?? []).map((place) => ['pin', 'around', { ...place, km: reachOf(filters) }]),
  ].filter(([, , value]) => (value ?? null) !== null);
}

const SORT_FIELDS = { newest: 'listedAt', price: 'price', area: 'areaSqft' };

/** Without a `field`, it is by distance. */
export function orderOf({ sort }) {
  const [by, direction = 'desc'] = (sort ?? 'newest').split('_');
  return { field: SORT_FIELDS[by], direction };
}
