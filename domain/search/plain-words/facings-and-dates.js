// Phrases of several terms that the rules take as one: "east or north facing", "from 1st March".
import { LINKS, has, past, withPhrases } from './phrases.js';

const LAST_DAY = 31;

function facingsAt(terms, start) {
  const isLabelled = terms[start].is.facing;
  const first = isLabelled ? past(terms, start + 1, 1, ({ is }) => is.colon) : start;
  if (!terms[first]?.is.direction) return undefined;
  const end = past(terms, first, 1, (term) => has(term, ['direction', ...LINKS]));
  const facings = terms.slice(first, end).flatMap(({ is }) => is.direction ?? []);
  if (isLabelled)
    return { is: { facings }, end: past(terms, end - 1, -1, ({ is }) => !is.direction) + 1 };
  return terms[end]?.is.facing ? { is: { facings }, end: end + 1 } : undefined;
}

function dayOf(term) {
  const day = term?.is.ordinal ?? term?.is.number;
  return day >= 1 && day <= LAST_DAY && Number.isInteger(day) ? day : undefined;
}

/** A month alone needs "from" or the like, since "may" is a word and "mar" starts Marathahalli. */
function dateAt(terms, at) {
  const [term, next] = [terms[at], terms[at + 1]];
  if (dayOf(term) && next?.is.month)
    return { is: { date: { month: next.is.month, day: dayOf(term) } }, end: at + 2 };
  const { month } = term.is;
  if (month && dayOf(next)) return { is: { date: { month, day: dayOf(next) } }, end: at + 2 };
  const isDated = has(terms[at - 1], ['from', 'bound']) || has(next, ['to', 'boundAfter']);
  return month && isDated ? { is: { date: { month } }, end: at + 1 } : undefined;
}

export const withFacingsAndDates = (terms) =>
  withPhrases(terms, (at) => facingsAt(terms, at) ?? dateAt(terms, at));
