import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { lte } from 'drizzle-orm';
import { workThrough } from '../../plumbing/db/batches.js';
import { eraseNotedFiles } from '../accounts/noted-files.js';
import { TRANSIENT_FOLDER } from './keys.js';
import { discardPrivateFiles } from './store.js';
import { privateFiles } from './tables.js';

export async function eraseUnwantedFiles(services) {
  await workThrough(services, async (services, limit) => {
    const unclaimed = await services.db
      .select({ id: privateFiles.id })
      .from(privateFiles)
      .where(lte(privateFiles.unclaimedUntil, services.clock.now()))
      .limit(limit)
      .for('update', { skipLocked: true });
    await discardPrivateFiles(
      services,
      unclaimed.map(({ id }) => id),
    );
    return unclaimed.length;
  });
  await eraseNotedFiles(services);
}

/** Erases files that no row names: half-written ones, `<id>.<suffix>`, and those from before a restore. */
export async function eraseStrayFiles({ db, files }) {
  const folder = files.pathOf(TRANSIENT_FOLDER);
  if (!existsSync(folder)) return;
  // In this order, since a row is written before its file.
  const names = await readdir(folder);
  const rows = await db.select({ id: privateFiles.id }).from(privateFiles);
  const known = new Set(rows.map(({ id }) => id));
  for (const name of names.filter((name) => !known.has(name.split('.')[0]))) {
    await files.remove(`${TRANSIENT_FOLDER}/${name}`);
  }
}
