// Some columns hold what JavaScript worked out from others, so no SQL migration can update them.
import { createHash } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { gt, inArray } from 'drizzle-orm';
import { HOUR } from '#domain/basics/time.js';
import { transaction } from '../services.js';
import { workThrough } from './batches.js';
import { addMark, hasMark, removeMarksStarting } from './marks.js';
import { idNameOf, rewriteRows } from './rewrite.js';

const DOMAIN = path.join(import.meta.dirname, '../../../domain');

/**
 * @typedef {object} Rework
 * @property {string} name
 * @property {string[]} rules The files of `domain/` that decide the columns. A folder ends in "/".
 * @property {import('drizzle-orm/pg-core').PgTable} table
 * @property {(row: object) => object} columnsOf What those columns should hold today.
 * @property {string[]} [reads] The columns that it takes and gives, if those are few of the table's.
 */

function fingerprintOf(rules) {
  const filesOf = (rule) =>
    rule.endsWith('/') ? readdirSync(path.join(DOMAIN, rule)).map((file) => rule + file) : rule;
  const hash = createHash('sha256');
  for (const file of rules.flatMap(filesOf).sort()) {
    hash.update(readFileSync(path.join(DOMAIN, file)));
  }
  return hash.digest('hex');
}

export const differsFrom = (row, columns) =>
  Object.entries(columns).some(([name, value]) => !isDeepStrictEqual(row[name], value));

/** Works from the rows as they stand once locked, and gives the ids of those that it did not get. */
async function rewriteLocked(services, { table, columnsOf }, ids, locking) {
  if (ids.length === 0) return [];
  const id = idNameOf(table);
  const wanted = services.db.select().from(table).where(inArray(table[id], ids));
  const rows = await wanted.for('no key update', locking);
  const outdated = rows.filter((row) => differsFrom(row, columnsOf(row)));
  await rewriteRows(services, table, outdated, columnsOf);
  const locked = new Set(rows.map((row) => row[id]));
  return ids.filter((each) => !locked.has(each));
}

async function reworkRows(services, rework) {
  const { table, columnsOf, reads } = rework;
  const id = idNameOf(table);
  const columns = reads && Object.fromEntries([id, ...reads].map((name) => [name, table[name]]));
  const busy = [];
  let lastId;
  await workThrough(services, async (services, limit) => {
    const rows = await services.db
      .select(columns)
      .from(table)
      .where(lastId && gt(table[id], lastId))
      .orderBy(table[id])
      .limit(limit);
    const ids = rows.filter((row) => differsFrom(row, columnsOf(row))).map((row) => row[id]);
    // Waiting for one row while holding others could deadlock with a user's request.
    busy.push(...(await rewriteLocked(services, rework, ids, { skipLocked: true })));
    lastId = rows.at(-1)?.[id];
    return rows.length;
  });
  for (const each of busy) {
    await transaction(services, (services) => rewriteLocked(services, rework, [each]));
  }
}

/**
 * A sweep that brings a table's rows up to date once after each change to the rules. It notes the
 * rules only when every row is done, so a run that was cut short is taken up at the next start.
 * @param {Rework} rework
 * @returns {import('../sweeps.js').Sweep}
 */
export function reworkSweep(rework) {
  const prefix = `${rework.name}: `;
  const done = prefix + fingerprintOf(rework.rules);
  async function run(services) {
    if (await hasMark(services.db, done)) return;
    await removeMarksStarting(services.db, prefix);
    await reworkRows(services, rework);
    await addMark(services.db, done);
  }
  return { name: rework.name, everyMs: HOUR, run };
}
