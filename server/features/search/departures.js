import { and, eq, inArray } from 'drizzle-orm';
import { listings } from '../listings/tables.js';
import { liveListings, openListings } from './tables.js';

/** Closing a large account's listings takes many batches. This is cheap enough to do for all at once. */
export async function takeOutOfSearch({ db }, { user }) {
  const theirs = db
    .select({ id: listings.id })
    .from(listings)
    .where(and(eq(listings.ownerId, user.id), eq(listings.status, 'live')));
  for (const table of [liveListings, openListings]) {
    await db.delete(table).where(inArray(table.id, theirs));
  }
}
