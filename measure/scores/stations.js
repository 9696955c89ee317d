// Measures the bundled stations against the stops of a GTFS feed, which it matches by name alone.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { parse } from 'csv-parse/sync';
import { cityById } from '#domain/basics/cities.js';
import { distanceKm } from '#domain/basics/geo.js';
import { pinProblem } from '#domain/listings/input.js';
import { findLandmark, stationsOf } from '#domain/places/landmarks.js';

const USAGE = `Usage: node measure/scores/stations.js --city <id> --kind <kind> <stops.txt>

The kind is metro, rail, monorail or rrts. The file has the columns stop_name, stop_lat and stop_lon.
Exits with 1 when the target is missed.`;

const MEDIAN_METRES_LIMIT = 250;
const FAR_METRES = 500;

/** The feed's stations in the city, without their platforms and entrances. */
function readStops(path, cityId) {
  const rows = parse(readFileSync(path), { columns: true, bom: true, skip_empty_lines: true });
  return rows
    .filter((row) => !row.parent_station)
    .map((row) => ({ name: row.stop_name, lat: Number(row.stop_lat), lng: Number(row.stop_lon) }))
    .filter((stop) => !pinProblem(cityId, stop));
}

function compare(stops, cityId, kind) {
  const metresByStation = new Map();
  const unmatched = [];
  for (const stop of stops) {
    const station = [`${stop.name} ${kind}`, stop.name]
      .map((name) => findLandmark(cityId, name))
      .find((found) => found?.kind === kind);
    if (!station) unmatched.push(stop.name);
    else if (!metresByStation.has(station)) {
      metresByStation.set(station, Math.round(1000 * distanceKm(station, stop)));
    }
  }
  return { closestFirst: [...metresByStation].sort((a, b) => a[1] - b[1]), unmatched };
}

function report(path, cityId, kind) {
  const { closestFirst, unmatched } = compare(readStops(path, cityId), cityId, kind);
  if (closestFirst.length === 0) throw new Error(`${path} names no ${kind} station of ${cityId}.`);

  const metresAt = (share) => closestFirst[Math.ceil(share * (closestFirst.length - 1))][1];
  const listed = stationsOf(cityId).filter((station) => station.kind === kind);
  const met = metresAt(0.5) < MEDIAN_METRES_LIMIT;
  console.log(`Compared ${closestFirst.length} of ${listed.length} stations`);
  console.log(`Median ${metresAt(0.5)} m: target ${met ? 'met' : 'MISSED'}`);
  console.log(`90th percentile ${metresAt(0.9)} m`);
  for (const [{ name }, metres] of closestFirst) {
    if (metres > FAR_METRES) console.log(`  ${name}: ${metres} m`);
  }
  console.log(`Stops that name no station: ${unmatched.join(', ') || 'none'}`);
  return met;
}

try {
  const { values, positionals } = parseArgs({
    options: { city: { type: 'string' }, kind: { type: 'string' } },
    allowPositionals: true,
  });
  if (!cityById(values.city) || !values.kind || positionals.length !== 1) {
    throw new Error('Name a city, a kind and one file.');
  }
  if (!report(positionals[0], values.city, values.kind)) process.exitCode = 1;
} catch (error) {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 2;
}
