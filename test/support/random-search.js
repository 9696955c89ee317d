import { addDays, istDate } from '#domain/basics/time.js';
import {
  AMENITIES,
  COMMERCIAL_TYPES,
  FURNISHINGS,
  MOST_ROOMS,
  RESIDENTIAL_TYPES,
  isCommercial,
} from '#domain/listings/kinds.js';
import { SORTS, boxAround, queryOf } from '#domain/search/filters.js';

/**
 * A search that someone who wants a place like this listing might make. Starting from a listing
 * spreads searches over cities, localities and prices the way the listings are spread.
 * @param {import('../../dev/tools/random.js').Random} random
 * @returns {Record<string, string>} The strings of its query.
 */
export function randomSearchLike(random, listing) {
  const { cityId, purpose, type, locality, price, areaSqft, rooms } = listing;
  const sometimes = (probability, value) => (random.chance(probability) ? value : undefined);
  const few = (labels, most) => random.shuffle(Object.keys(labels)).slice(0, random.int(1, most));
  const percentOf = (value, from, to) => Math.round((value * random.int(from, to)) / 100);

  const tile = rooms ? RESIDENTIAL_TYPES : isCommercial(type) ? COMMERCIAL_TYPES : [type];
  const where = random.chance(0.4)
    ? { locality }
    : { bbox: sometimes(0.25, boxAround(listing, random.int(1, 6))) };
  return queryOf({
    cityId,
    purpose,
    ...where,
    type: random.pick([undefined, tile, tile, [type], [type]]),
    ...sometimes(0.6, {
      priceMin: sometimes(0.6, percentOf(price, 50, 100)),
      priceMax: percentOf(price, 100, 150),
    }),
    ...sometimes(0.25, {
      areaMin: percentOf(areaSqft, 60, 100),
      areaMax: sometimes(0.5, percentOf(areaSqft, 100, 160)),
    }),
    rooms:
      rooms &&
      sometimes(
        0.45,
        [rooms, rooms + random.int(0, 1)].map((count) => Math.min(count, MOST_ROOMS)),
      ),
    bathroomsMin: rooms && sometimes(0.1, random.int(1, 3)),
    furnishing: sometimes(0.2, few(FURNISHINGS, 2)),
    amenities: sometimes(0.25, few(AMENITIES, 3)),
    availableFrom: sometimes(0.15, addDays(istDate(Date.now()), random.int(0, 60))),
    sort: sometimes(0.6, random.pick(Object.keys(SORTS))),
  });
}
