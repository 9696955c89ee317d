import { CITY_NAMES } from '../basics/cities.js';
import { placeInAddress } from './address.js';
import { cityIndex } from './city-index.js';
import { withoutDoors } from './doors.js';
import { isListed, readName } from './read-name.js';
import { tidy } from './tidy.js';

function read(index, tidied) {
  const whole = readName(index, tidied);
  const held = !isListed(whole) && placeInAddress(index, tidied);
  // "Saket, Block J" is one name, and says more than the Saket in it.
  return { ...(held && held.key !== whole.familyKey ? held : whole), whole };
}

function readTyped(cityId, typed) {
  const index = cityIndex(cityId);
  const tidied = tidy(typed, index.addressEndings);
  const place = read(index, tidied);
  if (place.centre) return place;

  // Thane is a mere ending in "Naupada, Thane", and the only place known in "Sample Towers, Thane".
  const withTown = tidy(typed, index.unlistedEndings);
  const town = withTown === tidied ? place : read(index, withTown);
  return town.centre ? town : place;
}

/**
 * Works out which place a text means. `whole` is all of the text, read as one name. A door's number
 * is no part of a place, so no search can be used to guess one.
 * @param {string} cityId
 * @param {string} typed
 * @returns {import('./read-name.js').Reading & { whole: import('./read-name.js').Reading }}
 */
export function identify(cityId, typed) {
  const place = readTyped(cityId, typed);
  const doorless = withoutDoors(place.whole.name);
  if (doorless === place.whole.name) return place;
  return { ...readTyped(cityId, doorless || CITY_NAMES[cityId]), whole: place.whole };
}
