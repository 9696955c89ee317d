import { randomUUID } from 'node:crypto';
import { BANDS, BITS_PER_BAND, bandOf } from '../../server/features/flags/fingerprint.js';
import { storeFingerprint } from '../../server/features/flags/pictures.js';
import { fingerprints } from '../../server/features/flags/tables.js';
import { photoUrlFor } from '../../server/features/uploads/photo-files.js';
import { uploads } from '../../server/features/uploads/tables.js';
import { systemClock } from '../../server/plumbing/clock.js';
import { inBatches } from '../../server/plumbing/db/batches.js';
import { insertListings, listingBatches, ownedBy } from './bulk-listings.js';

const PHOTOS_EACH = 5;

export const randomBands = (random) =>
  Array.from({ length: BANDS }, (_, position) =>
    bandOf(position, random.int(0, 2 ** BITS_PER_BAND - 1)),
  );

/** As after recompressing: up to eight bits differ. */
export function bandsOfCopy(random, bands) {
  const copy = [...bands];
  for (let flips = random.int(0, 8); flips > 0; flips -= 1) {
    copy[random.int(0, BANDS - 1)] ^= 1 << random.int(0, BITS_PER_BAND - 1);
  }
  return copy;
}

async function storeUploads(db, ownerId, allBands) {
  const rows = allBands.map((bands) => ({ url: photoUrlFor(randomUUID()), ownerId, bands }));
  for (const batch of inBatches(rows)) await db.insert(uploads).values(batch);
  return rows;
}

/** Stores fingerprints as an owner's uploads, with no files, and gives their addresses. */
export async function storeFingerprints(db, ownerId, allBands, clock = systemClock) {
  const rows = await storeUploads(db, ownerId, allBands);
  for (const row of rows) await storeFingerprint({ db, database: { db }, clock }, row);
  return rows.map(({ url }) => url);
}

/** The same, much faster, for fingerprints that are known to be of different pictures. */
export async function storeUnrelatedFingerprints(db, ownerId, allBands) {
  const asExemplar = (row) => ({ ...row, isExemplar: true, createdAt: new Date() });
  for (const batch of inBatches(await storeUploads(db, ownerId, allBands))) {
    await db.insert(fingerprints).values(batch.map(asExemplar));
  }
}

/** Puts an owner's photos in live listings, five to each, or in ones that wait for staff. */
export async function showInListings(db, owner, urls, { isWaiting } = {}) {
  const [left, now] = [[...urls], new Date()];
  const count = Math.ceil(urls.length / PHOTOS_EACH);
  const state = isWaiting && { status: 'pending_verification', approved: null, submittedAt: now };
  for (const rows of listingBatches({ seed: 'photos', count, now })) {
    const showing = rows.map((row) => ({ ...row, photos: left.splice(0, PHOTOS_EACH) }));
    await insertListings(
      db,
      'listings',
      ownedBy(owner, showing).map((row) => ({ ...row, ...state })),
    );
  }
}
