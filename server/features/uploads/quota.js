import { stat } from 'node:fs/promises';
import { eq, isNull, sum } from 'drizzle-orm';
import { PHOTO_LIMITS } from '#domain/listings/photos.js';
import { workThrough } from '../../plumbing/db/batches.js';
import { rewriteRows } from '../../plumbing/db/rewrite.js';
import { conflict } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { transaction } from '../../plumbing/services.js';
import { lockAccount } from '../accounts/hold.js';
import { fileKeysOf } from './photo-files.js';
import { uploads } from './tables.js';

const { accountMegabytes, unusedDays } = PHOTO_LIMITS;

const addIfItFits = (services, owner, upload) =>
  transaction(services, async ({ db }) => {
    await lockAccount({ db }, owner);
    const [{ used }] = await db
      .select({ used: sum(uploads.bytes) })
      .from(uploads)
      .where(eq(uploads.ownerId, owner.id));
    const fits = Number(used) + upload.bytes <= accountMegabytes * 1e6;
    if (fits) await db.insert(uploads).values({ ...upload, ownerId: owner.id });
    return fits;
  });

/** Records an upload, unless its owner has no room for it even without the photos that they gave up. */
export async function addWithinQuota(services, owner, upload) {
  if (await addIfItFits(services, owner, upload)) return;
  await announce(services, 'photoRoomNeeded', { user: owner });
  if (await addIfItFits(services, owner, upload)) return;
  throw conflict(
    'photo_quota',
    `Your ${accountMegabytes} MB for photos is full. Delete drafts or old listings in My listings, then try again. Photos that were never saved in a listing count for ${unusedDays} days.`,
  );
}

async function bytesOf({ files }, url) {
  let bytes = 0;
  for (const key of fileKeysOf(url)) {
    try {
      bytes += (await stat(files.pathOf(key))).size;
    } catch (error) {
      if (error.code !== 'ENOENT') throw error;
    }
  }
  return bytes;
}

/** Finds the size of each upload that was stored without one. */
export const weighUploads = (services) =>
  workThrough(services, async (services, limit) => {
    const found = await services.db
      .select()
      .from(uploads)
      .where(isNull(uploads.bytes))
      .limit(limit)
      .for('no key update', { skipLocked: true });
    const weighed = await Promise.all(
      found.map(async (upload) => ({ ...upload, bytes: await bytesOf(services, upload.url) })),
    );
    await rewriteRows(services, uploads, weighed, ({ bytes }) => ({ bytes }));
    return found.length;
  });
