// Search as it is usually first written: an index on each column, OFFSET and COUNT(*).
import { and, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { buildOnce } from './kept-postgres.js';
import { FACT_FIELDS, conditionsOf, orderOf } from './rival-filters.js';
import { CARD_COLUMNS } from './source-rows.js';

const INDEXED = [
  ...['city_id', 'purpose', 'locality_family_key', 'locality_key', 'lat', 'lng', 'listed_at'],
  ...FACT_FIELDS.filter(({ test }) => test !== 'allOf').map(({ column }) => column),
];

export const indexEachColumn = ({ db, madeAt }) =>
  buildOnce(db, 'the single-column indexes', { inputs: madeAt }, async () => {
    for (const column of INDEXED) {
      await db.execute(
        sql.raw(`create index if not exists by_${column} on bench.listings (${column})`),
      );
    }
  });

const COLUMNS = {
  familyKey: 'locality_family_key',
  ...Object.fromEntries(FACT_FIELDS.map(({ field, value }) => [field, value])),
};
const columnOf = (field) => sql.raw(COLUMNS[field] ?? toSnakeCase(field));

function conditionSql([field, test, value]) {
  if (test === 'by') return sql`(${columnOf(field)} is null or ${columnOf(field)} <= ${value})`;
  if (test === 'in') return sql`${columnOf(field)} in ${value}`;
  if (test === 'has') return sql`${value} = any(${columnOf(field)})`;
  return sql`${columnOf(field)} ${sql.raw(test)} ${value}`;
}

export async function searchPlainly(db, filters, { offset, limit }) {
  const matches = sql`bench.listings where ${and(...conditionsOf(filters).map(conditionSql))}`;
  const { field, direction } = orderOf(filters);
  const way = sql.raw(direction);
  const [page, tally] = await Promise.all([
    db.execute(sql`select ${sql.raw(CARD_COLUMNS)} from ${matches}
      order by ${columnOf(field)} ${way}, id ${way} limit ${limit} offset ${offset}`),
    db.execute(sql`select count(*)::int as total from ${matches}`),
  ]);
  return { items: page.rows, total: tally.rows[0].total };
}
