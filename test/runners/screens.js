// Runs Jest's screen tests against one real server. Arguments go to Jest.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { APP_FOLDER } from '../../scripts/expo/run.js';
import { startServer } from '../support/server.js';

let stopServer;
const server = await startServer({ defer: (stop) => (stopServer = stop) });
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
      STAFF_TOKEN: (await server.staff()).token,
    },
  },
);
const [exitCode] = await once(jest, 'exit');
await stopServer();
process.exitCode = exitCode ?? 1;
