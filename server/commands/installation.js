import { statSync } from 'node:fs';
import path from 'node:path';
import { isMarkedLocal } from '../plumbing/db/marks.js';
import { openDatabase } from '../plumbing/db/open.js';
import { SetupError } from '../plumbing/errors.js';
import { storedSecret } from '../plumbing/secret.js';
import { migrationsIn } from './backup/catalogue.js';

/** Several servers may share a PostgreSQL, so none of them can make up the secret. */
export function requireSecretWithPostgres(config) {
  if (config.databaseUrl && !config.secret) {
    throw new SetupError('With DATABASE_URL, set SECRET to at least 32 random characters.');
  }
}

/** Where the settings say that the data is, without the database's user or password. */
export function placeOf({ databaseUrl, dataDir }) {
  const database = databaseUrl?.replace(/(?<=\/\/)[^/]*@|\?.*/g, '').replace(/(?<=\/\/).*@/, '');
  return database ? `${database} and ${dataDir}` : dataDir;
}

/** Looks without creating anything. A folder that this user may not read is an error, not a no. */
async function isInstalled({ databaseUrl, dataDir }) {
  if (!databaseUrl)
    return Boolean(statSync(path.join(dataDir, 'database'), { throwIfNoEntry: false }));
  const { readPostgres } = await import('../plumbing/db/postgres-snapshot.js');
  return (await readPostgres(databaseUrl, migrationsIn)) > 0;
}

export async function requireInstalled(config) {
  if (await isInstalled(config)) return;
  throw new SetupError(
    `There is no Chaabi data in ${placeOf(config)}; run this with the server's DATA_DIR and DATABASE_URL.`,
  );
}

export async function refuseTestLogins(db, config) {
  if (!(await isMarkedLocal(db))) return;
  throw new SetupError(
    `The data in ${placeOf(config)} belongs to the local server and holds test logins; choose another DATA_DIR or DATABASE_URL.`,
  );
}

export const withSecret = async (config) => ({
  ...config,
  secret: config.secret ?? (await storedSecret(config.dataDir)),
});

/** Opens a real installation's database, creating it if need be, and settles its secret. */
export async function openInstallation(config) {
  requireSecretWithPostgres(config);
  const database = await openDatabase(config);
  await refuseTestLogins(database.db, config).catch(async (error) => {
    await database.close();
    throw error;
  });
  return { database, config: await withSecret(config) };
}
