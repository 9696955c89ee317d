// A finder names the index that reaches a search's matches soonest, and the values of its first
// column under which they all lie. It changes how fast the answer comes, never what it is.
import { cityById } from '#domain/basics/cities.js';
import { MAX_PIN_KM_FROM_CITY } from '#domain/listings/input.js';
import { boxAround } from '#domain/search/filters.js';
import * as code from './codes.js';
import { codesFor } from './criteria.js';

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, step) => first + step);

const RARE_AMENITY_SETS = range(0, 2 ** code.rareAmenities.count - 1);

function byBand(cityId, { market, south, north }) {
  const [, citySouth, , cityNorth] = boxAround(cityById(cityId), MAX_PIN_KM_FROM_CITY);
  const bands = range(
    code.band.of(Math.max(south, citySouth)),
    code.band.of(Math.min(north, cityNorth)),
  );
  return { column: 'byBand', keys: bands.map((band) => code.withBand.of(market, band)) };
}

function byAmenities(rare, { market }) {
  const sets = RARE_AMENITY_SETS.filter((set) => (set & rare) === rare);
  return { column: 'byAmenities', keys: sets.map((set) => code.withRareAmenities.of(market, set)) };
}

function byKind(filters, { market }) {
  const keys = codesFor(code.type, filters.type).flatMap((type) =>
    codesFor(code.rooms, filters.rooms).map((rooms) =>
      code.withRooms.of(code.withType.of(market, type), rooms),
    ),
  );
  return { column: 'byKind', keys };
}

/** The conditions that all rows under a finder's keys meet. */
export const settledBy = (finder) =>
  ({ family: ['family'], byKind: ['market', 'kind'] })[finder] ?? ['market'];

/** The ranges that hold the chosen types and rooms. */
export function kindRanges(filters) {
  const [types, rooms] = [codesFor(code.type, filters.type), codesFor(code.rooms, filters.rooms)];
  return {
    typeMin: Math.min(...types),
    typeMax: Math.max(...types),
    roomsMin: Math.min(...rooms),
    roomsMax: Math.max(...rooms),
  };
}

const hasGap = (mask) => /10+1/.test(mask.toString(2));

/** The conditions that all rows within those ranges meet. */
export const settledByRanges = ({ types, rooms }) =>
  hasGap(types) || hasGap(rooms) ? [] : ['kind'];

/**
 * @param {import('#domain/search/filters.js').Filters} filters
 * @param {ReturnType<import('./criteria.js').criteriaOf>} criteria
 * @returns {{ column: string, keys: number[] }}
 */
export function finderFor(filters, criteria) {
  if (criteria.families) return { column: 'family', keys: criteria.families };
  if (filters.bbox) return byBand(filters.cityId, criteria);

  const rare = code.rareAmenities.of(filters.amenities ?? []);
  if (rare) return byAmenities(rare, criteria);
  if (filters.type || filters.rooms) return byKind(filters, criteria);

  const isByArea = (filters.areaMin || filters.areaMax) && !(filters.priceMin && filters.priceMax);
  return { column: isByArea ? 'byArea' : 'byPrice', keys: [criteria.market] };
}
