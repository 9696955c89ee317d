import { existsSync, readdirSync } from 'node:fs';

/**
 * What a folder's `subject.js` exports as its default. The server finds these files itself.
 *
 * @typedef {object} Subject
 * @property {Array<(app: import('fastify').FastifyInstance, services: Services) => unknown>} [routes]
 * @property {import('./sweeps.js').Sweep[]} [sweeps]
 * @property {Record<string, (services: Services, event: object) => Promise<unknown>>} [on] Reactions
 *   to other subjects' events. They run in the event's transaction, so one that throws undoes it.
 * @property {Record<string, (services: Services, filter: { cityId?: string }) =>
 *   Promise<{ waiting: number, overdue: number }>>} [queues] Counts for the staff desk.
 *
 * @typedef {import('./services.js').Services} Services
 */

/** @returns {Promise<Subject[]>} */
export function loadSubjects() {
  const files = readdirSync(import.meta.dirname)
    .sort()
    .map((folder) => new URL(`${folder}/subject.js`, import.meta.url))
    .filter((file) => existsSync(file));
  return Promise.all(files.map(async (file) => (await import(file)).default));
}
