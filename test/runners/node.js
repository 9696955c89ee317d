// Runs the test files in the given folders. With --postgres, they run on a PostgreSQL started here.
// Node's runner is given file names, since its versions read folders and globs differently.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startPostgres } from '../../dev/drivers/postgres.js';

const { values: flags, positionals: targets } = parseArgs({
  allowPositionals: true,
  options: {
    postgres: { type: 'boolean' },
    screenshots: { type: 'string', default: '' },
    concurrency: { type: 'string', default: String(availableParallelism()) },
  },
});

const testsIn = (folder) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(folder, name));
const files = targets.flatMap((target) => (target.endsWith('.js') ? target : testsIn(target)));

const postgres = flags.postgres
  ? await startPostgres({ max_connections: 300, fsync: 'off' })
  : undefined;
const { status } = spawnSync(
  process.execPath,
  ['--test', '--test-reporter=spec', `--test-concurrency=${flags.concurrency}`, ...files],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      // Far from India, so that a rule which leans on the machine's zone fails.
      TZ: 'America/Toronto',
      SCREENSHOTS: flags.screenshots,
      ...(postgres && { TEST_DATABASE_URL: postgres.url }),
    },
  },
);
postgres?.remove();
process.exitCode = status ?? 1;
