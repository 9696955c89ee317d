import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { SetupError } from '../errors.js';
import { NAMING } from './migrate.js';

export async function readPostgres(connectionString, work) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its own query.
  client.on('error', () => {});
  await client.connect().catch((error) => {
    throw new SetupError(`DATABASE_URL could not be opened: ${error.message || error.code}.`);
  });
  return drizzle(client, NAMING)
    .transaction(work, { isolationLevel: 'repeatable read', accessMode: 'read only' })
    .finally(() => client.end());
}
