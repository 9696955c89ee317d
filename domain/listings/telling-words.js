// An owner's words often repeat what a guest is not shown: their name, the address or the floor.
// These rules find the usual ways of writing them. A description in riddles would get past.
import { cityById } from '../basics/cities.js';
import { HIDDEN } from '../input/phones-in-text.js';
import { findLocality, isWholeCity, localityText } from '../localities.js';

/** @typedef {{ start: number, end: number }} Stretch */

const pattern = (source) => new RegExp(source, 'giu');

const DOOR = String.raw`(?:[a-z]{1,2}[ -]?)?\d{1,5}[a-z]?(?:[/-](?:\d{1,5}[a-z]?|[a-z])){0,4}\b`;
const PREMISES = String.raw`flat|house|door|plot|site|shop|office|unit|villa|apartment|apt|room|survey|[hd]`;
const NOT_A_DOOR = String.raw`(?![,.]?\d|\s?(?:sq|sft|bhk|rk|ft|feet|gaj|y(?:ar)?d|per\b|/-|rs\b|m\b|met))`;

const WHEREABOUTS = [
  String.raw`\b(?:${PREMISES})\.? ?(?:no\b\.?|number|#)[ :-]{0,3}${DOOR}`,
  String.raw`\bflat (?:[a-z]{1,2}[ -]?)?\d{3,4}\b${NOT_A_DOOR}`,
  String.raw`(?<![&\w])# ?${DOOR}`,
  String.raw`(?:फ्लैट|फ्लॅट|मकान|प्लॉट) (?:नंबर|नं\.?) ?\p{N}{1,5}`,
  // Any link may be to a map or to a page of the owner's, and an email address often holds a name.
  String.raw`(?:https?://|\bwww\.|\bmaps\.(?:app|google)\.|\bgoo\.gl/)\S*[^\s.,)]`,
  String.raw`(?<![\w.+-])[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+`,
  String.raw`\b\d{1,2}\.\d{3,}[°N, ]{1,5}\d{2}\.\d{3,}`,
].map(pattern);

const ORDINAL = String.raw`\d{1,3} ?(?:st|nd|rd|th)|ground|gr|top|first|second|third|f(?:our|if)th|sixth|seventh|eighth|ninth|tenth|eleventh|twelfth|twentieth|[a-z]{3,5}teenth`;
const FLOORS = [
  String.raw`\b(?:${ORDINAL}|\d{1,3})(?=[ .-]{0,2}(?:floor|flr|fl|manzil)\b)`,
  String.raw`(?<=\bfloor(?: no\.?| number)?[ :-]{1,3})(?:${ORDINAL}|\d{1,2})\b${NOT_A_DOOR}`,
  String.raw`\b\d{1,3}(?:st|nd|rd|th)?(?= ?(?:/|(?:out )?of) ?\d{1,3} floors\b)`,
  String.raw`(?<!\S)\S{1,12}(?= (?:मंजिल|मंज़िल|मजला|मजल्यावर|फ्लोर)(?![\p{L}\p{M}]))`,
].map(pattern);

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
function tellingPhrases({ ownerName, address }) {
  const inAddress = spelt(address);
  const wholeParts = partsOf(address).map(spelt);
  return [
    spelt(ownerName),
    ...spelt(ownerName).flatMap((word) => (word.length >= SHORTEST_NAME ? [[word]] : [])),
    ...inAddress.slice(1).map((word, at) => [inAddress[at], word]),
    ...inAddress.flatMap((word) => (LIKE_A_DOOR.test(word) ? [[word]] : [])),
    ...wholeParts.filter((part) => part.join('').length > SHORTEST_NAME),
  ].filter((phrase) => phrase.some((word) => !COMMON.has(word)));
}

/** What a guest is told anyway, and the parts of the address that are only the names of places. */
function harmlessPhrases({ cityId, locality, society, address }) {
  const isPlace = (part) =>
    isWholeCity(cityId, part) || findLocality(cityId, part)?.name === localityText(cityId, part);
  const places = partsOf(address).filter(isPlace);
  return [
    cityById(cityId).name,
    findLocality(cityId, locality)?.name ?? locality,
    society,
    ...places,
  ].map(spelt);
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

/** The name of a society or a locality, less any door's number that was typed into it. */
export const withoutDoors = (name) => name && hiding(name, matchesIn(name, WHEREABOUTS));

/**
 * A title or a description, as a guest may read it.
 * @param {string | null} text
 * @param {object} listing Its approved fields, the address among them, and its `ownerName`.
 * @param {{ hidesFloor: boolean }} sight
 */
export function withoutTellingWords(text, listing, { hidesFloor }) {
  if (!text) return text;
  const patterns = hidesFloor ? [...WHEREABOUTS, ...FLOORS] : WHEREABOUTS;
  return hiding(text, [...matchesIn(text, patterns), ...repeatsIn(text, listing)]);
}
