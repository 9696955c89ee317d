import { and, eq, inArray } from 'drizzle-orm';
import { ENQUIRY_LIFECYCLE, sideOf } from '#domain/enquiries/lifecycle.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { listingOf } from '../listings/summary.js';
import { cancelComingVisits } from './coming-visits.js';
import { notifyOtherParty, publishChange, withEnquiry } from './parties.js';
import { enquiries } from './tables.js';

const { close } = ENQUIRY_LIFECYCLE.moves;

export const isUnderWay = inArray(enquiries.status, close.from);

/** Closes every enquiry under way that matches, and gives them. */
export async function closeEnquiries(services, matching, closedBy, closedFor = null) {
  const closed = await services.db
    .update(enquiries)
    .set({ status: close.to, closedBy, closedFor })
    .where(and(matching, isUnderWay))
    .returning();
  await cancelComingVisits(services, closed);
  await publishChange(services, closed);
  return closed;
}

export const closeEnquiry = (services, user, enquiryId) =>
  withEnquiry(services, user, enquiryId, async (services, enquiry) => {
    const side = sideOf(enquiry, user.id);
    statusAfter(ENQUIRY_LIFECYCLE, enquiry.status, 'close', side);
    await closeEnquiries(services, eq(enquiries.id, enquiryId), side);
    await notifyOtherParty(services, enquiry, user, {
      kind: 'enquiry_closed',
      values: { listing: await listingOf(services, enquiry) },
    });
  });
