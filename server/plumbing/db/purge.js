import { inArray } from 'drizzle-orm';

/**
 * Deletes the rows that are due, a batch at a time. Rows that are locked wait for the next sweep.
 * @param {import('drizzle-orm').Column} id The primary key of their table.
 * @param {{ where: import('drizzle-orm').SQL, batchSize: number }} due
 */
export async function purgeRows({ db }, id, { where, batchSize }) {
  const batch = db
    .select({ id })
    .from(id.table)
    .where(where)
    .limit(batchSize)
    .for('update', { skipLocked: true });
  let purged;
  do purged = await db.delete(id.table).where(inArray(id, batch)).returning({ id });
  while (purged.length >= batchSize);
}
