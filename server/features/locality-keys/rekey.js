import { getTableName } from 'drizzle-orm';
import { reworkSweep } from '../../plumbing/db/rework.js';
import { remembering } from '../../plumbing/remember.js';

/**
 * @typedef {{ cityId: string, locality: string }} Place
 *
 * @typedef {object} Holder A table that stores keys made from a locality's text.
 * @property {import('drizzle-orm/pg-core').PgTable} table
 * @property {string[]} placeNames The columns in which a row has that text.
 * @property {(row: object) => Place} placeOf
 * @property {string[]} keyNames
 * @property {(place: Place) => object} keysOf Gives those columns, and may give others.
 */

const pick = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]));

/** A million rows name some thousands of places, so their keys are worth keeping. */
function keyFinderFor({ placeOf, keysOf, keyNames }) {
  const keysAt = remembering((cityId, locality) => pick(keysOf({ cityId, locality }), keyNames));
  return (row) => {
    const { cityId, locality } = placeOf(row);
    return keysAt(cityId, locality);
  };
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
    columnsOf: keyFinderFor(holder),
    reads: [...holder.placeNames, ...holder.keyNames],
  });
