import { existsSync, readdirSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { withSnapshot } from '../../plumbing/db/snapshot.js';
import { SetupError } from '../../plumbing/errors.js';
import { openFiles } from '../../plumbing/files.js';
import { keepSecret, secretIn } from '../../plumbing/secret.js';
import { migrationsIn } from './catalogue.js';
import { bytesIn, copyNewFiles } from './files.js';
import { checkOf, partsOf } from './layout.js';
import { missingFiles } from './named-files.js';
import { dumpRows } from './rows.js';

/** PostgreSQL answers from any folder, so only the files show that this is the wrong one. */
const noFilesIn = ({ dataDir }) =>
  new SetupError(
    `There are no photos or PDFs in ${dataDir}, so the backup is unfinished; run it with the server's DATA_DIR.`,
  );

/**
 * Copying files on both sides of the snapshot misses only one that came and went in between. Then
 * the next snapshot no longer names it. A file that two in a row name is lost at the source.
 */
async function copyContents({ files, config }, folder, copies) {
  await copyNewFiles(files, copies);
  for (let missedBefore = new Set(); ;) {
    const contents = await withSnapshot(config, folder, async (db) => {
      const migrations = await migrationsIn(db);
      await copyNewFiles(files, copies);
      const lost = await missingFiles(db, copies);
      if (lost.length > 0 && !existsSync(files.root)) throw noFilesIn(config);
      if (lost.every((key) => missedBefore.has(key))) {
        return { migrations, lost, rowCounts: await dumpRows(db, partsOf(folder).rows) };
      }
      missedBefore = new Set(lost);
    });
    if (contents) return contents;
  }
}

/**
 * Copies an installation's rows, files and generated secret into a new folder. Servers may be running.
 * @returns {Promise<{ lost: string[] }>} The keys of files that the installation itself lacks.
 */
export async function writeBackup({ files, config }, folder) {
  if (existsSync(folder) && readdirSync(folder).length > 0) {
    throw new SetupError(`${folder} is not empty; name a new folder for the backup.`);
  }
  const enclosing = [files.root, path.join(config.dataDir, 'database')].find((copied) =>
    (folder + path.sep).startsWith(copied + path.sep),
  );
  if (enclosing) throw new SetupError(`Name a folder outside ${enclosing} for the backup.`);

  const parts = partsOf(folder);
  await mkdir(parts.rows, { recursive: true, mode: 0o700 });
  const copies = openFiles(folder);
  const { migrations, rowCounts, lost } = await copyContents({ files, config }, folder, copies);
  if ((await secretIn(config.dataDir)) === config.secret) await keepSecret(folder, config.secret);

  // Written last, so that an interrupted backup cannot pass for a whole one.
  const manifest = {
    migrations,
    secretCheck: checkOf(config.secret),
    rowCounts,
    fileBytes: await bytesIn(copies),
  };
  await writeFileAtomic(parts.manifest, `${JSON.stringify(manifest, null, 2)}\n`);
  return { lost };
}
