import { parseName } from './parse.js';
import { INDIAN_LETTER, usualSpelling } from './romanise.js';
import { soundIndex } from './sound-index.js';
import { SIDE } from './transliteration.js';

/** Keeps the capitals, which tell initials from words. */
function withoutParts(listedName) {
  const words = parseName(listedName).name.split(' ');
  const capitals = listedName.match(/\b[A-Z]+\b/g) ?? [];
  return words.map((word) => capitals.find((run) => run.toLowerCase() === word) ?? word).join(' ');
}

const soundsByIndex = new WeakMap();

/** Built on first use, since most people type in Latin letters. */
function soundIndexOf(index) {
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

/**
 * The stem of a name in an Indian script: that of the listed name that it sounds like, if any.
 * @param {import('./city-index.js').CityIndex} index
 * @param {string} name As `parseName` gives it.
 */
export function latinStem(index, name) {
  const listedLike = (words) => INDIAN_LETTER.test(words) && soundIndexOf(index).find(words);
  const sideBySide = () => name.split(SIDE_WORD).map((words) => listedLike(words) || words);
  const spelling = listedLike(name) || sideBySide().join('');
  return INDIAN_LETTER.test(spelling) ? unlistedStem(index, name) : parseName(spelling).stem;
}
