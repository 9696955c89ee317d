import { eq, sql } from 'drizzle-orm';
import { pageOf } from '../../plumbing/db/paging.js';
import { conflict } from '../../plumbing/errors.js';
import { rewardBalances, rewardEntries } from './tables.js';

/** Writes an entry and moves the balance with it. Gives the new balance, if there was an entry. */
async function enter({ db, clock }, { id: paymentId, userId }, kind, points) {
  if (points === 0 || !userId) return undefined;
  await db
    .insert(rewardEntries)
    .values({ userId, paymentId, kind, points, createdAt: clock.now() });
  const [balance] = await db
    .insert(rewardBalances)
    .values({ userId, points })
    .onConflictDoUpdate({
      target: rewardBalances.userId,
      set: { points: sql`${rewardBalances.points} + excluded.points` },
    })
    .returning();
  return balance.points;
}

export async function spendCashback(services, { payment }) {
  if ((await enter(services, payment, 'spend', -payment.cashbackUsed)) < 0) {
    throw conflict('cashback_changed', 'You no longer have that much cashback. Check the total.');
  }
}

export const earnCashback = (services, { payment }) =>
  enter(services, payment, 'earn', payment.cashback);

export const restoreCashback = (services, { payment }) =>
  enter(services, payment, 'restore', payment.cashbackUsed);

export async function undoCashback(services, { payment }) {
  await restoreCashback(services, { payment });
  await enter(services, payment, 'reverse', -payment.cashback);
}

/** One snapshot, so that a payment settling meanwhile cannot part the balance from the entries. */
export const listRewards = (services, user, query) =>
  services.db.transaction(
    async (db) => {
      const where = eq(rewardEntries.userId, user.id);
      const by = { position: rewardEntries.position };
      const page = await pageOf(db.select().from(rewardEntries), { where, by }, query);
      const [balance] = await db
        .select()
        .from(rewardBalances)
        .where(eq(rewardBalances.userId, user.id));
      return { ...page, balance: balance?.points ?? 0 };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );

export async function forgetRewards({ db }, { user }) {
  await db.delete(rewardEntries).where(eq(rewardEntries.userId, user.id));
  await db.delete(rewardBalances).where(eq(rewardBalances.userId, user.id));
}
