import { existsSync } from 'node:fs';
import { exists, isNull, or } from 'drizzle-orm';
import { pdfKey } from '../../features/agreements/records.js';
import { hasPdf } from '../../features/agreements/shape.js';
import { agreements } from '../../features/agreements/tables.js';
import { listings } from '../../features/listings/tables.js';
import { listingShowsUpload } from '../../features/listings/unused-photos.js';
import { fileKeysOf } from '../../features/uploads/photo-files.js';
import { uploads } from '../../features/uploads/tables.js';

/** An upload that nothing uses is left out, since its row is written before its files are. */
async function photoKeys(db) {
  const isShown = exists(db.select({ id: listings.id }).from(listings).where(listingShowsUpload));
  const used = await db
    .select({ url: uploads.url })
    .from(uploads)
    .where(or(isNull(uploads.sweepAt), isShown));
  return used.flatMap(({ url }) => fileKeysOf(url));
}

async function pdfKeys(db) {
  const { id, edition, isErased } = agreements;
  const all = await db.select({ id, edition, isErased }).from(agreements);
  return all.filter(hasPdf).map(pdfKey);
}

/** The keys that rows name and `files` lacks. It reads only columns that every release has had. */
export const missingFiles = async (db, files) =>
  [...(await photoKeys(db)), ...(await pdfKeys(db))].filter(
    (key) => !existsSync(files.pathOf(key)),
  );

export const describeLost = ({ root }, keys) =>
  `${root} lacks ${keys.length} of the files that the database names, such as ${keys[0]}; mount its disk, or copy them from an earlier backup.`;
