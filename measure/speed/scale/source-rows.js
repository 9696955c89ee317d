// The seeded listings, in a plain table beside the product's. Every contender is filled from it.
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { DAY } from '#domain/basics/time.js';
import { CARD_FIELDS } from '#domain/listings/cards.js';
import { OWN_FIELDS } from '#domain/listings/changes.js';
import { openDatabase } from '../../../server/plumbing/db/open.js';
import { columnsOf, insertListings, listingBatches } from '../../../test/support/bulk-listings.js';
import { buildOnce } from './kept-postgres.js';

const ROWS_PER_SLICE = 25_000;
// Any older, and the server would start to remind their owners and expire them.
const KEPT_FOR = 5 * DAY;

const FROM_PHOTOS = { photo: 'photos[1]', photoCount: 'cardinality(photos)' };

export const CARD_COLUMNS = CARD_FIELDS.map(
  (name) => `${FROM_PHOTOS[name] ?? toSnakeCase(name)} as "${name}"`,
).join();

/** Conditions that between them cover all `count` rows. */
export const slicesOf = (count) =>
  Array.from(
    { length: Math.ceil(count / ROWS_PER_SLICE) },
    (_, slice) =>
      sql`serial > ${slice * ROWS_PER_SLICE} and serial <= ${(slice + 1) * ROWS_PER_SLICE}`,
  );

/** Leaves the product's tables empty and as this checkout's migrations make them. */
export async function resetProductTables({ db, url }) {
  await db.execute(sql`drop schema if exists public, drizzle cascade; create schema public`);
  await (await openDatabase({ databaseUrl: url })).close();
}

/** Opens the kept database for a number of listings, with those in `bench.listings`. */
export async function openSourceRows(postgres, count, seed) {
  const { db, url } = await postgres.open(`listings_${count}`);
  const now = new Date();
  const [[example]] = listingBatches({ seed, count: 1, now });
  const fields = [...new Set([...Object.keys(example), ...OWN_FIELDS])];
  const recipe = { inputs: [seed, fields], keepMs: KEPT_FOR };
  const madeAt = await buildOnce(db, `${count} listings`, recipe, async () => {
    await resetProductTables({ db, url });
    await db.execute(sql`drop table if exists bench.listings;
      create table bench.listings as select ${columnsOf(fields)} from listings;
      alter table bench.listings add serial serial primary key`);
    let inserting;
    for (const rows of listingBatches({ seed, count, now })) {
      await inserting;
      inserting = insertListings(db, 'bench.listings', rows);
    }
    await inserting;
    await db.execute(sql`vacuum analyze bench.listings`);
  });
  return { db, url, count, madeAt };
}
