/**
 * A named statement that is built once for each handle, the pool or a transaction, and that
 * PostgreSQL plans once for each connection.
 * @param {(db: import('drizzle-orm/pg-core').PgDatabase) => object} build Gives a drizzle query.
 */
export function preparedOnce(name, build) {
  const statements = new WeakMap();
  return (db) => {
    if (!statements.has(db)) statements.set(db, build(db).prepare(name));
    return statements.get(db);
  };
}
