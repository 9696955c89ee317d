import { cityIndex } from './city-index.js';
import { readName } from './read-name.js';
import { PLACES_WITHIN } from './within.js';
import { wordsOf } from './words.js';

const SIDES = ['East', 'West'];

function sidesOf(index, name) {
  if (wordsOf(name).length === 0) return [];
  return (
    SIDES.flatMap((side) => [`${name} ${side}`, `${side} ${name}`])
      .map((side) => readName(index, side))
      // "Sector 3 East" reads as a part of "East", whose family holds other sectors too.
      .filter(({ key, familyKey }) => key === familyKey)
  );
}

const familiesByCity = new Map();

/** `PLACES_WITHIN` for one city, in family keys. */
function innerFamilies(cityId) {
  if (!familiesByCity.has(cityId)) {
    const familyOf = (name) => readName(cityIndex(cityId), name).familyKey;
    const families = Object.entries(PLACES_WITHIN[cityId] ?? {}).map(([outer, inner]) => [
      familyOf(outer),
      inner.map(familyOf),
    ]);
    familiesByCity.set(cityId, new Map(families));
  }
  return familiesByCity.get(cityId);
}

/**
 * The family keys of a place, of its sides, and of every place within any of those.
 * @param {string} cityId
 * @param {import('./read-name.js').Reading} place
 */
export function familiesWithin(cityId, place) {
  const sides = sidesOf(cityIndex(cityId), place.name);
  const families = new Set([place, ...sides].map(({ familyKey }) => familyKey));
  // A set's loop also visits what is added on the way.
  for (const family of families) {
    for (const inner of innerFamilies(cityId).get(family) ?? []) families.add(inner);
  }
  return [...families];
}
