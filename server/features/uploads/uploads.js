import { randomUUID } from 'node:crypto';
import { and, eq, inArray } from 'drizzle-orm';
import { DAY, later } from '#domain/basics/time.js';
import { PHOTO_LIMITS } from '#domain/listings/photos.js';
import { invalid, notSignedIn } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { holdAccount } from '../accounts/hold.js';
import { encodePhoto } from './encode.js';
import { photoUrlFor, removePhotoFiles, writePhotoFiles } from './photo-files.js';
import { addWithinQuota } from './quota.js';
import { uploads } from './tables.js';
import { inUsersTurn } from './turns.js';

export const DAILY_UPLOADS = {
  name: 'upload',
  max: 1000,
  cause: 'You have uploaded too many photos today',
};

const nextSweep = ({ clock }) => later(clock.now(), PHOTO_LIMITS.unusedDays * DAY);

/**
 * Re-encodes and stores a photo, and gives its address.
 * @param {string | Buffer} source A file's path, or its bytes.
 */
export async function storePhoto(services, owner, source) {
  const copies = await inUsersTurn(owner.id, () => encodePhoto(source));
  const bytes = copies.full.length + copies.card.length;
  const url = photoUrlFor(randomUUID());
  // The row comes first, so that the sweep finds whatever a crash leaves half written.
  await addWithinQuota(services, owner, { url, bytes, sweepAt: nextSweep(services) });
  // In a transaction, this would keep the embedded database from everyone while the disk works.
  await writePhotoFiles(services, url, copies);
  if ((await holdAccount(services, owner.id)).deletedAt) {
    await removePhotoFiles(services, url);
    throw notSignedIn();
  }
  await announce(services, 'photoStored', { url, bytes: copies.full });
  return url;
}

async function setSweep({ db }, ownerId, urls, sweepAt) {
  if (urls.length === 0) return [];
  return db
    .update(uploads)
    .set({ sweepAt, wasSaved: true })
    .where(and(inArray(uploads.url, urls), eq(uploads.ownerId, ownerId)))
    .returning({ url: uploads.url });
}

/** Saves uploads from the sweep. Any that is not the owner's, or is gone, is a field error. */
export async function claimPhotos(services, ownerId, urls) {
  const claimed = await setSweep(services, ownerId, urls, null);
  if (claimed.length === urls.length) return;
  throw invalid({ photos: 'A photo is not among your uploads. Remove it and add it again.' });
}

/** Hands uploads to the sweep, which spares those that another listing still shows. */
export const releasePhotos = (services, ownerId, urls) =>
  setSweep(services, ownerId, urls, nextSweep(services));
