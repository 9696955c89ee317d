import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { inBatches } from './batches.js';

/** The name of a table's primary key. */
export const idNameOf = (table) =>
  Object.keys(getTableColumns(table)).find((name) => table[name].primary);

/**
 * Gives many locked rows changes of their own, with one statement for each batch.
 * @param {(row: object) => object} changesOf Names the same columns for every row.
 * @returns {Promise<object[]>} The rows as they now stand.
 */
export async function rewriteRows({ db }, table, locked, changesOf) {
  const rows = locked.map((row) => ({ ...row, ...changesOf(row) }));
  for (const batch of inBatches(rows)) {
    const offered = Object.keys(changesOf(locked[0])).map((name) => [
      name,
      sql`excluded.${sql.identifier(toSnakeCase(name))}`,
    ]);
    await db
      .insert(table)
      .values(batch)
      .onConflictDoUpdate({ target: table[idNameOf(table)], set: Object.fromEntries(offered) });
  }
  return rows;
}
