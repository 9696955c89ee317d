const CROSS = /[❌❎✖✗✘🚫⛔]/gu;
const MARK = /[❌❎✖✗✘🚫⛔✅✔✓☑]/u;
const SAYS_SOMETHING = /[\p{L}\d]/u;

/**
 * Puts a line's crosses into words. They stand before what they deny ("✅ Lift ❌ Pets") or after it
 * ("Lift ✅ Pets ❌"), as the line's ends show. Where those do not, a cross denies both neighbours.
 * @param {string} line
 */
export function withCrossesInWords(line) {
  const parts = line.split(MARK);
  const [opens, closes] = [parts[0], parts.at(-1)].map((part) => !SAYS_SOMETHING.test(part));
  const before = opens && !closes ? '' : ' not allowed';
  const after = closes && !opens ? '' : 'no ';
  return line.replace(CROSS, `${before}; ${after}`);
}
