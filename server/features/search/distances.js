import { sql } from 'drizzle-orm';
import { EARTH_RADIUS_KM } from '#domain/basics/geo.js';
import { liveListings as live } from './tables.js';

/** @typedef {import('drizzle-orm').SQLWrapper} Sql */

const KM_PER_DEGREE = sql.raw(`${(EARTH_RADIUS_KM * Math.PI) / 180}::float8`);
const HALF_RADIAN_PER_DEGREE = sql.raw(`${Math.PI / 360}::float8`);

/**
 * Across a city the ground is as good as flat: at 50 km this is within a metre of `distanceKm`,
 * with far less to work out.
 * @param {{ lat: Sql, lng: Sql }} from
 * @param {{ lat: Sql, lng: Sql }} to
 */
export const kmBetween = (from, to) => sql`${KM_PER_DEGREE} * (point '0,0' <-> point(
  ${from.lat} - ${to.lat},
  (${from.lng} - ${to.lng}) * cos((${from.lat} + ${to.lat}) * ${HALF_RADIAN_PER_DEGREE})))`;

export const kmTo = (lat, lng) => kmBetween(live, { lat, lng });

// A search holds two places. When it has just one, that stands as both.
export const kmToFirst = (wanted) => kmTo(wanted.firstLat, wanted.firstLng);
export const kmToSecond = (wanted) => kmTo(wanted.secondLat, wanted.secondLng);
