import { CITIES } from '../../localities/cities.js';
import { cityIndex } from '../../localities/city-index.js';
import { isListed, readName } from '../../localities/read-name.js';
import { canonicalLocality } from '../../localities.js';
import { splitKind } from '../../places/landmarks/kinds.js';
import { once } from '../../places/landmarks/once.js';
import { findLandmark, isStation } from '../../places/landmarks.js';

/**
 * @typedef {object} Place One name may be both, as ITPL is.
 * @property {import('../../localities.js').Locality} [locality]
 * @property {import('../../places/landmarks.js').Landmark} [landmark]
 * @property {boolean} isBareStation Only a station has the name, and no word says that it is one.
 */

const MOST_REMEMBERED = 2000;
const SHORTEST_FOREIGN_NAME = 4;
const LETTERED_SECTOR = /^\S+ ?\d+ ?[a-d]$/i;

/** Looking a name up is the dear part of reading, and each keystroke asks again for all but the last. */
export function remembered(lookUp) {
  const answers = new Map();
  return (cityId, name) => {
    const key = `${cityId} ${name}`;
    if (answers.size >= MOST_REMEMBERED) answers.clear();
    if (!answers.has(key)) answers.set(key, lookUp(cityId, name));
    return answers.get(key);
  };
}

/** @type {(cityId: string, name: string) => Place | undefined} */
export const placeNamed = remembered((cityId, name) => {
  const reading = readName(cityIndex(cityId), name);
  // Sector 37C need not be listed, if Sector 37 is.
  const isLocality = isListed(reading) || (reading.centre && LETTERED_SECTOR.test(name));
  const locality = isLocality && {
    ...reading.centre,
    name: isListed(reading) ? reading.name : canonicalLocality(cityId, name),
  };
  const landmark = name.includes(',') ? undefined : findLandmark(cityId, name);
  if (!locality && !landmark) return undefined;
  const isBareStation = !locality && isStation(landmark) && splitKind(name).length === 0;
  return { locality, landmark, isBareStation };
});

const plainly = (name) => name.toLowerCase().replace(/[ .-]/g, '');

// Exact spellings are enough here, and spare a phone the index of every city.
const citiesByName = once(() => {
  const byName = new Map();
  for (const [cityId, { rows }] of CITIES) {
    for (const [name, , , ...aliases] of rows) {
      for (const key of new Set([name, ...aliases].map(plainly)))
        byName.set(key, [...(byName.get(key) ?? []), cityId]);
    }
  }
  return byName;
});

/** The cities that list a locality by just this name. */
export const citiesListing = (name) =>
  (name.length >= SHORTEST_FOREIGN_NAME && citiesByName().get(plainly(name))) || [];
