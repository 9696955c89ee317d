import { and, eq, getTableColumns } from 'drizzle-orm';
import { ownFieldsOf } from '#domain/listing-changes.js';
import { isClosedByStaff } from '#domain/listing-lifecycle.js';
import { users } from '../accounts/tables.js';
import { hasRevealed } from '../enquiries/reveals.js';
import { enquiries } from '../enquiries/tables.js';
import { notFound } from '../errors.js';
import { shortlist } from '../shortlist/tables.js';
import { isUndeleted } from './store.js';
import { listings } from './tables.js';

export const selectNamedListings = ({ db }) =>
  db
    .select({ ...getTableColumns(listings), ownerName: users.name })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId));

/** @param {import('drizzle-orm').SQL} [isWithinReach] Any other listing is a 404. */
export async function findNamedListing(services, id, isWithinReach) {
  const [listing] = await selectNamedListings(services).where(
    and(eq(listings.id, id), isUndeleted, isWithinReach),
  );
  if (!listing) throw notFound('listing');
  return listing;
}

async function isFollowing({ db }, viewer, { id }) {
  const isSaved = and(eq(shortlist.listingId, id), eq(shortlist.userId, viewer.id));
  const isAskedAbout = and(eq(enquiries.listingId, id), eq(enquiries.seekerId, viewer.id));
  return (
    (await db.$count(shortlist, isSaved)) > 0 || (await db.$count(enquiries, isAskedAbout)) > 0
  );
}

/**
 * A listing as this viewer may see it. The owner sees it as it stands, and so do staff while it is
 * being verified. Everyone else gets only what was approved.
 */
export async function viewListing(services, viewer, id) {
  const listing = await findNamedListing(services, id);
  const { ownerId, approved, status } = listing;
  const isBeingVerified = status === 'pending_verification' || status === 'rejected';
  if (ownerId === viewer.id || (isBeingVerified && viewer.isStaff)) return listing;
  if (isClosedByStaff(listing) && !viewer.isStaff) throw notFound('listing');
  if (!approved || (isBeingVerified && !(await isFollowing(services, viewer, listing)))) {
    throw notFound('listing');
  }
  const showsAddress =
    viewer.isStaff || (await hasRevealed(services, { seekerId: viewer.id, ownerId }));
  return {
    ...listing,
    ...ownFieldsOf(approved),
    typedText: viewer.isStaff && status === 'live' ? listing.typedText : null,
    ...(!showsAddress && { address: null }),
    // A rejection is between the owner and staff.
    status: isBeingVerified ? 'pending_verification' : status,
    rejectReason: null,
    askedAt: null,
  };
}
