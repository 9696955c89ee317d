import { after } from 'node:test';
import { startPostgres } from '../../dev/drivers/postgres.js';

/** Starts a PostgreSQL for this file, and gives `createStorage`'s options for each database by name. */
export async function bothDatabases() {
  const postgres = await startPostgres({ fsync: 'off' });
  after(postgres.remove);
  process.env.TEST_DATABASE_URL = postgres.url;
  return Object.entries({
    'the embedded database': { embedded: true },
    PostgreSQL: { embedded: false },
  });
}
