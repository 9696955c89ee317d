import { existsSync } from 'node:fs';
import path from 'node:path';
import { SetupError } from '../../server/plumbing/errors.js';

export function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
  if (!found) throw new SetupError('Install Chromium, or set CHROMIUM_PATH');
  return found;
}

export async function launchChromium() {
  // An installed package has dev/ but not the development dependencies.
  const { chromium } = await import('playwright-core');
  return chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu'] });
}

/** A browser context's options for a phone, signed in as the client if it has a token. */
export function phoneOf({ token }, origin) {
  const localStorage = token ? [{ name: 'chaabi.token', value: token }] : [];
  return {
    viewport: { width: 390, height: 844 },
    // It would answer for the app's files, out of sight of routes and counts of traffic.
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  };
}
