import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { DAY, addDays, istDate, later } from '#domain/basics/time.js';
import { publicPin } from '#domain/listings/sight.js';
import { sampleListingRows } from '../../dev/samples/listing-rows.js';
import { createRandom } from '../../dev/tools/random.js';
import { localityColumns } from '../../server/features/listings/locality-columns.js';
import { societyColumns } from '../../server/features/listings/societies.js';
import { stationColumn } from '../../server/features/listings/station-column.js';

const ROWS_PER_INSERT = 5000;
const OLDEST = 10 * DAY;

/** Seeded live listings in every city, as they stand at `now`, a few thousand at a time. */
export function* listingBatches({ seed, count, now }) {
  const random = createRandom(`ages ${seed}`);
  const rows = [];
  for (const { availableInDays, ...sample } of sampleListingRows({ seed, count })) {
    const at = later(now, -random.int(0, OLDEST)).toISOString();
    rows.push(
      // With pins already rounded, every contender finds the same listings in a box.
      Object.assign(sample, localityColumns(sample), societyColumns(sample), publicPin(sample), {
        ...stationColumn(sample),
        id: crypto.randomUUID(),
        status: 'live',
        availableFrom: availableInDays ? addDays(istDate(now), availableInDays) : null,
        photos: [1, 2, 3].map(() => `/photos/${crypto.randomUUID()}.jpg`),
        ...{ createdAt: at, updatedAt: at, listedAt: at, verifiedAt: at, confirmedAt: at },
      }),
    );
    if (rows.length === ROWS_PER_INSERT) yield rows.splice(0);
  }
  if (rows.length > 0) yield rows;
}

export const columnsOf = (fields) => sql.raw(fields.map(toSnakeCase).join());

/** @param {string} table `listings`, or a table with its columns. */
export async function insertListings(db, table, rows, fields = Object.keys(rows[0])) {
  const names = fields.map((name) => [name, toSnakeCase(name)]);
  const records = rows.map((row) =>
    Object.fromEntries(names.map(([name, column]) => [column, row[name]])),
  );
  const [into, columns] = [sql.raw(table), columnsOf(fields)];
  await db.execute(sql`insert into ${into} (${columns}) select ${columns}
    from json_populate_recordset(null::${into}, ${JSON.stringify(records)})`);
}

export const ownedBy = (user, rows) =>
  rows.map((row) => ({ ...row, ownerId: user.id, approved: row }));
