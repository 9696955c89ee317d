import { and, between, eq, getTableName, isNotNull, isNull, sql } from 'drizzle-orm';
import { publicDegrees } from '#domain/listings/sight.js';
import { societyKey } from '#domain/listings/societies.js';
import { reworkSweep } from '../../plumbing/db/rework.js';
import { listings } from './tables.js';

// About two kilometres. The last half step puts the edge between two public pins, so that moving
// the place about tells nothing of an exact one.
const REACH_DEGREES = 0.0205;
const MOST_SOCIETIES = 200;

export const societyColumns = ({ society }) => ({ societyKey: societyKey(society) });

/** Renews the `societyKey` of a table that has a `society`, after the rules have changed. */
export const societyKeysSweepOf = (table) =>
  reworkSweep({
    name: `renew society keys of ${getTableName(table)}`,
    rules: ['listings/societies.js', 'localities/words.js', 'localities/romanise.js'],
    table,
    reads: ['society', 'societyKey'],
    columnsOf: societyColumns,
  });

/** The societies of live listings around a place, nearest first, each in its commonest spelling. */
export function listSocietiesNear({ db }, { cityId, ...place }) {
  const [lat, lng] = [place.lat, place.lng].map(publicDegrees);
  const isNear = (column, centre) =>
    between(column, centre - REACH_DEGREES, centre + REACH_DEGREES);
  const offset = (column, centre) => sql`(public_degrees(${column}) - ${centre}) ^ 2`;
  return db
    .select({ name: sql`mode() within group (order by ${listings.society})` })
    .from(listings)
    .where(
      and(
        sql`${listings.status} = 'live'`,
        isNotNull(listings.societyKey),
        isNull(listings.deletedAt),
        eq(listings.cityId, cityId),
        isNear(listings.lat, lat),
        isNear(listings.lng, lng),
      ),
    )
    .groupBy(listings.societyKey)
    .orderBy(
      sql`min(${offset(listings.lat, lat)} + ${offset(listings.lng, lng)})`,
      listings.societyKey,
    )
    .limit(MOST_SOCIETIES);
}
