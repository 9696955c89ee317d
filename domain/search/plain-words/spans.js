// Joins figures with the words that bound or list them: "under 45k", "2-3 bhk", "3rd floor and above".
import { SMALLEST_RENT } from '../../vocabulary/quantities.js';
import { figureAt, figuresFrom, scaledLike } from './figures.js';
import { has, past, withPhrases } from './phrases.js';

/**
 * A term's span is held under its unit, as in `{ rupees: span }`.
 * @typedef {object} Span
 * @property {number} [min]
 * @property {number} [max]
 * @property {number[]} [values] The figures, where no word bounds them or makes them a range.
 * @property {boolean} [isRough]
 */

// "Above the 3rd floor" leaves the 3rd out, but nobody who says "under 30k" turns down 30,000.
const COUNTED_UNITS = ['bedrooms', 'rooms', 'bathrooms', 'sharing', 'storey'];
const YEARS = { min: 1950, max: 2099 };
const SMALLEST_AMOUNT = 1000;
const WALK_KM = 1;

/** What plain numbers must be. A PIN code is not round enough for a rent. */
function unitOfBare(values, isBounded) {
  const isYear = (value) => value >= YEARS.min && value <= YEARS.max && value % 100 !== 0;
  const isRound = (value) => value % 100 === 0 || value % 1000 === 999;
  const highest = Math.max(...values);
  if (values.every(isYear)) return 'year';
  const isAmount = isBounded
    ? highest >= SMALLEST_AMOUNT
    : highest >= SMALLEST_RENT && isRound(highest);
  return isAmount ? 'rupees' : undefined;
}

/** "25k tak", "3 bhk+", but not the "max" of "2 bhk max 30k", nor the "+" of "2 bhk + study". */
function boundAfter(terms, at) {
  const [term, next] = [terms[at], terms[at + 1]];
  if (term?.is.plus) {
    const addsSomething =
      next && !has(next, ['comma', 'stop']) && (!term.isJoined || next.isJoined || next.is.charge);
    return addsSomething ? undefined : 'atLeast';
  }
  const following = term?.is.bound && figureAt(terms, at + 1);
  return following && following.unit !== 'bedrooms' ? undefined : term?.is.boundAfter;
}

function spanOf(values, { unit, bound, isRange }) {
  const step = COUNTED_UNITS.includes(unit) ? 1 : 0;
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  if (isRange) return { min: values[0], max: values.at(-1) };
  const bounded = {
    atMost: { max: highest },
    below: { max: highest - step },
    atLeast: { min: lowest },
    above: { min: lowest + step },
  };
  return bounded[bound] ?? { values, isRough: bound === 'about' };
}

function spanAt(terms, start) {
  if (terms[start].is.walk) return { is: { km: { max: WALK_KM } }, end: start + 1 };
  // The "three" of "sadhe teen lakh" is not the whole figure.
  if (terms[start - 1]?.is.inexact) return undefined;
  const opens = (term) => has(term, ['bound', 'between']);
  // "High floor, above 10th".
  const isOfFloors = has(terms[start], ['floor', 'someFloor']) && opens(terms[start + 1]);
  const first =
    opens(terms[start]) || isOfFloors
      ? past(terms, start + 1, 1, (term) => opens(term) || has(term, ['filler', 'colon', 'of']))
      : start;
  const lead = terms.slice(start, first);
  const { figures, isRange } = figuresFrom(
    terms,
    first,
    lead.some(({ is }) => is.between),
  );
  if (figures.length === 0) return undefined;

  const last = past(terms, figures.at(-1).end, 1, (term) => has(term, ['currency', 'period']));
  const after = boundAfter(terms, last);
  const bound = lead.find(({ is }) => is.bound)?.is.bound ?? figures[0].bound ?? after;
  const numbers = figures.map(({ value }) => value);
  const named = figures.find((figure) => figure.unit);
  const unit = named?.unit ?? unitOfBare(numbers, Boolean(bound)) ?? (isOfFloors && 'storey');
  if (!unit || (isOfFloors && unit !== 'storey')) return undefined;

  const scale = named?.value ?? Math.max(...numbers);
  const values = figures.map((figure) =>
    unit === 'rupees' && !figure.unit ? scaledLike(figure.value, scale) : figure.value,
  );
  const tail = terms.slice(figures.at(-1).end, last + 1).map(({ is }) => is);
  // A rate, or a sum by the day or the year, is no budget.
  const isRate = tail.some(({ perSqft, period }) => perSqft || period === 'other');
  const is = isRate ? { unread: true } : { [unit]: spanOf(values, { unit, bound, isRange }) };
  return { is, end: last + (after ? 1 : 0) };
}

export const withSpans = (terms) => withPhrases(terms, (at) => spanAt(terms, at));

/** The ends of a span. Figures with no bound give both. */
export const endsOf = ({ min, max, values }) =>
  values ? { min: Math.min(...values), max: Math.max(...values) } : { min, max };
