import { and, eq } from 'drizzle-orm';
import { ownFieldsOf } from '#domain/listings/changes.js';
import { isClosedByStaff } from '#domain/listings/lifecycle.js';
import { notFound } from '../../plumbing/errors.js';
import { hasRevealed } from '../enquiries/reveals.js';
import { enquiries } from '../enquiries/tables.js';
import { findNamedListing } from '../listings/named.js';
import { shortlist } from '../shortlist/tables.js';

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
