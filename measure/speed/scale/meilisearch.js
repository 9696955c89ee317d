import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { CARD_FIELDS } from '#domain/listings/cards.js';
import { MAX_EXACT_TOTAL } from '#domain/search/filters.js';
import { createClient } from '../../../dev/drivers/client.js';
import { SetupError } from '../../../server/plumbing/errors.js';
import { buildOnce } from './kept-postgres.js';
import { startProgram } from './programs.js';
import { FACT_FIELDS, PRICE_BAR } from './rival-filters.js';
import { CARD_COLUMNS, slicesOf } from './source-rows.js';

// No search has words in it, so it indexes next to none and ranks only by the sort.
const INDEX_SETTINGS = {
  displayedAttributes: CARD_FIELDS,
  searchableAttributes: ['purpose'],
  filterableAttributes: [
    ...['cityId', 'purpose', 'familyKey', 'localityKey', 'societyKey'],
    ...['lat', 'lng', '_geo', 'priceBar'],
    ...FACT_FIELDS.map(({ field }) => field),
  ],
  sortableAttributes: ['listedAt', 'price', 'areaSqft', '_geo'],
  rankingRules: ['sort'],
  pagination: { maxTotalHits: MAX_EXACT_TOTAL + 1 },
};

// A day goes in as seconds, which it compares as a number.
const FACTS_BEYOND_CARD = FACT_FIELDS.filter(({ field }) => !CARD_FIELDS.includes(field)).map(
  ({ field, value, test }) =>
    `${test === 'onOrBefore' ? `coalesce(extract(epoch from ${value}), 0)::float8` : value} as "${field}"`,
);

const DOCUMENT = sql.raw(`${CARD_COLUMNS}, ${FACTS_BEYOND_CARD},
  locality_family_key as "familyKey", locality_key as "localityKey",
  society_key as "societyKey", ${PRICE_BAR} as "priceBar",
  json_build_object('lat', lat, 'lng', lng) as _geo,
  extract(epoch from listed_at)::float8 as "listedAt"`);

/** @throws {SetupError} When it is not installed. */
export function meilisearchVersion({ meilisearch }) {
  const { status, stdout } = spawnSync(meilisearch, ['--version'], { encoding: 'utf8' });
  if (status === 0) return stdout.trim().split(' ').at(-1);
  throw new SetupError(
    `This benchmark compares with Meilisearch, and "${meilisearch}" could not be run. Install it (conda-forge has it), then put it on the PATH or set MEILISEARCH to its full path.`,
  );
}

async function fillIndex(client, { db, count }) {
  const tasks = (query) => client.get(`/tasks?${query}`).then(({ results }) => results);
  await client.delete('/indexes/listings');
  // With the settings first, the documents are indexed only once.
  const queued = [
    await client.post('/indexes', { uid: 'listings', primaryKey: 'id' }),
    await client.patch('/indexes/listings/settings', INDEX_SETTINGS),
  ];
  for (const slice of slicesOf(count)) {
    const { rows } = await db.execute(sql`select ${DOCUMENT} from bench.listings where ${slice}`);
    queued.push(await client.post('/indexes/listings/documents', rows));
  }
  while ((await tasks('statuses=enqueued,processing')).length > 0) await sleep(1000);
  const [failed] = await tasks(`statuses=failed&uids=${queued.map(({ taskUid }) => taskUid)}`);
  if (failed) throw new Error(`Meilisearch could not index: ${failed.error.message}`);
}

/** Starts Meilisearch on loopback with analytics off, and with the source rows in its kept index. */
export async function startMeilisearch(bench, { meilisearch, folder }, source) {
  const engine = await startProgram(bench, [meilisearch, '--no-analytics'], (port) => ({
    MEILI_HTTP_ADDR: `127.0.0.1:${port}`,
    MEILI_DB_PATH: path.join(folder, `meilisearch-${source.count}`),
    MEILI_LOG_LEVEL: 'WARN',
    MEILI_MAX_INDEXING_MEMORY: '4Gb',
  }));
  const inputs = [source.madeAt, INDEX_SETTINGS];
  await buildOnce(source.db, "Meilisearch's index", { inputs }, () =>
    fillIndex(createClient(engine.url), source),
  );
  return engine;
}
