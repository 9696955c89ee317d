import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getTableName, sql } from 'drizzle-orm';
import { privateFiles } from '../../features/private-files/tables.js';
import { migrationCount, rebuildSchemaAt } from '../../plumbing/db/migrate.js';
import { SetupError } from '../../plumbing/errors.js';
import { filesIn } from '../../plumbing/files.js';
import { keepSecret, secretIn } from '../../plumbing/secret.js';
import { bytesIn, copyFiles, removeFilesNotIn } from './files.js';
import { checkOf, partsOf } from './layout.js';
import { missingFiles } from './named-files.js';
import { loadRows } from './rows.js';

// Since the backup, any session may have been ended, any code used and any change stopped.
const NEVER_REVIVED = ['sessions', 'codes', 'waiting_changes'];

/** Checks all that can be checked of a backup before anything is created for it. */
export async function openBackup(config, folder) {
  const parts = partsOf(folder);
  if (!existsSync(parts.manifest)) {
    throw new SetupError(`${folder} does not hold a finished Chaabi backup.`);
  }
  const manifest = JSON.parse(await readFile(parts.manifest, 'utf8'));
  if (manifest.migrations > migrationCount()) {
    throw new SetupError('This backup was written by a newer Chaabi; upgrade before restoring it.');
  }
  const generatedSecret = await secretIn(folder);
  if (checkOf(config.secret ?? generatedSecret ?? '') !== manifest.secretCheck) {
    const where = generatedSecret ? `, which is in ${path.join(folder, 'secret')}` : '';
    throw new SetupError(`Set SECRET to the one this backup was made with${where}.`);
  }
  const copies = filesIn(folder);
  if ((await bytesIn(copies)) < manifest.fileBytes) {
    throw new SetupError(`${copies.root} has lost files, so nothing was restored.`);
  }
  return { ...manifest, rowsFolder: parts.rows, copies, generatedSecret };
}

/**
 * Replaces an installation's contents with a backup's. If a row or file cannot be restored, the
 * database stays as it was. A backup from an earlier release is migrated when it is next opened.
 * @param {Awaited<ReturnType<typeof openBackup>>} backup
 */
export async function restoreBackup({ db, files, config }, backup, { removeOtherFiles }) {
  const keepsPrivateFiles = getTableName(privateFiles) in backup.rowCounts;
  await db.transaction(async (tx) => {
    await rebuildSchemaAt(tx, backup.migrations);
    await loadRows(tx, backup.rowsFolder, backup.rowCounts);
    for (const table of NEVER_REVIVED.filter((name) => name in backup.rowCounts)) {
      await tx.execute(sql`delete from ${sql.identifier(table)}`);
    }
    if (keepsPrivateFiles) await tx.delete(privateFiles);
    await copyFiles(backup.copies, files);
  });
  if (!config.secret) await keepSecret(config.dataDir, backup.generatedSecret);
  if (removeOtherFiles) {
    const namedButNotCopied = new Set(await missingFiles(db, backup.copies));
    await removeFilesNotIn(files, backup.copies, namedButNotCopied);
  }
  await db.execute(sql`vacuum analyze`);
}
