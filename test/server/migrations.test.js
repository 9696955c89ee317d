import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { DAY } from '#domain/basics/time.js';
import { searchSchema } from '#domain/search/filters.js';
import { users } from '../../server/features/accounts/tables.js';
import { sessions } from '../../server/features/auth/tables.js';
import { comparables } from '../../server/features/estimates/tables.js';
import { savedSearches } from '../../server/features/saved-searches/tables.js';
import { criteriaOf } from '../../server/features/search/criteria.js';
import * as search from '../../server/features/search/tables.js';
import { MIGRATIONS, NAMING } from '../../server/plumbing/db/migrate.js';
import { upgradedWith } from '../support/released-schema.js';

// Its ES module cannot be loaded by Node.
const { generateDrizzleJson } = createRequire(import.meta.url)('drizzle-kit/api');

const SERVER = new URL('../../server/', import.meta.url);
const META = path.join(MIGRATIONS.migrationsFolder, 'meta');

test('the migrations make the schema; if not, run "npm run db:generate"', async () => {
  const files = readdirSync(SERVER, { recursive: true }).filter(
    (file) => path.basename(file) === 'tables.js',
  );
  const modules = await Promise.all(files.map((file) => import(new URL(file, SERVER))));
  const wanted = generateDrizzleJson(modules.flatMap(Object.values), '', undefined, NAMING.casing);
  const latest = readdirSync(META)
    .sort()
    .findLast((name) => name.endsWith('_snapshot.json'));
  const contentsOf = (json) => ({ ...JSON.parse(json), id: null, prevId: null, _meta: null });
  assert.deepEqual(
    contentsOf(readFileSync(path.join(META, latest))),
    contentsOf(JSON.stringify(wanted)),
  );
});

const ID = '00000000-0000-4000-8000-000000000001';
const IN_PUNE = { cityId: 'pune', purpose: 'rent', priceMin: '1', areaMin: '1' };
const NARROW = {
  ...IN_PUNE,
  locality: 'Hinjewadi Phase 1',
  type: 'house,pg',
  rooms: '2,5',
  furnishing: 'semi',
  amenities: 'gym',
  availableFrom: '2027-03-14',
};

const { families, localities } = criteriaOf(searchSchema.parse(NARROW));

const RELEASED_ROWS = [
  `insert into users (id, created_at) values ('${ID}', now())`,
  `insert into listings (id, owner_id, status, purpose, type, price, area_sqft, rooms, city_id, locality,
      locality_key, locality_family_key, lat, lng, listed_at, verified_at, created_at, updated_at)
    values ('${ID}', '${ID}', 'live', 'rent', 'house', 30000, 1000, 7, 'pune', 'Baner',
      'baner', 'baner', 18.56, 73.78, now(), now(), now(), now())`,
  `insert into saved_searches (id, user_id, created_at, market, price_min, price_max, area_min, area_max,
      west, south, east, north, types, rooms, furnishings, amenities, available_by,
      families, locality, filters)
    select gen_random_uuid(), '${ID}', now(), 19, 1, 2147483647, 1, 2147483647, -180, -90, 180, 90, *
    from (values
      (511, 63, 15, 0, date 'infinity', null::bigint[], null::bigint, jsonb '${JSON.stringify(IN_PUNE)}'),
      (20, 36, 4, 4, '2027-03-14', '{${families}}', ${localities}, '${JSON.stringify(NARROW)}')) criteria`,
];

test('migrations fill in the search rows and saved searches that were stored before them', async (t) => {
  const db = await upgradedWith(RELEASED_ROWS, t);
  const rowsOf = (source) => db.select().from(source);
  const saved = await rowsOf(savedSearches);
  assert.equal(saved.length, 2);
  for (const row of saved) {
    assert.deepEqual(row, { ...row, ...criteriaOf(searchSchema.parse(row.filters)) });
  }
  const [row] = await rowsOf(search.liveListings);
  assert.deepEqual([row.market, row.type, row.rooms, row.areaSqft], [19, 2, 5, 1000]);
  assert.deepEqual([row], await rowsOf(search.liveListingRows));
  assert.deepEqual(await rowsOf(search.liveCards), await rowsOf(search.liveCardRows));
});

test('a stored comparable gains the amenities that were approved, not those edited since', async (t) => {
  const edit = `update listings set status = 'closed', amenities = '{gym}',
    approved = '{"amenities": ["lift", "wifi", "parking"]}'`;
  const db = await upgradedWith([...RELEASED_ROWS, edit], t);
  const [{ amenities }] = await db.select().from(comparables);
  assert.deepEqual(amenities, ['lift', 'wifi', 'parking']);
});

const OLD_ACCOUNTS = [
  `insert into users (name, created_at)
    select unnest(array['Reader', 'Signed out', 'Gone', null]), now() - interval '400 days'`,
  `insert into sessions (user_id, expires_at)
    select id, now() + interval '1 day' from users where name = 'Reader'`,
  `insert into loans (user_id, status, income, amount, lender_name, created_at)
    select id, 'contacted', 1, 1, 'A bank', now() - interval '100 days' from users where name = 'Signed out'`,
];

test('a stored account was last used when the session of its latest trace could have ended', async (t) => {
  const db = await upgradedWith(OLD_ACCOUNTS, t);
  const daysSince = (instant) => instant && Math.round(Math.abs(Date.now() - instant) / DAY);
  const accounts = await db.select().from(users).orderBy(users.name);
  assert.deepEqual(
    accounts.map(({ name, lastUsedAt }) => [name, daysSince(lastUsedAt)]),
    [
      ['Gone', 310],
      ['Reader', 0],
      ['Signed out', 10],
      [null, null],
    ],
  );
  const [session] = await db.select().from(sessions);
  assert.equal(daysSince(session.signedInAt), 89);
});
