// A block stays with the blocked person's number, so that a new account does not shed it.
import { and, eq, exists, isNotNull, isNull, or } from 'drizzle-orm';
import { inBatches } from '../../plumbing/db/batches.js';
import { users } from '../accounts/tables.js';
import { phoneKey } from '../accounts/users.js';
import { blocks } from './tables.js';

const areOfNumber = (config, phoneE164) => eq(blocks.blockedKey, phoneKey(config, phoneE164));

/** Passing through a second number frees no first. */
export const leaveBlocksWithKey = ({ db }, userId, blockedKey) =>
  db
    .update(blocks)
    .set({ blockedKey })
    .where(and(eq(blocks.blockedId, userId), isNull(blocks.blockedKey)));

/** Call it whenever an account gives up its number. */
export async function leaveBlocksWithNumber(services, { id, phoneE164 }) {
  if (phoneE164) await leaveBlocksWithKey(services, id, phoneKey(services.config, phoneE164));
}

export async function inheritBlocksOfNumber({ db, config }, { user }) {
  const left = await db.select().from(blocks).where(areOfNumber(config, user.phoneE164));

  for (const batch of inBatches(left.map((block) => ({ ...block, blockedId: user.id })))) {
    await db.insert(blocks).values(batch).onConflictDoNothing();
  }
}

export const countBlockersOfNumber = ({ db, config }, phoneE164) =>
  db.$count(
    db
      .selectDistinct({ id: blocks.blockerId })
      .from(blocks)
      .where(areOfNumber(config, phoneE164))
      .as('blockers'),
  );

/** Frees a number, and its new `holder` if they have an account. Earlier accounts stay blocked. */
export async function liftBlocksOfNumber({ db, config }, phoneE164, holder) {
  const left = areOfNumber(config, phoneE164);
  const isOfDeleted = exists(
    db
      .select()
      .from(users)
      .where(and(eq(users.id, blocks.blockedId), isNotNull(users.deletedAt))),
  );
  const isOfHolder = holder && eq(blocks.blockedId, holder.id);
  await db.delete(blocks).where(and(left, or(isOfDeleted, isOfHolder)));
  await db.update(blocks).set({ blockedKey: null }).where(left);
}
