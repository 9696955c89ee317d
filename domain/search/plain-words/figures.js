// The figures that stand together in a search: "20 to 30k", "1st or 2nd floor", "2, 3 bhk".
import { CRORE, LAKH, THOUSAND } from '../../basics/rupees.js';
import { has, past } from './phrases.js';

/**
 * @typedef {object} Figure
 * @property {string} [unit]
 * @property {number} value
 * @property {number} end
 * @property {string} [bound] That of "3+ bhk", which stands inside it.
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
  yearsOld: 'age',
  years: 'years',
  months: 'months',
};
const UNIT_SENSES = Object.keys(UNITS);
const MULTIPLIERS = [1, THOUSAND, LAKH, CRORE];
const METRES_PER_KM = 1000;
const HIGHEST_FLOOR = 200;
// The 2 of "2 carpet" is no area.
const SMALLEST_AREA = 100;
// "24x7" is no plot.
const SHORTEST_SIDE = 8;

/** @returns {Figure | undefined} */
export function figureAt(terms, start) {
  const at = past(terms, start, 1, ({ is }) => is.currency);
  const [is = {}, next = {}, afterNext = {}] = terms.slice(at, at + 3).map((term) => term.is);
  const figure = (unit, value, size = 1) => ({ unit, value, end: at + size });
  const sense = UNIT_SENSES.find((name) => is[name] !== undefined);
  const count = is.number ?? is.ordinal;
  const side = next.times && (afterNext.number ?? afterNext.feet);

  if (sense) return figure(UNITS[sense], is[sense]);
  if (is.metres) return figure('km', is.metres / METRES_PER_KM);
  if (is.floor && next.number <= HIGHEST_FLOOR) return figure('storey', next.number, 2);
  if (count === undefined) return undefined;
  if (next.floor) return figure('storey', count, 2);
  // In "45000 carpet 600" the area follows its label.
  const labelsNext = afterNext.sqft || afterNext.number >= SMALLEST_AREA || afterNext.colon;
  if (next.areaKind && count >= SMALLEST_AREA && !labelsNext) return figure('sqft', count, 2);
  if (Math.min(count, side) >= SHORTEST_SIDE) return figure('sqft', count * side, 3);
  if (next.plus && (afterNext.floor || afterNext.counted in UNITS))
    return { ...figure(UNITS[afterNext.counted] ?? 'storey', count, 3), bound: 'atLeast' };
  return figure(at > start || next.currency ? 'rupees' : undefined, count);
}

/** The 20 of "20 to 30k" is 20,000, and the 80 of "80 to 1.2 cr" is 80 lakh. */
export function scaledLike(number, rupees) {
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

/** @returns {{ figures: Figure[], isRange: boolean }} */
export function figuresFrom(terms, start, isBetween) {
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
