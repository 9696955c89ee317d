import { and, eq } from 'drizzle-orm';
import { LISTING_LIFECYCLE, dealFor } from '#domain/listing-lifecycle.js';
import { statusAfter } from '../moves.js';
import { announce } from '../services.js';
import { ownColumns } from './own-columns.js';
import { withOwnListing } from './posting.js';
import { isUndeleted, saveListing } from './store.js';
import { listings } from './tables.js';

/** Marks a listing rented or sold. */
export const closeListing = (services, owner, id) =>
  withOwnListing(services, owner, id, async (services, before) => {
    const listing = await saveListing(services, before, {
      status: statusAfter(LISTING_LIFECYCLE, before.status, 'close', 'owner'),
      closedReason: dealFor((before.approved ?? before).purpose),
    });
    await announce(services, 'listingClosed', { listing });
    return listing;
  });

/**
 * What stays of a listing that its owner has left for good, for the sake of others' threads and
 * shortlists: approved facts and the cover photo, with no address and nothing unapproved.
 */
function remainsOf({ approved, closedReason }) {
  const kept = approved && {
    ...approved,
    address: null,
    description: null,
    photos: approved.photos.slice(0, 1),
  };
  return {
    ...ownColumns(kept ?? {}),
    approved: kept,
    status: 'closed',
    closedReason: closedReason ?? 'withdrawn',
    rejectReason: null,
  };
}

async function erase(services, before) {
  const deletedAt = services.clock.now();
  const listing = await saveListing(services, before, { ...remainsOf(before), deletedAt });
  await announce(services, 'listingDeleted', { listing });
  return listing;
}

export const deleteListing = (services, owner, id) => withOwnListing(services, owner, id, erase);

async function withdraw(services, before) {
  const listing = await saveListing(services, before, remainsOf(before));
  if (before.status !== 'closed') await announce(services, 'listingClosed', { listing });
}

/** Closes the listings that the public has seen, and deletes the rest. */
export async function clearListingsOfAccount(services, { user }) {
  const owned = await services.db
    .select()
    .from(listings)
    .where(and(eq(listings.ownerId, user.id), isUndeleted))
    .for('no key update');
  for (const listing of owned) await (listing.approved ? withdraw : erase)(services, listing);
}
