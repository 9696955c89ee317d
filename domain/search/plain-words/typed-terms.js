import { OF_SEARCHES } from '../../vocabulary/senses.js';
import { termsOf, tidied } from '../../vocabulary/terms.js';

const tidiedWord = (word) =>
  tidied(word.replace(/<=?|≤/g, ' under ').replace(/>=?|≥/g, ' at least ')).replace(/\n/g, ',');

/**
 * A search's terms, with their positions in the text as it was typed. Tidying may change a word's
 * length, so it is done word by word.
 * @param {string} typed
 * @returns {import('./phrases.js').Term[]}
 */
export function typedTerms(typed) {
  let text = '';
  const typedAt = [];
  for (const { 0: word, index } of typed.matchAll(/\S+/g)) {
    const tidy = tidiedWord(word);
    if (!tidy) continue;
    for (let at = 0; at < tidy.length; at += 1) typedAt.push(index + Math.min(at, word.length));
    typedAt.push(index + word.length);
    text += `${tidy} `;
  }
  const positionOf = (at) => typedAt[at] ?? typed.length;
  return termsOf(text, OF_SEARCHES).map((term) => ({
    ...term,
    start: positionOf(term.start),
    end: positionOf(term.end),
  }));
}
