// How much one listing says about another's price. The constants are fitted to real asking prices
// of flats and houses: run measure/scores/estimates.js after changing one.
import { cityById } from '../basics/cities.js';
import { distanceKm } from '../basics/geo.js';
import { hasRooms } from '../listings/kinds.js';
import { publicPin } from '../listings/sight.js';
import { findLocality, localityScope } from '../localities.js';

/** How a price's logarithm follows those of area and bedrooms, and each step of furnishing. */
const HOME_SLOPES = {
  rent: { area: 0.55, rooms: 0.3, furnishing: 0.1 },
  sale: { area: 0.92, rooms: 0.05, furnishing: 0.04 },
};
const FURNISHING_STEPS = { unfurnished: 0, semi: 1, full: 2 };

/** What each kind of closeness adds to a comparable's weight. */
const WEIGHTS = { city: 0.008, neighbourhood: 0.2, locality: 1, building: 12, floorPlan: 2 };
/** The gap at which a weight halves: in kilometres, logarithms or steps. */
const HALVES_AT = { neighbourhood: 3, building: 0.1, area: 0.2, rooms: 0.2, furnishing: 0.6 };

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

function gapsBetween(property, comparable) {
  const bothHave = (name) => property[name] && comparable[name];
  return {
    area: Math.log(property.areaSqft / comparable.areaSqft),
    rooms: bothHave('rooms') ? Math.log(property.rooms / comparable.rooms) : undefined,
    furnishing: bothHave('furnishing')
      ? FURNISHING_STEPS[property.furnishing] - FURNISHING_STEPS[comparable.furnishing]
      : 0,
  };
}

function priceShift({ type, purpose }, { area, rooms = area, furnishing }) {
  if (!hasRooms(type)) return area;
  const slopes = HOME_SLOPES[purpose];
  return slopes.area * area + slopes.rooms * rooms + slopes.furnishing * furnishing;
}

function closeness({ cityId, pin, isPinExact }, comparable) {
  const km = pin && !isAt(comparable, cityById(cityId)) ? distanceKm(pin, comparable) : Infinity;
  return (
    WEIGHTS.city +
    WEIGHTS.neighbourhood * fading(km, HALVES_AT.neighbourhood) +
    (comparable.isLocal ? WEIGHTS.locality : 0) +
    (isPinExact ? WEIGHTS.building * fading(km, HALVES_AT.building) : 0)
  );
}

/**
 * What a comparable would ask if it had the property's area, bedrooms and furnishing, and how much
 * that counts.
 * @param {object} property With the fields of `placeOf`.
 * @returns {{ logPrice: number, weight: number }}
 */
export function evidenceFrom(comparable, property) {
  const gaps = gapsBetween(property, comparable);
  const sharesFloorPlan = comparable.isLocal && gaps.area === 0;
  return {
    logPrice: Math.log(comparable.price) + priceShift(property, gaps),
    weight:
      closeness(property, comparable) *
      (fading(gaps.area, HALVES_AT.area) + (sharesFloorPlan ? WEIGHTS.floorPlan : 0)) *
      fading(gaps.rooms ?? 0, HALVES_AT.rooms) *
      fading(gaps.furnishing, HALVES_AT.furnishing),
  };
}
