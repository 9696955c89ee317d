import assert from 'node:assert/strict';
import { readdirSync, rmSync } from 'node:fs';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { openDatabase } from '../../server/plumbing/db/open.js';
import { withSnapshot } from '../../server/plumbing/db/snapshot.js';
import { createStorage, temporaryFolder } from '../support/storage.js';

test('a snapshot is of one moment, and writes and upkeep carry on beside it', async (t) => {
  const { environment, remove } = await createStorage();
  const scratch = temporaryFolder();
  const config = { dataDir: environment.DATA_DIR, databaseUrl: environment.DATABASE_URL };
  const { db, sweeps, close } = await openDatabase(config);
  t.after(async () => {
    await close();
    await remove();
    rmSync(scratch, { recursive: true });
  });
  await db.execute(sql`create table tallies as select 0 as writes from generate_series(1, 500)`);
  let writes = 0;
  async function write() {
    await db.execute(sql`update tallies set writes = writes + 1`);
    writes += 1;
  }
  const talliesIn = async (handle) =>
    (await handle.execute(sql`select writes, count(*)::int from tallies group by writes`)).rows;

  await write();
  let isReading = false;
  const snapshot = withSnapshot(config, scratch, async (frozen) => {
    const first = await talliesIn(frozen);
    isReading = true;
    await write();
    return [first, await talliesIn(frozen)];
  }).finally(() => (isReading = true));
  const upkeep = sweeps.map(({ run }) => run({}));
  while (!isReading) await write();

  const [[first, second]] = await Promise.all([snapshot, ...upkeep]);
  assert.deepEqual([first.length, first[0].count], [1, 500]);
  assert.ok(first[0].writes >= 1 && first[0].writes < writes);
  assert.deepEqual(second, first);
  assert.deepEqual(readdirSync(scratch), []);
});
