import { createRequire } from 'node:module';
import { readConfig } from '../server/plumbing/config.js';
import { SetupError } from '../server/plumbing/errors.js';
import { LOCAL_DEFAULTS } from './local-server/build.js';

// The package exports nothing to `import`.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

const DEFAULTS = { ...LOCAL_DEFAULTS, HOST: '0.0.0.0' };

/** The address in Expo's own code. The first interface listed may be Docker's or a VPN's. */
async function addressOnLocalNetwork(port) {
  const found = await lanNetwork().catch(() => null);
  if (!found || found.internal) {
    throw new SetupError('Connect this computer to the network that the phone is on.');
  }
  return `http://${found.address}:${port}`;
}

/** The local server's settings, and the address at which a phone reaches it and its texts' links. */
export async function phoneSettings(environment) {
  const { port } = readConfig(environment, DEFAULTS);
  const apiUrl = environment.EXPO_PUBLIC_API_URL || (await addressOnLocalNetwork(port));
  return { apiUrl, config: readConfig(environment, { ...DEFAULTS, PUBLIC_URL: apiUrl }) };
}
