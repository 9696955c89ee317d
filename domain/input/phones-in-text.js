import { plainDigits } from './typed-numbers.js';

const DIGIT_NAMES = 'zero one two three four five six seven eight nine'.split(' ');
const SPELT_DIGIT = new RegExp(`(?<![a-z])(${DIGIT_NAMES.join('|')})(?![a-z])`, 'g');

// Digits with the gaps that people put in a number. A comma is not one, since prices have those.
const DIGIT_RUN = /\+?\d(?:[ ().*_–-]{0,3}\d)+/g;
const NOT_PLAIN = /[\s\p{Cf}]{2,}|[A-Z]|[^ -~]/gu;
const DATE = /\b(\d\d?[.-]\d\d?[.-]20\d\d|20\d\d-\d\d-\d\d)\b/g;
const ROUND_RANGE = /\b\d+00 ?[–-] ?\d+00\b/g;
const MOBILE_LANDLINE_OR_FOREIGN = /^((91)?[6-9]\d{9}|0[1-9]\d{9}|\+\d{10,13})$/;
const MAX_GROUPS = 13;

// Shorter than any number, so that hiding one never takes a text over its limit.
const HIDDEN = '[hidden]';

const STEPS_TO_FIGURES = [
  [NOT_PLAIN, (found) => (/\s/.test(found) ? ' ' : plainDigits(found).toLowerCase())],
  [DATE, () => ','],
  [ROUND_RANGE, () => ','],
  [SPELT_DIGIT, (name) => String(DIGIT_NAMES.indexOf(name))],
];

/** Replaces matches, while `origins` goes on saying where each character was first typed. */
function rewrite({ text, origins }, [pattern, replace]) {
  const stretches = [];
  let copied = 0;
  for (const { 0: found, index } of text.matchAll(pattern)) {
    stretches.push(origins.slice(copied, index), Array(replace(found).length).fill(origins[index]));
    copied = index + found.length;
  }
  return {
    text: text.replace(pattern, replace),
    origins: [].concat(...stretches, origins.slice(copied)),
  };
}

/** Tries each stretch of whole groups, since a number may stand right beside another figure. */
function numbersInRun({ 0: run, index: offset }) {
  const groups = [...run.matchAll(/\+?\d+/g)];
  const numbers = [];
  for (const [position, first] of groups.entries()) {
    const start = offset + first.index;
    if (numbers.some(({ end }) => start < end)) continue;
    let digits = '';
    const last = groups.slice(position, position + MAX_GROUPS).find(([group]) => {
      digits += group;
      return MOBILE_LANDLINE_OR_FOREIGN.test(digits);
    });
    if (last) numbers.push({ digits, start, end: offset + last.index + last[0].length });
  }
  return numbers;
}

/**
 * The phone numbers in a text, however they are written, and where each stands in it.
 * @param {string} typed
 * @returns {{ digits: string, start: number, end: number }[]}
 */
export function phoneNumbersIn(typed) {
  const untouched = { text: typed, origins: [...Array(typed.length + 1).keys()] };
  const { text, origins } = STEPS_TO_FIGURES.reduce(rewrite, untouched);
  return [...text.matchAll(DIGIT_RUN)]
    .flatMap(numbersInRun)
    .map(({ digits, start, end }) => ({ digits, start: origins[start], end: origins[end] }));
}

export const hidePhoneNumbers = (typed) =>
  phoneNumbersIn(typed).reduceRight(
    (text, { start, end }) => text.slice(0, start) + HIDDEN + text.slice(end),
    typed,
  );
