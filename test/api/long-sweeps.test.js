import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { DAY } from '#domain/basics/time.js';
import { FRESHNESS } from '#domain/listings/freshness.js';
import { fillLargeAccount } from '../support/large-account.js';
import { startServer } from '../support/server.js';

const DUE = 600;

const server = await startServer();
const { db } = server;
const [owner, seeker] = [await server.signIn(), await server.signIn()];
await fillLargeAccount(server.services, { owner: owner.user, seeker: seeker.user, count: DUE });

test('searches are answered while a sweep is under way', async () => {
  const totals = new Set();
  const search = async () =>
    totals.add((await seeker.get('/listings?cityId=bangalore&purpose=rent')).total);
  let isSweeping = true;
  await search();
  const sweep = server
    .moveClockBy(FRESHNESS.closeAfterDays * DAY)
    .finally(() => (isSweeping = false));
  while (isSweeping) await search();
  await sweep.then(search);
  assert.ok(totals.has(0) && totals.size > 2, `Totals seen: ${[...totals]}`);
});

test('no sweep deletes all that is due in one transaction', async () => {
  await server.nobody.post('/auth/otp', { phone: '9876501234' });
  await server.signIn();
  const keys = { codes: 'phone_key', counters: 'key', notifications: 'id', sessions: 'id' };
  await db.execute(sql`create table deletions (name text, xid xid8 default pg_current_xact_id())`);
  await db.execute(sql`create function note_deletion() returns trigger language plpgsql
    as 'begin insert into deletions values (tg_table_name); return null; end'`);
  for (const [name, key] of Object.entries(keys)) {
    const table = sql.identifier(name);
    await db.execute(sql`insert into ${table} select copy.*
      from (select * from ${table} limit 1) one, generate_series(1, ${DUE}::int) number,
        jsonb_populate_record(null::${table}, to_jsonb(one) || jsonb_build_object(${key}::text, md5(number::text)::uuid)) copy`);
    await db.execute(
      sql`create trigger noted after delete on ${table} for each row execute function note_deletion()`,
    );
  }

  await server.moveClockBy(800 * DAY);
  const { rows } = await db.execute(sql`select name from deletions group by name
    having count(*) >= ${DUE} and count(distinct xid) > 3 order by name`);
  assert.deepEqual(
    rows.map(({ name }) => name),
    Object.keys(keys),
  );
});
