import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { driveLocalServer } from './client.js';

const LOCAL_SERVER = [path.join(import.meta.dirname, '../start.js'), '--api-only', '--empty'];

/**
 * Runs a server as a process of its own, on a free port unless `environment` names one.
 * @param {Record<string, string>} environment Settings, `DATA_DIR` among them.
 * @param {string[]} [command] A script that prints its address once it listens, and its arguments.
 */
export async function spawnServer(environment, command = LOCAL_SERVER) {
  const child = spawn(process.execPath, command, {
    env: { ...process.env, PORT: '0', HOST: '', DATABASE_URL: '', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    let address;
    function collect(chunk) {
      output += chunk;
      address ??= /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(output)?.[0];
      if (address) resolve(address);
    }
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    exited.then(() => reject(new Error(output.trim())));
  });
  return {
    ...driveLocalServer(url),
    pid: child.pid,
    output: () => output,
    /** Signals the process, and gives its exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
