import { eq } from 'drizzle-orm';
import { conflict } from '../../plumbing/errors.js';
import { listings } from '../listings/tables.js';

const { id, ownerId, status, approved, deletedAt } = listings;

export const LISTING_COLUMNS = { id, ownerId, status, approved, deletedAt };

/** A listing as a thread knows it: only what staff approved, and closed once it is deleted. */
export const summaryOf = ({ approved, ...listing }) => ({
  ...approved,
  ...listing,
  photo: approved?.photos[0],
  status: listing.deletedAt ? 'closed' : listing.status,
});

export const selectListing = ({ db }, listingId) =>
  db.select(LISTING_COLUMNS).from(listings).where(eq(id, listingId));

export const listingOf = async (services, enquiry) =>
  summaryOf((await selectListing(services, enquiry.listingId))[0]);

export const listingUnavailable = (listing) =>
  conflict(
    'listing_unavailable',
    listing.status === 'pending_verification'
      ? 'This listing is being re-verified. Try again once it is live.'
      : 'This listing is no longer available',
  );
