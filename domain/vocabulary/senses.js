// The words that people use of property, in English, Hinglish and Hindi. To teach the app another,
// add it to a list in words/.
import { slipsFromPrefix } from '../localities/edit-distance.js';
import { GRAMMAR } from './words/grammar.js';
import { MONEY } from './words/money.js';
import { PLACES } from './words/places.js';
import { PROPERTY } from './words/property.js';
import { SEEKING } from './words/seeking.js';

/**
 * Each sense has a list of spellings, divided by commas, or a list for each of its values. Capitals,
 * spaces, hyphens, a plural's "s" and a nukta make no difference. A spelling may have several
 * senses, and the longest one wins: "club house" is no house.
 * @typedef {Record<string, string | Record<string, string>>} Words
 *
 * @typedef {Record<string, string | number | true>} Senses Such as `{ type: 'house' }`.
 */

const SHORTEST_PLURAL = 4;
const SHORTEST_RESPACED = 5;

/** What the spellings of one phrase have in common. A short one keeps its spaces: "in C" is not "inc". */
export function keyOf(written) {
  const plain = written
    .toLowerCase()
    .replace(/\u093c/g, '')
    .replace(/\u0901/g, '\u0902');
  const unspaced = plain.replace(/ /g, '');
  return unspaced.length < SHORTEST_RESPACED && /^[a-z ]+$/.test(plain) ? plain : unspaced;
}

// A line break is a spelling too, when it stands alone.
const spellingsIn = (list) =>
  list.split(',').map((spelling) => keyOf(spelling.normalize('NFKC').trim() || '\n'));

function gather(words) {
  const byKey = new Map([[',', { comma: true }]]);
  const add = (list, senses) =>
    spellingsIn(list).forEach((key) => byKey.set(key, { ...byKey.get(key), ...senses }));
  for (const [sense, lists] of Object.entries(words)) {
    if (typeof lists === 'string') add(lists, { [sense]: true });
    else {
      for (const [value, list] of Object.entries(lists)) {
        add(list, { [sense]: /^\d/.test(value) ? Number(value) : value });
      }
    }
  }
  return byKey;
}

const openingsOf = (key) => Array.from(key, (_, length) => key.slice(0, length));

/**
 * @typedef {object} Vocabulary
 * @property {(key: string) => Senses | undefined} sensesOf
 * @property {(key: string) => boolean} opensPhrase Whether a longer spelling starts with this key.
 */

/**
 * The shared words, and any of a reader's own. A spelling among those has only the senses that they
 * give it. It is built on first use, since most visits read no text.
 * @param {Words} ownWords
 * @returns {Vocabulary}
 */
function vocabularyWith(ownWords) {
  let index;
  function indexed() {
    if (!index) {
      const shared = gather({ ...GRAMMAR, ...MONEY, ...PLACES, ...PROPERTY });
      const byKey = new Map([...shared, ...gather(ownWords)]);
      const unspaced = [...byKey.keys()].map((key) => key.replace(/ /g, ''));
      index = { byKey, openings: new Set(unspaced.flatMap(openingsOf)) };
    }
    return index;
  }
  return {
    opensPhrase: (key) => indexed().openings.has(key.replace(/ /g, '')),
    sensesOf(key) {
      const { byKey } = indexed();
      const mayBePlural = key.length >= SHORTEST_PLURAL && key.endsWith('s');
      return byKey.get(key) ?? (mayBePlural ? byKey.get(key.slice(0, -1)) : undefined);
    },
  };
}

export const OF_ADS = vocabularyWith({});
export const OF_SEARCHES = vocabularyWith(SEEKING);

// Unread, one of these would let a deposit pass for the rent. No other word is one slip from them.
const OFTEN_MISTYPED = [
  'deposit',
  'security',
  'maintenance',
  'furnished',
  'unfurnished',
  'apartment',
];

/** The word that was meant by one with a slip in it, such as "secuirty", or else the word itself. */
export function respelt(written, { sensesOf }) {
  const typed = written.toLowerCase();
  const isMeant = (word) =>
    word[0] === typed[0] &&
    Math.abs(word.length - typed.length) <= 1 &&
    Math.max(slipsFromPrefix(typed, word, 1), slipsFromPrefix(word, typed, 1)) <= 1;
  const meant = OFTEN_MISTYPED.find(isMeant);
  return meant && !sensesOf(typed) ? meant : written;
}
