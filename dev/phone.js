import { createRequire } from 'node:module';
import { runExpo } from '../scripts/expo/run.js';
import { runCommand } from '../server/commands/run-command.js';
import { readConfig } from '../server/plumbing/config.js';
import { SetupError } from '../server/plumbing/errors.js';
import { howToGetExpoGo } from './expo-go.js';
import { LOCAL_DEFAULTS } from './local-server/build.js';
import { runLocally } from './local-server/run.js';

// The package exports nothing to `import`.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

/** The address in Expo's own code. The first interface listed may be Docker's or a VPN's. */
async function addressOnLocalNetwork(port) {
  const found = await lanNetwork().catch(() => null);
  if (!found || found.internal) {
    throw new SetupError('Connect this computer to the network that the phone is on.');
  }
  return `http://${found.address}:${port}`;
}

await runCommand(async () => {
  const config = readConfig(process.env, { ...LOCAL_DEFAULTS, HOST: '0.0.0.0' });
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || (await addressOnLocalNetwork(config.port));
  await runLocally({ ...config, publicUrl: config.publicUrl ?? apiUrl }, { withSamples: true });
  console.log(howToGetExpoGo());
  console.log(`The phone will use ${apiUrl}. Scan Expo's code with it.\n`);
  await runExpo(['start', '--port', '8081'], { EXPO_PUBLIC_API_URL: apiUrl });
  process.kill(process.pid, 'SIGTERM');
});
