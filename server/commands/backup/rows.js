// Rows travel as one JSON object a line, which both database engines read and write alike.
import { open, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { SetupError } from '../../plumbing/errors.js';
import { foreignKeysIn, sequencesIn, tablesIn } from './catalogue.js';

const BATCH = 1000;

const fileOf = (folder, table) => path.join(folder, `${table}.jsonl`);

// A json column keeps the line breaks it was written with, and Node 24 also ends a line at
// Unicode's line and paragraph separators.
const onOneLine = (json) =>
  json
    .replace(/[\r\n]/g, ' ')
    .replaceAll('\u2028', '\\u2028')
    .replaceAll('\u2029', '\\u2029');

/**
 * Writes every table as it stands in the transaction `tx`.
 * @returns {Promise<Record<string, number>>} How many rows each table has.
 */
export async function dumpRows(tx, folder) {
  const counts = {};
  async function* linesOf(table) {
    await tx.execute(
      sql`declare dump cursor for select to_json(stored.*)::text as line from ${sql.identifier(table)} stored`,
    );
    for (;;) {
      const { rows } = await tx.execute(sql.raw(`fetch ${BATCH} from dump`));
      if (rows.length === 0) break;
      counts[table] += rows.length;
      yield rows.map(({ line }) => `${onOneLine(line)}\n`).join('');
    }
    await tx.execute(sql`close dump`);
  }
  for (const { name } of await tablesIn(tx)) {
    counts[name] = 0;
    await writeFile(fileOf(folder, name), linesOf(name), { flush: true });
  }
  return counts;
}

async function loadTable(tx, folder, { name, columns }) {
  const table = sql.identifier(name);
  const names = sql.join(
    columns.map((column) => sql.identifier(column)),
    sql`, `,
  );
  const lines = [];
  const insertLines = () =>
    tx.execute(
      sql`insert into ${table} (${names}) overriding system value
          select ${names} from json_populate_recordset(null::${table}, ${`[${lines.splice(0)}]`}::text::json)`,
    );

  // Tables that triggers fill are in the backup too.
  await tx.execute(sql`alter table ${table} disable trigger user`);
  let count = 0;
  for await (const line of (await open(fileOf(folder, name))).readLines()) {
    count += 1;
    if (lines.push(line) === BATCH) await insertLines();
  }
  await insertLines();
  await tx.execute(sql`alter table ${table} enable trigger user`);
  return count;
}

/** PostgreSQL's class for values that it cannot read, such as a line that was cut short. */
const isUnreadable = (error) => /^22/.test(error.cause?.code);

/** Fills empty tables from `dumpRows`' files, checking them against its counts. */
export async function loadRows(tx, folder, counts) {
  const foreignKeys = await foreignKeysIn(tx);
  for (const { drop } of foreignKeys) await tx.execute(sql.raw(drop));
  for (const table of await tablesIn(tx)) {
    const count = await loadTable(tx, folder, table).catch((error) => {
      if (!isUnreadable(error)) throw error;
    });
    if (count !== counts[table.name]) {
      throw new SetupError(`${fileOf(folder, table.name)} has lost rows, so nothing was restored.`);
    }
  }
  for (const { add } of foreignKeys) await tx.execute(sql.raw(add));
  for (const { advance } of await sequencesIn(tx)) await tx.execute(sql.raw(advance));
}
