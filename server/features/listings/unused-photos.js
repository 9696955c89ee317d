import { and, eq, inArray, isNotNull, lte, notExists } from 'drizzle-orm';
import { workThrough } from '../../plumbing/db/batches.js';
import { fileKeysOf } from '../uploads/photo-files.js';
import { uploads } from '../uploads/tables.js';
import { photoUses } from './tables.js';

/** Deletes the chosen uploads that no listing shows, and gives the keys of their files. */
async function deleteUnused({ db }, chosen) {
  const listingsShowingIt = db.select().from(photoUses).where(eq(photoUses.url, uploads.url));
  const deleted = await db
    .delete(uploads)
    .where(and(chosen, notExists(listingsShowingIt)))
    .returning({ url: uploads.url });
  return deleted.flatMap(({ url }) => fileKeysOf(url));
}

async function sweepBatch(services, isDue, limit) {
  const { db, files } = services;
  const due = await db
    .select({ url: uploads.url })
    .from(uploads)
    .where(isDue)
    .limit(limit)
    .for('update', { skipLocked: true });
  if (due.length === 0) return 0;
  const urls = due.map(({ url }) => url);
  const fileKeys = await deleteUnused(services, inArray(uploads.url, urls));
  await db.update(uploads).set({ sweepAt: null }).where(inArray(uploads.url, urls));
  // Before the commit, so that after a crash the rows are still there to be swept again.
  await Promise.all(fileKeys.map((key) => files.remove(key)));
  return due.length;
}

const sweep = (services, isDue) =>
  workThrough(services, (services, limit) => sweepBatch(services, isDue, limit));

export const sweepUnusedUploads = (services) =>
  sweep(services, lte(uploads.sweepAt, services.clock.now()));

/** Sweeps ahead of time what a user's listings have let go of, so that deleting one makes room at once. */
export const sweepReleasedUploads = (services, { user }) =>
  sweep(services, and(eq(uploads.ownerId, user.id), uploads.wasSaved, isNotNull(uploads.sweepAt)));

/**
 * Cleared after the listings, whose covers stay.
 * @type {import('../accounts/belongings.js').Belongings}
 */
export const ownUploads = {
  id: uploads.url,
  of: (userId) => eq(uploads.ownerId, userId),
  async clear(services, { ids, removeFile }) {
    for (const key of await deleteUnused(services, inArray(uploads.url, ids))) removeFile(key);
  },
};
