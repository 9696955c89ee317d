import { plainDigits } from '../typed-numbers.js';

const DIGIT_NAMES = [
  'zero',
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
];
const SPELT_DIGIT = new RegExp(`(?<![a-z])(${DIGIT_NAMES.join('|')})(?![a-z])`, 'g');

// Digits with the gaps that people put in a number. A comma is not one, since prices have those.
const DIGIT_RUN = /\+?\d(?:[ ().*_–-]{0,3}\d)+/g;
const DATE = /\b(\d\d?[.-]\d\d?[.-]20\d\d|20\d\d-\d\d-\d\d)\b/g;
const ROUND_RANGE = /\b\d+00 ?[–-] ?\d+00\b/g;
const MOBILE_LANDLINE_OR_FOREIGN = /^((91)?[6-9]\d{9}|0[1-9]\d{9}|\+\d{10,13})$/;
const MAX_GROUPS = 13;

const FEE = String.raw`\b(?:brokerages?|brokrage|brokers?|commission|dalali?|(?:agent|agency|consultancy|visit|visiting) (?:fees?|charges?)|property (?:dealers?|consultants?)|estate agents?)\b|दलाली?|ब्रोकर(?:ेज)?|कमीशन`;
const FEES = `(?:${FEE})(?: ?(?:or|and|/|&)? ?(?:${FEE}))*`;
const DENIED_BEFORE =
  /(\b(no|not|zero|nil|0|without|save|avoid)( (a|an|any|on|for))?|बिना)[ %:-]*$/;
const DENIED_AFTER =
  /^( (fees?|charges?))?[ :-]*(free|nil|none|zero|0(?![\d.])|not\b|nahi|नहीं|((please|pls|kindly) )?(excuse|stay away|do not|don['’]?t))/;

/** Tries each stretch of whole groups, since a number may stand right beside another figure. */
function numberIn(run) {
  const groups = run.match(/\+?\d+/g);
  for (let start = 0; start < groups.length; start += 1) {
    let digits = '';
    for (const group of groups.slice(start, start + MAX_GROUPS)) {
      digits += group;
      if (MOBILE_LANDLINE_OR_FOREIGN.test(digits)) return digits;
    }
  }
  return [];
}

function phoneNumbersIn(text) {
  const figures = text
    .replace(DATE, ',')
    .replace(ROUND_RANGE, ',')
    .replace(SPELT_DIGIT, (name) => DIGIT_NAMES.indexOf(name));
  return (figures.match(DIGIT_RUN) ?? []).flatMap(numberIn);
}

/** Honest owners write "no brokerage" and "brokers excuse" all the time. */
const brokerageTalkIn = (text) =>
  [...text.matchAll(new RegExp(FEES, 'g'))]
    .filter(({ index }) => !DENIED_BEFORE.test(text.slice(0, index)))
    .filter(({ 0: words, index }) => !DENIED_AFTER.test(text.slice(index + words.length)))
    .map(([words]) => words);

/** The phone numbers, and the words about brokerage, in the text that everyone sees. */
export function suspectPhrases({ title, description, locality }) {
  const texts = [title, description, locality].map((text) => plainDigits(text ?? '').toLowerCase());
  return [...new Set([...texts.flatMap(phoneNumbersIn), ...texts.flatMap(brokerageTalkIn)])];
}

export const quotePhrases = (phrases) => phrases.map((phrase) => `“${phrase}”`).join(', ');
