// A block stays with the blocked person's number, so that a new account does not shed it.
import { eq } from 'drizzle-orm';
import { inBatches } from '../../plumbing/db/batches.js';
import { phoneKey } from '../accounts/users.js';
import { blocks } from './tables.js';

/** Call it whenever an account gives up its number. */
export const leaveBlocksWithNumber = ({ db, config }, user) =>
  db
    .update(blocks)
    .set({ blockedKey: phoneKey(config, user.phoneE164) })
    .where(eq(blocks.blockedId, user.id));

export async function inheritBlocksOfNumber({ db, config }, { user }) {
  const left = await db
    .select()
    .from(blocks)
    .where(eq(blocks.blockedKey, phoneKey(config, user.phoneE164)));

  for (const batch of inBatches(left.map((block) => ({ ...block, blockedId: user.id })))) {
    await db.insert(blocks).values(batch).onConflictDoNothing();
  }
}
