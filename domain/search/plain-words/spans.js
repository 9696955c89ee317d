// Joins figures with the words that bound or list them: "under 45k", "2-3 bhk", "3rd floor and above".
import { CRORE, LAKH, THOUSAND } from '../../basics/rupees.js';
import { SMALLEST_RENT } from '../../vocabulary/quantities.js';
import { has, past, withPhrases } from './phrases.js';

/**
 * A term's span is held under its unit, as in `{ rupees: span }`.
 * @typedef {object} Span
 * @property {number} [min]
 * @property {number} [max]
 * @property {number[]} [values] The figures, where no word bounds them or makes them a range.
 * @property {boolean} [isRough]
 */

const UNITS = {
  rupees: 'rupees',
  sqft: 'sqft',
  bhk: 'bedrooms',
  rk: 'bedrooms',
  bedrooms: 'bedrooms',
  beds: 'bedrooms',
  rooms: 'rooms',
  bathrooms: 'bathrooms',
  sharing: 'sharing',
  seats: 'seats',
  floorNumber: 'storey',
  km: 'km',
  yearsOld: 'years',
  years: 'years',
  months: 'months',
};
// "Above the 3rd floor" leaves the 3rd out, but nobody who says "under 30k" turns down 30,000.
const COUNTED_UNITS = ['bedrooms', 'rooms', 'bathrooms', 'sharing', 'storey'];
const MULTIPLIERS = [1, THOUSAND, LAKH, CRORE];
const YEARS = { min: 1950, max: 2099 };
const SMALLEST_AMOUNT = 1000;
const WALK_KM = 1;
const METRES_PER_KM = 1000;

/** One figure, with its unit if it has one. */
function figureAt(terms, start) {
  const at = past(terms, start, 1, ({ is }) => is.currency);
  const [is = {}, next = {}, afterNext = {}] = terms.slice(at, at + 3).map((term) => term.is);
  const figure = (unit, value, size = 1) => ({ unit, value, end: at + size });
  const count = is.number ?? is.ordinal;
  const sense = Object.keys(UNITS).find((name) => is[name] !== undefined);

  if (sense) return figure(UNITS[sense], is[sense]);
  if (is.metres) return figure('km', is.metres / METRES_PER_KM);
  if (is.floor && next.number !== undefined) return figure('storey', next.number, 2);
  if (count === undefined) return undefined;
  if (next.floor) return figure('storey', count, 2);
  if (
    next.times &&
    (afterNext.number ?? afterNext.feet) &&
    Math.min(count, afterNext.number ?? afterNext.feet) > 7
  )
    return figure('sqft', count * (afterNext.number ?? afterNext.feet), 3);
  if (next.plus && (afterNext.floor || afterNext.counted in UNITS))
    return { ...figure(UNITS[afterNext.counted] ?? 'storey', count, 3), bound: 'atLeast' };
  if (at > start || next.currency) return figure('rupees', count);
  return figure(undefined, count);
}

/** The 20 of "20 to 30k" is 20,000, and the 80 of "80 to 1.2 cr" is 80 lakh. */
function scaledLike(number, rupees) {
  const gap = (multiplier) => Math.abs(Math.log((number * multiplier) / rupees));
  return Math.round(
    number * MULTIPLIERS.reduce((best, each) => (gap(each) < gap(best) ? each : best)),
  );
}

/** Whether a figure goes on a list. In "25k and 1 lakh deposit" it does not. */
function continues(last, link, figure, isBetween) {
  const unit = figure.unit ?? last.unit;
  if (last.unit && last.unit !== unit) return false;
  // The 3 of "20k to 3" is still being typed, and that of "2 bhk, 3" is no count of bedrooms.
  if (!figure.unit && last.unit)
    return (
      unit === 'rupees' &&
      (link.to || isBetween) &&
      scaledLike(figure.value, last.value) > last.value
    );
  if (link.to || link.or) return true;
  if (unit === 'rupees') return link.and && isBetween;
  return link.and || !last.unit || ['bedrooms', 'sharing'].includes(unit);
}

function figuresFrom(terms, start, isBetween) {
  const figures = [];
  let isRange = isBetween;
  for (let figure = figureAt(terms, start); figure;) {
    figures.push(figure);
    const link = has(terms[figure.end], ['to', 'or', 'and', 'comma']) && terms[figure.end].is;
    const next = figureAt(terms, figure.end + (link ? 1 : 0));
    const isNextInLine = next?.unit === 'bedrooms' && next.value === figure.value + 1;
    const goesOn = next && (link || isNextInLine) && continues(figure, link || {}, next, isBetween);
    isRange ||= Boolean(goesOn && link.to);
    figure = goesOn ? next : undefined;
  }
  return { figures, isRange: isRange && figures.length > 1 };
}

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
  return term?.is.bound && figureAt(terms, at + 1)?.unit !== 'bedrooms' && figureAt(terms, at + 1)
    ? undefined
    : term?.is.boundAfter;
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
  if (terms[start].is.walk) return { is: { km: { max: WALK_KM }, isWalk: true }, end: start + 1 };
  // The "three" of "sadhe teen lakh" is not the whole figure.
  if (terms[start - 1]?.is.inexact) return undefined;
  const opens = (term) => has(term, ['bound', 'between']);
  const first = opens(terms[start])
    ? past(terms, start, 1, (term) => opens(term) || has(term, ['filler', 'colon', 'of']))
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
  const unit = named?.unit ?? unitOfBare(numbers, Boolean(bound));
  if (!unit) return undefined;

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
