import { isWholeCity, localityScope } from '#domain/localities.js';
import { remembering } from '../../plumbing/remember.js';
import * as code from './codes.js';
import { FACT_CRITERIA } from './stored-filters.js';

const WORLD = [-180, -90, 180, 90];
const ANYWHERE = { families: null, locality: null };

function readPlaces(cityId, typed) {
  if (!typed || isWholeCity(cityId, typed)) return ANYWHERE;
  const { familyKeys, key } = localityScope(cityId, typed);
  return { families: familyKeys.map(code.place.of), locality: key ? code.place.of(key) : null };
}

// Reading every name afresh would take nearly a tenth of the server's time.
const placesOf = remembering(readPlaces);

/**
 * A search in the terms of `live_listings`. An absent filter becomes a value that passes
 * everything, so that all searches share one condition.
 * @param {import('#domain/search/filters.js').Filters} filters
 */
export function criteriaOf(filters) {
  const [west, south, east, north] = filters.bbox ?? WORLD;
  const { families, locality } = placesOf(filters.cityId, filters.locality);
  const market = code.market.of(code.city.of(filters.cityId), code.purpose.of(filters.purpose));
  const criteria = { market, families, locality, west, south, east, north };
  for (const { name, of } of FACT_CRITERIA) criteria[name] = of(filters);
  return criteria;
}

export const NO_FILTERS = criteriaOf({});
