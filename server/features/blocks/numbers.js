// A block stays with the blocked person's number, so that a new account does not shed it.
import { and, eq, isNull } from 'drizzle-orm';
import { inBatches } from '../../plumbing/db/batches.js';
import { phoneKey } from '../accounts/users.js';
import { blocks } from './tables.js';

/** Call it whenever an account gives up its number. Passing through a second frees no first. */
export async function leaveBlocksWithNumber({ db, config }, user) {
  if (!user.phoneE164) return;
  await db
    .update(blocks)
    .set({ blockedKey: phoneKey(config, user.phoneE164) })
    .where(and(eq(blocks.blockedId, user.id), isNull(blocks.blockedKey)));
}

export async function inheritBlocksOfNumber({ db, config }, { user }) {
  const left = await db
    .select()
    .from(blocks)
    .where(eq(blocks.blockedKey, phoneKey(config, user.phoneE164)));

  for (const batch of inBatches(left.map((block) => ({ ...block, blockedId: user.id })))) {
    await db.insert(blocks).values(batch).onConflictDoNothing();
  }
}
