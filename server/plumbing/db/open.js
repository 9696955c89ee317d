/**
 * @typedef {object} Database
 * @property {import('drizzle-orm/pg-core').PgDatabase} db
 * @property {import('drizzle-orm/pg-core').PgDatabase} searchDb For search's prepared statements,
 *   outside any transaction. On PostgreSQL its connections plan each statement only once.
 * @property {import('drizzle-orm/pg-core').PgDatabase} backgroundDb For work in many steps. On the
 *   embedded database, which has one connection, it gives way to requests after each.
 * @property {(channel: string, onPayload: (payload: string) => void, onGap: () => void) =>
 *   Promise<unknown>} listen Follows a NOTIFY channel. `onGap` says that payloads may have been missed.
 * @property {import('../sweeps.js').Sweep[]} sweeps Upkeep that the engine does not do itself.
 * @property {() => Promise<void>} close
 */

/**
 * Opens PostgreSQL when there is a URL and the embedded database otherwise, and migrates it.
 * Only the engine in use is loaded.
 * @returns {Promise<Database>}
 */
export async function openDatabase({ databaseUrl, dataDir }) {
  return databaseUrl
    ? (await import('./postgres.js')).openPostgres(databaseUrl)
    : (await import('./embedded.js')).openEmbedded(dataDir);
}
