/**
 * Lets `work` read a database as of one moment, whether or not a server is using it. It writes
 * nothing there, so it migrates nothing and holds up no request. Only the engine in use is loaded.
 *
 * @template Result
 * @param {string} scratchFolder Has room for a copy of the embedded database. No other call may share it.
 * @param {(db: import('drizzle-orm/pg-core').PgDatabase) => Promise<Result>} work
 * @returns {Promise<Result>}
 */
export async function withSnapshot({ databaseUrl, dataDir }, scratchFolder, work) {
  return databaseUrl
    ? (await import('./postgres-snapshot.js')).readPostgres(databaseUrl, work)
    : (await import('./embedded-snapshot.js')).readCopy(dataDir, scratchFolder, work);
}
