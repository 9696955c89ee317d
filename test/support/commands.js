import { execFile } from 'node:child_process';
import path from 'node:path';

export const CHAABI = path.join(import.meta.dirname, '../../server/cli.js');

/** Runs the `chaabi` command to its end. */
export const chaabi = (args, environment = {}) =>
  new Promise((resolve) => {
    const env = { ...process.env, DATABASE_URL: '', ...environment };
    execFile(process.execPath, [CHAABI, ...args], { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: (stdout + stderr).trim() }),
    );
  });
