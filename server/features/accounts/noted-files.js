import { inArray } from 'drizzle-orm';
import { inBatches, whileMore } from '../../plumbing/db/batches.js';
import { filesToErase } from './tables.js';

const FILES_AT_ONCE = 200;

/** Gives `work` a `removeFile(key)`, which has a stored file erased if the transaction commits. */
export async function notingFiles({ db }, work) {
  const noted = [];
  await work((key) => noted.push({ key }));
  for (const batch of inBatches(noted)) {
    await db.insert(filesToErase).values(batch).onConflictDoNothing();
  }
}

export const eraseNotedFiles = (services) =>
  whileMore(services, async () => {
    const { db, files } = services;
    const keys = (await db.select().from(filesToErase).limit(FILES_AT_ONCE)).map(({ key }) => key);
    if (keys.length === 0) return false;
    await Promise.all(keys.map((key) => files.remove(key)));
    await db.delete(filesToErase).where(inArray(filesToErase.key, keys));
    return true;
  });

/** For just after a commit, which a disk fault must not pass off as failed. The sweep tries again. */
export const tryErasingNotedFiles = (services) =>
  eraseNotedFiles(services).catch((err) => services.log.warn({ err }, 'files are not erased yet'));
