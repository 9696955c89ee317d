import { readdirSync } from 'node:fs';
import { checkReactions } from '../plumbing/events.js';

/**
 * What a folder's `feature.js` exports as its default. The server finds these files itself.
 *
 * @typedef {object} Feature
 * @property {Array<(app: import('fastify').FastifyInstance, services: Services) => unknown>} [routes]
 * @property {import('../plumbing/sweeps.js').Sweep[]} [sweeps]
 * @property {Record<string, (services: Services, event: object) => Promise<unknown>>} [on] Reactions
 *   to other features' events. They run in the event's transaction, so one that throws undoes it.
 * @property {import('../features/accounts/belongings.js').Belongings[]} [belongings] What a deleted
 *   account may have too many of to clear on `accountDeleted`.
 * @property {Record<string, (services: Services, filter: { cityId?: string }) =>
 *   Promise<{ waiting: number, overdue: number }>>} [queues] Counts for the staff desk.
 * @property {Record<string, import('../features/waiting/routes.js').WaitingKind>} [waiting] What it
 *   puts on a user's Home.
 * @property {Record<string, (services: Services, change: object, account: object) =>
 *   Promise<unknown>>} [afterWait] By kind, makes a waiting change that has fallen due. One that
 *   refuses with an `ApiError`, before it has written anything, calls the change off.
 *
 * @typedef {import('../plumbing/services.js').Services} Services
 */

const FOLDER = new URL('../features/', import.meta.url);

/** @returns {Promise<Feature[]>} In alphabetical order, which is the order in which they react. */
export async function loadFeatures() {
  const files = readdirSync(FOLDER, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => new URL(`${name}/feature.js`, FOLDER))
    .sort();
  const features = await Promise.all(files.map(async (file) => (await import(file)).default));
  checkReactions(features);
  return features;
}
