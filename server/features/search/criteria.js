import { societyKey } from '#domain/listings/societies.js';
import { isWholeCity, localityScope } from '#domain/localities.js';
import { overlapOf } from '#domain/search/boxes.js';
import { valuesOf } from '#domain/search/comma-lists.js';
import { boxAround } from '#domain/search/filters.js';
import { reachOf } from '#domain/search/near.js';
import { remembering } from '../../plumbing/remember.js';
import * as code from './codes.js';
import { FACT_CRITERIA } from './stored-filters.js';

const ANY_LOCALITY = { families: null, localities: null };

/** The families that hold a typed locality, and the codes of what it means within them. */
function readLocality(cityId, typed) {
  if (isWholeCity(cityId, typed)) return ANY_LOCALITY;
  const { familyKeys, key } = localityScope(cityId, typed);
  const families = familyKeys.map(code.place.of);
  return { families, localities: key ? [code.place.of(key)] : families, isPart: Boolean(key) };
}

// A name that is none, such as "N/A", finds nothing rather than everything.
const readSociety = (typed) => code.place.of(societyKey(typed) ?? '');

// Reading every name afresh would take nearly a tenth of the server's time.
const [localityOf, societyOf] = [remembering(readLocality), remembering(readSociety)];

/** The criteria that follow from the rules for names. A search's query will do for its filters. */
export function nameCriteriaOf({ cityId, locality, society }) {
  const scopes = valuesOf(locality).map((typed) => localityOf(cityId, typed));
  const all = (name) => [...new Set(scopes.flatMap((scope) => scope[name]))];
  const isAnywhere = scopes.length === 0 || scopes.includes(ANY_LOCALITY);
  return {
    families: isAnywhere ? null : all('families'),
    localities: !isAnywhere && scopes.some(({ isPart }) => isPart) ? all('localities') : null,
    society: society ? societyOf(society) : null,
  };
}

/** The box also closes around any circles, since an index can skip what lies outside it. */
function areaCriteriaOf(filters) {
  const places = filters.near ?? [];
  const withinKm = filters.near ? reachOf(filters) : null;
  const circles = places.map((place) => boxAround(place, withinKm));
  const [west, south, east, north] = overlapOf([filters.bbox, ...circles]);
  const [first, second = first] = places;
  return {
    ...{ west, south, east, north, withinKm },
    firstLat: first?.lat ?? null,
    firstLng: first?.lng ?? null,
    secondLat: second?.lat ?? null,
    secondLng: second?.lng ?? null,
  };
}

/**
 * A search in the terms of `live_listings`. An absent filter becomes a value that passes
 * everything, so that all searches share one condition.
 * @param {import('#domain/search/filters.js').Filters} filters
 */
export function criteriaOf(filters) {
  const market = code.market.of(code.city.of(filters.cityId), code.purpose.of(filters.purpose));
  const criteria = Object.assign(areaCriteriaOf(filters), nameCriteriaOf(filters), { market });
  for (const { name, of } of FACT_CRITERIA) criteria[name] = of(filters);
  // The price is never above the total, and unlike it has indexes in its order.
  criteria.priceMax = Math.min(criteria.priceMax, criteria.totalMax);
  return criteria;
}

export const NO_FILTERS = criteriaOf({});
