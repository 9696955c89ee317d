// Measures the bundled locality list against CSV files, telling them apart by their columns.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { parse } from 'csv-parse/sync';
import { distanceKm } from '#domain/basics/geo.js';
import { findLocality, localityCovers } from '#domain/localities.js';

const USAGE = `Usage: node measure/scores/localities.js <file.csv>...

Each file has one of these sets of columns:
  city,locality[,lat,lng]   listings, with their pins where known
  city,typed,meant          spellings and the place meant
  city,typed,meant,language the same in Indian scripts, scored for each language
  city,a,b                  look-alike names of different places

Exits with 1 when a target is missed.`;

const LEAST_RECOGNISED_PERCENT = 70;
const LEAST_SPELLINGS_FOUND_PERCENT = 90;
const LEAST_FOUND_IN_A_LANGUAGE_PERCENT = 85;
const MEDIAN_KM_LIMIT = 2;

/** @typedef {{ summary: string, met: boolean, details: string[] }} Score */

const percent = (some, all) => (100 * some.length) / all.length;
const share = (some, all) => `${percent(some, all).toFixed(1)}% (${some.length} of ${all.length})`;

function perCity(rows, describe) {
  const cities = [...new Set(rows.map((row) => row.city))].sort();
  return cities.map((city) => `${city}: ${describe(rows.filter((row) => row.city === city))}`);
}

function medianKm(listings) {
  const sorted = listings
    .map(({ centre, lat, lng }) => distanceKm(centre, { lat: Number(lat), lng: Number(lng) }))
    .sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** @returns {Score[]} */
function scoreListings(rows) {
  const listings = rows.map((row) => ({ ...row, centre: findLocality(row.city, row.locality) }));
  const recognisedOf = (some) => some.filter(({ centre }) => centre);
  const recognised = recognisedOf(listings);
  const recognisedShare = (some) => share(recognisedOf(some), some);
  const addresses = listings.filter(({ locality }) => locality.includes(','));
  const coverage = {
    summary: `Listings recognised: ${share(recognised, listings)}`,
    met: percent(recognised, listings) >= LEAST_RECOGNISED_PERCENT,
    details: [
      ...perCity(listings, recognisedShare),
      ...(addresses.length > 0 ? [`with a comma: ${recognisedShare(addresses)}`] : []),
    ],
  };

  const pinned = recognised.filter(({ lat, lng }) => lat && lng);
  if (pinned.length === 0) return [coverage];
  const describe = (some) => `${medianKm(some).toFixed(2)} km (${some.length} pins)`;
  const accuracy = {
    summary: `Median from centre to pin: ${describe(pinned)}`,
    met: medianKm(pinned) < MEDIAN_KM_LIMIT,
    details: perCity(pinned, describe),
  };
  return [coverage, accuracy];
}

function isFound({ city, typed, meant }) {
  const place = findLocality(city, typed);
  return place !== undefined && place.name === findLocality(city, meant)?.name;
}

function describeMiss({ city, typed, meant }) {
  const other = findLocality(city, typed);
  return `${city}: "${typed}" misses ${meant}${other ? ` and finds ${other.name}` : ''}`;
}

/** @returns {Score[]} */
function scoreSpellings(rows, title = 'Spellings', leastPercent = LEAST_SPELLINGS_FOUND_PERCENT) {
  const found = rows.filter(isFound);
  const missed = rows.filter((row) => !isFound(row));
  const wrong = missed.filter(({ city, typed }) => findLocality(city, typed));
  return [
    {
      summary: `${title} that find the place meant: ${share(found, rows)}, another: ${wrong.length}`,
      met: percent(found, rows) >= leastPercent,
      details: missed.map(describeMiss),
    },
  ];
}

/** @returns {Score[]} */
function scoreLanguages(rows) {
  return [...new Set(rows.map(({ language }) => language))].sort().flatMap((language) =>
    scoreSpellings(
      rows.filter((row) => row.language === language),
      `${language} spellings`,
      LEAST_FOUND_IN_A_LANGUAGE_PERCENT,
    ),
  );
}

/** @returns {Score[]} */
function scoreDistinctPairs(rows) {
  const merged = rows.filter(
    ({ city, a, b }) => localityCovers(city, a, b) || localityCovers(city, b, a),
  );
  return [
    {
      summary: `Distinct pairs merged: ${merged.length} of ${rows.length}`,
      met: merged.length === 0,
      details: merged.map(({ city, a, b }) => `${city}: ${a} and ${b}`),
    },
  ];
}

const SCORERS = [
  { columns: ['city', 'locality'], score: scoreListings },
  { columns: ['city', 'typed', 'meant', 'language'], score: scoreLanguages },
  { columns: ['city', 'typed', 'meant'], score: scoreSpellings },
  { columns: ['city', 'a', 'b'], score: scoreDistinctPairs },
];

function scoreFile(path) {
  const rows = parse(readFileSync(path), { columns: true, bom: true, skip_empty_lines: true });
  if (rows.length === 0) throw new Error(`${path} has no rows.`);
  const scorer = SCORERS.find(({ columns }) => columns.every((column) => column in rows[0]));
  if (!scorer) throw new Error(`${path} has none of the known sets of columns.`);
  return scorer.score(rows);
}

try {
  const { positionals: paths } = parseArgs({ allowPositionals: true });
  if (paths.length === 0) throw new Error('Name at least one file.');
  for (const { summary, met, details } of paths.flatMap(scoreFile)) {
    console.log(`${summary}: target ${met ? 'met' : 'MISSED'}`);
    for (const detail of details) console.log(`  ${detail}`);
    if (!met) process.exitCode = 1;
  }
} catch (error) {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 2;
}
