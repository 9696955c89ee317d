// Runs benchmarks: every `*.bench.js` here, or those named, as in `npm run bench -- search`.
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { cpus, tmpdir } from 'node:os';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { createScratchDatabase, startPostgres } from '../../dev/drivers/postgres.js';
import { spawnServer } from '../../dev/drivers/server-process.js';
import { runCommand } from '../../server/commands/run-command.js';
import { NAMING } from '../../server/plumbing/db/migrate.js';
import { SetupError } from '../../server/plumbing/errors.js';

const SUFFIX = '.bench.js';

/**
 * What a benchmark's default export is given.
 *
 * @typedef {object} Bench
 * @property {Awaited<ReturnType<typeof startPostgres>>} postgres
 * @property {(cleanUp: () => unknown) => void} defer Runs when the benchmark ends, latest first.
 * @property {(environment?: object, command?: string[]) => Promise<object>} startServer A server
 *   process on an empty database, with `db` and `databaseUrl` for filling it.
 */

async function runBenchmark(name, postgres) {
  const cleanUps = [];
  const defer = (cleanUp) => cleanUps.unshift(cleanUp);

  async function startServer(environment, command) {
    const dataDir = mkdtempSync(path.join(tmpdir(), 'chaabi-bench-'));
    defer(() => rmSync(dataDir, { recursive: true }));
    const { url: databaseUrl, drop } = await createScratchDatabase(postgres.url);
    defer(drop);
    const server = await spawnServer(
      { DATA_DIR: dataDir, DATABASE_URL: databaseUrl, ...environment },
      command,
    );
    defer(server.stop);
    // Not `openDatabase`, which would apply this checkout's migrations to another's tables.
    const db = drizzle(databaseUrl, NAMING);
    defer(() => db.$client.end());
    return { ...server, db, databaseUrl, dataDir };
  }

  console.log(`\n== ${name}`);
  try {
    await (await import(`./${name}${SUFFIX}`)).default({ postgres, defer, startServer });
  } finally {
    for (const cleanUp of cleanUps) await cleanUp();
  }
}

await runCommand(async () => {
  const known = readdirSync(import.meta.dirname)
    .filter((file) => file.endsWith(SUFFIX))
    .map((file) => path.basename(file, SUFFIX));
  const asked = process.argv.slice(2);
  if (asked.some((name) => !known.includes(name))) {
    throw new SetupError(`Name any of: ${known.join(', ')}.`);
  }
  console.log(`${cpus().length} x ${cpus()[0].model}, Node ${process.version}`);
  const postgres = await startPostgres({ shared_buffers: '2GB', max_wal_size: '8GB' });
  try {
    for (const name of asked.length > 0 ? asked : known) await runBenchmark(name, postgres);
  } finally {
    postgres.remove();
  }
});
