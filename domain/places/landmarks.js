import { distanceKm } from '../basics/geo.js';
import { allLandmarks, landmarksOf } from './landmarks/catalogue.js';
import { isStation } from './landmarks/kinds.js';
import { landmarkNamed, landmarksLike } from './landmarks/names.js';
import { nearestFinder } from './landmarks/nearest.js';
import { once } from './landmarks/once.js';

/**
 * @typedef {'metro' | 'rail' | 'monorail' | 'rrts' | 'office' | 'college' | 'hospital'} LandmarkKind
 *
 * @typedef {object} Landmark
 * @property {string} name A station's says what it is: "Andheri Metro", "Andheri Station".
 * @property {LandmarkKind} kind
 * @property {number} lat
 * @property {number} lng
 */

export { isStation, landmarksOf };

/**
 * The landmark that the text names. A near miss finds nothing, and neither does a station's bare
 * name when a locality shares it: "Indiranagar" is no landmark, while "Indiranagar metro" is.
 * @param {string} cityId
 * @param {string} typed
 * @returns {Landmark | undefined}
 */
export function findLandmark(cityId, typed) {
  return landmarkNamed(cityId, typed);
}

/**
 * Landmarks for autocomplete: the one meant, then matches by prefix and word, then near misses.
 * Empty text gives the best-known ones.
 * @param {string} cityId
 * @param {string} typed
 * @param {number} [limit]
 * @returns {Landmark[]}
 */
export function suggestLandmarks(cityId, typed, limit = 8) {
  return landmarksLike(cityId, typed, limit);
}

const positionOf = ({ lat, lng }) => `${lat},${lng}`;
const byPosition = once(() => new Map(allLandmarks().map((each) => [positionOf(each), each])));

/**
 * The landmark at exactly this position. No two share one.
 * @param {{ lat: number, lng: number }} point
 * @returns {Landmark | undefined}
 */
export function landmarkAt(point) {
  return byPosition().get(positionOf(point));
}

/**
 * The stations among a city's landmarks.
 * @type {(cityId: string) => Landmark[]}
 */
export const stationsOf = once((cityId) => landmarksOf(cityId).filter(isStation));

const stationFinder = once(() => nearestFinder(allLandmarks().filter(isStation)));

/**
 * The station closest to a point in a straight line, whichever city lists it. There is none for a
 * city without stations.
 * @param {string} cityId
 * @param {{ lat: number, lng: number }} point
 * @returns {(Landmark & { distanceKm: number }) | undefined}
 */
export function nearestStation(cityId, point) {
  if (stationsOf(cityId).length === 0) return undefined;
  const station = stationFinder()(point);
  const { name, kind, lat, lng } = station;
  return { name, kind, lat, lng, distanceKm: distanceKm(point, station) };
}
