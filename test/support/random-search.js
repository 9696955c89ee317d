import { addDays, istDate } from '#domain/basics/time.js';
import {
  AMENITIES,
  COMMERCIAL_TYPES,
  FURNISHINGS,
  MOST_ROOMS,
  RESIDENTIAL_TYPES,
  isCommercial,
} from '#domain/listings/kinds.js';
import { nearestLocalities } from '#domain/localities.js';
import { ANYWHERE } from '#domain/search/changes.js';
import { filterOn } from '#domain/search/fact-filters.js';
import { MAX_LOCALITIES, boxAround, queryOf, sortsFor } from '#domain/search/filters.js';

function plainSearchLike(random, listing) {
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
    sort: sometimes(0.6, random.pick(Object.keys(sortsFor({})))),
  });
}

/** Somewhere up to about `km` north or south, and as far east or west. */
function pointAround(random, { lat, lng }, km) {
  const moved = (degrees) => Number((degrees + random.int(-90 * km, 90 * km) / 10_000).toFixed(4));
  return { lat: moved(lat), lng: moved(lng) };
}

const nearPlaces = (count, reaches) => (random, listing) => {
  const withinKm = random.pick(reaches);
  const near = Array.from({ length: count }, () => pointAround(random, listing, withinKm * 0.7));
  return { ...ANYWHERE, near, withinKm, ...(random.chance(0.7) && { sort: 'nearest' }) };
};

/** One or two filters that this listing passes, on facts that it states. */
function byStatedFacts(random, listing) {
  const { floor, builtYear, facing, welcomes, meals, sharing, possession, gender, deposit } =
    listing;
  const andAnother = (name) =>
    [listing[name], random.pick(Object.keys(filterOn(name).options))].flat();
  const asks = [
    floor > 0 && { floorMin: 1 },
    floor >= 0 && floor !== null && { floorMax: floor + random.int(0, 3) },
    builtYear && { builtYearMin: builtYear - random.int(0, 8) },
    facing && { facing: andAnother('facing') },
    welcomes?.length > 0 && { welcomes: random.pick(welcomes) },
    meals?.length > 0 && { meals: andAnother('meals') },
    sharing && { sharing: [sharing, sharing + 1] },
    possession && { possession },
    gender && { gender: gender === 'anyone' ? random.pick(['women', 'men']) : gender },
    deposit && { depositMax: deposit + random.int(0, 20_000) },
  ].filter(Boolean);
  const chosen = random.shuffle(asks).slice(0, random.int(1, 2));
  return Object.assign({}, ...(chosen.length > 0 ? chosen : [{ floorMin: 1 }]));
}

/** What each kind of search adds to a plain one. */
export const SEARCH_KINDS = {
  plain: () => ({}),
  'several localities': (random, { cityId, locality, lat, lng }) => {
    const others = random.shuffle(nearestLocalities(cityId, { lat, lng }).map(({ name }) => name));
    return { ...ANYWHERE, locality: [locality, ...others].slice(0, random.int(2, MAX_LOCALITIES)) };
  },
  society: (_, { society }) => ({ ...ANYWHERE, society: society ?? 'Sample Towers' }),
  'near one place': nearPlaces(1, [1, 2, 3, 3, 5, 5, 10]),
  'near two places': nearPlaces(2, [3, 5, 5, 8, 10]),
  'near a station': (random) => ({ stationKm: random.pick([0.5, 1, 1, 2]) }),
  'monthly total': (random, { price }) => ({
    priceMax: null,
    totalMax: Math.round((price * random.int(100, 150)) / 100),
  }),
  'stated facts': byStatedFacts,
};

/** Half are plain. */
export const randomKind = (random) =>
  random.chance(0.5) ? 'plain' : random.pick(Object.keys(SEARCH_KINDS).slice(1));

/**
 * A search that someone who wants a place like this listing might make. Starting from a listing
 * spreads searches over cities, localities and prices the way the listings are spread.
 * @param {import('../../dev/tools/random.js').Random} random
 * @param {(keyof SEARCH_KINDS)[]} [kinds]
 * @returns {Record<string, string | string[]>} The strings of its query.
 */
export const randomSearchLike = (random, listing, kinds = [randomKind(random)]) =>
  queryOf(
    Object.assign(
      plainSearchLike(random, listing),
      ...kinds.map((kind) => SEARCH_KINDS[kind](random, listing)),
    ),
  );

/** The same with two kinds at once, which finds more faults. */
export const mixedSearchLike = (random, listing) =>
  randomSearchLike(random, listing, [randomKind(random), randomKind(random)]);
