import { and, eq, exists, not, or } from 'drizzle-orm';
import { inBatches } from '../../plumbing/db/batches.js';
import { blocks } from './tables.js';

// A person in these conditions is a user's id, or a column that holds one.
const blockOf = (blockerId, blockedId) =>
  and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));

const ownBlockOf = (...pair) => and(blockOf(...pair), not(blocks.isForScam));

export const hasOwnBlock = ({ db }, blockerId, blockedId) =>
  exists(db.select().from(blocks).where(ownBlockOf(blockerId, blockedId)));

/** A block stops contact both ways, whoever made it. */
export const selectBlocksBetween = ({ db }, oneId, otherId) =>
  db
    .select()
    .from(blocks)
    .where(or(blockOf(oneId, otherId), blockOf(otherId, oneId)));

export const areKeptApart = async (services, oneId, otherId) =>
  (await selectBlocksBetween(services, oneId, otherId)).length > 0;

export const addBlock = ({ db }, blockerId, blockedId) =>
  db
    .insert(blocks)
    .values({ blockerId, blockedId })
    .onConflictDoUpdate({
      target: [blocks.blockerId, blocks.blockedId],
      set: { isForScam: false },
    });

/** Also frees the accounts that the blocked number has had since. */
export async function removeBlock({ db }, blockerId, blockedId) {
  const [removed] = await db.delete(blocks).where(ownBlockOf(blockerId, blockedId)).returning();
  if (!removed?.blockedKey) return;
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedKey, removed.blockedKey)));
}

export async function addScamBlocks({ db }, blockerIds, blockedId) {
  const rows = blockerIds.map((blockerId) => ({ blockerId, blockedId, isForScam: true }));
  for (const batch of inBatches(rows)) await db.insert(blocks).values(batch).onConflictDoNothing();
}

export const removeScamBlocks = ({ db }, blockedId) =>
  db.delete(blocks).where(and(eq(blocks.blockedId, blockedId), blocks.isForScam));

export const forgetBlocksBy = ({ db }, user) =>
  db.delete(blocks).where(eq(blocks.blockerId, user.id));
