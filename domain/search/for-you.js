// "For you" shows what was listed after a search was saved, or after a recent one was last run.
import { DAY } from '../basics/time.js';
import { searchSchema } from './filters.js';

export const MAX_RECENT_SEARCHES = 6;

export const FOR_YOU = {
  /** However long ago the search was, a listing older than this is not new. */
  newForMs: 14 * DAY,
  /** Only the latest saved searches are run. The others' matches still reach the inbox. */
  savedSearches: 10,
  /** More than the row shows, since only the phone knows which have been opened. */
  sent: 30,
  shown: 10,
};

// Dropping a filter that is no longer known would find listings that the user did not ask for.
const wholeSearch = searchSchema.strict();

/** The filters of a stored query, or nothing if any part of it is no longer valid. */
export const readWholeSearch = (query) => wholeSearch.safeParse(query).data;

/** The first of each list, then the second of each and so on, with each `id` once. */
export function inTurns(lists) {
  const taken = new Map();
  const longest = Math.max(0, ...lists.map(({ length }) => length));
  for (let turn = 0; turn < longest; turn += 1) {
    for (const { [turn]: item } of lists) {
      if (item && !taken.has(item.id)) taken.set(item.id, item);
    }
  }
  return [...taken.values()];
}
