import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { SetupError } from '../errors.js';
import { NAMING, bringUpToDate } from './migrate.js';
import { followChannel } from './postgres-listener.js';

function createPool(connectionString) {
  const pool = new pg.Pool({ connectionString, max: 10, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its own query and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** Servers that start together take turns. The lock ends with the connection. */
async function migrateAlone(pool) {
  const client = await pool.connect().catch((error) => {
    throw new SetupError(`DATABASE_URL could not be opened: ${error.message || error.code}.`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('chaabi migrations'))");
    await bringUpToDate(drizzle(client, NAMING), migrate);
  } finally {
    client.release(true);
  }
}

/** @returns {Promise<import('./open.js').Database>} */
export async function openPostgres(url) {
  const pool = createPool(url);
  const closers = [() => pool.end()];
  await migrateAlone(pool);
  return {
    db: drizzle(pool, NAMING),
    listen: async (...subscription) => closers.push(await followChannel(url, ...subscription)),
    sweeps: [],
    close: async () => void (await Promise.all(closers.map((close) => close()))),
  };
}
