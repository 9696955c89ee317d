import { keyOf } from './city-index.js';
import { latinStem } from './latin-stem.js';
import { parseName } from './parse.js';
import { INDIAN_LETTER } from './romanise.js';
import { SIDE } from './transliteration.js';

/**
 * @typedef {object} Reading The place that a text means.
 * @property {string} name
 * @property {string} key
 * @property {string} familyKey
 * @property {import('../localities.js').Locality} [centre] The listed place that it is, or is in.
 */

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
 * Reads a text as the name of one place.
 * @param {import('./city-index.js').CityIndex} index
 * @param {string} tidied
 * @returns {Reading}
 */
export function readName(index, tidied) {
  const { byKey, stemKeyOf } = index;
  const { name, stem: written, parts } = parseName(tidied);
  const stem = INDIAN_LETTER.test(written) ? latinStem(index, name) : written;
  if (!stem && parts.length === 0) return { name: tidied, ...keysOf(`?${tidied}`, []) };

  // An alias stands for its place before a number too: "GK 1" is "Greater Kailash 1".
  const typedStemKey = stemKeyOf(stem);
  const whole = byKey.get(typedStemKey);
  const stemKey = whole?.parts.length === 0 ? whole.stemKey : typedStemKey;

  const { entry, unlistedParts } = closestListed(byKey, stemKey, parts);
  if (!entry) {
    const sideOf = SIDE.test(stem) ? byKey.get(stemKeyOf(stem.replace(SIDE, ''))) : undefined;
    return { name: tidied, centre: sideOf?.locality, ...keysOf(stemKey, parts) };
  }
  return {
    name: unlistedParts.length === 0 ? entry.locality.name : tidied,
    centre: entry.locality,
    ...keysOf(entry.stemKey, [...entry.parts, ...unlistedParts]),
  };
}

/** @param {Reading} reading */
export const isListed = ({ name, centre }) => name === centre?.name;
