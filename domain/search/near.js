// Searching within a straight-line distance of the places that someone goes to.
import * as z from 'zod';
import { distanceKm } from '../basics/geo.js';
import * as field from '../input/fields.js';
import { readKilometres } from '../input/particulars.js';
import { repeated, valuesOf } from './comma-lists.js';

/** @typedef {{ lat: number, lng: number }} Point */

export const MAX_PLACES = 2;
export const REACH_KM = { min: 0.5, max: 50 };

const USUAL_REACH_KM = 3;
// Circles that only touch share no homes.
const OVERLAP_KM = 2;

export const reachField = field.within(readKilometres, {
  ...REACH_KM,
  missing: 'Enter a distance',
  outside: `Enter a distance from ${REACH_KM.min} to ${REACH_KM.max} km`,
});

/** "12.9716,77.5946", as a query holds a place. */
export const pointText = (point) =>
  typeof point === 'object' ? `${point?.lat},${point?.lng}` : String(point);

function pointIn(text) {
  const [lat, lng] = text.split(',').map(Number);
  return { lat, lng };
}

const NO_POINT = 'Give each place in degrees, as lat,lng';
const TWO_FIGURES = /^ *-?\d+(\.\d+)?(e-\d+)? *, *-?\d+(\.\d+)?(e-\d+)? *$/;

const pointField = z
  .string()
  .regex(TWO_FIGURES, NO_POINT)
  .transform(pointIn)
  .refine(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180, NO_POINT);

export const placesField = repeated(pointField, {
  most: MAX_PLACES,
  missing: NO_POINT,
  tooMany: `Choose at most ${MAX_PLACES} places`,
});

/**
 * The places of a search, whether it is parsed or holds the strings of its query.
 * @returns {Point[]}
 */
export const placesOf = ({ near }) =>
  valuesOf(near).map((place) => (typeof place === 'string' ? pointIn(place) : place));

/**
 * The distance for someone who names none. It is far enough for two places to share some ground.
 * @param {Point[]} places
 */
export function usualReachKm(places) {
  const halfWay = distanceKm(places[0], places.at(-1)) / 2;
  return Math.min(Math.max(USUAL_REACH_KM, Math.ceil(halfWay + OVERLAP_KM)), REACH_KM.max);
}

/** How many kilometres from each of its places a search looks. It must have some. */
export const reachOf = (search) => Number(search.withinKm ?? usualReachKm(placesOf(search)));

/** The distance that someone chose, if it is not the usual one, which follows the places as they change. */
export function chosenReachOf(search) {
  const places = placesOf(search);
  const isChosen = places.length > 0 && reachOf(search) !== usualReachKm(places);
  return isChosen ? reachOf(search) : undefined;
}

/** "500 m", "2.5 km". */
export const reachText = (km) => (km < 1 ? `${Math.round(km * 1000)} m` : `${km} km`);
