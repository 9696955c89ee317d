/**
 * What every piece of server logic takes as its first argument.
 *
 * @typedef {object} Services
 * @property {import('drizzle-orm/pg-core').PgDatabase} db Inside `transaction`, that transaction.
 * @property {import('./db/open.js').Database} database
 * @property {import('./files.js').Files} files
 * @property {import('./sms.js').SmsSender} sms
 * @property {import('./gateway.js').PaymentGateway} [gateway]
 * @property {import('./clock.js').Clock} clock
 * @property {ReturnType<import('./config.js').readConfig>} config
 * @property {import('fastify').FastifyBaseLogger} log
 * @property {import('../assembly/features.js').Feature[]} features
 * @property {boolean} [isForGuest] Confines search and estimates to what a guest may see.
 * @property {AbortSignal} [stopping] In a sweep, says that the server is stopping.
 */

/**
 * Runs `work` with services whose `db` is one transaction, joining the current one if there is
 * one. Name its parameter `services` too: that hides the outer handle, whose use inside a
 * transaction deadlocks the embedded database.
 *
 * @template Result
 * @param {Services} services
 * @param {(services: Services) => Promise<Result>} work
 */
export const transaction = (services, work) =>
  services.db === services.database.db
    ? services.db.transaction((db) => work({ ...services, db }))
    : work(services);

/** Services for work in many steps, which give way to requests. Call it outside any transaction. */
export function inBackground(services) {
  const db = services.database.backgroundDb;
  return { ...services, db, database: { ...services.database, db } };
}
