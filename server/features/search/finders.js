// A finder is a way into `live_listings`. Each index starts with a column that starts no other, so
// a query picks its index by asking for some values of that column: the keys under which all of the
// search's matches lie. The finder changes how fast the answer comes, never what it is.
import { cityById } from '#domain/basics/cities.js';
import { MAX_PIN_KM_FROM_CITY } from '#domain/listings/input.js';
import { boxAround } from '#domain/search/filters.js';
import * as code from './codes.js';
import { kindCodesOf } from './kinds.js';

/**
 * @typedef {import('#domain/search/filters.js').Filters} Filters
 * @typedef {object} Finder
 * @property {string} column The first column of its index.
 * @property {(filters: Filters, criteria: object) => number[]} keysFor
 * @property {string[]} guarantees The conditions that every row under those keys meets.
 */

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, step) => first + step);

const BY_SOCIETY = {
  column: 'society',
  guarantees: ['society'],
  keysFor: (_, { society }) => [society],
};

/** A key for each place that the typed localities stand for. */
const BY_LOCALITY = {
  column: 'family',
  guarantees: ['family'],
  keysFor: (_, { families }) => families,
};

/** A key for each east-west strip of the city that the map area or the circles touch. */
const BY_MAP_AREA = {
  column: 'byBand',
  guarantees: ['market'],
  keysFor({ cityId }, { market, south, north }) {
    // No pin lies outside this box, so a map of all India needs no more strips than the city has.
    const [, citySouth, , cityNorth] = boxAround(cityById(cityId), MAX_PIN_KM_FROM_CITY);
    const first = code.band.of(Math.max(south, citySouth));
    const last = code.band.of(Math.min(north, cityNorth));
    return range(first, last).map((band) => code.withBand.of(market, band));
  },
};

const RARE_AMENITY_SETS = range(0, code.withRareAmenities.size - 1);

const rareAmenitiesOf = ({ amenities }) => code.rareAmenities.of(amenities ?? []);

/** A key for each set of rare amenities that includes all those wanted. */
const BY_RARE_AMENITIES = {
  column: 'byAmenities',
  guarantees: ['market'],
  keysFor(filters, { market }) {
    const wanted = rareAmenitiesOf(filters);
    const sets = RARE_AMENITY_SETS.filter((set) => (set & wanted) === wanted);
    return sets.map((set) => code.withRareAmenities.of(market, set));
  },
};

/** A key for each pairing of a chosen type with a chosen number of rooms. */
const BY_KIND = {
  column: 'byKind',
  guarantees: ['market', 'kind'],
  keysFor(filters, { market }) {
    const { types, roomCounts } = kindCodesOf(filters);
    return types.flatMap((type) => {
      const marketAndType = code.withType.of(market, type);
      return roomCounts.map((rooms) => code.withRooms.of(marketAndType, rooms));
    });
  },
};

/** One key, for the whole market. The range on the index's second column narrows it. */
const wholeMarket = (column) => ({
  column,
  guarantees: ['market'],
  keysFor: (_, { market }) => [market],
});

const BY_AREA = wholeMarket('byArea');
const BY_PRICE = wholeMarket('byPrice');

/**
 * The finder that leaves the fewest rows to test, judging by which filters the search uses.
 * @param {Filters} filters
 * @returns {Finder}
 */
export function finderFor(filters, criteria) {
  if (filters.society) return BY_SOCIETY;
  if (criteria.families) return BY_LOCALITY;
  if (filters.bbox || filters.near) return BY_MAP_AREA;
  if (rareAmenitiesOf(filters)) return BY_RARE_AMENITIES;
  if (filters.type || filters.rooms) return BY_KIND;

  const limitsArea = filters.areaMin || filters.areaMax;
  const limitsPriceAtBothEnds = filters.priceMin && (filters.priceMax || filters.totalMax);
  return limitsArea && !limitsPriceAtBothEnds ? BY_AREA : BY_PRICE;
}
