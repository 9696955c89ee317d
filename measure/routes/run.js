// Times everything that the server does, on both databases, at a usual size and at ten times it.
// The requests are those of test/api/permissions/, so a new route is measured once it has its row.
import { parseArgs } from 'node:util';
import pg from 'pg';
import { startPostgres } from '../../dev/drivers/postgres.js';
import { runCommand } from '../../server/commands/run-command.js';
import { SetupError } from '../../server/plumbing/errors.js';
import { comparing } from './compare.js';
import { startSite } from './site.js';
import { STAGES } from './stages.js';

/** Both databases get the same statements, so only PostgreSQL counts them. */
const DATABASES = {
  async postgres(defer) {
    const { url, remove } = await startPostgres({
      shared_preload_libraries: 'pg_stat_statements',
      'pg_stat_statements.track_utility': 'off',
    });
    defer(remove);
    process.env.TEST_DATABASE_URL = url;
    const client = new pg.Client(url);
    await client.connect();
    defer(() => client.end());
    await client.query(
      "create extension pg_stat_statements; set pg_stat_statements.track = 'none'",
    );
    const total = 'select sum(calls)::int as calls from pg_stat_statements(false)';
    return { embedded: false, queriesSoFar: async () => (await client.query(total)).rows[0].calls };
  },
  embedded: () => ({ embedded: true, queriesSoFar: () => 0 }),
};

async function measure(name, { rounds, copies }) {
  const cleanUps = [];
  const defer = (cleanUp) => cleanUps.unshift(cleanUp);
  try {
    const { embedded, queriesSoFar } = await DATABASES[name](defer);
    const sites = [
      await startSite({ embedded, defer, copies }),
      await startSite({ embedded, defer, copies: copies * 10 }),
    ];
    console.log(`\n== ${name}, from ${sites[0].rowCount} to ${sites[1].rowCount} rows`);
    const compare = comparing(sites, queriesSoFar);
    for (const stage of STAGES) await stage({ sites, compare, rounds, defer });
  } finally {
    for (const cleanUp of cleanUps) await cleanUp();
  }
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      rounds: { type: 'string', default: '2' },
      copies: { type: 'string', default: '5' },
    },
  });
  const sizes = { rounds: Number(values.rounds), copies: Number(values.copies) };
  const names = positionals.length > 0 ? positionals : Object.keys(DATABASES);
  const isCount = (size) => Number.isInteger(size) && size > 0;
  if (!names.every((name) => name in DATABASES) || !Object.values(sizes).every(isCount)) {
    throw new SetupError(
      'Use: npm run bench:routes -- [postgres] [embedded] [--rounds 2] [--copies 5]',
    );
  }
  for (const name of names) await measure(name, sizes);
});
