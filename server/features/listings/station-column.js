import { publicPin } from '#domain/listings/sight.js';
import { nearestStation } from '#domain/places/landmarks.js';
import { reworkSweep } from '../../plumbing/db/rework.js';
import { listings } from './tables.js';

/** Measured from the public pin, so that no search by it can narrow the exact one down. */
export function stationColumn({ cityId, lat, lng }) {
  const isPlaced = cityId && Number.isFinite(lat) && Number.isFinite(lng);
  const station = isPlaced && nearestStation(cityId, publicPin({ lat, lng }));
  return { stationMetres: station ? Math.ceil(station.distanceKm * 1000) : null };
}

export const stationsSweep = reworkSweep({
  name: 'renew distances to stations',
  rules: ['places/landmarks.js', 'places/landmarks/'],
  table: listings,
  reads: ['cityId', 'lat', 'lng', 'stationMetres'],
  columnsOf: stationColumn,
});
