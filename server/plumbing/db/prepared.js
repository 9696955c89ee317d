import { sql } from 'drizzle-orm';

const connections = new WeakMap();

/** Lets a transaction use the statements of a handle that is on the same connection and outlives it. */
export const shareStatements = (transaction, handle) => connections.set(transaction, handle);

/**
 * A named statement that is built once for the pool and once for each connection that runs it in a
 * transaction, and that PostgreSQL plans once for each connection.
 * @param {(db: import('drizzle-orm/pg-core').PgDatabase) => object} build Gives a drizzle query.
 */
export function preparedOnce(name, build) {
  const statements = new WeakMap();
  return (db) => {
    const handle = connections.get(db) ?? db;
    if (!statements.has(handle)) statements.set(handle, build(handle).prepare(name));
    return statements.get(handle);
  };
}

/** A placeholder for a column's value. drizzle's own would hand a null to the column's encoder. */
export const placeholderFor = (name, column) =>
  sql`${sql.param(sql.placeholder(name), {
    mapToDriverValue: (value) => (value === null ? null : column.mapToDriverValue(value)),
  })}`;
