// Which terms could make up a name.
import { LINKS, has, sensesIn } from './phrases.js';

const MOST_TERMS_IN_A_NAME = 6;
const NEVER_IN_NAMES =
  sensesIn(`stop or no absent with in near nearAfter between bound purpose rupees
  sqft bhk rk bedrooms km charge furnishing floor facing`);
// Any other word of the vocabulary is a name only together with more.
const NAMES_ALONE = ['unknown', 'builder', 'city'];

/** The 2 of "Hinjewadi 2 or 3 bhk" is no phase, and the East of "Malad east facing" no side. */
export function belongsToNext(terms, at) {
  const [{ is }, next, afterNext] = terms.slice(at, at + 3);
  if (is.direction) return has(next, ['facing']);
  if (is.number === undefined && is.ordinal === undefined) return false;
  const isListed =
    has(next, ['to', 'or', 'and']) && has(afterNext, ['bhk', 'bedrooms', 'rupees', 'sharing']);
  return (
    isListed ||
    has(next, ['floor', 'month']) ||
    (has(next, ['plus']) && has(afterNext, ['counted']))
  );
}

/** Every run of terms that could be a name from here, the longest first. */
export function runsFrom(terms, start) {
  const runs = [];
  for (let at = start; terms[at] && at < start + MOST_TERMS_IN_A_NAME; at += 1) {
    // A comma may set off a numbered part: "Sector 2, HSR Layout".
    const isBreak = terms[at].is.comma && !terms[at - 1]?.is.part && !terms[at + 1]?.is.part;
    if (isBreak || has(terms[at], NEVER_IN_NAMES) || belongsToNext(terms, at)) break;
    const isMark = has(terms[at], [...LINKS, 'colon', 'of']);
    if (isMark && at === start) break;
    if (!isMark) runs.unshift(terms.slice(start, at + 1));
  }
  return runs.filter(
    (run) => run.length > 1 || has(run[0], NAMES_ALONE) || / /.test(run[0].written),
  );
}
