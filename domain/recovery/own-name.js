// Nobody remembers just how they wrote their name in a form months ago.
import { INDIAN_LETTER, romanise } from '../localities/romanise.js';

const TITLES = new Set('mr mrs ms miss dr prof adv shri smt श्री श्रीमती डॉ'.split(' '));
const JOINED_INITIALS = /^[b-df-hj-np-tv-xz]{2,3}$/;

const wordsOf = (name) =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\p{Cf}|['’`]/gu, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [name];

function partsOf(name) {
  const words = wordsOf(name);
  return (words.length > 1 && TITLES.has(words[0]) ? words.slice(1) : words).flatMap((word) =>
    JOINED_INITIALS.test(word) ? [...word] : word,
  );
}

const LIKE_SOUNDS = { b: 'p', c: 's', d: 't', f: 'p', g: 'k', j: 's', m: 'n', w: 'v', z: 's' };

/** The consonants that a word keeps from one script to another. */
const outline = (word) =>
  romanise(word)
    .toLowerCase()
    .replace(/x/g, 'ks')
    .replace(/ao$/, 'av')
    .replace(/(?!^)[aeiouhy]/g, '')
    .replace(/./g, (letter) => LIKE_SOUNDS[letter] ?? letter)
    .replace(/(.)\1+/g, '$1');

const isInitial = (word) => /^\p{L}$/u.test(word);

const isSameWord = (one, other) =>
  INDIAN_LETTER.test(one) === INDIAN_LETTER.test(other)
    ? one === other
    : outline(one) === outline(other);

/** What is left of both lists once each stored word has taken the first typed one that fits. */
function unpaired({ stored, typed }, fits) {
  const left = { stored: [], typed: [...typed] };
  for (const word of stored) {
    const at = left.typed.findIndex((candidate) => fits(word, candidate));
    if (at < 0) left.stored.push(word);
    else left.typed.splice(at, 1);
  }
  return left;
}

/**
 * Whether a typed name is the stored one, in any order, case, spacing or Indian script. The first
 * and last names are needed whole. Others may be initials or left out, or one may be added.
 * @param {string} typedName
 * @param {string | null} storedName
 */
export function isOwnName(typedName, storedName) {
  if (!storedName) return false;
  const [typed, stored] = [typedName, storedName].map(partsOf);
  if (typed.join('') === stored.join('')) return true;

  const whole = stored.filter((word) => !isInitial(word));
  const unlike = unpaired({ stored, typed }, isSameWord);
  const needed = whole.length > 0 ? [whole[0], whole.at(-1)] : stored;
  if (needed.some((word) => unlike.stored.includes(word))) return false;

  const left = unpaired(
    unlike,
    (one, other) => one[0] === other[0] && [one, other].some(isInitial),
  );
  if (left.stored.length === 0) return left.typed.length <= 1;
  return left.typed.length === 0 && whole.length > 1;
}
