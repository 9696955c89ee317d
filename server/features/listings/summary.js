import { eq } from 'drizzle-orm';
import { ANYONE, listingSeenBy } from '#domain/listings/sight.js';
import { absenceOf } from '#domain/shortlist/rules.js';
import { conflict } from '../../plumbing/errors.js';
import { listings } from './tables.js';

/** What `summaryOf` needs. */
export const LISTING_COLUMNS = {
  id: listings.id,
  ownerId: listings.ownerId,
  status: listings.status,
  closedReason: listings.closedReason,
  withheldAs: listings.withheldAs,
  approved: listings.approved,
  verifiedAt: listings.verifiedAt,
  confirmedAt: listings.confirmedAt,
  deletedAt: listings.deletedAt,
};

export const asSummary = (seen) => ({
  ...seen,
  photo: seen.photos[0],
  photoCount: seen.photos.length,
});

/** A listing as threads, shortlists and payments name it, or nothing if it was never approved. */
export function summaryOf(listing) {
  const seen = listing && listingSeenBy(ANYONE, listing);
  return seen && asSummary(seen);
}

export const selectListing = ({ db }, listingId) =>
  db.select(LISTING_COLUMNS).from(listings).where(eq(listings.id, listingId));

/** The summary of the listing that an enquiry or a request names. */
export const listingOf = async (services, { listingId }) =>
  summaryOf((await selectListing(services, listingId))[0]);

const UNAVAILABLE = {
  reverifying: 'This listing is being re-verified. Try again once it is live.',
  paused: 'This listing is off the market for now',
  gone: 'This listing is no longer available',
};

export const listingUnavailable = (listing) =>
  conflict('listing_unavailable', UNAVAILABLE[absenceOf(listing)]);
