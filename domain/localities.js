import { distanceKm } from './basics/geo.js';
import { CITIES } from './localities/cities.js';
import { cityIndex } from './localities/city-index.js';
import { identify } from './localities/identify.js';
import { familiesWithin } from './localities/scope.js';
import { suggest } from './localities/suggest.js';
import { tidy } from './localities/tidy.js';
import { plainPhrase } from './localities/words.js';

/** @typedef {{ name: string, lat: number, lng: number }} Locality Its centre is approximate. */

/**
 * The place that the text means. A near miss finds nothing, since look-alike names are often
 * different places. An unlisted part or side of a listed place ("Saket Block J") keeps its own name
 * and borrows that place's centre. An address ("Sample Towers, Kondapur") means the place in it.
 * @param {string} cityId
 * @param {string} typed
 * @returns {Locality | undefined}
 */
export function findLocality(cityId, typed) {
  const { name, centre } = identify(cityId, typed);
  return centre && { name, lat: centre.lat, lng: centre.lng };
}

/**
 * The name of the place meant: the listed one, or else the typed text tidied.
 * @param {string} cityId
 * @param {string} typed
 * @returns {string}
 */
export function canonicalLocality(cityId, typed) {
  return identify(cityId, typed).name;
}

/**
 * The text to store and show: the place's name, or all of an address that says more than that.
 * @param {string} cityId
 * @param {string} typed
 * @returns {string}
 */
export function localityText(cityId, typed) {
  return identify(cityId, typed).whole.name;
}

/**
 * An opaque string shared by all spellings of one `localityText`. Two addresses in a place differ.
 * @param {string} cityId
 * @param {string} typed
 * @returns {string}
 */
export function localityTextKey(cityId, typed) {
  return identify(cityId, typed).whole.key;
}

/**
 * An opaque string shared by all texts that mean one place, listed or not.
 * @param {string} cityId
 * @param {string} typed
 * @returns {string}
 */
export function localityKey(cityId, typed) {
  return identify(cityId, typed).key;
}

/**
 * The key of the place without its numbered parts: that of "JP Nagar" for "JP Nagar Phase 7".
 * A place known only by its number, such as "Sector 37", is its own family.
 * @param {string} cityId
 * @param {string} typed
 * @returns {string}
 */
export function localityFamilyKey(cityId, typed) {
  return identify(cityId, typed).familyKey;
}

/**
 * Whether the text names the city itself, as "Bengaluru, Karnataka" does, and no place within it.
 * @param {string} cityId
 * @param {string} typed
 */
export function isWholeCity(cityId, typed) {
  const { names, addressEndings } = CITIES.get(cityId);
  return names.includes(plainPhrase(tidy(typed, addressEndings)));
}

/**
 * What a search for the text covers. A numbered part is found alone, by its `key`. Any other place
 * brings its whole family and those of the places within it: "Andheri" finds Andheri East and West,
 * neither of which finds the other.
 * @param {string} cityId
 * @param {string} typed
 * @returns {{ familyKeys: string[], key?: string }}
 */
export function localityScope(cityId, typed) {
  const place = identify(cityId, typed);
  const { key, familyKey } = place;
  return key === familyKey
    ? { familyKeys: familiesWithin(cityId, place) }
    : { familyKeys: [familyKey], key };
}

/**
 * Whether a search for one place finds the listings of another.
 * @param {string} cityId
 * @param {string} searched
 * @param {string} locality
 */
export function localityCovers(cityId, searched, locality) {
  const scope = localityScope(cityId, searched);
  const { key, familyKey } = identify(cityId, locality);
  return scope.key ? scope.key === key : scope.familyKeys.includes(familyKey);
}

/**
 * Listed places for autocomplete: the place meant, then matches by prefix, word prefix and alias,
 * then near misses. Empty text gives the best-known places.
 * @param {string} cityId
 * @param {string} typed
 * @param {number} [limit]
 * @returns {Locality[]}
 */
export function suggestLocalities(cityId, typed, limit = 8) {
  return suggest(cityId, typed, limit).map((entry) => entry.locality);
}

/**
 * Every listed place of a city, best known first.
 * @param {string} cityId
 * @returns {Locality[]}
 */
export function localitiesOf(cityId) {
  return cityIndex(cityId).entries.map((entry) => entry.locality);
}

/**
 * The listed places closest to a point, nearest first.
 * @param {string} cityId
 * @param {{ lat: number, lng: number }} point
 * @param {number} [limit]
 * @returns {(Locality & { distanceKm: number })[]}
 */
export function nearestLocalities(cityId, point, limit = 8) {
  return localitiesOf(cityId)
    .map((locality) => ({ ...locality, distanceKm: distanceKm(point, locality) }))
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, limit);
}
