// Runs Jest's screen tests against the real server. Arguments go to Jest.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { APP_FOLDER } from '../../scripts/expo/run.js';
import { startServer } from '../support/server.js';
import { runWithSecondTry } from './second-try.js';

const stops = [];
const start = () => startServer({ timers: true, defer: (stop) => stops.push(stop) });
const server = await start();
// Where cards are typed is a setting of a whole server, so card-page.test.js has one to itself.
const cardPageServer = await start();
cardPageServer.services.gateway.collectsCard = true;

const JEST = createRequire(import.meta.url).resolve('jest/bin/jest');
const env = {
  ...process.env,
  TZ: 'America/Toronto',
  EXPO_PUBLIC_API_URL: server.url,
  CARD_PAGE_API_URL: cardPageServer.url,
  STAFF_TOKEN: (await server.staff()).token,
};

async function run(report, failed) {
  const options = [...process.argv.slice(2), '--json', `--outputFile=${report}`];
  const only = failed ? ['--runTestsByPath', ...failed] : [];
  const jest = spawn(process.execPath, [JEST, ...options, ...only], {
    cwd: APP_FOLDER,
    stdio: 'inherit',
    env,
  });
  return (await once(jest, 'exit'))[0] ?? 1;
}

const failedIn = (report) =>
  JSON.parse(readFileSync(report, 'utf8'))
    .testResults.filter(({ status }) => status === 'failed')
    .map(({ name }) => name);

process.exitCode = await runWithSecondTry(run, failedIn);
for (const stop of stops) await stop();
