// Scores the calculator's range and the market view against real asking prices.
import { inArray, sql } from 'drizzle-orm';
import { readListingsCsv } from '../../dev/loader/csv.js';
import { MAX_ROWS_PER_LOAD, loadListings } from '../../dev/loader/listings.js';
import { reportTarget, runWithUsage } from '../../dev/tools/command-line.js';
import { createRandom } from '../../dev/tools/random.js';
import { appraise } from '../../server/features/estimates/estimates.js';
import { comparables } from '../../server/features/estimates/tables.js';
import { listings } from '../../server/features/listings/tables.js';
import { inBatches } from '../../server/plumbing/db/batches.js';
import { SetupError } from '../../server/plumbing/errors.js';
import { withScratchServices } from '../support/scratch.js';
import { percentile } from '../support/timing.js';

const USAGE = `Usage: node measure/scores/estimates.js [--postgres] [--seed <text>] <listings.csv>

Within each value of the file's "source" column, holds a seeded fifth of the listings back and
estimates them from the rest, as the server does. Exits with 1 when a target is missed.
--postgres uses a scratch PostgreSQL, which is several times quicker than the embedded database.`;

const HELD_BACK = 0.2;
const MAX_ERROR_RATIO = 0.88;
const BAND_HOLDS = { min: 0.77, max: 0.83 };

/** Loads the items, and gives the listings that it then keeps out of the comparables. */
async function loadAndHoldBack(services, items, random) {
  const { db } = services;
  await db.execute(sql`truncate ${comparables}`);
  const heldBack = [];
  for (const batch of inBatches(random.shuffle(items), MAX_ROWS_PER_LOAD)) {
    const loaded = (await loadListings(services, batch)).ids.filter(Boolean);
    const ids = loaded.slice(0, Math.round(loaded.length * HELD_BACK));
    await db.delete(comparables).where(inArray(comparables.listingId, ids));
    heldBack.push(...(await db.select().from(listings).where(inArray(listings.id, ids))));
  }
  await db.execute(sql`vacuum analyze ${comparables}`);
  return heldBack;
}

async function tryEach(services, heldBack) {
  const trials = [];
  for (const listing of heldBack) {
    const { low, high, market } = (await appraise(services, listing))[listing.purpose];
    trials.push({ price: listing.price, range: { low, mid: (low + high) / 2, high }, market });
  }
  return trials;
}

/** Both estimates are scored on the same listings: those that have a market view. */
function score(trials) {
  const answered = trials.filter(({ market }) => market);
  const scoreOf = (name) => ({
    error: percentile(
      answered.map((trial) => Math.abs(trial[name].mid / trial.price - 1)),
      0.5,
    ),
    holds:
      answered.filter(({ price, [name]: { low, high } }) => price >= low && price <= high).length /
      answered.length,
  });
  return { answered: answered.length, range: scoreOf('range'), market: scoreOf('market') };
}

const percent = (share) => `${(share * 100).toFixed(1)}%`;

function describe(label, trials) {
  const { answered, range, market } = score(trials);
  const figures = ({ error, holds }) => `median error ${percent(error)}, holds ${percent(holds)}`;
  const scores = answered > 0 ? `; range: ${figures(range)}; market view: ${figures(market)}` : '';
  return `${label}: ${answered} of ${trials.length} answered${scores}`;
}

async function scoreRows(services, rows, seed) {
  const sourceOf = ({ others }) => others.source ?? 'listings';
  const trials = [];
  for (const source of new Set(rows.map(sourceOf))) {
    const items = rows.filter((row) => sourceOf(row) === source).map(({ listing }) => listing);
    const heldBack = await loadAndHoldBack(services, items, createRandom(`${seed} ${source}`));
    trials.push(await tryEach(services, heldBack));
    console.log(describe(source, trials.at(-1)));
  }
  const { answered, range, market } = score(trials.flat());
  if (answered === 0) throw new SetupError('The file has too few valid listings to score.');
  const ratio = market.error / range.error;
  console.log(describe('All', trials.flat()));
  reportTarget(
    `Market view's error: ${ratio.toFixed(3)}x the range's; at most ${MAX_ERROR_RATIO}x`,
    ratio <= MAX_ERROR_RATIO,
  );
  reportTarget(
    `Its band holds ${percent(market.holds)}; ${percent(BAND_HOLDS.min)} to ${percent(BAND_HOLDS.max)}`,
    market.holds >= BAND_HOLDS.min && market.holds <= BAND_HOLDS.max,
  );
}

const options = { postgres: { type: 'boolean' }, seed: { type: 'string', default: 'chaabi' } };

await runWithUsage({ usage: USAGE, options, takesFile: true }, ({ postgres, seed }, file) => {
  const rows = readListingsCsv(file);
  console.log(`Scoring ${rows.length} listings, one source at a time`);
  return withScratchServices(
    (services) => scoreRows(services, rows, seed),
    postgres && { fsync: 'off' },
  );
});
