import { and, eq, or } from 'drizzle-orm';
import { otherPartyId } from '#domain/enquiries/lifecycle.js';
import { conflict } from '../../plumbing/errors.js';
import { closeEnquiries } from './closing.js';
import { withEnquiry } from './parties.js';
import { blocks, enquiries, reveals } from './tables.js';

export const blockOf = (blockerId, blockedId) =>
  and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));

const sentBy = (seekerId, ownerId) =>
  and(eq(enquiries.seekerId, seekerId), eq(enquiries.ownerId, ownerId));

/** A block stops contact both ways, and only its maker is told that it is one. */
export async function refuseIfBlocked({ db }, seekerId, ownerId) {
  const found = await db
    .select()
    .from(blocks)
    .where(or(blockOf(seekerId, ownerId), blockOf(ownerId, seekerId)));
  if (found.some(({ blockerId }) => blockerId === seekerId)) {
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
    await services.db
      .insert(blocks)
      .values({ blockerId: user.id, blockedId })
      .onConflictDoNothing();
    await closeEnquiries(services, sentBy(user.id, blockedId), 'seeker');
    await closeEnquiries(services, sentBy(blockedId, user.id), null);
    // A reveal also shows the street address of each of the owner's listings.
    await services.db
      .delete(reveals)
      .where(and(eq(reveals.seekerId, blockedId), eq(reveals.ownerId, user.id)));
  });

export const unblockOtherParty = (services, user, enquiryId) =>
  withEnquiry(services, user, enquiryId, ({ db }, enquiry) =>
    db.delete(blocks).where(blockOf(user.id, otherPartyId(enquiry, user.id))),
  );
