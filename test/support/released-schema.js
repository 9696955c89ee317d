import { sql } from 'drizzle-orm';
import { readConfig } from '../../server/plumbing/config.js';
import { rebuildSchemaAt } from '../../server/plumbing/db/migrate.js';
import { openDatabase } from '../../server/plumbing/db/open.js';
import { createStorage } from './storage.js';

const RELEASED_MIGRATIONS = 4;

/** A database that held these rows in the last release, brought up to date. */
export async function upgradedWith(statements, t) {
  const storage = await createStorage({});
  const config = readConfig(storage.environment);
  const released = await openDatabase(config);
  await released.db.transaction(async (tx) => {
    await rebuildSchemaAt(tx, RELEASED_MIGRATIONS);
    for (const statement of statements) await tx.execute(sql.raw(statement));
  });
  await released.close();

  const { db, close } = await openDatabase(config);
  t.after(() => close().then(storage.remove));
  return db;
}
