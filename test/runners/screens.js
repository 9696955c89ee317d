// Runs Jest's screen tests against the real server. Arguments go to Jest.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { APP_FOLDER } from '../../scripts/expo/run.js';
import { startServer } from '../support/server.js';

const stops = [];
const start = () => startServer({ timers: true, defer: (stop) => stops.push(stop) });
const server = await start();
// Where cards are typed is a setting of a whole server, so card-page.test.js has one to itself.
const cardPageServer = await start();
cardPageServer.services.gateway.collectsCard = true;

const jest = spawn(
  process.execPath,
  [createRequire(import.meta.url).resolve('jest/bin/jest'), ...process.argv.slice(2)],
  {
    cwd: APP_FOLDER,
    stdio: 'inherit',
    env: {
      ...process.env,
      TZ: 'America/Toronto',
      EXPO_PUBLIC_API_URL: server.url,
      CARD_PAGE_API_URL: cardPageServer.url,
      STAFF_TOKEN: (await server.staff()).token,
    },
  },
);
const [exitCode] = await once(jest, 'exit');
for (const stop of stops) await stop();
process.exitCode = exitCode ?? 1;
