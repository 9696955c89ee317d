import { LINKS, has, isGlue, kindOf, past } from './phrases.js';

const CLOSERS = ['inAfter', 'nearAfter', 'betweenAfter', 'allowed', 'included'];

const isLink = (term) => has(term, LINKS);

/**
 * A text without some of its terms, nor the small words that served only them. Without Manyata,
 * "near Manyata and ITPL" is "near ITPL".
 * @param {string} text
 * @param {import('./phrases.js').Term[]} terms
 * @param {Set<import('./phrases.js').Term>} cut
 */
export function textWithout(text, terms, cut) {
  const gone = new Set();
  const isOpener = (term) =>
    gone.has(term) || (isGlue(term) && !has(term, CLOSERS)) || (isLink(term) && !term.is.comma);
  terms.forEach((term, at) => {
    if (!cut.has(term)) return;
    const next = past(terms, at + 1, 1, isLink);
    const before = past(terms, at - 1, -1, (other) => gone.has(other) || isLink(other));
    const isAlike = (position) => kindOf(terms[position]) === kindOf(term);
    let [from, to] = [
      past(terms, at - 1, -1, isOpener) + 1,
      past(terms, at + 1, 1, (other) => has(other, CLOSERS)),
    ];
    if (isAlike(next)) [from, to] = [at, next];
    else if (isAlike(before)) [from, to] = [before + 1, at + 1];
    terms.slice(from, to).forEach((each) => gone.add(each));
  });
  return [...gone]
    .sort((one, other) => other.start - one.start)
    .reduce((rest, { start, end }) => `${rest.slice(0, start)} ${rest.slice(end)}`, text)
    .replace(/ *,[ ,]*(?= |$)/g, ',')
    .replace(/ +/g, ' ')
    .replace(/^[ ,]+|[ ,]+$/g, '');
}
