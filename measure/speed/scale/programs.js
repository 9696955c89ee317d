import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../../../dev/drivers/postgres.js';

const isHealthy = (url) =>
  fetch(`${url}/health`).then(
    ({ ok }) => ok,
    () => false,
  );

/**
 * Runs a server on loopback, in a folder of its own, until the benchmark ends. It logs to a file,
 * because reading a pipe would take the load generator's time.
 * @param {(port: number) => Record<string, string>} environmentFor All the settings that it gets.
 */
export async function startProgram({ defer }, [program, ...args], environmentFor) {
  const folder = mkdtempSync(path.join(tmpdir(), 'chaabi-bench-'));
  defer(() => rmSync(folder, { recursive: true }));
  const [port, logFile] = [await freePort(), path.join(folder, 'log')];
  const log = openSync(logFile, 'w');
  const child = spawn(program, args, {
    cwd: folder,
    env: { PATH: process.env.PATH, ...environmentFor(port) },
    stdio: ['ignore', log, log],
  });
  closeSync(log);
  const ended = once(child, 'close');
  defer(() => child.kill() && ended);

  const url = `http://127.0.0.1:${port}`;
  while (!(await isHealthy(url))) {
    if (await Promise.race([ended, sleep(100)])) throw new Error(readFileSync(logFile, 'utf8'));
  }
  return { url, pid: child.pid };
}
