// An owner's words often repeat what a guest is not shown: their name, the address or the floor.
// These rules find the usual ways of writing them. A description in riddles would get past.
import { cityById } from '../basics/cities.js';
import { HIDDEN } from '../input/phones-in-text.js';
import { FLOORS, WHEREABOUTS } from '../localities/doors.js';
import { findLocality, isWholeCity, localityText } from '../localities.js';

/** @typedef {{ start: number, end: number }} Stretch */

// Words that many an address and many an ad have in common, and which tell nothing by themselves.
const COMMON = new Set(
  `a and at behind bhk block building bus by cross east flat floor ground house in india layout main
  market metro mr mrs ms near next north of off on opp opposite owner park pg plot rd road room
  school shop shri smt south sri stand station stop street temple the to west`.split(/\s+/),
);

const SHORTEST_NAME = 3;
const LIKE_A_DOOR = /^\d{3,4}$/;
// Letters and figures stand apart, so that "B402" is also "B-402".
const WORD = /\d+(?:st|nd|rd|th)\b|\p{N}+|[\p{L}\p{M}]+/giu;

const wordsIn = (text) =>
  Array.from((text ?? '').matchAll(WORD), ({ 0: word, index }) => ({
    word: word.toLowerCase(),
    start: index,
    end: index + word.length,
  }));

const spelt = (text) => wordsIn(text).map(({ word }) => word);

/** For each of the phrases that the text holds, its words in all the places where it stands. */
function occurrencesOf(phrases, words) {
  const placesOf = new Map(words.map(({ word }) => [word, []]));
  words.forEach(({ word }, at) => placesOf.get(word).push(at));
  const distinct = new Map(phrases.map((phrase) => [phrase.join(' '), phrase]));
  return [...distinct.values()]
    .map((phrase) =>
      (placesOf.get(phrase[0]) ?? [])
        .filter((at) => phrase.every((word, step) => words[at + step]?.word === word))
        .flatMap((at) => words.slice(at, at + phrase.length)),
    )
    .filter((found) => found.length > 0);
}

const partsOf = (address) => [...new Set((address ?? '').split(/ *[,;\n] */))].filter(Boolean);

/** Each word of the name, and each pair of words in the address, since an ad seldom repeats it whole. */
function tellingPhrases({ ownerName, address, locality, society }) {
  const inAddress = spelt(address);
  const wholeParts = partsOf(address).map(spelt);
  const told = new Set([locality, society].flatMap(spelt));
  const ofAddress = [
    ...inAddress.slice(1).map((word, at) => [inAddress[at], word]),
    ...inAddress.flatMap((word) => (LIKE_A_DOOR.test(word) ? [[word]] : [])),
    ...wholeParts.filter((part) => part.join('').length > SHORTEST_NAME),
  ].filter((phrase) => phrase.some((word) => !told.has(word) && !COMMON.has(word)));
  const ofName = [
    spelt(ownerName),
    ...spelt(ownerName).flatMap((word) => (word.length >= SHORTEST_NAME ? [[word]] : [])),
  ].filter((phrase) => phrase.some((word) => !COMMON.has(word)));
  return [...ofName, ...ofAddress];
}

/** What a guest is told anyway, and the parts of the address that are only the names of places. */
function harmlessPhrases({ cityId, locality, society, address }) {
  const isPlace = (part) =>
    isWholeCity(cityId, part) || findLocality(cityId, part)?.name === localityText(cityId, part);
  const places = partsOf(address).filter(isPlace);
  return [cityById(cityId).name, locality, society, ...places].map(spelt);
}

/** @returns {Stretch[]} */
function repeatsIn(text, listing) {
  const words = wordsIn(text);
  const found = occurrencesOf(tellingPhrases(listing), words);
  if (found.length === 0) return [];
  const harmless = new Set(occurrencesOf(harmlessPhrases(listing), words).flat());
  // "Sample Greens near" is in the address too, and is only the society and a common word.
  return found.flatMap((stretches) => {
    const left = stretches.filter((stretch) => !harmless.has(stretch));
    return left.some(({ word }) => !COMMON.has(word)) ? left : [];
  });
}

const matchesIn = (text, patterns) =>
  patterns.flatMap((each) =>
    Array.from(text.matchAll(each), ({ 0: { length }, index }) => ({
      start: index,
      end: index + length,
    })),
  );

/** Stretches with only spaces or small marks between them are hidden as one. */
function hiding(text, stretches) {
  let [shown, from] = ['', 0];
  for (const { start, end } of [...stretches].sort((one, other) => one.start - other.start)) {
    const between = text.slice(from, Math.max(from, start));
    if (!shown || !/^[ .,/-]*$/.test(between)) shown += between + HIDDEN;
    from = Math.max(from, end);
  }
  return shown + text.slice(from);
}

/**
 * A title or a description, as a guest may read it.
 * @param {string | null} text
 * @param {object} listing Its `cityId`, the `locality` and `society` that a guest is told, and the
 *   `address` and `ownerName` that they are not.
 * @param {{ hidesFloor: boolean }} sight
 */
export function withoutTellingWords(text, listing, { hidesFloor }) {
  if (!text) return text;
  const patterns = hidesFloor ? [...WHEREABOUTS, ...FLOORS] : WHEREABOUTS;
  return hiding(text, [...matchesIn(text, patterns), ...repeatsIn(text, listing)]);
}
