// An account can have more listings, threads or notices than one transaction should touch. Its
// deletion then commits with a note in `accountsToClear`, and a sweep clears them in batches.
// Meanwhile they are out of everyone's reach.
import { and, eq, exists, gt, inArray } from 'drizzle-orm';
import { whileMore, workThrough } from '../../plumbing/db/batches.js';
import { conflict } from '../../plumbing/errors.js';
import { eraseNotedFiles, notingFiles } from './noted-files.js';
import { accountsToClear, users } from './tables.js';

export const CLEARED_AT_ONCE = 100;

const IDS_PER_READ = 2000;

/**
 * One kind of row of which an account can have any number.
 *
 * @typedef {object} Belongings
 * @property {import('drizzle-orm').Column} id The primary key of their table.
 * @property {(userId: string, services: Services) => import('drizzle-orm').SQL} of
 * @property {(services: Services, batch: { ids: string[], userId: string,
 *   removeFile: (key: string) => void }) => Promise<unknown>} [clear] Must be safe to repeat. Without
 *   it, they are deleted.
 *
 * @typedef {import('../../plumbing/services.js').Services} Services
 */

const kindsIn = ({ features }) => features.flatMap(({ belongings = [] }) => belongings);

async function readIds(services, { id, of }, { userId, after, limit }) {
  const rows = await services.db
    .select({ id })
    .from(id.table)
    .where(and(of(userId, services), after && gt(id, after)))
    .orderBy(id)
    .limit(limit);
  return rows.map((row) => row.id);
}

async function clearRows(services, { id, clear }, { userId, ids }) {
  if (ids.length === 0) return;
  if (!clear) await services.db.delete(id.table).where(inArray(id, ids));
  else await notingFiles(services, (removeFile) => clear(services, { ids, userId, removeFile }));
}

/** Comes before any lock on what the account has, which is the order that `holdAccount` counts on. */
export async function lockForDeletion({ db }, userId) {
  const [account] = await db.select().from(users).where(eq(users.id, userId)).for('update');
  return account;
}

/** Clears a small account in the transaction of its deletion, and leaves a large one to the sweep. */
export async function startClearing(services, userId) {
  for (const kind of kindsIn(services)) {
    const ids = await readIds(services, kind, { userId, limit: CLEARED_AT_ONCE + 1 });
    if (ids.length > CLEARED_AT_ONCE) {
      await services.db.insert(accountsToClear).values({ userId });
      return;
    }
    await clearRows(services, kind, { userId, ids });
  }
}

function clearInBatches(services, kind, userId) {
  let after;
  return whileMore(services, async () => {
    const waiting = await readIds(services, kind, { userId, after, limit: IDS_PER_READ });
    after = waiting.at(-1);
    if (!after) return false;
    await workThrough(services, async (services, limit) => {
      const ids = waiting.splice(0, limit);
      await lockForDeletion(services, userId);
      await clearRows(services, kind, { userId, ids });
      return ids.length;
    });
    return true;
  });
}

export async function finishClearing(services) {
  const { db } = services;
  for (const { userId } of await db.select().from(accountsToClear)) {
    for (const kind of kindsIn(services)) await clearInBatches(services, kind, userId);
    await db.delete(accountsToClear).where(eq(accountsToClear.userId, userId));
    await eraseNotedFiles(services);
  }
}

/** @param {import('drizzle-orm').Column} userId */
export const isBeingCleared = ({ db }, userId) =>
  exists(db.select().from(accountsToClear).where(eq(accountsToClear.userId, userId)));

export const accountIsDeleted = () =>
  conflict('account_deleted', 'This person has deleted their account');

/** Keeps a write away from a deleted account's listing or thread that has yet to be closed. */
export async function refuseWhileClearing({ db }, account) {
  if (!account?.deletedAt) return;
  if (await db.$count(accountsToClear, eq(accountsToClear.userId, account.id))) {
    throw accountIsDeleted();
  }
}
