import { LETTERS, ORDINAL_ENDINGS } from './translations.js';
import { spelledOut, wordsOf } from './words.js';

/**
 * @typedef {{ kind: string, label: string }} Part Such as phase 7. A bare number has the kind "".
 * @typedef {{ name: string, stem: string, parts: Part[] }} ParsedName `name` is the other words, and
 *   `stem` the same without spaces.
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
const ORDINAL_ENDING = new RegExp(
  String.raw`(\d) (?:st|nd|rd|th|${ORDINAL_ENDINGS})(?: |$|(?=${KIND}))`,
  'g',
);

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

/** The ए of सेक्टर 10ए and the सी of सी ब्लॉक. */
function asLetter(word, position, words) {
  const [before = '', after] = [words[position - 1], words[position + 1]];
  const isLabel = [before, after].some(isKind) || /^\d+$/.test(before);
  return (isLabel && LETTERS.get(word)) || word;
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
    .map(asLetter)
    .join(' ');
  const parts = (text.match(PART) ?? []).map(toPart).sort((a, b) => rankOf(a) - rankOf(b));
  const rest = text
    .replace(PART, '')
    .trim()
    .replace(/ (?:e|पू)$/, ' east')
    // Only at the end, since it also starts the name of Paschim Vihar.
    .replace(/ (?:w|प|पश्चिम)$/, ' west')
    .replace(/(\d) +(?=\d)/g, '$1-');
  return { name: rest, stem: rest.replace(/ /g, ''), parts };
}
