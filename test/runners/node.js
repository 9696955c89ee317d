// Runs the test files in the given folders. With --postgres, they run on a PostgreSQL started here.
// Node's runner is given file names, since its versions read folders and globs differently.
import { spawnSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startPostgres } from '../../dev/drivers/postgres.js';
import { runWithSecondTry } from './second-try.js';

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

const reportingTo = (report) =>
  [
    ['spec', 'stdout'],
    [new URL('failed-files.js', import.meta.url), report],
  ].flatMap(([name, to]) => [`--test-reporter=${name}`, `--test-reporter-destination=${to}`]);

async function run(report, failed) {
  const concurrency = failed ? 1 : flags.concurrency;
  const options = ['--test', ...reportingTo(report), `--test-concurrency=${concurrency}`];
  const { status } = spawnSync(process.execPath, [...options, ...(failed ?? files)], {
    stdio: 'inherit',
    env: {
      ...process.env,
      // Far from India, so that a rule which leans on the machine's zone fails.
      TZ: 'America/Toronto',
      SCREENSHOTS: flags.screenshots,
      ...(postgres && { TEST_DATABASE_URL: postgres.url }),
    },
  });
  return status ?? 1;
}

/** None if a failure is in a shared file, which does not tell which test file ran it. */
function failedIn(report) {
  const failed = [...new Set(readFileSync(report, 'utf8').split('\n').filter(Boolean))];
  return failed.every((file) => files.some((one) => path.resolve(one) === file)) ? failed : [];
}

process.exitCode = await runWithSecondTry(run, failedIn).finally(() => postgres?.remove());
