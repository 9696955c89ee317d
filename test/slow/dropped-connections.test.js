import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { startPostgres } from '../../dev/drivers/postgres.js';
import { openDatabase } from '../../server/plumbing/db/open.js';

test('connections that drop as their transactions begin are replaced', async (t) => {
  const postgres = await startPostgres();
  t.after(postgres.remove);
  const { db, close } = await openDatabase({ databaseUrl: postgres.url });
  const onEveryConnection = () =>
    Array.from({ length: db.$client.options.max }, () =>
      db.transaction((tx) => tx.execute(sql`select 1`)),
    );
  await Promise.all(onEveryConnection());

  // This blocks, so the pool has not yet heard that its connections are gone.
  postgres.control('restart');
  await Promise.all(onEveryConnection().map((transaction) => assert.rejects(transaction)));
  await assert.doesNotReject(Promise.all(onEveryConnection()));
  await close();
});
