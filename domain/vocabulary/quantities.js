// Joins each number to its unit: "2 bhk" becomes `{ bhk: 2 }`, "24k" `{ rupees: 24000 }`, "200 gaj"
// `{ sqft: 1800 }` and "per gaj" `{ perSqft: 9 }`. One that is only a bound, or one of several, as in
// "2-3 bhk", is also `unsure`.
import { readAmount, rupeesPerUnit } from '../input/amounts.js';
import { readArea, sqftPerUnit } from '../input/areas.js';

/** @typedef {import('./terms.js').Term} Term */

const NO_TERM = { written: '', is: {} };
const MOST_WORDS_IN_A_UNIT = 2;
const LARGEST_IN_A_LIST = 12;
const MOST_MONTHS = 120;
const COUNTS_BEDROOMS = ['bhk', 'rk'];

export const SMALLEST_RENT = 3000;

/** Whether two figures could be the ends of a range. */
export const isRange = (low, high) => low < high && high <= 4 * low;

const unitOf = (terms) =>
  terms
    .map(({ written }) => written.toLowerCase())
    .join('')
    .replace(/ /g, '');

// Each reader takes `term(step)`, which looks that far along, and gives the senses of what starts
// there and how many terms it takes.

function areaUnit(term, first) {
  // Bare feet are a length.
  if (term(first).is.counted) return undefined;
  for (let size = MOST_WORDS_IN_A_UNIT; size > 0; size -= 1) {
    const unit = unitOf([term(first), term(first + 1)].slice(0, size));
    const factor = term(first + size - 1).written && sqftPerUnit(unit);
    if (factor) return { factor, size };
  }
  return undefined;
}

function rate(term) {
  if (term(0).is.perSquareFoot) return [{ perSqft: 1 }, 1];
  // "25000/- gaj" and "25000 रुपये गज" leave the "per" unsaid.
  const endsAmount = term(0).is.currency && term(1).is.ordinal === undefined;
  const unit = (term(0).is.per || endsAmount) && areaUnit(term, 1);
  return unit && [{ perSqft: unit.factor }, 1 + unit.size];
}

/** "Sector 37C", "Phase - 2", but neither "U block 13500" nor "5th block 2 bhk". */
function partOfName(term) {
  const step = term(1).is.colon ? 2 : 1;
  const isNamed =
    term(0).is.numbered &&
    /^\d/.test(term(step).written) &&
    !(term(step).is.number >= SMALLEST_RENT) &&
    !COUNTS_BEDROOMS.includes(term(step + 1).is.counted) &&
    !(term(step + 1).isJoined && hasMultiplier(term, step));
  const hasLetter = term(step + 1).isJoined && /^[a-d]$/i.test(term(step + 1).written);
  return isNamed && [{ unknown: true, part: true }, step + (hasLetter ? 2 : 1)];
}

/** "Bathrooms: 2". */
function labelledCount(term) {
  const { counted } = term(0).is;
  const { number } = term(2).is;
  const isCount = counted && term(1).is.colon && number <= LARGEST_IN_A_LIST;
  const startsAnother = term(3).is.counted && !term(4).is.colon;
  const hasUnit = term(3).isJoined && !term(3).is.stop && !term(3).is.comma;
  return isCount && !startsAnother && !hasUnit && [{ [counted]: number }, 3];
}

function area(term) {
  const unit = areaUnit(term, 1);
  if (!unit) return undefined;
  const { problem } = readArea(
    `${term(0).written} ${unitOf([term(1), term(2)].slice(0, unit.size))}`,
  );
  return [{ sqft: term(0).is.number * unit.factor, unsure: Boolean(problem) }, 1 + unit.size];
}

const spelt = (term, step) => `${term(step).is.number} ${unitOf([term(step + 1)])}`;
const hasMultiplier = (term, step) =>
  term(step).is.number !== undefined && rupeesPerUnit(unitOf([term(step + 1)])) > 1;

function amount(term) {
  if (!hasMultiplier(term, 0)) return undefined;
  // "1.2 lakh sq ft" is no price, and "M2K" is a builder.
  if (areaUnit(term, 2) || (term(0).isJoined && term(-1).is.unknown)) return [{ unknown: true }, 2];
  const inTwoParts =
    hasMultiplier(term, 2) && readAmount(`${spelt(term, 0)} ${spelt(term, 2)}`).value;
  if (inTwoParts) return [{ rupees: inTwoParts }, 4];
  // In speech "2 lakh 50" is 2,50,000.
  const trailsOff =
    term(2).is.number < 100 && (!term(3).written || term(3).is.stop || term(3).is.comma);
  return [{ rupees: readAmount(spelt(term, 0)).value, unsure: trailsOff }, 2];
}

function quantity(term) {
  const { number } = term(0).is;
  const { counted, ordinalEnding, amenity } = term(1).is;
  if (term(0).is.ordinal > 0) return [term(0).is, 1];
  if (number === undefined) return undefined;
  if (ordinalEnding) return [{ ordinal: number }, 2];
  // "6500 महीना" is by the month.
  if (counted === 'months' && number > MOST_MONTHS) return undefined;
  if (counted) return [{ [counted]: number, amenity: number > 0 ? amenity : undefined }, 2];
  return area(term) ?? amount(term);
}

/** "More than 3", "ground and first", "1, 2 & 3 bhk", "2/3 sharing", "180-206 sq yd". */
function isOneOfSeveral(before, { ordinal, bhk, bedrooms, sharing }, figure) {
  const [earlier, link] = [before.at(-2)?.is ?? {}, before.at(-1)?.is ?? {}];
  if (link.inexact || (link.currency && earlier.inexact)) return true;
  const isListed = link.or || link.and || link.comma || link.plus;
  if (ordinal !== undefined) return isListed && earlier.ordinal !== undefined;
  if (earlier.number <= LARGEST_IN_A_LIST && ((bhk ?? bedrooms ?? sharing) ? isListed : link.or))
    return true;
  return (link.to || link.or) && isRange(earlier.number, figure);
}

/** "Twenty five" is one number. */
function withCompoundNumbers(terms) {
  const isSpelt = ({ written, is }) => is.number !== undefined && !/^\d/.test(written);
  const joined = [];
  for (const term of terms) {
    const last = joined.at(-1);
    if (last && isSpelt(last) && isSpelt(term) && last.is.number >= 20 && term.is.number < 10) {
      const number = last.is.number + term.is.number;
      joined[joined.length - 1] = {
        ...last,
        written: String(number),
        is: { number },
        end: term.end,
      };
    } else joined.push(term);
  }
  return joined;
}

/**
 * @param {Term[]} words
 * @returns {Term[]}
 */
export function withQuantities(words) {
  const terms = withCompoundNumbers(words);
  const joined = [];
  for (let start = 0; start < terms.length;) {
    const term = (step) => terms[start + step] ?? NO_TERM;
    const [is, size = 1] =
      partOfName(term) || rate(term) || labelledCount(term) || quantity(term) || [];
    if (is) {
      const written = terms
        .slice(start, start + size)
        .map((part) => (part.isJoined ? '' : ' ') + part.written);
      const unsure =
        is.unsure || (!is.unknown && isOneOfSeveral(joined, is, term(0).is.number)) || undefined;
      const { end } = term(size - 1);
      joined.push({ ...term(0), written: written.join('').trim(), is: { ...is, unsure }, end });
    } else joined.push(term(0));
    start += size;
  }
  return joined;
}
