import { and, eq, inArray } from 'drizzle-orm';
import { listings } from '../listings/tables.js';
import { liveListings } from './tables.js';

/** Closing a large account's listings takes many batches. This is cheap enough to do for all at once. */
export function takeOutOfSearch({ db }, { user }) {
  const theirs = db
    .select({ id: listings.id })
    .from(listings)
    .where(and(eq(listings.ownerId, user.id), eq(listings.status, 'live')));
  return db.delete(liveListings).where(inArray(liveListings.id, theirs));
}
