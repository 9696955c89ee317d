import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { getTableName, isNotNull, sql } from 'drizzle-orm';
import { inBatches } from '../../plumbing/db/batches.js';
import { differsFrom, reworkSweep } from '../../plumbing/db/rework.js';
import { idNameOf } from '../../plumbing/db/rewrite.js';

// No index leads from a locality's text to its rows, so each look-up reads the whole table.
const PLACES_PER_LOOK_UP = 5000;

/**
 * @typedef {{ cityId: string, locality: string }} Place
 *
 * @typedef {object} Holder A table that stores keys made from a locality's text.
 * @property {import('drizzle-orm/pg-core').PgTable} table
 * @property {Record<keyof Place, import('drizzle-orm').SQLWrapper>} place Where a row has that text.
 * @property {(row: object) => Place} placeOf The same, for a row that has been read.
 * @property {string[]} keyNames
 * @property {(place: Place) => object} keysOf Gives those columns, and may give others.
 */

const pick = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]));

const keysFor = ({ keysOf, keyNames }, { cityId, locality }) =>
  pick(keysOf({ cityId, locality }), keyNames);

/** A million rows name some thousands of places, and each of those is read only once. */
async function outdatedPlaces({ db }, holder) {
  const { table, place, keyNames } = holder;
  const stored = await db
    .selectDistinct({ ...place, keys: pick(table, keyNames) })
    .from(table)
    .where(isNotNull(place.locality));
  const outdated = [];
  for (const batch of inBatches(stored)) {
    outdated.push(...batch.filter((found) => differsFrom(found.keys, keysFor(holder, found))));
    await letRequestsIn();
  }
  return outdated;
}

async function* findOutdated(services, holder) {
  const { table, place } = holder;
  for (const places of inBatches(await outdatedPlaces(services, holder), PLACES_PER_LOOK_UP)) {
    const all = (name) => sql`${sql.param(places.map((each) => each[name]))}::text[]`;
    const isAmongThem = sql`(${place.cityId}, ${place.locality})
      in (select * from unnest(${all('cityId')}, ${all('locality')}))`;
    const id = table[idNameOf(table)];
    const rows = await services.db.select({ id }).from(table).where(isAmongThem);
    yield rows.map((row) => row.id);
  }
}

/**
 * Renews a table's keys after the locality rules or lists have changed, and touches nothing else.
 * @param {Holder} holder
 */
export const rekeySweep = (holder) =>
  reworkSweep({
    name: `renew locality keys of ${getTableName(holder.table)}`,
    rules: ['localities.js', 'localities/'],
    table: holder.table,
    columnsOf: (row) => keysFor(holder, holder.placeOf(row)),
    findOutdated: (services) => findOutdated(services, holder),
  });
