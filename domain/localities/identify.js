import { placeInAddress } from './address.js';
import { cityIndex } from './city-index.js';
import { isListed, readName } from './read-name.js';
import { tidy } from './tidy.js';

function read(index, tidied) {
  const whole = readName(index, tidied);
  const held = !isListed(whole) && placeInAddress(index, tidied);
  // "Saket, Block J" is one name, and says more than the Saket in it.
  return { ...(held && held.key !== whole.familyKey ? held : whole), whole };
}

/**
 * Works out which place a text means. `whole` is all of the text, read as one name.
 * @param {string} cityId
 * @param {string} typed
 * @returns {import('./read-name.js').Reading & { whole: import('./read-name.js').Reading }}
 */
export function identify(cityId, typed) {
  const index = cityIndex(cityId);
  const tidied = tidy(typed, index.addressEndings);
  const place = read(index, tidied);
  if (place.centre) return place;

  // Thane is a mere ending in "Naupada, Thane", and the only place known in "Sample Towers, Thane".
  const withTown = tidy(typed, index.unlistedEndings);
  const town = withTown === tidied ? place : read(index, withTown);
  return town.centre ? town : place;
}
