// Listings' ids are random, so equal ranges of ids hold about equal numbers of them. Each file is one
// range, which needs no count, no offset and no stored list.
import { and, asc, gt, lte } from 'drizzle-orm';
import escapeXml from 'escape-html';
import { CITY_IDS } from '#domain/basics/cities.js';
import { istDate } from '#domain/basics/time.js';
import { PURPOSES } from '#domain/listings/kinds.js';
import { cityPath, listingPath } from '#domain/open-web/paths.js';
import { ENOUGH_TO_INDEX, localityPath } from '#domain/open-web/places.js';
import { notFound } from '../../plumbing/errors.js';
import { forGuest } from '../listings/guests.js';
import { countMatches } from '../search/counts.js';
import { openListings } from '../search/tables.js';
import { stockOfLocalities } from './stock.js';

/** The protocol's limit is five times what a file is meant to hold, which chance cannot make up. */
const URLS_A_FILE = { meant: 10_000, most: 50_000 };
const BATCH = 1000;
// Ranges are told apart by the first eight hex digits of an id.
const PREFIXES = 16 ** 8;
const LISTINGS_FILE = /^listings-([1-9]\d{0,4})-of-([1-9]\d{0,4})\.xml$/;

const PROLOGUE = '<?xml version="1.0" encoding="UTF-8"?>\n';
const NAMESPACE = 'http://www.sitemaps.org/schemas/sitemap/0.9';

export const robotsText = ({ publicUrl }) =>
  [
    'User-agent: *',
    // The app and the API have the same listings, at endless addresses.
    ...['/app/listings/', '/app/search', '/app/compare', '/listings'].map(
      (path) => `Disallow: ${path}`,
    ),
    ...(publicUrl ? [`Sitemap: ${publicUrl}/sitemap.xml`] : []),
    '',
  ].join('\n');

/** A sitemap's addresses must be whole, so there is none without PUBLIC_URL. */
function locatorOf({ config: { publicUrl } }) {
  if (!publicUrl) throw notFound();
  return (path) => `<loc>${escapeXml(publicUrl + path)}</loc>`;
}

const listingsWhere = ({ db }, where) =>
  db
    .select({ id: openListings.id, listedAt: openListings.listedAt })
    .from(openListings)
    .where(where)
    .orderBy(asc(openListings.id))
    .limit(BATCH);

/** How far the first batch reaches tells the total. A power of two keeps the names steady. */
async function countOfFiles(services) {
  const first = await listingsWhere(services);
  if (first.length < BATCH) return 1;
  const share = (Number.parseInt(first.at(-1).id.slice(0, 8), 16) + 1) / PREFIXES;
  const files = 2 ** Math.ceil(Math.log2(BATCH / share / URLS_A_FILE.meant));
  return Math.min(Math.max(files, 1), URLS_A_FILE.most);
}

function indexOf(length, locate) {
  const names = Array.from({ length }, (_, before) => `listings-${before + 1}-of-${length}`);
  const entries = ['places', ...names].map(
    (name) => `<sitemap>${locate(`/sitemap-${name}.xml`)}</sitemap>\n`,
  );
  return `${PROLOGUE}<sitemapindex xmlns="${NAMESPACE}">\n${entries.join('')}</sitemapindex>\n`;
}

/** The id after which a range starts. No random id ends in these zeros. */
const edgeOf = (part, parts) =>
  `${Math.floor((PREFIXES * part) / parts)
    .toString(16)
    .padStart(8, '0')}${'0'.repeat(24)}`;

async function* listingEntries(services, part, parts) {
  const { id } = openListings;
  const isInRange = part < parts ? lte(id, edgeOf(part, parts)) : undefined;
  let after = edgeOf(part - 1, parts);
  for (let sent = 0; sent < URLS_A_FILE.most; sent += BATCH) {
    const rows = await listingsWhere(services, and(gt(id, after), isInRange));
    yield rows.map((row) => ({ path: listingPath(row.id), day: istDate(row.listedAt) }));
    if (rows.length < BATCH) return;
    after = rows.at(-1).id;
  }
}

async function* placeEntries(services) {
  yield [{ path: '/app/' }];
  for (const cityId of CITY_IDS) {
    let count = 0;
    for (const purpose of Object.keys(PURPOSES)) {
      count += await countMatches(forGuest(services), { cityId, purpose });
    }
    if (count < ENOUGH_TO_INDEX) continue;
    const paths = (await stockOfLocalities(services, cityId))
      .filter((stock) => stock.count >= ENOUGH_TO_INDEX)
      .map(({ name }) => localityPath(cityId, name));
    yield [cityPath(cityId), ...paths].map((path) => ({ path }));
  }
}

async function* urlSet(batches, locate) {
  const urlOf = ({ path, day }) =>
    `<url>${locate(path)}${day ? `<lastmod>${day}</lastmod>` : ''}</url>\n`;
  yield `${PROLOGUE}<urlset xmlns="${NAMESPACE}">\n`;
  for await (const entries of batches) yield entries.map(urlOf).join('');
  yield '</urlset>\n';
}

async function* allEntries(services) {
  yield* placeEntries(services);
  yield* listingEntries(services, 1, 1);
}

/**
 * Every address, while they fit in one file, and after that an index of files.
 * @returns {Promise<string | AsyncIterable<string>>}
 */
export async function sitemapRoot(services) {
  const locate = locatorOf(services);
  const files = await countOfFiles(services);
  return files === 1 ? urlSet(allEntries(services), locate) : indexOf(files, locate);
}

/**
 * One of the index's files, read a batch at a time as it is sent. A name from an earlier index works.
 * @returns {AsyncIterable<string>}
 */
export function sitemapFile(services, name) {
  const locate = locatorOf(services);
  if (name === 'places.xml') return urlSet(placeEntries(services), locate);
  const [, part, parts] = LISTINGS_FILE.exec(name)?.map(Number) ?? [];
  if (!part || part > parts) throw notFound();
  return urlSet(listingEntries(services, part, parts), locate);
}
