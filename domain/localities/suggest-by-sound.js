import { INDIAN_LETTER } from './romanise.js';
import { soundIndex } from './sound-index.js';
import { TRANSLATIONS } from './translations.js';
import { wordsOf } from './words.js';

/** @typedef {import('./city-index.js').Entry} Entry */

function prepare({ entries }) {
  const spellings = entries.flatMap((entry) =>
    [entry.locality.name, ...entry.aliases].map((name) => ({ name, words: wordsOf(name), entry })),
  );
  const entriesByName = new Map();
  for (const { name, entry } of spellings) {
    entriesByName.set(name, [...(entriesByName.get(name) ?? []), entry]);
  }
  const names = [...entriesByName.keys()];
  return {
    spellings,
    entriesByName,
    nameSounds: soundIndex(names),
    wordSounds: soundIndex(names.flatMap((name) => name.match(/[a-z]+/gi) ?? [])),
  };
}

const preparedByIndex = new WeakMap();

/** A test for the Latin words that a word in any script may be, or may begin. */
function wordsLike(typedWord, wordSounds) {
  if (!INDIAN_LETTER.test(typedWord)) return (word) => word.startsWith(typedWord);
  const likely = new Set(wordSounds.startingLike(typedWord).map((word) => word.toLowerCase()));
  for (const [spelling, english] of TRANSLATIONS) {
    if (spelling.startsWith(typedWord)) likely.add(english);
  }
  return (word) => likely.has(word);
}

/**
 * The places that half-typed text in an Indian script may begin, then those that have its words in
 * any order. A place may come twice.
 * @param {import('./city-index.js').CityIndex} index
 * @param {string} text
 * @returns {Entry[]}
 */
export function entriesSoundingLike(index, text) {
  // Prepared on first use, since most people type in Latin letters.
  if (!preparedByIndex.has(index)) preparedByIndex.set(index, prepare(index));
  const { spellings, entriesByName, nameSounds, wordSounds } = preparedByIndex.get(index);

  const wordTests = wordsOf(text).map((word) => wordsLike(word, wordSounds));
  const hasEveryWord = ({ words }) => wordTests.every((isLike) => words.some(isLike));
  return [
    ...nameSounds.startingLike(text).flatMap((name) => entriesByName.get(name)),
    ...spellings.filter(hasEveryWord).map(({ entry }) => entry),
  ];
}
