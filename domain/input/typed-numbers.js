import { CRORE, LAKH, THOUSAND } from '../basics/rupees.js';

/** @typedef {{ value: number } | { problem: string }} Reading */

const MULTIPLIERS = [
  [/^(k|thousands?)$/, THOUSAND],
  [/^(l|lacs?|lakhs?)$/, LAKH],
  [/^(crs?|crores?)$/, CRORE],
];

export const AREA_UNITS = { sqft: 'sq ft', sqyd: 'sq yd', sqm: 'sq m' };

const SQFT_PER_UNIT = [
  [/^((sq|square)?(ft|feet|foot)|sft|sf|ft2)$/, 1],
  [/^((sq|square)?(yds?|yards?)|gaj|yd2)$/, 9],
  [/^((sq|square)(m|mt|mtrs?|met(er|re)s?)|m2)$/, 10.7639],
];

const INDIAN_OR_WESTERN_GROUPS = /^(\d*|\d{1,2}([, ]\d\d)*[, ]\d{3}|\d{1,3}([, ]\d{3})+)$/;

// Each Indian script has its own block of 128 characters, with its digits at the same offset.
const toAsciiDigits = (text) =>
  text.replace(/[\u0966-\u0d6f]/g, (character) => {
    const digit = (character.charCodeAt(0) % 128) - 0x66;
    return digit >= 0 && digit <= 9 ? digit : character;
  });

/** Typed or pasted text with plain digits, single spaces and no invisible marks. */
export const plainDigits = (typed) =>
  toAsciiDigits(String(typed).normalize('NFKC'))
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

function splitQuantity(text, example) {
  if (/^[-−–]/.test(text)) return { problem: 'This cannot be negative' };
  const [, whole, decimals = '', unit] =
    /^(\d(?:[\d, ]*\d)?|)(?:\.(\d*))? ?([a-z][a-z. ]*2?|)$/.exec(text) ?? [];
  if (!whole && !decimals) return { problem: `Enter a number, such as ${example}` };
  if (!INDIAN_OR_WESTERN_GROUPS.test(whole)) {
    return { problem: 'Check the commas and spaces in this number' };
  }
  const number = Number(`${whole.replace(/[, ]/g, '')}.${decimals}`);
  return { number, decimals, unit: unit.replace(/[. ]/g, '') };
}

const factorOf = (unit, table) => table.find(([names]) => names.test(unit))?.[1];

const AMBIGUOUS_POINT = { problem: 'Use a comma, not a full stop, to separate thousands' };

/**
 * Reads whole rupees from "25,000.00", "Rs. 25,000/-", "25k", "1.25 lakh" and the like.
 * @returns {Reading}
 */
export function readAmount(typed) {
  const text = plainDigits(typed)
    .toLowerCase()
    .replace(/^(₹|rs\.?|inr|rupees) ?/, '')
    .replace(/( ?(\/[-=]|₹|only)|(?: |(?<=\d))(rs\.?|inr|rupees?))+$/, '');
  const { problem, number, decimals, unit } = splitQuantity(text, '25,000 or 1.25 lakh');
  if (problem) return { problem };
  if (!unit && decimals.length === 3) return AMBIGUOUS_POINT;
  const multiplier = unit ? factorOf(unit, MULTIPLIERS) : 1;
  if (!multiplier) return { problem: 'Write the amount in rupees, k, lakh or crore' };
  const value = Math.round(number * multiplier);
  const hasPaise = Math.abs(number * multiplier - value) > 1e-5;
  return hasPaise ? { problem: 'Enter whole rupees, without paise' } : { value };
}

/**
 * Reads an area as whole square feet. A unit in the text wins over the one chosen beside it.
 * @param {string | number} typed
 * @param {keyof AREA_UNITS} [chosenUnit]
 * @returns {Reading}
 */
export function readArea(typed, chosenUnit = 'sqft') {
  const text = plainDigits(typed).toLowerCase();
  const { problem, number, decimals, unit } = splitQuantity(text, '1,200');
  if (problem) return { problem };
  if (decimals.length === 3) return AMBIGUOUS_POINT;
  const sqftPerUnit = factorOf(unit || chosenUnit, SQFT_PER_UNIT);
  if (!sqftPerUnit) return { problem: 'Give the area in sq ft, sq yd or sq m' };
  return { value: Math.round(number * sqftPerUnit) };
}

/** @returns {Reading} */
export function readWholeNumber(typed) {
  const text = plainDigits(typed);
  return /^-?\d+(\.0{1,2})?$/.test(text)
    ? { value: Number(text) }
    : { problem: 'Enter a whole number' };
}
