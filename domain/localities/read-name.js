import { keyOf } from './city-index.js';
import { parseName } from './parse.js';
import { INDIAN_LETTER, usualSpelling } from './romanise.js';
import { soundIndex } from './sound-index.js';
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

/** Keeps the capitals, which tell initials from words. */
function withoutParts(listedName) {
  const words = parseName(listedName).name.split(' ');
  const capitals = listedName.match(/\b[A-Z]+\b/g) ?? [];
  return words.map((word) => capitals.find((run) => run.toLowerCase() === word) ?? word).join(' ');
}

const soundsByIndex = new WeakMap();

/** Built on first use, since most people type in Latin letters. */
function soundsOf(index) {
  if (!soundsByIndex.has(index)) {
    const names = index.entries.flatMap(({ locality, aliases }) => [locality.name, ...aliases]);
    soundsByIndex.set(index, soundIndex(names.map(withoutParts)));
  }
  return soundsByIndex.get(index);
}

const SIDE_WORD = /(^(?:east|west) | (?:east|west)$)/;

/** An unlisted name is spelt as it sounds, so that it meets the same name typed in Latin letters. */
function unlistedStem({ byKey, stemKeyOf }, name) {
  const { stem } = parseName(name.split(' ').map(usualSpelling).join(' '));
  // It did not sound like any listed place, so a rough spelling must not make it one.
  return byKey.has(stemKeyOf(stem.replace(SIDE, ''))) ? parseName(name).stem : stem;
}

/** The stem of a name in an Indian script: that of the listed name that it sounds like, if any. */
function inLatin(index, name) {
  const listedLike = (words) => INDIAN_LETTER.test(words) && soundsOf(index).find(words);
  const sideBySide = () => name.split(SIDE_WORD).map((words) => listedLike(words) || words);
  const spelling = listedLike(name) || sideBySide().join('');
  return INDIAN_LETTER.test(spelling) ? unlistedStem(index, name) : parseName(spelling).stem;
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
  const stem = INDIAN_LETTER.test(written) ? inLatin(index, name) : written;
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
