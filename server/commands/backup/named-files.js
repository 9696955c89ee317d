import { existsSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { pdfKey } from '../../features/agreements/records.js';
import { hasPdf } from '../../features/agreements/shape.js';
import { agreements } from '../../features/agreements/tables.js';
import { listings } from '../../features/listings/tables.js';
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

/** The keys that rows name and `files` lacks. It works on the database of every release. */
export const missingFiles = async (db, files) =>
  [...(await photoKeys(db)), ...(await pdfKeys(db))].filter(
    (key) => !existsSync(files.pathOf(key)),
  );

export const describeLost = ({ root }, keys) =>
  `${root} lacks ${keys.length} of the files that the database names, such as ${keys[0]}; mount its disk, or copy them from an earlier backup.`;
