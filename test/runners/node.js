// Runs the test files in the given folders. With --postgres, they run on a PostgreSQL started here.
// Node's runner is given file names, since its versions read folders and globs differently.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startPostgres } from '../../dev/drivers/postgres.js';

const MOST_SECOND_TRIES = 2;

const { values: flags, positionals: targets } = parseArgs({
  allowPositionals: true,
  options: {
    postgres: { type: 'boolean' },
    'second-try': { type: 'boolean' },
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
const scratch = mkdtempSync(path.join(tmpdir(), 'chaabi-runner-'));
const failures = path.join(scratch, 'failures');

const REPORTERS = [
  ['spec', 'stdout'],
  [new URL('failed-files.js', import.meta.url), failures],
].flatMap(([name, to]) => [`--test-reporter=${name}`, `--test-reporter-destination=${to}`]);

function run(testFiles, concurrency) {
  const options = ['--test', ...REPORTERS, `--test-concurrency=${concurrency}`];
  const { status } = spawnSync(process.execPath, [...options, ...testFiles], {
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

/** On a crowded machine a browser can miss a test's deadline. More than a few failures are not that. */
function tryFailuresAlone() {
  const failed = [...new Set(readFileSync(failures, 'utf8').split('\n').filter(Boolean))];
  const areKnown = failed.every((file) => files.some((one) => path.resolve(one) === file));
  if (!areKnown || failed.length === 0 || failed.length > MOST_SECOND_TRIES) return 1;
  const status = run(failed, 1);
  if (status === 0) console.warn(`\nThese passed only at a second try:\n${failed.join('\n')}`);
  return status;
}

const status = run(files, flags.concurrency);
process.exitCode = status !== 0 && flags['second-try'] ? tryFailuresAlone() : status;
postgres?.remove();
rmSync(scratch, { recursive: true });
