// A search is read in passes. Each joins the terms that it understands into one, with new senses.
import { matchAt } from '../../vocabulary/patterns.js';

/**
 * @typedef {import('../../vocabulary/terms.js').Term} Term
 *
 * @typedef {object} Phrase What starts at some position.
 * @property {object} is Its senses. A `wish` holds the search's parameters that it asks for.
 * @property {number} end The position after its last term.
 */

export const sensesIn = (list) => list.split(/\s+/);

export const has = (term, senses) => senses.some((sense) => term?.is[sense] !== undefined);

export const LINKS = ['and', 'or', 'comma'];

const GLUE = sensesIn(`filler in inAfter with of from to colon plus only then wants wanted speaker
  allowed including included currency near nearAfter between betweenAfter workplace`);

/** Whether a term only ties others together. */
export const isGlue = (term) => has(term, GLUE);

/** The first position from `start`, in a direction, whose term is not passed over. */
export function past(terms, start, step, isPassed) {
  let at = start;
  while (terms[at] && isPassed(terms[at])) at += step;
  return at;
}

/** The first parameter that a term asks for, which tells what kind of wish it is. */
export const kindOf = (term) => Object.keys(term?.is.wish ?? {})[0];

export const wordingOf = (terms) => terms.map(({ written }) => written).join(' ');

/**
 * @param {Term[]} terms
 * @param {(at: number, earlier: Term[]) => Phrase | undefined} phraseAt
 * @returns {Term[]}
 */
export function withPhrases(terms, phraseAt) {
  const joined = [];
  for (let at = 0; at < terms.length;) {
    const phrase = phraseAt(at, joined);
    const parts = terms.slice(at, phrase?.end ?? at + 1);
    const { end } = parts.at(-1);
    joined.push(
      phrase ? { ...terms[at], written: wordingOf(parts), is: phrase.is, end } : terms[at],
    );
    at += parts.length;
  }
  return joined;
}

/**
 * A pattern of senses, and the wish for the value in its brackets. No wish means no match.
 * @typedef {[pattern: string, wishFor: (value: any) => object | undefined]} Rule
 */

/**
 * Joins whatever the first fitting rule finds into a wish.
 * @param {Term[]} terms
 * @param {Rule[]} rules
 */
export const withWishes = (terms, rules) =>
  withPhrases(terms, (at) => {
    if (terms[at].is.wish) return undefined;
    for (const [pattern, wishFor] of rules) {
      const match = matchAt(terms, at, pattern);
      const wish = match && wishFor(match.value);
      if (wish) return { is: { wish }, end: match.end };
    }
    return undefined;
  });
