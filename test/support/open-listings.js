import { sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/pg-core';
import { openListings } from '../../server/features/search/tables.js';

const VALUE_OF_TYPE = { uuid: 'gen_random_uuid()', date: "'epoch'::date" };

/** Adds rows that only the sitemap finds, far faster than listings could be posted. */
export function addOpenRows(db, count) {
  const { columns } = getTableConfig(openListings);
  const values = columns.map((column) => VALUE_OF_TYPE[column.getSQLType()] ?? '0');
  return db.execute(sql`insert into ${openListings}
    select ${sql.raw(values.join())} from generate_series(1, ${count}::int)`);
}
