import { isMarkedLocal } from '../plumbing/db/marks.js';
import { openDatabase } from '../plumbing/db/open.js';
import { SetupError } from '../plumbing/errors.js';
import { storedSecret } from '../plumbing/secret.js';

/** Several servers may share a PostgreSQL, so none of them can make up the secret. */
export function requireSecretWithPostgres(config) {
  if (config.databaseUrl && !config.secret) {
    throw new SetupError('With DATABASE_URL, set SECRET to at least 32 random characters.');
  }
}

/** Opens a real installation's database, and settles its secret. */
export async function openInstallation(config) {
  requireSecretWithPostgres(config);
  const database = await openDatabase(config);
  if (await isMarkedLocal(database.db)) {
    await database.close();
    throw new SetupError(
      'This database belongs to the local server and holds test logins; choose another DATA_DIR or DATABASE_URL.',
    );
  }
  const secret = config.secret ?? (await storedSecret(config.dataDir));
  return { database, config: { ...config, secret } };
}
