import { randomUUID } from 'node:crypto';
import { inBatches } from '../../plumbing/db/batches.js';
import { publish } from '../../plumbing/live/publish.js';
import { holdLivingAccounts } from '../accounts/hold.js';
import { notifications } from './tables.js';

/**
 * @typedef {object} Notice
 * @property {string} userId
 * @property {string} kind What clients branch on, such as `listing_approved`.
 * @property {string} title
 * @property {string} body Names no person or street address, since it outlives their account.
 * @property {Record<string, string>} about The id of what it opens: `enquiryId`, `tenancyId`,
 *   `paymentId`, `agreementId`, `bookingId`, `loanId` or `listingId`. The first of these wins.
 * @property {boolean} [bySms] Also text it, unless the user has turned that off.
 */

/**
 * Puts notices in users' inboxes. Call it in the transaction of the event that they tell of.
 * A deleted account gets none.
 * @param {Notice | Notice[]} notices
 * @param {{ skipLocked?: true }} [waiting] For a caller that holds rows which a deletion also needs.
 */
export async function notify(services, notices, waiting) {
  const createdAt = services.clock.now();
  const withIds = [notices].flat().map((notice) => ({ ...notice, id: randomUUID() }));
  for (const addressed of inBatches(withIds)) {
    const userIds = addressed.map(({ userId }) => userId);
    const living = await holdLivingAccounts(services, userIds, waiting);
    const batch = addressed.filter(({ userId }) => living.has(userId));
    if (batch.length === 0) continue;
    await services.db.insert(notifications).values(
      batch.map(({ bySms, ...notice }) => ({
        ...notice,
        createdAt,
        smsDueAt: bySms ? createdAt : null,
      })),
    );
    await publish(
      services,
      batch.map(({ id, userId, kind, title, about }) => ({
        id,
        userId,
        type: 'notification',
        kind,
        title,
        ...about,
      })),
    );
  }
}
