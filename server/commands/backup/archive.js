import { existsSync, readdirSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { migrationCount, rebuildSchemaAt } from '../../plumbing/db/migrate.js';
import { SetupError } from '../../plumbing/errors.js';
import { openFiles } from '../../plumbing/files.js';
import { keepSecret, keyedHash, secretIn } from '../../plumbing/secret.js';
import { bytesIn, copyFiles, copyNewFiles, removeFilesNotIn } from './files.js';
import { dumpRows, loadRows } from './rows.js';

const partsOf = (folder) => ({
  manifest: path.join(folder, 'manifest.json'),
  rows: path.join(folder, 'rows'),
});

const checkOf = (secret) => keyedHash({ secret }, 'backup', '');

/** Copies an installation's rows, files and generated secret into a new folder. */
export async function writeBackup({ db, files, config }, folder) {
  if (existsSync(folder) && readdirSync(folder).length > 0) {
    throw new SetupError(`${folder} is not empty; name a new folder for the backup.`);
  }
  if ((path.resolve(folder) + path.sep).startsWith(files.root + path.sep)) {
    throw new SetupError(`Name a folder outside ${files.root} for the backup.`);
  }
  const parts = partsOf(folder);
  await mkdir(parts.rows, { recursive: true, mode: 0o700 });
  const copies = openFiles(folder);

  // Servers may be running. Copying on both sides of the snapshot catches every file it names.
  await copyNewFiles(files, copies);
  const rowCounts = await db.transaction((tx) => dumpRows(tx, parts.rows), {
    isolationLevel: 'repeatable read',
  });
  await copyNewFiles(files, copies);
  if ((await secretIn(config.dataDir)) === config.secret) await keepSecret(folder, config.secret);

  // Written last, so that an interrupted backup cannot pass for a whole one.
  const manifest = {
    migrations: migrationCount(),
    secretCheck: checkOf(config.secret),
    rowCounts,
    fileBytes: await bytesIn(copies),
  };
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

/**
 * Replaces an installation's contents with a backup's. If a row or file cannot be restored, the
 * database stays as it was. A backup from an earlier release is migrated when it is next opened.
 */
export async function restoreBackup({ db, files, config }, folder, { removeOtherFiles } = {}) {
  const parts = partsOf(folder);
  const { migrations, secretCheck, rowCounts, fileBytes } = await readManifest(folder);
  const generatedSecret = await secretIn(folder);
  if (checkOf(config.secret ?? generatedSecret ?? '') !== secretCheck) {
    const where = generatedSecret ? `, which is in ${path.join(folder, 'secret')}` : '';
    throw new SetupError(`Set SECRET to the one this backup was made with${where}.`);
  }
  const copies = openFiles(folder);
  if ((await bytesIn(copies)) < fileBytes) {
    throw new SetupError(`${copies.root} has lost files, so nothing was restored.`);
  }

  await db.transaction(async (tx) => {
    await rebuildSchemaAt(tx, migrations);
    await loadRows(tx, parts.rows, rowCounts);
    await copyFiles(copies, files);
  });
  if (!config.secret) await keepSecret(config.dataDir, generatedSecret);
  if (removeOtherFiles) await removeFilesNotIn(files, copies);
  await db.execute(sql`vacuum analyze`);
}
