import { cityIndex, keyOf } from './city-index.js';
import { parseName } from './parse.js';
import { tidy } from './tidy.js';

/** The smallest listed place that holds the one named, and the parts that the list lacks. */
function closestListed(byKey, stemKey, parts) {
  for (let count = parts.length; count >= 0; count--) {
    const entry = byKey.get(keyOf(stemKey, parts.slice(0, count)));
    if (entry) return { entry, unlistedParts: parts.slice(count) };
  }
  return { entry: undefined, unlistedParts: parts };
}

function keysOf(stemKey, parts) {
  return { key: keyOf(stemKey, parts), familyKey: stemKey || keyOf('', parts.slice(0, 1)) };
}

/**
 * Works out which place a text means.
 * @param {string} cityId
 * @param {string} typed
 * @returns {{ name: string, key: string, familyKey: string, centre?: { lat: number, lng: number } }}
 */
export function identify(cityId, typed) {
  const { byKey, stemKeyOf, addressEndings } = cityIndex(cityId);
  const tidied = tidy(typed, addressEndings);
  const { stem, parts } = parseName(tidied);
  if (!stem && parts.length === 0) return { name: tidied, ...keysOf(`?${tidied}`, []) };

  // An alias stands for its place before a number too: "GK 1" is "Greater Kailash 1".
  const typedStemKey = stemKeyOf(stem);
  const whole = byKey.get(typedStemKey);
  const stemKey = whole?.parts.length === 0 ? whole.stemKey : typedStemKey;

  const { entry, unlistedParts } = closestListed(byKey, stemKey, parts);
  if (!entry) return { name: tidied, ...keysOf(stemKey, parts) };
  return {
    name: unlistedParts.length === 0 ? entry.locality.name : tidied,
    centre: entry.locality,
    ...keysOf(entry.stemKey, [...entry.parts, ...unlistedParts]),
  };
}
