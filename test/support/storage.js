import { createHash } from 'node:crypto';
import {
  closeSync,
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import locks from 'fs-native-extensions';
import { createScratchDatabase } from '../../dev/drivers/postgres.js';
import { MIGRATIONS } from '../../server/plumbing/db/migrate.js';
import { openDatabase } from '../../server/plumbing/db/open.js';

const CACHE = path.join(import.meta.dirname, '../../node_modules/.cache/chaabi');

/** Only there can a race test prove anything: the embedded database has one connection. */
export const isOnPostgres = Boolean(process.env.TEST_DATABASE_URL);

export const temporaryFolder = () => mkdtempSync(path.join(tmpdir(), 'chaabi-test-'));

/** Creating an embedded database takes seconds, so tests copy one made for these migrations. */
async function migratedTemplate() {
  const hash = createHash('sha256').update(JSON.stringify(readMigrationFiles(MIGRATIONS)));
  const template = path.join(CACHE, hash.digest('hex').slice(0, 16));
  mkdirSync(CACHE, { recursive: true });
  // Test files that start together wait for the first to make it.
  const lock = openSync(`${template}.lock`, 'a+');
  await locks.waitForLock(lock);
  if (!existsSync(template)) {
    const dataDir = mkdtempSync(`${template}-`);
    await (await openDatabase({ dataDir })).close();
    renameSync(dataDir, template);
  }
  closeSync(lock);
  return template;
}

/** Settings for an empty installation, on PostgreSQL when TEST_DATABASE_URL names one. */
export async function createStorage({ embedded = !isOnPostgres } = {}) {
  const dataDir = temporaryFolder();
  const scratch = embedded ? undefined : await createScratchDatabase(process.env.TEST_DATABASE_URL);
  if (embedded) cpSync(await migratedTemplate(), dataDir, { recursive: true });
  return {
    environment: { DATA_DIR: dataDir, DATABASE_URL: scratch?.url ?? '' },
    async remove() {
      await scratch?.drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
