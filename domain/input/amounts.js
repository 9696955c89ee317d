import { CRORE, LAKH, THOUSAND } from '../basics/rupees.js';
import { AMBIGUOUS_POINT, factorOf, plainDigits, splitQuantity } from './typed-numbers.js';

/** @typedef {import('./typed-numbers.js').Reading} Reading */

const MULTIPLIERS = [
  [/^$/, 1],
  [/^(hundreds?|sau|सौ)$/, 100],
  [/^(k|thousands?|ha[zj]aa?r|हज\u093c?ार|ಸಾವಿರ|ஆயிரம்|వేలు?)$/, THOUSAND],
  [/^(l|laa?(c|ck|k|kh)s?|लाख|ಲಕ್ಷ|லட்சம்|లక్ష(లు?)?)$/, LAKH],
  [/^(crs?|crores?|karo[dr]e?|करोड\u093c?|कोटी|ಕೋಟಿ|கோடி|కోటి|కోట్లు)$/, CRORE],
];

/** 1,00,000 for "lakh". Nothing for a word that is no unit. */
export const rupeesPerUnit = (unit) => factorOf(unit, MULTIPLIERS);

const CURRENCY = String.raw`₹|rs\.?|inr|rupees?|रुप(?:ये|ए|या)|रु\.?`;
const A_MONTH = String.raw`(?:\/ ?|per |a )(?:months?|mon|mth|mo|m)\.?|p\.? ?\/?m\.?|monthly|(?:\/ ?|प्रति ?)?(?:माह|महीन[ाे])`;
const BEFORE_AMOUNT = new RegExp(`^(?:${CURRENCY}):? ?`);
const AFTER_AMOUNT = new RegExp(
  String.raw`(?: ?(?:\/[-=]|only|${A_MONTH}|(?<![a-z])(?:${CURRENCY})))+$`,
);
const NOTHING = /^(nil+|none|zero|(no|zero|nil) (deposit|advance|maintenance))\.?$/;

// Where "1 cr 20 l" parts into "1 cr" and "20 l". The "e" of "1e5" is no unit.
const AFTER_EACH_UNIT = /(?<=\d ?[\p{L}\p{M}]+)(?<!\de)\.?,? ?(?:and )?(?=\d)/u;

function readPart(text) {
  const { problem, number, decimals, unit } = splitQuantity(text, '25,000 or 1.25 lakh');
  if (problem) return { problem };
  if (!unit && decimals.length === 3) return AMBIGUOUS_POINT;
  const multiplier = rupeesPerUnit(unit);
  if (!multiplier) return { problem: 'Write the amount in rupees, k, lakh or crore' };
  return { rupees: number * multiplier, multiplier };
}

/** In speech "2 lakh 50" is 2,50,000, so a small number with no unit cannot be taken at its word. */
const followsClearly = (part, earlier) => part.rupees >= 100 && part.rupees < earlier.multiplier;

/**
 * Reads whole rupees from "Rs. 25,000/-", "25k pm", "1 Cr 20 L", "1.5 लाख", "Nil" and the like.
 * @returns {Reading}
 */
export function readAmount(typed) {
  const text = plainDigits(typed).toLowerCase();
  if (NOTHING.test(text)) return { value: 0 };
  const parts = text
    .replace(BEFORE_AMOUNT, '')
    .replace(AFTER_AMOUNT, '')
    .split(AFTER_EACH_UNIT)
    .map(readPart);
  const unreadable = parts.find(({ problem }) => problem);
  if (unreadable) return unreadable;
  if (!parts.slice(1).every((part, index) => followsClearly(part, parts[index]))) {
    return { problem: 'Give each part its unit, the largest first, as in 2 lakh 50 thousand' };
  }
  const exact = parts.reduce((sum, { rupees }) => sum + rupees, 0);
  const value = Math.round(exact);
  return Math.abs(exact - value) > 1e-5
    ? { problem: 'Enter whole rupees, without paise' }
    : { value };
}
