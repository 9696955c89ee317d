import { randomUUID } from 'node:crypto';
import { fingerprints } from '../../server/features/flags/tables.js';
import { photoUrlFor } from '../../server/features/uploads/photo-files.js';
import { uploads } from '../../server/features/uploads/tables.js';
import { inBatches } from '../../server/plumbing/db/batches.js';

/** Stores fingerprints as an owner's uploads, with no files, and gives their addresses. */
export async function storeFingerprints(db, ownerId, allBands) {
  const createdAt = new Date();
  const rows = allBands.map((bands) => ({
    url: photoUrlFor(randomUUID()),
    ownerId,
    bands,
    createdAt,
  }));
  for (const batch of inBatches(rows)) {
    await db.insert(uploads).values(batch);
    await db.insert(fingerprints).values(batch);
  }
  return rows.map(({ url }) => url);
}
