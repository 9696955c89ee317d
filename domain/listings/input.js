import * as z from 'zod';
import { cityById } from '../basics/cities.js';
import { distanceKm } from '../basics/geo.js';
import { formatRupees } from '../basics/rupees.js';
import { depositInRupees } from '../input/deposits.js';
import * as field from '../input/fields.js';
import { phoneNumbersIn } from '../input/phones-in-text.js';
import { ALL_FACTS, FACTS, appliesTo, byFact, isRuledOut } from './facts.js';
import { PURPOSES, TYPES, isOfferedFor } from './kinds.js';

export const PRICE_LIMITS = FACTS.price.limits;
export const PHOTO_COUNT = FACTS.photos.limits;
export const MAX_PIN_KM_FROM_CITY = 100;

/** A listing's own fields. Any may be missing, since a draft can be partial. */
export const listingDraftSchema = z.strictObject(
  byFact(({ schema, isList }) => (isList ? schema.optional() : field.optional(schema))),
);

/**
 * That schema lets a deposit through as so many months, since an edit need not repeat the rent.
 * @returns {import('../input/typed-numbers.js').Reading} It in rupees.
 */
export function depositOf({ deposit, purpose, price }) {
  const isMonthlyRent = purpose === 'rent' && price <= PRICE_LIMITS.rent.max;
  return depositInRupees(deposit, isMonthlyRent ? price : null);
}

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

const atFault = (problems) => Object.entries(problems).filter(([, problem]) => problem);

/** A sentence for each fact that another makes impossible. Not even a draft is saved with one. */
export function contradictions({ floor, totalFloors, isStudio, rooms }) {
  const problems = {
    floor:
      floor > (totalFloors ?? Infinity) &&
      (totalFloors === 0
        ? 'The building has only a ground floor'
        : `The building has no floor above ${totalFloors}`),
    isStudio: isStudio && rooms > 1 && 'A 1 RK has one room',
  };
  return Object.fromEntries(atFault(problems));
}

/**
 * A sentence for each fact that was sent for a type or purpose that has no such thing. To say that
 * it is absent, as a spreadsheet of many types does with "no", is no fault.
 */
export function misplacedFacts(sent, offer) {
  const isClaimed = (value) => (Array.isArray(value) ? value.length > 0 : value || value === 0);
  const misplaced = ALL_FACTS.filter(
    (fact) => !fact.isTolerated && isClaimed(sent[fact.name]) && isRuledOut(fact, offer),
  );
  const kindOf = (fact) =>
    isRuledOut(fact, { type: offer.type }) ? TYPES[offer.type] : PURPOSES[offer.purpose];
  return byFact((fact) => `${kindOf(fact)} listings do not have this`, misplaced);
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
    photos: photos.length < PHOTO_COUNT.min && `Add at least ${PHOTO_COUNT.min} photos`,
  };
  const missing = ALL_FACTS.filter(
    (fact) => fact.required && appliesTo(fact, listing) && !has(fact.name),
  );
  return Object.fromEntries([
    ...missing.map(({ name, required }) => [name, required]),
    ...atFault(broken),
  ]);
}
