import { createHash } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { tablesIn } from '../../server/commands/backup/catalogue.js';
import { readConfig } from '../../server/plumbing/config.js';
import { openDatabase } from '../../server/plumbing/db/open.js';
import { openFiles } from '../../server/plumbing/files.js';

/** Every row of every table, as sorted JSON text under the table's name. */
export function everyRow(db) {
  return db.transaction(async (tx) => {
    await tx.execute(sql`set local time zone 'UTC'`);
    const tables = {};
    for (const { name } of await tablesIn(tx)) {
      const { rows } = await tx.execute(
        sql`select to_json(stored.*)::text as row from ${sql.identifier(name)} stored`,
      );
      tables[name] = rows.map(({ row }) => row).sort();
    }
    return tables;
  });
}

/** The key of every stored file. */
export const everyFile = (files) =>
  readdirSync(files.root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(files.root, path.join(entry.parentPath, entry.name)));

/** All that a stopped installation holds, in a form that can be compared. */
export async function contentsOf(environment) {
  const config = readConfig(environment);
  const files = openFiles(config.dataDir);
  const hashOf = (key) =>
    createHash('sha256')
      .update(readFileSync(files.pathOf(key)))
      .digest('hex');
  const { db, close } = await openDatabase(config);
  return {
    rows: await everyRow(db).finally(close),
    files: Object.fromEntries(everyFile(files).map((key) => [key, hashOf(key)])),
  };
}
