import { cityIndex } from './city-index.js';
import { slipsFromPrefix } from './edit-distance.js';
import { identify } from './identify.js';
import { INDIAN_LETTER } from './romanise.js';
import { entriesSoundingLike } from './suggest-by-sound.js';
import { tidy } from './tidy.js';
import { foldTransliteration } from './transliteration.js';
import { spelledOut, wordsOf } from './words.js';

const LETTERS_FOR_ONE_SLIP = 4;
const LETTERS_FOR_TWO_SLIPS = 7;
const ORDINAL_ENDING = /(\d)(?:st|nd|rd|th)\b/gi;

function searchable(text) {
  const words = wordsOf(text.replace(ORDINAL_ENDING, '$1'));
  const unspaced = words.join('');
  return { words, unspaced, folded: foldTransliteration(unspaced) };
}

const candidatesByIndex = new WeakMap();

function candidatesOf(index) {
  if (!candidatesByIndex.has(index)) {
    const candidates = index.entries.map((entry) => {
      const name = searchable(entry.locality.name);
      const aliases = entry.aliases.map(searchable);
      return { entry, name, aliases, spellings: [name, ...aliases] };
    });
    candidatesByIndex.set(index, candidates);
  }
  return candidatesByIndex.get(index);
}

/** The tests that a candidate can pass, from the surest to the loosest. */
function matchTiers(query, meant) {
  // "Ph" may be short for "Phase" or the start of "Phursungi", so both readings count.
  const readings = query.words.map((word) => [word, spelledOut(word)]);
  const hasPrefix = ({ unspaced }) => unspaced.startsWith(query.unspaced);
  const hasWordPrefixes = ({ words }) =>
    readings.every(([start, full]) =>
      words.some((word) => word.startsWith(start) || word === full),
    );
  const isWithin = (slips, lettersNeeded) => (candidate) =>
    query.unspaced.length >= lettersNeeded &&
    candidate.spellings.some(
      ({ unspaced }) => slipsFromPrefix(query.unspaced, unspaced, slips) <= slips,
    );
  return [
    ({ entry }) => entry.locality === meant,
    ({ name }) => hasPrefix(name),
    ({ name }) => hasWordPrefixes(name),
    ({ aliases }) => aliases.some((alias) => hasPrefix(alias) || hasWordPrefixes(alias)),
    isWithin(1, LETTERS_FOR_ONE_SLIP),
    ({ spellings }) => spellings.some(({ folded }) => folded === query.folded),
    isWithin(2, LETTERS_FOR_TWO_SLIPS),
    // A longer address, such as "Near Forum Mall, Koramangala", names a place somewhere in it.
    ({ name }) => name.words.every((word) => query.words.includes(word)),
  ];
}

/**
 * Ranks an index's places against half-typed text. Within a tier the better-known place comes first.
 * @param {import('./city-index.js').CityIndex} index
 * @param {string} typed
 * @param {number} limit
 * @param {import('../localities.js').Locality} [meant] The place to put first.
 * @returns {import('./city-index.js').Entry[]}
 */
export function rankEntries(index, typed, limit, meant) {
  // Prepared while a field is still empty, so that its first keystroke does not pay for it.
  const candidates = candidatesOf(index);
  const text = tidy(typed, index.addressEndings);
  if (INDIAN_LETTER.test(text)) {
    const first = index.entries.filter(({ locality }) => locality === meant);
    return [...new Set([...first, ...entriesSoundingLike(index, text)])].slice(0, limit);
  }

  const query = searchable(text);
  if (!query.unspaced) return index.entries.slice(0, limit);

  const found = new Set();
  for (const matches of matchTiers(query, meant)) {
    for (const candidate of candidates) {
      if (found.size >= limit) return [...found];
      if (matches(candidate)) found.add(candidate.entry);
    }
  }
  return [...found];
}

/**
 * A city's places for half-typed text, starting with the one that it means.
 * @param {string} cityId
 * @param {string} typed
 * @param {number} limit
 */
export const suggest = (cityId, typed, limit) =>
  rankEntries(cityIndex(cityId), typed, limit, identify(cityId, typed).centre);
