// How much one listing says about another's price. The constants are fitted as those of traits.js are.
import { cityById } from '../basics/cities.js';
import { distanceKm } from '../basics/geo.js';
import { publicPin } from '../listings/sight.js';
import { findLocality, localityScope } from '../localities.js';
import { TRAITS, slopesFor } from './traits.js';

/** What each kind of closeness adds to a comparable's weight. */
const WEIGHTS = { city: 0.012, neighbourhood: 0.4, locality: 1, building: 16, society: 90 };
/** The distance at which two of those halve. */
const HALVES_AT_KM = { neighbourhood: 3, building: 0.14 };
/** Exactly the same area in one locality is often the same floor plan, which multiplies a weight. */
const SAME_FLOOR_PLAN = 2.5;

function isAt(pin, place) {
  const centre = place && publicPin(place);
  return pin.lat === centre?.lat && pin.lng === centre?.lng;
}

const fading = (gap, halvesAt) => 1 / (1 + (gap / halvesAt) ** 2);

/**
 * Where a property is, as far as that is known. A pin left where it started, on the centre of its
 * locality or city, points at no building. Its locality covers what a search for it would.
 * @returns {{ scope: ReturnType<localityScope>, pin?: { lat: number, lng: number },
 *   isPinExact: boolean }}
 */
export function placeOf({ cityId, locality, lat, lng }) {
  const centre = findLocality(cityId, locality);
  // Rounded as its comparables are, so that the flats of one building stay together.
  const pin = publicPin({ lat, lng });
  const isPinExact = typeof lat === 'number' && !isAt(pin, centre) && !isAt(pin, cityById(cityId));
  return { scope: localityScope(cityId, locality), pin: isPinExact ? pin : centre, isPinExact };
}

function closeness({ cityId, pin, isPinExact }, comparable) {
  const km = pin && !isAt(comparable, cityById(cityId)) ? distanceKm(pin, comparable) : Infinity;
  return (
    WEIGHTS.city +
    WEIGHTS.neighbourhood * fading(km, HALVES_AT_KM.neighbourhood) +
    (comparable.isLocal ? WEIGHTS.locality : 0) +
    (isPinExact ? WEIGHTS.building * fading(km, HALVES_AT_KM.building) : 0) +
    (comparable.isInSociety ? WEIGHTS.society : 0)
  );
}

const states = (listing, name) => (listing[name] ?? null) !== null;

/** The traits that count for a property, each with its `slope` and the property's `own` value. */
const traitsOf = (property) =>
  Object.entries(slopesFor(property)).map(([name, slope]) => {
    const { scale, halvesAt, growsWithArea = false } = TRAITS[name];
    const own = states(property, name) ? scale(property[name], property) : null;
    return { name, slope, own, scale, halvesAt, growsWithArea };
  });

function weigh(comparable, property, traits) {
  const areaGap = Math.log(property.areaSqft / comparable.areaSqft);
  let logPrice = Math.log(comparable.price);
  let weight = closeness(property, comparable);
  for (const { name, slope, own, scale, halvesAt, growsWithArea } of traits) {
    if (own !== null && states(comparable, name)) {
      const gap = own - scale(comparable[name], property);
      logPrice += slope * gap;
      weight *= fading(gap, halvesAt);
      if (name === 'areaSqft' && gap === 0 && comparable.isLocal) weight *= SAME_FLOOR_PLAN;
    } else if (growsWithArea) {
      logPrice += slope * areaGap;
    }
  }
  return { logPrice, weight };
}

/**
 * What each comparable would ask if it had the property's traits, and how much that counts.
 * @param {object} property With `thisYear`, and the fields of `placeOf` and `derivedTraits`.
 * @returns {{ logPrice: number, weight: number }[]}
 */
export function evidenceFrom(comparables, property) {
  const traits = traitsOf(property);
  return comparables.map((comparable) => weigh(comparable, property, traits));
}

/**
 * What a market view took into account besides the place: the traits that the property and at
 * least one comparable both state, and `society` if one of them is in it.
 */
export function comparedBy(property, comparables) {
  const shared = Object.keys(slopesFor(property)).filter(
    (name) => states(property, name) && comparables.some((other) => states(other, name)),
  );
  return comparables.some(({ isInSociety }) => isInSociety) ? ['society', ...shared] : shared;
}
