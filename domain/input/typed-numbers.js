/** @typedef {{ value: number } | { problem: string }} Reading */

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

/**
 * Splits lower-case text such as "1,200 sq. ft" into its number, and a unit without dots or spaces.
 * @returns {{ number: number, decimals: string, unit: string } | { problem: string }}
 */
export function splitQuantity(text, example) {
  if (/^[-−–]/.test(text)) return { problem: 'This cannot be negative' };
  const [, whole, decimals = '', unit] =
    /^(\d(?:[\d, ]*\d)?|)(?:\.(\d*))? ?(\p{L}[\p{L}\p{M}. ]*2?|)$/u.exec(text) ?? [];
  if (!whole && !decimals) return { problem: `Enter a number, such as ${example}` };
  if (!INDIAN_OR_WESTERN_GROUPS.test(whole)) {
    return { problem: 'Check the commas and spaces in this number' };
  }
  const number = Number(`${whole.replace(/[, ]/g, '')}.${decimals}`);
  return { number, decimals, unit: unit.replace(/[. ]/g, '') };
}

/** @param {[RegExp, number][]} table */
export const factorOf = (unit, table) => table.find(([names]) => names.test(unit))?.[1];

export const AMBIGUOUS_POINT = { problem: 'Use a comma, not a full stop, to separate thousands' };

/** @returns {Reading} */
export function readWholeNumber(typed) {
  const grouped = plainDigits(typed);
  const text = INDIAN_OR_WESTERN_GROUPS.test(grouped) ? grouped.replace(/[, ]/g, '') : grouped;
  return /^-?\d+(\.0{1,2})?$/.test(text)
    ? { value: Number(text) }
    : { problem: 'Enter a whole number' };
}
