import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { SetupError } from '../../server/plumbing/errors.js';

export const APP_FOLDER = path.join(import.meta.dirname, '../../app');

/** Runs Expo's command line in the app's folder, showing its progress. */
export async function runExpo(args, environment = {}) {
  const cli = createRequire(path.join(APP_FOLDER, 'package.json')).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, ...args], {
    cwd: APP_FOLDER,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...environment },
  });
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new SetupError(`expo ${args[0]} stopped; its reason is above.`);
}
