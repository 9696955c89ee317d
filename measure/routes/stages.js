import { DAY, later } from '#domain/basics/time.js';
import { spawnServer } from '../../dev/drivers/server-process.js';
import { buildLocalServer } from '../../dev/local-server/build.js';
import { startThread } from '../../test/support/enquiries.js';
import { listen } from '../../test/support/live.js';
import { reportMany, reportOne } from './compare.js';
import { isRead, readyCall, rows, sweepsOf } from './site.js';
import { reportStalls } from './stalls.js';

// Work that can be repeated as it is costs little, so it gets this many turns a round.
const REPEATS = 3;

function oncePerSite(prepare) {
  const prepared = new Map();
  return (site) => prepared.get(site) ?? prepared.set(site, prepare(site)).get(site);
}

async function routes({ compare, rounds }) {
  const results = [];
  for (const row of rows) {
    const prepare = (site) => readyCall(site, row);
    const plan = isRead(row) ? [rounds * REPEATS, oncePerSite(prepare)] : [rounds, prepare];
    results.push(await compare(row.route, ...plan));
  }
  reportMany('routes, with uploads and PDFs', results);
}

async function liveDelivery({ compare, rounds, defer }) {
  async function prepare(site) {
    const { owner, seeker, path } = await startThread(site);
    const { socket, heard } = await listen(site, owner);
    defer(() => socket.terminate());
    let sent = 0;
    return () =>
      Promise.all([
        heard('message', (sent += 1)),
        seeker.post(`${path}/messages`, { text: 'Hello' }),
      ]);
  }
  reportOne(await compare('A message sent and heard live', rounds * REPEATS, oncePerSite(prepare)));
}

/** Moves on from the servers in this process to real ones, on the same data. */
async function startUpAndStalls({ compare, rounds, defer }) {
  let server;
  async function prepare(site) {
    const { dataDir, databaseUrl = '' } = site.services.config;
    await server?.stop();
    await site.close();
    return async () => {
      server = await spawnServer({ DATA_DIR: dataDir, DATABASE_URL: databaseUrl });
      defer(server.stop);
    };
  }
  reportOne(await compare('Start-up', 1, prepare));
  await reportStalls(server, rounds);
  await server.stop();
}

async function sweeps({ sites, compare, rounds, defer }) {
  const reopened = new Map();
  for (const site of sites) {
    const app = await buildLocalServer(site.services.config, { clock: site.services.clock });
    defer(() => app.close());
    reopened.set(site, app.services);
  }

  async function measure(title, turns, choose) {
    const results = [];
    for (const [index, { name }] of choose(reopened.get(sites[0])).entries()) {
      const prepare = (site) => () => choose(reopened.get(site))[index].run(reopened.get(site));
      results.push(await compare(name, turns, prepare));
    }
    reportMany(title, results);
  }

  await measure('sweeps with nothing due', rounds * REPEATS, sweepsOf);
  for (const { clock } of reopened.values()) clock.moveTo(later(clock.now(), 400 * DAY));
  await measure('sweeps after 400 days, with ten times the work', 1, (services) => [
    ...sweepsOf(services),
    ...services.database.sweeps,
  ]);
}

/** In order: the last two close the sites' servers and use up their data. */
export const STAGES = [routes, liveDelivery, startUpAndStalls, sweeps];
