import * as z from 'zod';
import { cityById } from '../basics/cities.js';
import { distanceKm } from '../basics/geo.js';
import { formatRupees } from '../basics/rupees.js';
import * as field from '../input/fields.js';
import { phoneNumbersIn } from '../input/phones-in-text.js';
import { AMENITIES, FURNISHINGS, PURPOSES, TYPES, hasRooms, isOfferedFor } from './kinds.js';

export const PRICE_LIMITS = {
  rent: { min: 1_000, max: 10_000_000 },
  sale: { min: 100_000, max: 1_000_000_000 },
};
export const PHOTO_COUNT = { min: 3, max: 20 };
const MAX_ROOMS = 50;
export const MAX_TITLE_LENGTH = 120;
export const MAX_PIN_KM_FROM_CITY = 100;

const REQUIRED = {
  purpose: 'Choose rent or sale',
  type: 'Choose a property type',
  cityId: 'Choose a city',
  locality: 'Enter the locality',
  address: 'Enter the address',
  lat: 'Place the pin on the map',
  lng: 'Place the pin on the map',
  title: 'Give the listing a title',
  price: 'Enter the price',
  areaSqft: 'Enter the area',
};

const withoutRepeats = (values) => [...new Set(values)];

/** A listing's own fields. Any may be missing, since a draft can be partial. */
export const listingDraftSchema = z.strictObject({
  purpose: field.optional(field.choice(PURPOSES, REQUIRED.purpose)),
  type: field.optional(field.choice(TYPES, REQUIRED.type)),
  cityId: field.optional(field.cityId),
  locality: field.optional(field.locality),
  address: field.optional(field.address),
  lat: field.optional(field.latitude),
  lng: field.optional(field.longitude),
  title: field.optional(field.text({ missing: REQUIRED.title, max: MAX_TITLE_LENGTH })),
  description: field.optional(
    field.text({ missing: 'Describe the property', max: 4000, multiline: true }),
  ),
  price: field.optional(field.rupees({ min: PRICE_LIMITS.rent.min, max: PRICE_LIMITS.sale.max })),
  deposit: field.optional(field.rupees({ min: 0, max: PRICE_LIMITS.sale.max })),
  maintenance: field.optional(field.rupees({ min: 0, max: PRICE_LIMITS.rent.max })),
  areaSqft: field.optional(field.areaSqft),
  rooms: field.optional(field.wholeNumber({ min: 1, max: MAX_ROOMS })),
  furnishing: field.optional(field.choice(FURNISHINGS, 'Choose the furnishing')),
  availableFrom: field.optional(field.date),
  amenities: z
    .array(
      field.choice(AMENITIES, 'Choose amenities from the list'),
      'Choose amenities from the list',
    )
    .overwrite(withoutRepeats)
    .optional(),
  photos: z
    .array(field.text({ missing: 'Upload this photo again', max: 200 }), 'Add photos')
    .overwrite(withoutRepeats)
    .max(PHOTO_COUNT.max, `Add at most ${PHOTO_COUNT.max} photos`)
    .optional(),
});

/** Why a pin cannot belong to the city, or nothing when it can. */
export function pinProblem(cityId, pin) {
  const city = cityById(cityId);
  if (distanceKm(city, pin) <= MAX_PIN_KM_FROM_CITY) return undefined;
  return `This pin is more than ${MAX_PIN_KM_FROM_CITY} km from ${city.name}`;
}

function priceProblem(purpose, price) {
  const { min, max } = PRICE_LIMITS[purpose];
  if (price >= min && price <= max) return undefined;
  const what = purpose === 'rent' ? 'a monthly rent' : 'a price';
  return `Enter ${what} from ${formatRupees(min)} to ${formatRupees(max)}`;
}

/**
 * The full checks, which run on submission and on every edit after it.
 * @param {object} listing Values that have passed `listingDraftSchema`.
 * @returns {Record<string, string>} A sentence for each field at fault.
 */
export function listingProblems(listing) {
  const { purpose, type, cityId, price, photos = [] } = listing;
  const has = (...names) => names.every((name) => (listing[name] ?? null) !== null);
  const broken = {
    purpose:
      has('purpose', 'type') &&
      !isOfferedFor(type, purpose) &&
      `${TYPES[type]} listings are for rent only`,
    locality:
      has('locality') &&
      phoneNumbersIn(listing.locality).length > 0 &&
      'Leave phone numbers out of the locality',
    lat: has('cityId', 'lat', 'lng') && pinProblem(cityId, listing),
    price: has('purpose', 'price') && priceProblem(purpose, price),
    rooms: hasRooms(type) && !has('rooms') && 'Choose the number of bedrooms',
    photos: photos.length < PHOTO_COUNT.min && `Add at least ${PHOTO_COUNT.min} photos`,
  };
  return Object.fromEntries([
    ...Object.entries(REQUIRED).filter(([name]) => !has(name)),
    ...Object.entries(broken).filter(([, problem]) => problem),
  ]);
}
