import path from 'node:path';
import { parseArgs } from 'node:util';
import { readConfig } from '../plumbing/config.js';
import { openDatabase } from '../plumbing/db/open.js';
import { SetupError } from '../plumbing/errors.js';
import { filesIn, openFiles } from '../plumbing/files.js';
import { secretIn } from '../plumbing/secret.js';
import { holdsData } from './backup/catalogue.js';
import { describeLost } from './backup/named-files.js';
import { openBackup, restoreBackup } from './backup/restoring.js';
import { writeBackup } from './backup/writing.js';
import { placeOf, requireInstalled, requireSecretWithPostgres } from './installation.js';

/** Neither command minds whose data it is: the local server's mark travels with it. */
function readRequest({ usage }, args, options) {
  const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
  if (positionals.length !== 1) throw new SetupError(`Use: chaabi ${usage}`);
  const config = readConfig(process.env);
  requireSecretWithPostgres(config);
  return { config, folder: path.resolve(positionals[0]), ...values };
}

export const backup = {
  usage: 'backup <folder>',
  summary: 'Copy the data, files and generated secret',
  async run(args) {
    const { config, folder } = readRequest(backup, args);
    await requireInstalled(config);
    const secret = config.secret ?? (await secretIn(config.dataDir));
    if (!secret) throw new SetupError('Set SECRET to the one that the server runs with.');
    const files = filesIn(config.dataDir);
    const { lost } = await writeBackup({ files, config: { ...config, secret } }, folder);
    console.log(
      `Backed up ${placeOf(config)} to ${folder}. It holds personal data, so keep it private.`,
    );
    if (lost.length > 0) console.error(describeLost(files, lost));
  },
};

export const restore = {
  usage: 'restore <folder> [--replace]',
  summary: 'Load a backup; --replace discards what is there',
  async run(args) {
    const { config, folder, replace } = readRequest(restore, args, {
      replace: { type: 'boolean' },
    });
    const source = await openBackup(config, folder);
    const { db, close } = await openDatabase(config);
    try {
      if (!replace && (await holdsData(db))) {
        throw new SetupError(`There is data in ${placeOf(config)}; add --replace to discard it.`);
      }
      const files = openFiles(config.dataDir);
      await restoreBackup({ db, files, config }, source, { removeOtherFiles: replace });
    } finally {
      await close();
    }
    console.log(`Restored ${folder} into ${placeOf(config)}. Everyone must sign in again.`);
  },
};
