import { existsSync } from 'node:fs';
import { mkdtemp, rm, statfs } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { users } from '../../features/accounts/tables.js';
import { migrationCount } from '../../plumbing/db/migrate.js';
import { withSnapshot } from '../../plumbing/db/snapshot.js';
import { checkWritable, filesIn } from '../../plumbing/files.js';
import { secretIn } from '../../plumbing/secret.js';
import { migrationsIn } from '../backup/catalogue.js';
import { describeLost, missingFiles } from '../backup/named-files.js';
import { placeOf, refuseTestLogins, requireInstalled } from '../installation.js';
import { fault, fine, note } from './findings.js';

const LITTLE_ROOM_MB = 1024;

async function checkContents(db, config) {
  const toApply = migrationCount() - (await migrationsIn(db));
  if (toApply < 0) return [fault(`A newer Chaabi wrote ${placeOf(config)}; upgrade this one.`)];
  await refuseTestLogins(db, config);
  const files = filesIn(config.dataDir);
  const lost = await missingFiles(db, files);
  const staffCount = await db.$count(users, eq(users.isStaff, true));
  return [
    fine(`The data in ${placeOf(config)} can be read.`),
    toApply > 0 &&
      note('An earlier release wrote it. Back it up, since the next start migrates it.'),
    staffCount < 2 && note('Some decisions take two staff; add them with chaabi staff grant.'),
    lost.length > 0 && fault(describeLost(files, lost)),
    !(config.secret ?? (await secretIn(config.dataDir))) &&
      fault('Its secret is missing; set SECRET to the one that the server has run with.'),
  ].filter(Boolean);
}

export async function checkDatabase(config) {
  await requireInstalled(config);
  const scratch = await mkdtemp(path.join(tmpdir(), 'chaabi-doctor-'));
  return withSnapshot(config, scratch, (db) => checkContents(db, config)).finally(() =>
    rm(scratch, { recursive: true }),
  );
}

export async function checkFolders({ dataDir }) {
  const files = filesIn(dataDir);
  try {
    // Uploads wait their turn in the temporary folder.
    for (const folder of [dataDir, tmpdir()]) await checkWritable(folder);
    if (existsSync(files.root)) await files.check();
  } catch ({ code, path: folder }) {
    const advice = {
      ENOENT: 'does not exist; create it, or mount its disk',
      ENOSPC: 'is on a full disk; make room',
    };
    const otherwise = `cannot be written (${code}); make it a folder that the server's user can write to`;
    return [fault(`${folder} ${advice[code] ?? otherwise}.`)];
  }
  const { bavail, bsize } = await statfs(dataDir);
  const freeMb = Math.floor((bavail * bsize) / 2 ** 20);
  return freeMb < LITTLE_ROOM_MB
    ? [note(`${dataDir} has only ${freeMb} MB free; make room.`)]
    : [fine(`${dataDir} can be written, and has ${Math.floor(freeMb / 1024)} GB free.`)];
}
