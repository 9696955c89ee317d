import { figuresIn } from './figures-in-text.js';
import { isRound, meansSomethingElse, withoutPlainFigures } from './other-figures.js';

const MOBILE = /^\+?(?:91|091|0091)?[6-9]\d{9}$/;
const LANDLINE_OR_FOREIGN = /^(?:(?:0|\+910?)[1-9]\d{9}|(?:\+|00)(?!91)[1-9]\d{9,12})$/;
const DIGITS = { inLocalNumber: 8, atMost: 15 };

// Any marks may stand between the parts of a number, and at most one letter or linking word.
const GAP = /^[^\p{L}₹]*(?:(\p{L}|and|aur|then|dot|dash)[^\p{L}₹]*)?$/iu;
const INVITATION =
  /(?:\b(?:call|contact|mob(?:ile)?|ph(?:one)?|cell|tel|landline|whats ?app|sms|dial)|📞|📱|📲|☎|कॉल|संपर्क|फोन|मोबाइल)(?:[^a-z\d]*(?:me|us|on|at|to|no|number|only|owner))*[^a-z\d]*$/i;
const CONTEXT_LENGTH = 48;

// No longer than any number, so that hiding one never takes a text over its limit.
export const HIDDEN = '[hidden]';

const wordsBefore = (text, start) => text.slice(Math.max(0, start - CONTEXT_LENGTH), start);

/** The figures of a text, in rows that no real word interrupts. */
function rowsOfFigures(text) {
  const rows = [];
  let previous;
  for (const figure of figuresIn(text)) {
    const gap = previous && GAP.exec(text.slice(previous.end, figure.start));
    if (gap) rows.at(-1).push({ ...figure, followsWord: Boolean(gap[1]) });
    else rows.push([figure]);
    previous = figure;
  }
  return rows;
}

/** How many of these figures, from the first, make a number that can be dialled. Perhaps none. */
function diallableCount(figures, plus) {
  const counts = [];
  let digits = plus;
  for (const [index, figure] of figures.entries()) {
    digits += figure.digits;
    if (digits.length > DIGITS.atMost) break;
    if (MOBILE.test(digits) || (counts.length === 0 && LANDLINE_OR_FOREIGN.test(digits))) {
      counts.push(index + 1);
    }
  }
  // A 91 that stands apart is the country's code, if ten more digits follow.
  return counts.at(figures[0].digits.length <= 2 ? -1 : 0) ?? 0;
}

function stretchOf(text, figures, plus) {
  const [start, { end }] = [figures[0].start - plus.length, figures.at(-1)];
  const parts = figures.map(({ digits }) => digits);
  return {
    ...{ start, end, parts },
    digits: plus + parts.join(''),
    hasWords: figures.slice(1).some(({ followsWord }) => followsWord),
    before: wordsBefore(text, start),
    after: text.slice(end, end + CONTEXT_LENGTH),
  };
}

/** A mobile number in one piece or two halves, which no words around it can explain away. */
const isUnmistakable = ({ digits, parts }) =>
  MOBILE.test(digits) &&
  (parts.at(-1).length >= 10 ||
    (parts.slice(-2).every(({ length }) => length === 5) && !parts.every(isRound)));

function numberAt(text, row, position) {
  const figures = row.slice(position, position + DIGITS.atMost);
  if (figures.length === 0) return undefined;
  const plus = /(?:^|\D)\+$/.test(wordsBefore(text, figures[0].start).slice(-2)) ? '+' : '';
  const count = diallableCount(figures, plus);
  if (count === 0) return undefined;
  const stretch = stretchOf(text, figures.slice(0, count), plus);
  if (isUnmistakable(stretch) || INVITATION.test(stretch.before)) return stretch;
  // Letters stand between the sides of a plot, but hardly between that many lone digits.
  if (stretch.hasWords && count < DIGITS.inLocalNumber) return undefined;
  const opening = { ...row[0], before: wordsBefore(text, row[0].start) };
  return meansSomethingElse(stretch, opening) ? undefined : stretch;
}

/** After "call", a number that lacks its area's code, or has a digit too few or many, is still one. */
function invitedNumber(text, row) {
  const figures = row.slice(0, row[0].digits.length < DIGITS.inLocalNumber ? 2 : 1);
  const stretch = stretchOf(text, figures, '');
  const isNumber =
    stretch.digits.length >= DIGITS.inLocalNumber &&
    INVITATION.test(stretch.before) &&
    !meansSomethingElse(stretch, stretch);
  return isNumber ? stretch : undefined;
}

/** Tries each stretch of whole figures, since a number may stand right beside another figure. */
function numbersInRow(text, row) {
  const numbers = [];
  for (let position = 0; position < row.length;) {
    const isPrice = isRound(row[position].digits) && numberAt(text, row, position + 1);
    const number = isPrice ? undefined : numberAt(text, row, position);
    if (number) numbers.push(number);
    position += number?.parts.length ?? 1;
  }
  return numbers.length > 0 ? numbers : (invitedNumber(text, row) ?? []);
}

/**
 * The phone numbers in a text, however they are written, and where each stands in it. Each figure
 * is judged by a fixed amount of its surroundings, so the time taken follows the text's length.
 * @param {string} typed
 * @returns {import('./figures-in-text.js').Figure[]}
 */
export function phoneNumbersIn(typed) {
  const text = withoutPlainFigures(typed);
  return rowsOfFigures(text)
    .flatMap((row) => numbersInRow(text, row))
    .map(({ digits, start, end }) => ({ digits, start, end }));
}

export function hidePhoneNumbers(typed) {
  const numbers = phoneNumbersIn(typed);
  return [{ end: 0 }, ...numbers]
    .map(({ end }, index) => typed.slice(end, numbers[index]?.start))
    .join(HIDDEN);
}
