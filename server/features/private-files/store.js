import { eq, inArray } from 'drizzle-orm';
import { MINUTE, later } from '#domain/basics/time.js';
import { notFound } from '../../plumbing/errors.js';
import { withAccountHeld } from '../accounts/hold.js';
import { notingFiles, tryErasingNotedFiles } from '../accounts/noted-files.js';
import { privateKeyOf } from './keys.js';
import { privateFiles } from './tables.js';

const TIME_TO_CLAIM = 10 * MINUTE;

/**
 * Ends all access to files, and has them erased if the transaction commits: by
 * `tryErasingNotedFiles`, or else by a sweep within a minute. A column that points at one should
 * be `onDelete: 'set null'`.
 */
export async function discardPrivateFiles(services, ids) {
  if (ids.length === 0) return;
  const gone = await services.db
    .delete(privateFiles)
    .where(inArray(privateFiles.id, ids))
    .returning();
  await notingFiles(services, (removeFile) => gone.map(privateKeyOf).forEach(removeFile));
}

/**
 * Stores a file, which stays only if `keep` commits. Call it outside a transaction.
 * @template Result
 * @param {{ bytes: Buffer, contentType: string }} file
 * @param {(services: import('../../plumbing/services.js').Services, fileId: string) => Promise<Result>} keep
 *   Saves whatever points at the file, in a transaction that holds the owner's account.
 */
export async function storePrivateFile(services, owner, { bytes, contentType }, keep) {
  const createdAt = services.clock.now();
  const unclaimedUntil = later(createdAt, TIME_TO_CLAIM);
  // The row comes first, so that the sweep finds whatever a crash leaves behind.
  const [stored] = await withAccountHeld(services, owner, ({ db }) =>
    db
      .insert(privateFiles)
      .values({ ownerId: owner.id, contentType, unclaimedUntil, createdAt })
      .returning(),
  );
  const key = privateKeyOf(stored);
  try {
    await services.files.write(key, bytes);
    return await withAccountHeld(services, owner, async (services) => {
      await services.db
        .update(privateFiles)
        .set({ unclaimedUntil: null })
        .where(eq(privateFiles.id, stored.id));
      return keep(services, stored.id);
    });
  } catch (error) {
    // A deletion of the account may have taken the row before the file was written.
    await notingFiles(services, (removeFile) => removeFile(key));
    await discardPrivateFiles(services, [stored.id]);
    throw error;
  } finally {
    await tryErasingNotedFiles(services);
  }
}

/** @returns {Promise<{ bytes: Buffer, contentType: string }>} */
export async function readPrivateFile({ db, files }, id) {
  const [stored] = await db.select().from(privateFiles).where(eq(privateFiles.id, id));
  if (!stored) throw notFound('file');
  const bytes = await files.read(privateKeyOf(stored)).catch((error) => {
    throw error.code === 'ENOENT' ? notFound('file') : error;
  });
  return { bytes, contentType: stored.contentType };
}

/** @type {import('../accounts/belongings.js').Belongings} */
export const ownPrivateFiles = {
  id: privateFiles.id,
  of: (userId) => eq(privateFiles.ownerId, userId),
  clear: (services, { ids }) => discardPrivateFiles(services, ids),
};
