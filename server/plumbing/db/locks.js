import { sql } from 'drizzle-orm';

/** Makes other transactions that ask for the same name wait until this one ends. */
export const lockName = ({ db }, name) =>
  db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
