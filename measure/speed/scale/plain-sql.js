// Search as it is usually first written: an index on each column, OFFSET and COUNT(*).
import { and, or, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { withoutBudget } from '#domain/search/price-bars.js';
import { kmBetween } from '../../../server/features/search/distances.js';
import { buildOnce } from './kept-postgres.js';
import { FACT_FIELDS, PRICE_BAR, conditionsOf, orderOf } from './rival-filters.js';
import { CARD_COLUMNS } from './source-rows.js';

const INDEXED = [
  ...['city_id', 'purpose', 'locality_family_key', 'locality_key', 'lat', 'lng', 'listed_at'],
  'society_key',
  ...FACT_FIELDS.filter(({ fact }) => !fact.isList).map(({ column }) => column),
];

export const indexEachColumn = ({ db, madeAt }) =>
  buildOnce(db, 'the single-column indexes', { inputs: madeAt }, async () => {
    for (const [number, column] of INDEXED.entries()) {
      await db.execute(
        sql.raw(`create index if not exists by_${number} on bench.listings (${column})`),
      );
    }
  });

const COLUMNS = {
  familyKey: 'locality_family_key',
  ...Object.fromEntries(FACT_FIELDS.map(({ field, value }) => [field, value])),
};
const columnOf = (field) => sql.raw(COLUMNS[field] ?? toSnakeCase(field));

const kmTo = ({ lat, lng }) =>
  kmBetween(
    { lat: sql`lat`, lng: sql`lng` },
    { lat: sql`${lat}::float8`, lng: sql`${lng}::float8` },
  );

const WORDINGS = {
  by: (column, day) => sql`(${column} is null or ${column} <= ${day})`,
  in: (column, values) => sql`${column} in ${values}`,
  hasAny: (column, values) => sql`${column} && ${sql.param(values)}`,
  around: (_, place) => sql`${kmTo(place)} <= ${place.km}`,
  either: (_, conditions) => or(...conditions.map(conditionSql)),
};

const conditionSql = ([field, test, value]) =>
  WORDINGS[test]?.(columnOf(field), value) ?? sql`${columnOf(field)} ${sql.raw(test)} ${value}`;

const matchesOf = (filters) =>
  sql`bench.listings where ${and(...conditionsOf(filters).map(conditionSql))}`;

function orderSql(filters) {
  const { field, direction } = orderOf(filters);
  if (!field) return sql`${sql.join(filters.near.map(kmTo), sql` + `)}, id`;
  return sql`${columnOf(field)} ${sql.raw(direction)}, id ${sql.raw(direction)}`;
}

async function count(db, filters) {
  const { rows } = await db.execute(sql`select count(*)::int as total from ${matchesOf(filters)}`);
  return rows[0];
}

async function page(db, filters, { offset, limit }) {
  const [{ rows }, { total }] = await Promise.all([
    db.execute(sql`select ${sql.raw(CARD_COLUMNS)} from ${matchesOf(filters)}
      order by ${orderSql(filters)} limit ${limit} offset ${offset}`),
    count(db, filters),
  ]);
  return { items: rows, total };
}

async function prices(db, filters) {
  const { rows } = await db.execute(sql`select count(*)::int
    from ${matchesOf(withoutBudget(filters))} group by ${sql.raw(PRICE_BAR)}`);
  return { bars: rows };
}

/** By the route of a visit. */
export const PLAIN_ANSWERS = { '': page, '/count': count, '/prices': prices };
