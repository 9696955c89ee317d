import { AMENITIES, isSizedInBhk } from '#domain/listings/kinds.js';
import { createRandom } from '../tools/random.js';
import { withParticulars } from './listing-particulars.js';
import { placePicker } from './listing-places.js';
import { askingTerms } from './listing-prices.js';
import { PROFILES } from './listing-profiles.js';
import { weightedPicker } from './listing-weights.js';
import { ownersWords } from './listing-wording.js';

/**
 * A listing's own fields but its photos. In place of a date it has `availableInDays`, which is 0 for
 * now and null for a sale.
 * @typedef {object} SampleListing
 */

const AMENITY_IDS = Object.keys(AMENITIES);
const DAYS_UNTIL_VACANT = [0, 0, 0, 7, 15, 30, 45, 60];
// About 450 m: pins stay apart on a map, and near their locality.
const PIN_SCATTER_DEGREES = 0.004;
const MUMBAI_AREA_SCALE = 0.72;
const SQFT_PER_BATHROOM = 480;

const pickType = weightedPicker(Object.keys(PROFILES), (type) => PROFILES[type].share);

const near = (random, degrees) =>
  Math.round((degrees + (random.next() * 2 - 1) * PIN_SCATTER_DEGREES) * 1e5) / 1e5;

const bathroomsIn = (rooms, area) =>
  Math.min(rooms, Math.max(1, Math.floor(area / SQFT_PER_BATHROOM)));

function sampleListing(random, forParticulars, place) {
  const { cityId, locality } = place;
  const type = pickType(random);
  const profile = PROFILES[type];
  const purpose = random.chance(profile.forSale) ? 'sale' : 'rent';
  const rooms = profile.rooms ? random.pick(profile.rooms) : null;
  const area = random.int(...profile.sqft(rooms)) * (cityId === 'mumbai' ? MUMBAI_AREA_SCALE : 1);
  const outline = {
    cityId,
    locality: locality.name,
    purpose,
    type,
    areaSqft: Math.round(area / 10) * 10,
    rooms,
    bathrooms: isSizedInBhk(type) ? bathroomsIn(rooms, area) : null,
    furnishing: profile.furnishings ? random.pick(profile.furnishings) : null,
    amenities: AMENITY_IDS.filter((id) => random.chance(profile.amenities[id] ?? 0)),
    lat: near(random, locality.lat),
    lng: near(random, locality.lng),
    availableInDays: purpose === 'rent' ? random.pick(DAYS_UNTIL_VACANT) : null,
  };
  const listing = withParticulars(forParticulars, outline);
  return Object.assign(listing, askingTerms(random, place, listing), ownersWords(random, listing));
}

/**
 * Invented listings, made one at a time so that a benchmark can stream millions. A seed always
 * gives the same rows, and a larger `count` only adds to them.
 * @param {{ seed: number | string, count: number, cityId?: string }} options
 * @returns {Generator<SampleListing>}
 */
export function* sampleListingRows({ seed, count, cityId }) {
  const random = createRandom(seed);
  // With a source of their own, a new particular leaves every place and price as it was.
  const forParticulars = createRandom(`particulars ${seed}`);
  const pickPlace = placePicker(cityId);
  for (let made = 0; made < count; made += 1) {
    yield sampleListing(random, forParticulars, pickPlace(random));
  }
}
