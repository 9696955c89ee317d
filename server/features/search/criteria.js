import { sql } from 'drizzle-orm';
import { isWholeCity, localityScope } from '#domain/localities.js';
import * as code from './codes.js';
import { liveListings as live } from './tables.js';

const LARGEST_INTEGER = 2 ** 31 - 1;
const WORLD = [-180, -90, 180, 90];

const bound = (value) => Math.min(value, LARGEST_INTEGER);

/** The codes that a choice lets through. With no choice, that includes "has none". */
export const codesFor = (numbering, chosen) => chosen?.map(numbering.of) ?? numbering.all;

const maskOf = (numbering, chosen) =>
  codesFor(numbering, chosen).reduce((mask, number) => mask | (1 << number), 0);

const ANYWHERE = { families: null, locality: null };

function readPlaces(cityId, typed) {
  if (isWholeCity(cityId, typed)) return ANYWHERE;
  const { familyKeys, key } = localityScope(cityId, typed);
  return { families: familyKeys.map(code.place.of), locality: key ? code.place.of(key) : null };
}

// Reading every name afresh would take nearly a tenth of the server's time.
const placesRead = new Map();
const MOST_NAMES_KEPT = 5000;

function placesOf(cityId, typed) {
  if (!typed) return ANYWHERE;
  const name = `${cityId} ${typed}`;
  if (placesRead.size > MOST_NAMES_KEPT) placesRead.clear();
  if (!placesRead.has(name)) placesRead.set(name, readPlaces(cityId, typed));
  return placesRead.get(name);
}

/**
 * A search in the terms of `live_listings`. An absent filter becomes a value that passes
 * everything, so that all searches share one condition.
 * @param {import('#domain/search/filters.js').Filters} filters
 */
export function criteriaOf(filters) {
  const [west, south, east, north] = filters.bbox ?? WORLD;
  const { families, locality } = placesOf(filters.cityId, filters.locality);
  return {
    market: code.market.of(code.city.of(filters.cityId), code.purpose.of(filters.purpose)),
    families,
    locality,
    types: maskOf(code.type, filters.type),
    rooms: maskOf(code.rooms, filters.rooms),
    furnishings: maskOf(code.furnishing, filters.furnishing),
    amenities: code.amenities.of(filters.amenities ?? []),
    priceMin: bound(filters.priceMin ?? 0),
    priceMax: bound(filters.priceMax ?? Infinity),
    areaMin: bound(filters.areaMin ?? 0),
    areaMax: bound(filters.areaMax ?? Infinity),
    availableBy: filters.availableFrom ?? 'infinity',
    west,
    south,
    east,
    north,
  };
}

const isAmong = (column, mask) => sql`(1 << ${column}) & ${mask} <> 0`;

const conditionsOn = (wanted) => ({
  market: sql`${live.market} = ${wanted.market}`,
  price: sql`${live.price} between ${wanted.priceMin} and ${wanted.priceMax}`,
  family: sql`(${live.family} = any(${wanted.families})) is not false`,
  locality: sql`(${live.locality} = ${wanted.locality}) is not false`,
  box: sql`${live.lat} between ${wanted.south} and ${wanted.north}
    and ${live.lng} between ${wanted.west} and ${wanted.east}`,
  details: sql`${live.area} between ${wanted.areaMin} and ${wanted.areaMax}
    and ${live.availableFrom} <= ${wanted.availableBy}
    and ${live.amenities} & ${wanted.amenities} = ${wanted.amenities}
    and ${isAmong(live.furnishing, wanted.furnishings)}`,
  kind: sql`${isAmong(live.type, wanted.types)} and ${isAmong(live.rooms, wanted.rooms)}`,
});

const NO_FILTERS = criteriaOf({});

const OFTEN_UNUSED = {
  family: ['families'],
  locality: ['locality'],
  box: ['west', 'south', 'east', 'north'],
  details: ['areaMin', 'areaMax', 'availableBy', 'amenities', 'furnishings'],
};

/** Names conditions that every listing meets, because the search does not use their filters. */
export const unusedConditions = (criteria) =>
  Object.keys(OFTEN_UNUSED).filter((condition) =>
    OFTEN_UNUSED[condition].every((name) => criteria[name] === NO_FILTERS[name]),
  );

/**
 * The one definition of a row of `live_listings` meeting a search.
 *
 * @param {Record<keyof ReturnType<criteriaOf>, import('drizzle-orm').SQLWrapper>} wanted Where the
 *   criteria are: placeholders, to find the listings of one search, or the columns of a table of
 *   stored criteria, to find the searches of one listing.
 * @param {string[]} [settled] Conditions that are known to hold, and so need no testing.
 */
export const meets = (wanted, settled = []) =>
  sql.join(
    Object.entries(conditionsOn(wanted))
      .filter(([name]) => !settled.includes(name))
      .map(([, condition]) => condition),
    sql` and `,
  );
