import { spelledOut, wordsOf } from './words.js';

/**
 * @typedef {{ kind: string, label: string }} Part Such as phase 7. A bare number has the kind "".
 * @typedef {{ stem: string, parts: Part[] }} ParsedName The stem is the other words, unspaced.
 */

const KINDS_LARGEST_FIRST = ['sector', 'phase', 'stage', 'part', 'block', 'pocket'];
const ROMAN = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii'];
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth'.split(' ');

const KIND = `(?:${KINDS_LARGEST_FIRST.join('|')})`;
// The D of "Sector 21 D", but not of "Sector 21 D Block", nor the R of "Sector 5 R K Puram".
const LETTER_SUFFIX = String.raw`(?: [a-z]\b(?! [a-z]\b| (?:block|pocket)\b(?! (?:\d+|[a-z])\b)))?`;
const PART_FORMS = [
  String.raw`\d+th(?: [a-z])? ${KIND}`, // 7th Phase, 4th T Block
  String.raw`${KIND} (?:\d+(?:th$)?${LETTER_SUFFIX}|[a-z](?: \d+\b)?(?! [a-z]\b))`, // Block C2
  String.raw`(?:\d+|[a-z]) ${KIND}(?! \d+\b| [a-z]$)`, // 12 Sector, C Block
  String.raw`\d+${LETTER_SUFFIX}(?=$| (?:[a-z] |\d+th )?${KIND}\b)`, // Alpha 1
];
const PART = new RegExp(String.raw`\b(?:${PART_FORMS.join('|')})(?= |$)`, 'g');
const ORDINAL_ENDING = new RegExp(String.raw`(\d) (?:st|nd|rd|th)(?: |$|(?=${KIND}))`, 'g');

const isKind = (word) => KINDS_LARGEST_FIRST.includes(word);

function asDigits(word, position, words) {
  const neighbours = [words[position - 1], words[position + 1]];
  if (ORDINALS.includes(word) && isKind(neighbours[1])) return `${ORDINALS.indexOf(word) + 1}th`;
  if (!ROMAN.includes(word)) return word.replace(/^0+(?=\d)/, '');

  // Blocks run from A to Z, and "V V Puram" starts with initials.
  const isBlockLetter = word.length === 1 && neighbours.includes('block');
  const isLast = position > 0 && position === words.length - 1;
  const isNumeral = !isBlockLetter && (isLast || neighbours.some(isKind));
  return isNumeral ? String(ROMAN.indexOf(word) + 1) : word;
}

function toPart(phrase) {
  const words = phrase.replace(/(\d)th/, '$1').split(' ');
  const kind = words.find(isKind) ?? '';
  const label = words.filter((word) => word !== kind).join('');
  // "Lajpat Nagar Part 2" and "Lajpat Nagar 2" are one place.
  return { kind: kind === 'part' ? '' : kind, label };
}

const rankOf = (part) => KINDS_LARGEST_FIRST.indexOf(part.kind || 'part');

/**
 * Splits a name into its stem and its numbered parts, largest first, wherever they were written.
 * @param {string} name
 * @returns {ParsedName}
 */
export function parseName(name) {
  const text = wordsOf(name)
    .join(' ')
    .replace(ORDINAL_ENDING, '$1th ')
    .trim()
    .split(' ')
    .map(spelledOut)
    .map(asDigits)
    .join(' ');
  const parts = (text.match(PART) ?? []).map(toPart).sort((a, b) => rankOf(a) - rankOf(b));
  const stem = text
    .replace(PART, '')
    .trim()
    .replace(/ e$/, 'east')
    // Only at the end, since it also starts the name of Paschim Vihar.
    .replace(/ (?:w|पश्चिम)$/, 'west')
    .replace(/(\d) +(?=\d)/g, '$1-')
    .replace(/ /g, '');
  return { stem, parts };
}
