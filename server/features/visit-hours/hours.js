import { eq } from 'drizzle-orm';
import { notAllowed } from '../../plumbing/errors.js';
import { viewListing } from '../listing-pages/viewing.js';
import { withOwnListing } from '../listings/posting.js';
import { visitHours } from './tables.js';

export async function periodsOf({ db }, listingId) {
  const [hours] = await db.select().from(visitHours).where(eq(visitHours.listingId, listingId));
  return hours?.periods ?? [];
}

export async function readHours(services, owner, listingId) {
  const { ownerId } = await viewListing(services, owner, listingId);
  if (ownerId !== owner.id) throw notAllowed('Only its owner can see a listing’s visit hours');
  return { periods: await periodsOf(services, listingId) };
}

export const forgetHours = ({ db }, { listing }) =>
  db.delete(visitHours).where(eq(visitHours.listingId, listing.id));

/** Visits that are booked already stand. With no periods, no more can be booked. */
export const setHours = (services, owner, listingId, { periods }) =>
  withOwnListing(services, owner, listingId, async (services, listing) => {
    await forgetHours(services, { listing });
    if (periods.length > 0) {
      await services.db.insert(visitHours).values({ listingId, ownerId: owner.id, periods });
    }
    return { periods };
  });
