import { needsReverification, withChanges } from './changes.js';
import { ALL_FACTS } from './facts.js';

/** What staff vouch for when they approve a listing. */
export const VOUCHED_FACTS = ALL_FACTS.filter(({ reverify }) => reverify);

/**
 * The fields for which an edit would send a listing back to staff. They are judged against what
 * staff last approved, so small steps add up, and putting back what was lowered costs nothing.
 */
export function fieldsToReverify(listing, changes) {
  if (listing.status !== 'live') return [];
  // A phone's offline copy may be older than this field.
  const vouched = listing.vouched ?? listing;
  const edited = withChanges(listing, changes);
  return VOUCHED_FACTS.map(({ name }) => name)
    .filter((name) => edited[name] !== vouched[name])
    .filter((name) => needsReverification(vouched, { [name]: edited[name] }));
}
