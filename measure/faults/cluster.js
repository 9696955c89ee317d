import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createClient } from '../../dev/drivers/client.js';
import { spawnServer } from '../../dev/drivers/server-process.js';
import { createRandom } from '../../dev/tools/random.js';

export const FAULTY_SERVER = [
  path.join(import.meta.dirname, '../../dev/fault-servers/faulty-server.js'),
];
export const REPLACEABLE_SERVER = [
  path.join(import.meta.dirname, '../../dev/fault-servers/replaceable-server.js'),
];

const MOST_TRIES = 100;

/** Repeats a request until a server gives a definite answer, as someone pressing Retry would. */
export const insistOn =
  (reach) =>
  async ({ token }, ...request) => {
    for (let tries = 0; tries < MOST_TRIES; tries += 1) {
      const client = createClient((await reach()).url, token);
      const [{ value: response }] = await Promise.allSettled([client.request(...request)]);
      if (response?.status === 500) throw new Error(`${request[0]} ${request[1]} gave a 500`);
      if (response && ![429, 503].includes(response.status)) return response;
      await sleep(response ? 1000 : 50);
    }
    throw new Error(`${request[0]} ${request[1]} was never answered`);
  };

/** Servers on one database and data folder, which can be killed and are always replaced. */
export async function startCluster(command, environment, { servers: size, seed }) {
  const random = createRandom(`cluster ${seed}`);
  const start = () => spawnServer({ ...environment, FAULT_SEED: String(random.next()) }, command);
  // Promises, so that a request waits for a restart and never goes to a port that was given up.
  const servers = [];
  while (servers.length < size) servers.push(Promise.resolve(await start()));

  return {
    insist: insistOn(() => random.pick(servers)),
    any: () => servers[0],
    killOne() {
      const index = random.int(0, size - 1);
      servers[index] = servers[index].then((server) => server.stop('SIGKILL')).then(start);
      return servers[index];
    },
    stop: () =>
      Promise.allSettled(servers.splice(0).map(async (server) => (await server).stop('SIGKILL'))),
  };
}
