import { LINKS, has, isGlue } from './phrases.js';

const MODIFIERS = ['no', 'needless', 'leaving', 'near', 'bound', 'between'];

/** Whether it means nothing by itself, as the "under" of a search that is still being typed. */
const isSlight = (term) =>
  isGlue(term) ||
  has(term, [...LINKS, ...MODIFIERS, 'boundAfter', 'period']) ||
  term.is.charge === 'price';

const isMark = ({ is, written }) => is.stop || is.comma || (is.and && written !== '&');

/**
 * The runs of terms that were not used, each without the small words at its ends. Those that change
 * its meaning stay: "no smoking", "near a school".
 * @param {import('./phrases.js').Term[]} terms
 * @param {(term: object) => boolean} isUsed
 */
export function leftoversOf(terms, isUsed) {
  const runs = [[]];
  for (const term of terms) {
    if (isUsed(term) || isMark(term)) runs.push([]);
    else if (term.is.no) runs.push([term]);
    else runs.at(-1).push(term);
  }
  return runs
    .filter((run) => !run.every(isSlight))
    .map((run) =>
      run.slice(
        run.findIndex((term) => !isSlight(term) || has(term, MODIFIERS)),
        run.findLastIndex((term) => !isSlight(term) || term.is.nearAfter) + 1,
      ),
    );
}
