import { existsSync } from 'node:fs';
import { and, eq, getTableName, isNull, sql } from 'drizzle-orm';
import { pdfKey } from '../../features/agreements/records.js';
import { hasPdf } from '../../features/agreements/shape.js';
import { agreements } from '../../features/agreements/tables.js';
import { listings } from '../../features/listings/tables.js';
import { privateKeyOf } from '../../features/private-files/keys.js';
import { privateFiles } from '../../features/private-files/tables.js';
import { fileKeysOf } from '../../features/uploads/photo-files.js';

/** An upload that no listing shows is left out, since its row is written before its files are. */
async function photoKeys(db) {
  const { rows } = await db.execute(
    sql`select unnest(${listings.photos}) as url from ${listings}
        union select jsonb_array_elements_text(${listings.approved} -> 'photos') from ${listings}`,
  );
  return rows.flatMap(({ url }) => fileKeysOf(url));
}

async function pdfKeys(db) {
  const { id, edition, isErased } = agreements;
  const all = await db.select({ id, edition, isErased }).from(agreements);
  return all.filter(hasPdf).map(pdfKey);
}

async function privateKeys(db) {
  const { rows } = await db.execute(
    sql`select to_regclass(${getTableName(privateFiles)}) as found`,
  );
  if (!rows[0].found) return [];
  const { id, isTransient, unclaimedUntil } = privateFiles;
  const kept = await db
    .select({ id })
    .from(privateFiles)
    .where(and(eq(isTransient, false), isNull(unclaimedUntil)));
  return kept.map(privateKeyOf);
}

/** The keys that rows name and `files` lacks. It works on the database of every release. */
export const missingFiles = async (db, files) =>
  [...(await photoKeys(db)), ...(await pdfKeys(db)), ...(await privateKeys(db))].filter(
    (key) => !existsSync(files.pathOf(key)),
  );

export const describeLost = ({ root }, keys) =>
  `${root} lacks ${keys.length} of the files that the database names, such as ${keys[0]}; mount its disk, or copy them from an earlier backup.`;
