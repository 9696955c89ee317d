import { withCrossesInWords } from '../input/crosses.js';
import { plainDigits, splitQuantity } from '../input/typed-numbers.js';
import { withQuantities } from './quantities.js';
import { OF_ADS, keyOf, respelt } from './senses.js';

/**
 * A word, a phrase of the vocabulary, a quantity or a mark.
 * @typedef {object} Term
 * @property {string} written
 * @property {import('./senses.js').Senses} is A word that the vocabulary lacks is `unknown`.
 * @property {boolean} isJoined No space parts it from the term before.
 * @property {number} start Where it stands in the `tidied` text.
 * @property {number} end
 */

const NUMBER = String.raw`(?:\d{1,3}(?:,\d{2,3}){0,3},\d{3}(?!\d)|\d+)(?:\.\d+)?`;
const WORD = String.raw`\p{L}[\p{L}\p{M}]*`;
// A star counts only between figures: elsewhere it is WhatsApp's mark for bold.
const MARK = String.raw`\/[-=]|[\n.,;:!?|।()+&@₹/=×–—-]|(?<=\d ?)\*(?= ?\d)|(?<=\d)['’]`;
const PIECE = new RegExp(`${NUMBER}|${WORD}|${MARK}`, 'gu');

const PICTURE = /[\u2022\u2190-\u2bff]|[\ud83c-\ud83e][\udc00-\udfff]/g;
const HYPHEN_IN_WORD = /(?<=[\p{L}\p{M}])[-_](?=\p{L})|(?<=\d)-(?=\p{L}{2})/gu;
const INITIAL = /^[a-z]$/i;
const SHORT_INDIAN_WORD = /^[\u0900-\u0d7f]{1,3}$/;
const SIDE_OF_TOWN = /\((e|w|east|west)\)/gi;
const WHOLE_WORD = /^\p{L}[\p{L}\p{M}]/u;

/** A text as it is read. Emoji and bullets head the lines of an ad, even when it comes as one line. */
export const tidied = (text) =>
  text
    .replace(/.+/g, withCrossesInWords)
    .replace(PICTURE, '\n')
    .split('\n')
    .map(plainDigits)
    .filter(Boolean)
    .join('\n')
    .replace(/\(s\)/g, 's')
    .replace(SIDE_OF_TOWN, ' $1 ')
    .replace(HYPHEN_IN_WORD, ' ');

/** The एच of "एच.एस.आर." and the கே of "கே.கே. நகர்". के is a word too, but ends no sentence. */
const isSpeltInitial = (key, { sensesOf }) =>
  SHORT_INDIAN_WORD.test(key) && (key === 'के' || !sensesOf(key));

function piecesOf(text, vocabulary) {
  const pieces = [];
  let end = -1;
  for (const { 0: written, index } of text.matchAll(PIECE)) {
    const last = pieces.at(-1);
    const isShortened =
      written === '.' &&
      index === end &&
      (vocabulary.sensesOf(last.key)?.abbreviation ||
        (INITIAL.test(last.key) && !last.followsFigure) ||
        isSpeltInitial(last.key, vocabulary));
    const followsFigure = /^\d/.test(last?.key ?? '');
    if (!isShortened) {
      const word = respelt(written, vocabulary);
      pieces.push({
        written: word,
        key: keyOf(word),
        isJoined: index === end,
        followsFigure,
        start: index,
        end: index + written.length,
      });
    }
    end = isShortened ? -1 : index + written.length;
  }
  return pieces;
}

function sensesOfUnlisted(written) {
  if (!/^\d/.test(written)) return { unknown: true };
  const { number } = splitQuantity(written);
  return number === undefined ? { unknown: true } : { number };
}

/** The longest phrase of the vocabulary that starts at a piece, or else that piece alone. */
function termAt(pieces, start, { sensesOf, opensPhrase }) {
  const { written, key, isJoined } = pieces[start];
  let longest = { size: 1, written, is: sensesOf(key) ?? sensesOfUnlisted(written) };
  let [phrase, phraseKey] = [written, key];
  for (let next = start + 1; next < pieces.length && opensPhrase(phraseKey); next += 1) {
    phrase += ` ${pieces[next].written}`;
    phraseKey = keyOf(phrase);
    // The "no" of "floor no 4" is a number, and that of "4th floor no lift" a denial.
    const denies = pieces[next].key === 'no' && WHOLE_WORD.test(pieces[next + 1]?.written ?? '');
    const is = !denies && sensesOf(phraseKey);
    if (is) longest = { size: next + 1 - start, written: phrase, is };
  }
  const { size, ...term } = longest;
  const { end } = pieces[start + size - 1];
  return { size, term: { ...term, isJoined, start: pieces[start].start, end } };
}

/**
 * Splits a text into terms, in time that follows its length.
 * @param {string} text
 * @param {import('./senses.js').Vocabulary} [vocabulary]
 * @returns {Term[]}
 */
export function termsOf(text, vocabulary = OF_ADS) {
  const pieces = piecesOf(tidied(text), vocabulary);
  const terms = [];
  for (let start = 0; start < pieces.length;) {
    const { size, term } = termAt(pieces, start, vocabulary);
    terms.push(term);
    start += size;
  }
  return withQuantities(terms);
}
