import { randomUUID } from 'node:crypto';
import { isTexted, noticeText, valuesToStore } from '#domain/notices/catalogue.js';
import { inBatches } from '../../plumbing/db/batches.js';
import { publish } from '../../plumbing/live/publish.js';
import { holdLivingAccounts } from '../accounts/hold.js';
import { notifications } from './tables.js';

/**
 * @typedef {object} Notice
 * @property {string} userId
 * @property {string} kind From the catalogue, such as `listing_approved`. Clients branch on it.
 * @property {string} [variant] One of that kind's.
 * @property {object} [values] At least those that its words name.
 * @property {string} [personId] The other customer whose doing it tells of, and its `{person}`.
 * @property {Record<string, string>} [about] The ids of what it opens, such as `enquiryId`.
 */

const rowOf = (notice, createdAt) => ({
  about: {},
  ...notice,
  id: randomUUID(),
  values: valuesToStore(notice),
  createdAt,
  smsDueAt: isTexted(notice) ? createdAt : null,
});

function liveEventOf(row) {
  const { id, userId, kind, about } = row;
  return { type: 'notification', id, userId, kind, title: noticeText(row, 'title'), ...about };
}

/**
 * Puts notices in users' inboxes. Call it in the transaction of the event that they tell of.
 * A deleted account gets none.
 * @param {Notice | Notice[]} notices
 * @param {{ skipLocked?: true }} [waiting] For a caller that holds rows which a deletion also needs.
 */
export async function notify(services, notices, waiting) {
  const createdAt = services.clock.now();
  for (const addressed of inBatches([notices].flat().map((notice) => rowOf(notice, createdAt)))) {
    const userIds = addressed.map(({ userId }) => userId);
    const living = await holdLivingAccounts(services, userIds, waiting);
    const batch = addressed.filter(({ userId }) => living.has(userId));
    if (batch.length === 0) continue;
    await services.db.insert(notifications).values(batch);
    await publish(services, batch.map(liveEventOf));
  }
}
