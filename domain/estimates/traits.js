// The facts by which two properties are compared, and what a difference in each is worth. The
// constants for homes are fitted to real asking prices of flats and houses: run
// measure/scores/estimates.js after changing one.
import { hasRooms, isLetPerPerson } from '../listings/kinds.js';

/** The amenities that real prices were seen to follow. They are counted, not told apart. */
export const FACILITIES = ['lift', 'parking', 'gym', 'swimming_pool'];

const FURNISHING_STEPS = { unfurnished: 0, semi: 1, full: 2 };

// Added to an age, so that a building of two years does not count as twice as old as one of one.
const YEARS_AS_NEW = 3;
const age = (builtYear, { thisYear }) => Math.log(YEARS_AS_NEW + Math.max(0, thisYear - builtYear));

// The ground floor is 0, which has no logarithm. A basement counts as the ground.
const height = (floor) => Math.log(1 + Math.max(0, floor));

/**
 * `scale` turns a fact into a number, mostly a logarithm, so that the gap between two properties is
 * a ratio. A comparable's weight halves at a gap of `halvesAt`. Where either leaves a fact out, the
 * gap is nothing, unless it `growsWithArea`: then the price moves as if it had.
 */
export const TRAITS = {
  areaSqft: { scale: Math.log, halvesAt: 0.3 },
  rooms: { scale: Math.log, halvesAt: 0.3, growsWithArea: true },
  bathrooms: { scale: Math.log, halvesAt: 2.5, growsWithArea: true },
  sharing: { scale: Math.log, halvesAt: 0.15 },
  furnishing: { scale: (furnishing) => FURNISHING_STEPS[furnishing], halvesAt: 0.8 },
  builtYear: { scale: age, halvesAt: 1 },
  floor: { scale: height, halvesAt: 2 },
  totalFloors: { scale: height, halvesAt: 0.5 },
  facilities: { scale: Number, halvesAt: 1 },
};

// Assumed, for want of data: each of two who share pays about 70% of the rent for one.
const SHARING_SLOPE = -0.5;

// How far a price's logarithm moves for a gap of 1. So 0.1 for furnishing is 10% a step, and 0.3 for
// rooms makes twice the bedrooms 2 ** 0.3 times the rent. A slope of 0 changes only the weight.
const HOME_SLOPES = {
  rent: {
    areaSqft: 0.34,
    rooms: 0.3,
    bathrooms: 0.14,
    sharing: SHARING_SLOPE,
    furnishing: 0.1,
    builtYear: -0.03,
    floor: 0.005,
    totalFloors: 0.055,
    facilities: 0.025,
  },
  // No sale in the data states the last two, so they are those of rents.
  sale: {
    areaSqft: 0.7,
    rooms: 0.15,
    bathrooms: 0.12,
    furnishing: 0.04,
    builtYear: -0.04,
    floor: 0.015,
    totalFloors: 0.055,
    facilities: 0.025,
  },
};
// A bed's rent says little of the area around it. Neither of these sets was fitted.
const PER_PERSON_SLOPES = { sharing: SHARING_SLOPE, furnishing: 0.1, facilities: 0.025 };
const BY_AREA_SLOPES = { areaSqft: 1, furnishing: 0, floor: 0 };

/** The traits that count for a property, each with its slope. */
export function slopesFor(property) {
  if (isLetPerPerson(property)) return PER_PERSON_SLOPES;
  return hasRooms(property.type) ? HOME_SLOPES[property.purpose] : BY_AREA_SLOPES;
}

/**
 * The traits that a listing does not state as such. A room's rent is for the whole of it unless it
 * says otherwise. With no amenities ticked, none are known.
 */
export const derivedTraits = ({ type, sharing, amenities }) => ({
  sharing: sharing ?? (type === 'room' ? 1 : null),
  facilities: amenities?.length
    ? FACILITIES.filter((name) => amenities.includes(name)).length
    : null,
});
