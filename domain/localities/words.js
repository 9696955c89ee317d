import { TRANSLATIONS } from './translations.js';

export const WORD = /[\p{L}\p{M}]+|\p{N}+/gu;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const INVISIBLE_JOINERS = /[\u200b-\u200d\u2060]/g;
const INDIAN_DIGIT = /(?=\p{Nd})[\u0900-\u0d7f]/gu;

const ABBREVIATIONS = new Map([
  ['sec', 'sector'],
  ['sect', 'sector'],
  ['ph', 'phase'],
  ['stg', 'stage'],
  ['blk', 'block'],
  ['pkt', 'pocket'],
  ['ext', 'extension'],
  ['extn', 'extension'],
  ['extention', 'extension'],
  ['rd', 'road'],
  ['ngr', 'nagar'],
  ['encl', 'enclave'],
  ['bk', 'budruk'],
]);

// Unicode puts the zero of every Indian script at a code ending in 6.
const toLatinDigit = (digit) => String((digit.charCodeAt(0) % 16) - 6);

/**
 * The lower-case words and numbers of a text, in any script.
 * @param {string} text
 * @returns {string[]}
 */
export function wordsOf(text) {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_ACCENTS, '')
    .replace(INVISIBLE_JOINERS, '')
    .replace(INDIAN_DIGIT, toLatinDigit);
  return plain.match(WORD) ?? [];
}

/** @param {string} word */
export const spelledOut = (word) => ABBREVIATIONS.get(word) ?? TRANSLATIONS.get(word) ?? word;

/**
 * A text's words as they would be written out in English, as far as those are known.
 * @param {string} text
 */
export const plainPhrase = (text) => wordsOf(text).map(spelledOut).join(' ');
