import { and, between, count, desc, eq, getTableName, isNotNull, isNull, sql } from 'drizzle-orm';
import { neighboursOf } from '#domain/basics/cities.js';
import { publicDegrees } from '#domain/listings/sight.js';
import { societyKey, societyKeyStart } from '#domain/listings/societies.js';
import { withoutDoors } from '#domain/localities/doors.js';
import { reworkSweep } from '../../plumbing/db/rework.js';
import { listings } from './tables.js';

// About two kilometres. The last half step puts the edge between two public pins, so that moving
// the place about tells nothing of an exact one.
const REACH_DEGREES = 0.0205;
const MOST_SOCIETIES = 200;
const MOST_BY_NAME = 20;
// A builder's name begins thousands of listings, and each word typed must cost the same.
const MOST_READ = 1000;

export const societyColumns = ({ society }) => ({ societyKey: societyKey(society) });

/** Renews the `societyKey` of a table that has a `society`, after the rules have changed. */
export const societyKeysSweepOf = (table) =>
  reworkSweep({
    name: `renew society keys of ${getTableName(table)}`,
    rules: [
      'listings/societies.js',
      'localities/doors.js',
      'localities/words.js',
      'localities/romanise.js',
      'localities/translations.js',
    ],
    table,
    reads: ['society', 'societyKey'],
    columnsOf: societyColumns,
  });

const commonestSpelling = (column) =>
  sql`mode() within group (order by ${column})`.mapWith(withoutDoors);

/** The societies of live listings around a place, nearest first, each in its commonest spelling. */
export function listSocietiesNear({ db }, { cityId, ...place }) {
  const [lat, lng] = [place.lat, place.lng].map(publicDegrees);
  const isNear = (column, centre) =>
    between(column, centre - REACH_DEGREES, centre + REACH_DEGREES);
  const offset = (column, centre) => sql`(public_degrees(${column}) - ${centre}) ^ 2`;
  return db
    .select({ name: commonestSpelling(listings.society) })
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

function societiesStarting({ db, isForGuest }, cityId, start) {
  const read = db
    .select({ key: listings.societyKey, name: listings.society })
    .from(listings)
    .where(
      and(
        sql`${listings.status} = 'live'`,
        eq(listings.cityId, cityId),
        isNull(listings.deletedAt),
        isForGuest ? sql`${listings.isPublic}` : undefined,
        // No key holds a z, in any collation the last Latin letter.
        between(listings.societyKey, start, `${start}z`),
      ),
    )
    .orderBy(listings.societyKey)
    .limit(MOST_READ)
    .as('read');
  return db
    .select({ name: commonestSpelling(read.name) })
    .from(read)
    .groupBy(read.key)
    .orderBy(desc(count()), read.key)
    .limit(MOST_BY_NAME);
}

/**
 * The societies of live listings whose names may begin with what was typed: the city's own, those
 * with most listings first, and then its neighbours'.
 */
export async function listSocietiesNamed(services, { cityId, name }) {
  const start = societyKeyStart(name);
  if (!start) return [];
  const found = [];
  for (const city of [cityId, ...neighboursOf(cityId)]) {
    const societies = await societiesStarting(services, city, start);
    found.push(...societies.map(({ name }) => ({ name, cityId: city })));
  }
  return found;
}
