import { groupDigits } from '../basics/words.js';
import { AMBIGUOUS_POINT, factorOf, plainDigits, splitQuantity } from './typed-numbers.js';

export const AREA_UNITS = { sqft: 'sq ft', sqyd: 'sq yd', sqm: 'sq m' };

const SQFT_PER_SQM = 10.7639;

const SQFT_PER_UNIT = [
  [/^((sqr?|square)?(fts?|feet|foot)|sft|sf|ft2|(वर्ग|स्क्वायर)?फ\u093c?[ुी]ट)$/, 1],
  [/^((sqr?|square)?(yr?ds?|yards?)|syds?|ga[jz]|yd2|(वर्ग)?गज\u093c?)$/, 9],
  [/^((sqr?|square)(m|mts?|mtrs?|met(er|re)s?)|m2|वर्गमीटर)$/, SQFT_PER_SQM],
  [/^cents?$/, 435.6],
  [/^gunth?(as?|e)$/, 1089],
  [/^grounds?$/, 2400],
  [/^(acres?|एकड\u093c?)$/, 43_560],
  [/^hectares?$/, 10_000 * SQFT_PER_SQM],
];

/** 9 for "sqyd" or "gaj". Nothing for a word that is no unit. */
export const sqftPerUnit = (unit) => factorOf(unit, SQFT_PER_UNIT);

const REGIONAL_UNIT =
  /^(bigh[ae]|biswa|marl[ae]|kanal|kat+ha|cottah|dhur|ankanam|बीघा|मरला|कनाल)s?$/;
const DIFFERS_BY_REGION = 'That unit differs by region. Give the area in sq ft, sq yd or sq m.';

const KIND_OF_AREA =
  /\(?\b(carpet|(super[ -]?)?built[ -]?up|super|sbu?a|bua|plot|site|land|approx\.?)( area)?\b[):.]*/g;
const TIMES = / ?(?:[x×*]|by) ?(?=\d)/;

const SQFT_BY_UNIT_OF_SIDE = [...SQFT_PER_UNIT, [/^(m|mtrs?|met(er|re)s?)$/, SQFT_PER_SQM]];

/** "30x40", "30' x 40'", "9 by 12 m". */
function readSides(sides, chosenUnit) {
  const [one, other] = sides.map((side) => splitQuantity(side.replace(/['’′]/, 'ft'), '30x40'));
  const unreadable = [one, other].find(({ problem }) => problem);
  if (unreadable) return unreadable;
  const units = [one.unit, other.unit].filter(Boolean);
  const factors = new Set(units.map((unit) => factorOf(unit, SQFT_BY_UNIT_OF_SIDE)));
  const [factor] = units.length > 0 ? factors : [sqftPerUnit(chosenUnit)];
  if (!factor || factors.size > 1) return { problem: 'Give both sides in feet, as in 30x40' };
  return { value: Math.round(one.number * other.number * factor) };
}

/**
 * Reads an area as whole square feet. A unit in the text wins over the one chosen beside it.
 * @param {string | number} typed
 * @param {keyof AREA_UNITS} [chosenUnit]
 * @returns {import('./typed-numbers.js').Reading}
 */
export function readArea(typed, chosenUnit = 'sqft') {
  const text = plainDigits(typed)
    .toLowerCase()
    .replace(KIND_OF_AREA, '')
    .replace('sq-', 'sq')
    .trim();
  const sides = text.split(TIMES);
  if (sides.length === 2) return readSides(sides, chosenUnit);
  const { problem, number, decimals, unit } = splitQuantity(text, '1,200');
  if (problem) return { problem };
  if (REGIONAL_UNIT.test(unit)) return { problem: DIFFERS_BY_REGION };
  const factor = sqftPerUnit(unit || chosenUnit);
  if (!factor) return { problem: 'Give the area in sq ft, sq yd or sq m' };
  // Deeds give metres to three decimals. Nobody does so for feet, nor sells 1.200 sq m.
  const mayMeanThousands = factor === 1 || (number < 10 && factor <= SQFT_PER_SQM);
  if (decimals.length === 3 && mayMeanThousands) return AMBIGUOUS_POINT;
  return { value: Math.round(number * factor) };
}

const CITIES_BY_UNIT = {
  sqyd: ['delhi', 'gurgaon', 'faridabad', 'ghaziabad', 'hyderabad'],
  sqm: ['mumbai', 'noida', 'greater_noida'],
  guntha: ['bangalore', 'pune'],
  ground: ['chennai'],
};

/** A plot's area as its city speaks of land: "200 sq yd", "1.1 gunthas", "1 ground". */
export function customaryArea(sqft, cityId) {
  const unit = Object.keys(CITIES_BY_UNIT).find((key) => CITIES_BY_UNIT[key].includes(cityId));
  const size = sqft / factorOf(unit, SQFT_PER_UNIT);
  if (unit in AREA_UNITS) return `${groupDigits(Math.round(size))} ${AREA_UNITS[unit]}`;
  const rounded = Number(size.toFixed(2));
  return `${rounded} ${unit}${rounded > 1 ? 's' : ''}`;
}
