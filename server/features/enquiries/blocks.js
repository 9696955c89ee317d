import { and, eq } from 'drizzle-orm';
import { otherPartyId } from '#domain/enquiries/lifecycle.js';
import { conflict } from '../../plumbing/errors.js';
import { addBlock, removeBlock, selectBlocksBetween } from '../blocks/blocks.js';
import { closeEnquiries } from './closing.js';
import { withdrawIntroductions } from './introductions.js';
import { withEnquiry } from './parties.js';
import { enquiries, reveals } from './tables.js';

const sentBy = (seekerId, ownerId) =>
  and(eq(enquiries.seekerId, seekerId), eq(enquiries.ownerId, ownerId));

/** Only the maker of a block is told that it is one. */
export async function refuseIfBlocked(services, seekerId, ownerId) {
  const found = await selectBlocksBetween(services, seekerId, ownerId);
  const own = found.find(({ blockerId }) => blockerId === seekerId);
  if (own?.isForScam) {
    throw conflict('owner_unavailable', 'We took down a listing of this owner’s as a scam');
  }
  if (own) {
    throw conflict('blocked', 'You have blocked this owner. Unblock them under Enquiries first.');
  }
  if (found.length > 0) throw conflict('owner_unavailable', 'This owner cannot be contacted');
}

/**
 * Blocks a thread's other party, and closes every thread that the two share. An owner's block is
 * not recorded as their closing, so that lifting it lets the seeker ask again.
 */
export const blockOtherParty = (services, user, enquiryId) =>
  withEnquiry(services, user, enquiryId, async (services, enquiry) => {
    const blockedId = otherPartyId(enquiry, user.id);
    await addBlock(services, user.id, blockedId);
    await closeEnquiries(services, sentBy(user.id, blockedId), 'seeker');
    await closeEnquiries(services, sentBy(blockedId, user.id), null);
    await withdrawIntroductions(services, sentBy(user.id, blockedId));
    // A reveal also shows the street address of each of the owner's listings.
    await services.db
      .delete(reveals)
      .where(and(eq(reveals.seekerId, blockedId), eq(reveals.ownerId, user.id)));
  });

export const unblockOtherParty = (services, user, enquiryId) =>
  withEnquiry(services, user, enquiryId, (services, enquiry) =>
    removeBlock(services, user.id, otherPartyId(enquiry, user.id)),
  );
