import { and, eq } from 'drizzle-orm';
import { GUEST, isUnderReview, listingSeenBy, mayOpenPage } from '#domain/listings/sight.js';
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

const asViewer = async (services, user, listing) => ({
  ...user,
  isFollowing: isUnderReview(listing) && (await isFollowing(services, user, listing)),
  knowsOwner: await hasRevealed(services, { seekerId: user.id, ownerId: listing.ownerId }),
});

/** @param {object} [user] None for a guest. */
export async function viewListing(services, user, id) {
  const listing = await findNamedListing(services, id);
  const viewer = user ? await asViewer(services, user, listing) : GUEST;
  if (!mayOpenPage(viewer, listing)) throw notFound('listing');
  return listingSeenBy(viewer, listing);
}
