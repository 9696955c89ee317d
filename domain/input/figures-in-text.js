import { plainDigits } from './typed-numbers.js';

/**
 * Digits that stand together in a text, however they are written.
 * @typedef {{ digits: string, start: number, end: number }} Figure
 */

// Each list counts up, and gives a value's other spellings after a bar.
const ONES = 'zero|oh|o one two three four five six seven eight nine';
const TEENS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty|fourty fifty sixty seventy eighty ninety|ninty';
const HINGLISH = 'shunya ek do teen chaar|char paanch|panch chhah|chhe|che saat aath nau';
const HINDI = 'शून्य|जीरो एक दो तीन चार पाँच|पांच छह|छः|छे सात आठ नौ';

const counting = (names, valueAt = (position) => position) =>
  names
    .split(' ')
    .flatMap((spellings, position) => spellings.split('|').map((one) => [one, valueAt(position)]));

const VALUES = new Map([
  ...[`${ONES} ${TEENS}`, HINGLISH, HINDI].flatMap((names) => counting(names)),
  ...counting(TENS, (position) => 20 + 10 * position),
]);

const anyOf = (names) => [...names].sort((one, other) => other.length - one.length).join('|');

const ONE_TO_NINE = anyOf(ONES.split(' ').slice(1));
const NAME = `(${anyOf(TENS.split(' '))})[ -]?(${ONE_TO_NINE})(?!t?y|t?een)|${anyOf(VALUES.keys())}`;
const LETTER = String.raw`[a-z\u0900-\u0963]`;
// A name is never tried again as shorter ones ("six" and "teen"), which would take exponential time.
const WHOLE_NAME = String.raw`(?=(${NAME}))\1`;
const SPELT = `(?<!${LETTER})(?:(?:double|triple)[ ,.:-]{0,3}|${WHOLE_NAME})+(?!${LETTER})`;
const NUMERAL = String.raw`[\p{Nd}²³¹⁰⁴-⁹₀-₉①-⑨⓪⓵-⓽⓿❶-❾➀-➈➊-➒]\ufe0f?\u20e3?`;
const LETTER_FOR_ONE = String.raw`(?<=\d)[il](?=\d)`;

const FIGURES = new RegExp(`(?:${NUMERAL}|${SPELT}|${LETTER_FOR_ONE})+`, 'giu');
const NAMES = new RegExp(NAME, 'g');

// Rows of 0 to 9 that Unicode gives no plain form.
const OTHER_NUMERALS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹⓿❶❷❸❹❺❻❼❽❾⓿➀➁➂➃➄➅➆➇➈⓿➊➋➌➍➎➏➐➑➒⓿⓵⓶⓷⓸⓹⓺⓻⓼⓽';
const OTHER_NUMERAL = new RegExp(`[${OTHER_NUMERALS}]`, 'g');

function digitsOf(written) {
  if (/^\d+$/.test(written)) return written;
  return plainDigits(written)
    .toLowerCase()
    .replace(OTHER_NUMERAL, (numeral) => OTHER_NUMERALS.indexOf(numeral) % 10)
    .replace(/double[ ,.:-]*/g, '*')
    .replace(/triple[ ,.:-]*/g, '**')
    .replace(NAMES, (name, ten, one) =>
      ten ? VALUES.get(ten) + VALUES.get(one) : VALUES.get(name),
    )
    .replace(/[il]/g, '1')
    .replace(/\*{1,2}(\d)/g, (repeated, digit) => digit.repeat(repeated.length))
    .replace(/\D/g, '');
}

/**
 * The figures of a text: in any script, as emoji, or spelt out as in "nine double eight".
 * @returns {Figure[]}
 */
export const figuresIn = (text) =>
  Array.from(text.matchAll(FIGURES), ({ 0: written, index: start }) => ({
    digits: digitsOf(written),
    start,
    end: start + written.length,
  })).filter(({ digits }) => digits);
