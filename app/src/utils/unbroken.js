/** Keeps a date or an amount on one line. */
export const unbroken = (words) => words.replaceAll(' ', '\u00A0');
