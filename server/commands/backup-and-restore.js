import { parseArgs } from 'node:util';
import { readConfig } from '../plumbing/config.js';
import { openDatabase } from '../plumbing/db/open.js';
import { SetupError } from '../plumbing/errors.js';
import { openFiles } from '../plumbing/files.js';
import { secretIn } from '../plumbing/secret.js';
import { restoreBackup, writeBackup } from './backup/archive.js';
import { holdsData } from './backup/catalogue.js';
import { requireSecretWithPostgres } from './installation.js';

/** Opens whatever the settings name. The local server's mark travels with its data. */
async function withStorage(work) {
  const config = readConfig(process.env);
  requireSecretWithPostgres(config);
  const { db, close } = await openDatabase(config);
  await work({ db, files: openFiles(config.dataDir), config }).finally(close);
}

function readArguments({ usage }, args, options) {
  const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
  if (positionals.length !== 1) throw new SetupError(`Use: chaabi ${usage}`);
  return { folder: positionals[0], ...values };
}

export const backup = {
  usage: 'backup <folder>',
  summary: 'Copy the data, files and generated secret',
  async run(args) {
    const { folder } = readArguments(backup, args);
    await withStorage(async ({ db, files, config }) => {
      if (!(await holdsData(db))) {
        throw new SetupError('There is nothing to back up; check DATA_DIR and DATABASE_URL.');
      }
      const secret = config.secret ?? (await secretIn(config.dataDir));
      if (!secret) throw new SetupError('Set SECRET to the one that the server runs with.');
      await writeBackup({ db, files, config: { ...config, secret } }, folder);
    });
    console.log(`Backed up to ${folder}. It holds personal data, so keep it private.`);
  },
};

export const restore = {
  usage: 'restore <folder> [--replace]',
  summary: 'Load a backup; --replace discards what is there',
  async run(args) {
    const { folder, replace } = readArguments(restore, args, { replace: { type: 'boolean' } });
    await withStorage(async (storage) => {
      if (!replace && (await holdsData(storage.db))) {
        throw new SetupError('This installation holds data; add --replace to discard it.');
      }
      await restoreBackup(storage, folder, { removeOtherFiles: replace });
    });
    console.log(`Restored from ${folder}.`);
  },
};
