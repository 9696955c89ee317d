import { and, eq, inArray } from 'drizzle-orm';
import { notFound } from '../../plumbing/errors.js';
import { publish } from '../../plumbing/live/publish.js';
import { withAccountHeld } from '../accounts/hold.js';
import { enquiries } from '../enquiries/tables.js';
import { ownListing } from './list.js';

/** Refuses the whole request if any of these is not an enquiry about the owner's listing. */
export async function requireChosen(services, owner, listingId, enquiryIds) {
  const listing = await ownListing(services, owner, listingId);
  const areChosen = and(eq(enquiries.listingId, listingId), inArray(enquiries.id, enquiryIds));
  if ((await services.db.$count(enquiries, areChosen)) < enquiryIds.length) {
    throw notFound('enquiry');
  }
  return { listing, areChosen };
}

/** Only the owner's own devices hear of it. */
export const markEnquiries = (services, owner, listingId, { enquiryIds, mark }) =>
  withAccountHeld(services, owner, async (services) => {
    const { db } = services;
    const { areChosen } = await requireChosen(services, owner, listingId, enquiryIds);
    // In one order, so that two devices marking the same rows cannot deadlock.
    await db
      .select({ id: enquiries.id })
      .from(enquiries)
      .where(areChosen)
      .orderBy(enquiries.id)
      .for('no key update');
    await db.update(enquiries).set({ mark }).where(areChosen);
    await publish(services, [{ type: 'enquiry', userId: owner.id, enquiryId: enquiryIds[0] }]);
  });
