import { sql } from 'drizzle-orm';
import { workThrough } from './batches.js';

/** As an array, a batch is found by its keys. With `in`, the planner may read the whole table. */
const writeInBatches = (services, id, where, statementOn) =>
  workThrough(services, async ({ db }, limit) => {
    const some = db.select({ id }).from(id.table).where(where).limit(limit);
    const batch = sql`array(${some.for('update', { skipLocked: true })})`;
    return (await statementOn(db).where(sql`${id} = any(${batch})`)).rowCount;
  });

/**
 * Deletes the rows that are due, a batch at a time. Rows that are locked wait for the next sweep.
 * @param {import('drizzle-orm').Column} id The primary key of their table.
 * @param {{ where: import('drizzle-orm').SQL }} due
 */
export const purgeRows = (services, id, { where }) =>
  writeInBatches(services, id, where, (db) => db.delete(id.table));

/** Changes rows in the same way. Once changed, they must no longer match. */
export const changeRows = (services, id, { where, set }) =>
  writeInBatches(services, id, where, (db) => db.update(id.table).set(set));
