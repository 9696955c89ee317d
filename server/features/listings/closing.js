import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import { LISTING_LIFECYCLE, closingMoveOf, dealFor } from '#domain/listings/lifecycle.js';
import { announce } from '../../plumbing/events.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { ownColumns } from './own-columns.js';
import { withOwnListing } from './posting.js';
import { isUndeleted, nextVersion, rewriteListings, saveListing } from './store.js';
import { listings } from './tables.js';

/** Marks a listing rented or sold, to the seeker of `toEnquiryId` if that is known. */
export const closeListing = (services, owner, id, { toEnquiryId } = {}) =>
  withOwnListing(services, owner, id, async (services, before) => {
    const listing = await saveListing(services, before, {
      status: statusAfter(LISTING_LIFECYCLE, before.status, closingMoveOf(before), 'owner'),
      closedReason: dealFor((before.approved ?? before).purpose),
      rejectReason: null,
    });
    await announce(services, 'listingsClosed', { listings: [listing], toEnquiryId });
    return listing;
  });

const { close, closeRejected } = LISTING_LIFECYCLE.moves;
const canBeClosed = or(
  inArray(listings.status, close.from),
  and(inArray(listings.status, closeRejected.from), isNotNull(listings.verifiedAt)),
);

/** Closes locked listings without their owners' say, and gives them. */
export async function closeListings(services, matching, closedReason) {
  const closed = await services.db
    .update(listings)
    .set({ ...nextVersion(services), status: close.to, closedReason })
    .where(and(matching, canBeClosed))
    .returning();
  await announce(services, 'listingsClosed', { listings: closed });
  return closed;
}

/** Locks the closed ones too, so that none can be reopened in this same moment. */
export async function closeListingsOf(services, userId, closedReason) {
  const areTheirs = and(eq(listings.ownerId, userId), isUndeleted);
  await services.db
    .select({ id: listings.id })
    .from(listings)
    .where(areTheirs)
    .for('no key update');
  await closeListings(services, areTheirs, closedReason);
}

/**
 * What stays of a listing that its owner has left for good, for the sake of others' threads and
 * shortlists: approved facts and the cover photo, with nothing unapproved, and no address or
 * what would amount to one.
 */
function remainsOf({ approved, closedReason }) {
  const kept = approved && {
    ...approved,
    address: null,
    society: null,
    floor: null,
    reraId: null,
    description: null,
    photos: approved.photos.slice(0, 1),
  };
  return {
    ...ownColumns(kept ?? {}),
    approved: kept,
    vouched: null,
    papersSeenAt: null,
    isPublic: false,
    status: 'closed',
    closedReason: closedReason ?? 'withdrawn',
    rejectReason: null,
  };
}

/** Deletes a locked listing. */
export async function discardListing(services, before) {
  const deletedAt = services.clock.now();
  const listing = await saveListing(services, before, { ...remainsOf(before), deletedAt });
  await announce(services, 'listingDeleted', { listing });
  return listing;
}

export const deleteListing = (services, owner, id) =>
  withOwnListing(services, owner, id, discardListing);

/** Closes the listings that the public has seen, and deletes the rest, which nobody follows. */
async function clearListings(services, { ids }) {
  const owned = await services.db
    .select()
    .from(listings)
    .where(inArray(listings.id, ids))
    .for('no key update');
  const now = services.clock.now();
  await rewriteListings(services, owned, (listing) => ({
    ...remainsOf(listing),
    deletedAt: listing.approved ? null : now,
  }));
  await announce(services, 'listingsClosed', {
    listings: owned.filter(({ approved, status }) => approved && status !== 'closed'),
  });
  await announce(services, 'listingsCleared', { ids });
}

/** @type {import('../accounts/belongings.js').Belongings} */
export const ownListings = {
  id: listings.id,
  of: (userId) => and(eq(listings.ownerId, userId), isUndeleted),
  clear: clearListings,
};
