// "For you" shows what was listed after a search was saved, or after a recent one was last run.
import { DAY } from '../basics/time.js';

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
