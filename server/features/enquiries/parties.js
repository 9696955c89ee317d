import { and, eq, inArray, or } from 'drizzle-orm';
import { otherPartyId } from '#domain/enquiries/lifecycle.js';
import { lockName } from '../../plumbing/db/locks.js';
import { notFound, notSignedIn } from '../../plumbing/errors.js';
import { publish } from '../../plumbing/live/publish.js';
import { transaction } from '../../plumbing/services.js';
import { refuseWhileClearing } from '../accounts/belongings.js';
import { users } from '../accounts/tables.js';
import { notify } from '../notifications/notify.js';
import { enquiries } from './tables.js';

export const involves = (userId) =>
  or(eq(enquiries.seekerId, userId), eq(enquiries.ownerId, userId));

/**
 * Makes everything between two people happen in turn, and holds off the deletion of either account.
 * Take it before any listing or enquiry, since a deletion locks in that order.
 */
export async function lockParties(services, userId, otherId) {
  const parties = await services.db
    .select({ id: users.id, deletedAt: users.deletedAt })
    .from(users)
    .where(inArray(users.id, [userId, otherId]))
    .orderBy(users.id)
    .for('share');
  const party = (partyId) => parties.find(({ id }) => id === partyId);
  if (party(userId).deletedAt) throw notSignedIn();
  await refuseWhileClearing(services, party(otherId));
  await lockName(services, `parties:${parties.map(({ id }) => id)}`);
}

/** Runs `work(services, enquiry)` in a transaction, with one of the user's enquiries locked. */
export const withEnquiry = (services, user, enquiryId, work) =>
  transaction(services, async (services) => {
    const select = () =>
      services.db
        .select()
        .from(enquiries)
        .where(and(eq(enquiries.id, enquiryId), involves(user.id)));
    const [found] = await select();
    if (!found) throw notFound('enquiry');
    await lockParties(services, user.id, otherPartyId(found, user.id));
    const [enquiry] = await select().for('no key update');
    return work(services, enquiry);
  });

export async function changeEnquiry({ db }, { id }, changes) {
  const [enquiry] = await db.update(enquiries).set(changes).where(eq(enquiries.id, id)).returning();
  return enquiry;
}

/** Tells both sides' open apps that these enquiries have changed. */
export const publishChange = (services, changed, details = { type: 'enquiry' }) =>
  publish(
    services,
    [changed]
      .flat()
      .flatMap(({ id, seekerId, ownerId }) =>
        [seekerId, ownerId].map((userId) => ({ userId, enquiryId: id, ...details })),
      ),
  );

export const noticeAbout = (enquiry, userId, notice) => ({
  ...notice,
  userId,
  about: { enquiryId: enquiry.id, listingId: enquiry.listingId },
});

export const notifyOtherParty = (services, enquiry, user, notice) =>
  notify(
    services,
    noticeAbout(enquiry, otherPartyId(enquiry, user.id), { ...notice, personId: user.id }),
  );
