import { existsSync, readdirSync } from 'node:fs';
import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { migrationCount, rebuildSchemaAt } from '../db/migrate.js';
import { SetupError } from '../errors.js';
import { keepSecret, keyedHash, secretIn } from '../secret.js';
import { dumpRows, loadRows } from './rows.js';

const partsOf = (folder) => ({
  manifest: path.join(folder, 'manifest.json'),
  rows: path.join(folder, 'rows'),
  files: path.join(folder, 'files'),
});

const checkOf = (secret) => keyedHash({ secret }, 'backup', '');

/** Copies an installation's rows, files and generated secret into a new folder. */
export async function writeBackup({ db, files, config }, folder) {
  if (existsSync(folder) && readdirSync(folder).length > 0) {
    throw new SetupError(`${folder} is not empty; name a new folder for the backup.`);
  }
  const parts = partsOf(folder);
  await mkdir(parts.rows, { recursive: true, mode: 0o700 });

  // Servers may be running. Copying on both sides of the snapshot catches every file it names.
  const copyFiles = () => cp(files.root, parts.files, { recursive: true, force: false });
  await copyFiles();
  const rowCounts = await db.transaction((tx) => dumpRows(tx, parts.rows), {
    isolationLevel: 'repeatable read',
  });
  await copyFiles();
  if ((await secretIn(config.dataDir)) === config.secret) await keepSecret(folder, config.secret);

  // Written last, so that an interrupted backup cannot pass for a whole one.
  const manifest = { migrations: migrationCount(), secretCheck: checkOf(config.secret), rowCounts };
  await writeFile(parts.manifest, `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });
}

async function readManifest(folder) {
  const file = partsOf(folder).manifest;
  if (!existsSync(file)) throw new SetupError(`${folder} does not hold a finished Chaabi backup.`);
  const manifest = JSON.parse(await readFile(file, 'utf8'));
  if (manifest.migrations > migrationCount()) {
    throw new SetupError('This backup was written by a newer Chaabi; upgrade before restoring it.');
  }
  return manifest;
}

async function removeFilesNotIn(files, backupFiles) {
  for (const key of readdirSync(files.root, { recursive: true })) {
    if (!existsSync(path.join(backupFiles, key)))
      await rm(files.pathOf(key), { recursive: true, force: true });
  }
}

/**
 * Replaces an installation's contents with a backup's. If a row or file cannot be restored, the
 * database stays as it was. A backup from an earlier release is migrated when it is next opened.
 */
export async function restoreBackup({ db, files, config }, folder, { removeOtherFiles } = {}) {
  const parts = partsOf(folder);
  const { migrations, secretCheck, rowCounts } = await readManifest(folder);
  const generatedSecret = await secretIn(folder);
  if (checkOf(config.secret ?? generatedSecret ?? '') !== secretCheck) {
    const where = generatedSecret ? `, which is in ${path.join(folder, 'secret')}` : '';
    throw new SetupError(`Set SECRET to the one this backup was made with${where}.`);
  }

  await db.transaction(async (tx) => {
    await rebuildSchemaAt(tx, migrations);
    await loadRows(tx, parts.rows, rowCounts);
    await cp(parts.files, files.root, { recursive: true });
  });
  if (!config.secret) await keepSecret(config.dataDir, generatedSecret);
  if (removeOtherFiles) await removeFilesNotIn(files, parts.files);
  await db.execute(sql`vacuum analyze`);
}
