// A search holds two places. When it has just one, that stands as both.
import { sql } from 'drizzle-orm';
import { EARTH_RADIUS_KM } from '#domain/basics/geo.js';
import { liveListings as live } from './tables.js';

const KM_PER_DEGREE = sql.raw(`${(EARTH_RADIUS_KM * Math.PI) / 180}::float8`);
const HALF_RADIAN_PER_DEGREE = sql.raw(`${Math.PI / 360}::float8`);

/**
 * Kilometres from a row to a point. Across a city the ground is as good as flat: at 50 km this is
 * within a metre of `distanceKm`, at a third of its cost.
 */
export const kmTo = (lat, lng) => sql`${KM_PER_DEGREE} * (point '0,0' <-> point(
  ${live.lat} - ${lat},
  (${live.lng} - ${lng}) * cos((${live.lat} + ${lat}) * ${HALF_RADIAN_PER_DEGREE})))`;

export const kmToFirst = (wanted) => kmTo(wanted.firstLat, wanted.firstLng);
export const kmToSecond = (wanted) => kmTo(wanted.secondLat, wanted.secondLng);
