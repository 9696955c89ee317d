import { and, eq, inArray, lte, notExists } from 'drizzle-orm';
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

async function sweepBatch(services, limit) {
  const { db, clock, files } = services;
  const due = await db
    .select({ url: uploads.url })
    .from(uploads)
    .where(lte(uploads.sweepAt, clock.now()))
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

export const sweepUnusedUploads = (services) => workThrough(services, sweepBatch);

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
