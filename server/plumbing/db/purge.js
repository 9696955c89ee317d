import { sql } from 'drizzle-orm';
import { workThrough } from './batches.js';

/**
 * Matches at most `limit` of the rows that match, and none that is locked. As an array, they are
 * found by their keys; with `in`, the planner may read the whole table for each batch.
 * @param {import('drizzle-orm').Column} id The primary key of their table.
 */
export function someOf({ db }, id, { where, limit }) {
  const some = db.select({ id }).from(id.table).where(where).limit(limit);
  return sql`${id} = any(array(${some.for('update', { skipLocked: true })}))`;
}

/**
 * Deletes the rows that are due, a batch at a time. Rows that are locked wait for the next sweep.
 * @param {import('drizzle-orm').Column} id The primary key of their table.
 * @param {{ where: import('drizzle-orm').SQL }} due
 */
export const purgeRows = (services, id, { where }) =>
  workThrough(services, async (services, limit) => {
    const { rowCount } = await services.db
      .delete(id.table)
      .where(someOf(services, id, { where, limit }));
    return rowCount;
  });
