import { useState } from 'react';
import { distanceKm } from '#domain/basics/geo.js';
import { stationsOf } from '#domain/places/landmarks.js';
import { stationMarker } from '../common/map/placeMarkers';
import { withRoomForNames } from '../common/map/viewport/names';
import { ZOOM, boxOf } from '../common/map/viewport/views';

const MAX_STATIONS = 60;
// From further out, a line's stations run together.
const SHOWN_FROM = ZOOM.locality - 1;
const NAMED_FROM = ZOOM.locality + 1;

const isWithin = ([west, south, east, north], { lat, lng }) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

/**
 * Markers for every station in view but the search's own `places`, or none when there are too many.
 * A phone's map draws all its markers afresh when a station joins, so those just out of sight are
 * drawn ahead of need.
 */
export function useStationMarkers(cityId, places, view, size) {
  const [drawn, setDrawn] = useState([]);
  const zoom = Math.round(view.zoom);
  const box = boxOf(view, size);
  const inView = stationsOf(cityId).filter((station) => isWithin(box, station));
  if (zoom < SHOWN_FROM || inView.length > MAX_STATIONS) return [];

  if (!inView.every((station) => drawn.includes(station))) {
    const closestFirst = stationsOf(cityId)
      .map((station) => ({ station, km: distanceKm(station, view) }))
      .sort((a, b) => a.km - b.km)
      .map(({ station }) => station);
    setDrawn([...new Set([...inView, ...closestFirst])].slice(0, MAX_STATIONS));
  }
  const stations = drawn.filter((one) => !places.some((place) => distanceKm(place, one) === 0));
  const named = zoom >= NAMED_FROM ? withRoomForNames(stations, places, zoom) : [];
  return stations.map((station) => stationMarker(station, named.includes(station)));
}
