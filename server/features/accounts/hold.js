import { and, eq, inArray, isNull } from 'drizzle-orm';
import { notSignedIn } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { users } from './tables.js';

/**
 * Holds off an account's deletion until the transaction ends. Call it before locking anything of
 * that user's: deletion locks in the same order, so the two cannot deadlock.
 * @param {string | import('drizzle-orm').SQLWrapper} userId
 */
export async function holdAccount({ db }, userId) {
  const [account] = await db.select().from(users).where(eq(users.id, userId)).for('key share');
  return account;
}

/**
 * Holds many accounts in the same way, and gives the ids of those that are not deleted.
 * @param {{ skipLocked?: true }} [waiting] Leaves out an account whose deletion is under way.
 */
export async function holdLivingAccounts({ db }, userIds, waiting) {
  const living = await db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, userIds), isNull(users.deletedAt)))
    .for('key share', waiting);
  return new Set(living.map(({ id }) => id));
}

/** A transaction for saving something of a user's, which their account's deletion cannot miss. */
export const withAccountHeld = (services, user, work) =>
  transaction(services, async (services) => {
    if ((await holdAccount(services, user.id)).deletedAt) throw notSignedIn();
    return work(services);
  });

/** Holds an account, and also makes its user's other writes that call this take turns. */
export async function lockAccount({ db }, user) {
  const [account] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, user.id), isNull(users.deletedAt)))
    .for('no key update');
  if (!account) throw notSignedIn();
}
