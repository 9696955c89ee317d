import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setEnvironmentData } from 'node:worker_threads';
import { sql } from 'drizzle-orm';
import { createClient } from '../../dev/drivers/client.js';
import { spawnServer } from '../../dev/drivers/server-process.js';
import { ROWS_PER_VACUUM } from '../../server/plumbing/db/embedded/upkeep.js';
import { openDatabase } from '../../server/plumbing/db/open.js';
import { marks } from '../../server/plumbing/db/tables.js';
import { createStorage } from '../support/storage.js';

async function emptyInstallation(t) {
  const { environment, remove } = await createStorage({ embedded: true });
  const closers = [remove];
  t.after(async () => {
    for (const close of closers) await close();
  });
  async function open() {
    const database = await openDatabase({ dataDir: environment.DATA_DIR });
    closers.unshift(database.close);
    return database;
  }
  return { environment, dataDir: environment.DATA_DIR, open };
}

/** Counts the syncs of the databases that this test opens from now on, and can fail their writes. */
function watchDisk(t) {
  const [syncs, isFull] = [0, 0].map(() => new Int32Array(new SharedArrayBuffer(4)));
  setEnvironmentData('watched disk', { syncs, isFull });
  const NODE_OPTIONS = process.env.NODE_OPTIONS ?? '';
  const watcher = path.join(import.meta.dirname, '../support/watched-disk.cjs');
  process.env.NODE_OPTIONS = `--require ${JSON.stringify(watcher)}`;
  t.after(() => Object.assign(process.env, { NODE_OPTIONS }));
  return {
    syncs: () => Atomics.load(syncs, 0),
    fill: () => Atomics.store(isFull, 0, 1),
    makeRoom: () => Atomics.store(isFull, 0, 0),
  };
}

test('every commit is synced to the disk', async (t) => {
  const disk = watchDisk(t);
  const { db } = await (await emptyInstallation(t)).open();
  const before = disk.syncs();
  for (let commits = 0; commits < 50; commits += 1)
    await db.insert(marks).values({ name: `${commits}` });
  assert.ok(disk.syncs() - before >= 50, `${disk.syncs() - before} syncs`);
});

test('the server’s own thread carries on while statements run', async (t) => {
  const { db } = await (await emptyInstallation(t)).open();
  const events = [];
  setImmediate(() => events.push('other work'));
  for (let count = 0; count < 3; count += 1) await db.execute(sql`select pg_sleep(0.01)`);
  events.push('statements');
  assert.deepEqual(events, ['other work', 'statements']);
});

test('a transaction is whole, keeps others out and says why it failed', async (t) => {
  const { db } = await (await emptyInstallation(t)).open();
  const add = (handle, name) => handle.insert(marks).values({ name }).execute();
  let outsider;
  let ended;
  const refused = db.transaction(async (tx) => {
    ended = tx;
    await add(tx, 'twice');
    outsider = add(db, 'outsider');
    await add(tx, 'twice');
  });
  const { cause } = await refused.catch((error) => error);
  assert.deepEqual([cause.code, cause.constraint], ['23505', 'marks_pkey']);
  await outsider;
  await assert.rejects(add(ended, 'late'));

  const swallowed = db.transaction((tx) => add(tx, 'outsider').catch(() => {}));
  await assert.rejects(swallowed, { code: '25P02' });
  assert.deepEqual(await db.select().from(marks), [{ name: 'outsider' }]);
});

test('a second process is kept out, and a killed one leaves its data and no lock', async (t) => {
  const { environment } = await emptyInstallation(t);
  const first = await spawnServer(environment);
  const { token } = await first.signIn({ name: 'अमित शर्मा' });
  await assert.rejects(spawnServer(environment), /Another Chaabi process is using/);

  await first.stop('SIGKILL');
  const second = await spawnServer(environment);
  const user = await createClient(second.url, token).get('/me').finally(second.stop);
  assert.equal(user.name, 'अमित शर्मा');
});

test('what a killed first start left behind does not break the next', async (t) => {
  const { dataDir, open } = await emptyInstallation(t);
  fs.renameSync(path.join(dataDir, 'database'), path.join(dataDir, 'database.new'));
  fs.rmSync(path.join(dataDir, 'database.new/global'), { recursive: true });
  assert.equal(await (await open()).db.$count(marks), 0);
});

test('a log that cannot be written refuses the commit, and the database starts again', async (t) => {
  const disk = watchDisk(t);
  const { db, listen } = await (await emptyInstallation(t)).open();
  const [onPayload, onGap] = [t.mock.fn(), t.mock.fn()];
  await listen('news', onPayload, onGap);
  const save = (name) => db.transaction((tx) => tx.insert(marks).values({ name }));
  await save('before');

  disk.fill();
  await assert.rejects(save('refused').finally(disk.makeRoom), { code: '57P03' });

  await save('after');
  await db.execute(sql`notify news`);
  assert.deepEqual(await db.select().from(marks), [{ name: 'before' }, { name: 'after' }]);
  assert.deepEqual([onGap.mock.callCount(), onPayload.mock.callCount()], [1, 1]);
});

test('upkeep vacuums, analyses and checkpoints', async (t) => {
  const { db, sweeps } = await (await emptyInstallation(t)).open();
  const state = async () =>
    (
      await db.execute(
        sql`select reltuples, checkpoint_lsn from pg_class, pg_control_checkpoint() where relname = 'marks'`,
      )
    ).rows[0];
  await db.insert(marks).values([{ name: 'a' }, { name: 'b' }]);
  const before = await state();
  await sweeps[0].run({});
  const after = await state();
  assert.equal(after.reltuples, 2);
  assert.notEqual(after.checkpoint_lsn, before.checkpoint_lsn);
});

test('between those, only a table that has changed much is vacuumed, and only a long log is cut', async (t) => {
  const { db, sweeps } = await (await emptyInstallation(t)).open();
  async function afterUpkeep(statement) {
    await db.execute(statement);
    await db.execute(sql`select pg_stat_force_next_flush()`);
    for (const { run } of sweeps.slice(1)) await run({});
    const { rows } = await db.execute(sql`select checkpoint_lsn as checkpoint,
      array(select relname from pg_stat_user_tables where vacuum_count > 0) as vacuumed
      from pg_control_checkpoint()`);
    return rows[0];
  }
  const addMarks = (count) =>
    sql`insert into marks select random() from generate_series(1, ${count}::int)`;

  const { checkpoint, vacuumed } = await afterUpkeep(addMarks(ROWS_PER_VACUUM - 1));
  assert.deepEqual(vacuumed, []);
  assert.deepEqual(await afterUpkeep(addMarks(1)), { checkpoint, vacuumed: ['marks'] });
  const longLog = sql`select pg_logical_emit_message(true, 'filler', repeat('x', 1000000))
    from generate_series(1, 270)`;
  assert.notEqual((await afterUpkeep(longLog)).checkpoint, checkpoint);
});

test('a database from a newer release is refused', async (t) => {
  const { dataDir, open } = await emptyInstallation(t);
  const { db, close } = await openDatabase({ dataDir });
  await db.execute(
    sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9000000000000)`,
  );
  await close();
  await assert.rejects(open(), /newer Chaabi/);
});
