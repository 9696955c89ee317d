import { availableParallelism } from 'node:os';
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pLimit from 'p-limit';
import { listingDraftSchema } from '#domain/listings/input.js';
import { MIGRATIONS } from '../../../server/plumbing/db/migrate.js';
import { buildOnce } from './kept-postgres.js';
import { resetProductTables, slicesOf } from './source-rows.js';

// They own the listings and also search, and are so many that none reaches a rate limit.
const USERS = 1000;

const phoneOf = (serial) => sql`'+' || 919800000000 + ${serial} % ${USERS}`;

async function copyListings({ db, count }, inParallel) {
  const { fields } = await db.execute(sql`select * from bench.listings limit 0`);
  const names = fields.map(({ name }) => name).filter((name) => name !== 'serial');
  const columns = sql.raw(names.join());
  const approved = Object.keys(listingDraftSchema.shape)
    .filter((name) => names.includes(toSnakeCase(name)))
    .map((name) => `'${name}', ${toSnakeCase(name)}`);
  await db.execute(sql`insert into users (id, phone_e164, name, city_id, created_at)
    select gen_random_uuid(), ${phoneOf(sql`serial`)}, 'Owner ' || serial, 'bangalore', now()
    from generate_series(1, ${USERS}::int) serial`);
  await inParallel(
    slicesOf(count).map(
      (slice) => sql`insert into listings (${columns}, approved, owner_id)
        select ${columns}, jsonb_build_object(${sql.raw(approved.join())}),
          (select id from users where phone_e164 = ${phoneOf(sql`serial`)})
        from bench.listings where ${slice}`,
    ),
  );
}

/** Copies the source rows into the product's tables, and again whenever the migrations change. */
export function fillProductTables(source) {
  const { db, count, madeAt } = source;
  const inputs = [madeAt, readMigrationFiles(MIGRATIONS)];
  const inParallel = (statements) =>
    pLimit(availableParallelism()).map(statements, (statement) => db.execute(statement));

  return buildOnce(db, `Chaabi's tables for ${count}`, { inputs }, async () => {
    await resetProductTables(source);
    // An index is built far sooner from a full table than row by row.
    const { rows: indexes } = await db.execute(sql`select * from pg_indexes
      where schemaname = 'public' and indexdef not like 'CREATE UNIQUE%'`);
    await db.execute(sql.raw(`drop index ${indexes.map(({ indexname }) => `"${indexname}"`)}`));
    await copyListings(source, inParallel);
    const tables = [...new Set(indexes.map(({ tablename }) => tablename))].map(sql.identifier);
    await inParallel(tables.map((table) => sql`vacuum ${table}`));
    await inParallel(indexes.map(({ indexdef }) => sql.raw(indexdef)));
    await inParallel(tables.map((table) => sql`vacuum analyze ${table}`));
  });
}
