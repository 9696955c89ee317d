import { setTimeout as pause } from 'node:timers/promises';
import { DAY, SECOND } from '#domain/basics/time.js';
import { groupDigits } from '#domain/basics/words.js';
import { FRESHNESS } from '#domain/listings/freshness.js';
import { createRandom } from '../../../dev/tools/random.js';
import { randomSearch } from '../../support/listings.js';
import { percentile } from '../../support/timing.js';

const TARGET_MS = 500;
// Keeps one person within their rate limit.
const GAP_MS = 50;
// Long enough for the upkeep that follows each piece of work.
const AFTERMATH = 5 * SECOND;

/** Makes each request over and over until `work` is done, and gives the times of each. */
async function timesDuring(work, requests) {
  let isWorking = true;
  async function repeat(request) {
    const times = [];
    while (isWorking) {
      const start = performance.now();
      await request();
      times.push(performance.now() - start);
      await pause(GAP_MS);
    }
    return times;
  }
  const working = work()
    .then(() => pause(AFTERMATH))
    .finally(() => (isWorking = false));
  return (await Promise.all([working, ...requests.map(repeat)])).slice(1);
}

/** Times searches and /health on a server that has just started, through each kind of long work. */
export async function reportStalls(server, leaver) {
  const random = createRandom('embedded');
  let seeker = await server.signIn();
  async function search() {
    const { status } = await seeker.request('GET', `/listings?${randomSearch(random)}`);
    // The clock's moves outrun a session.
    if (status === 401) seeker = await server.signIn();
    else if (status !== 200) throw new Error(`A search gave ${status}`);
  }
  const requests = [search, () => server.nobody.get('/health')];
  const stages = {
    'Start: upkeep, and reworking stored listings': () => server.moveClockBy(SECOND),
    async 'Deleting a large account'() {
      await (await server.signIn({ phone: leaver.phoneE164 })).delete('/me');
      await server.moveClockBy(SECOND);
    },
    'Asking about every listing': () => server.moveClockBy(FRESHNESS.askAfterDays * DAY),
    'Closing every listing': () => server.moveClockBy(FRESHNESS.closeAfterDays * DAY),
    'Purging their notices and prices': () => server.moveClockBy(400 * DAY),
  };
  for (const [label, work] of Object.entries(stages)) {
    const start = performance.now();
    const [searches, checks] = await timesDuring(work, requests);
    const seconds = Math.round((performance.now() - start - AFTERMATH) / SECOND);
    const [median, p99, slowest] = [0.5, 0.99, 1].map((share) =>
      Math.round(percentile(searches, share)),
    );
    console.log(
      `${label}: ${seconds} s. Of ${groupDigits(searches.length)} searches: median ${median}, p99 ${p99},`,
      `slowest ${slowest} ms; under ${TARGET_MS}: ${slowest < TARGET_MS ? 'met' : 'MISSED'}.`,
      `Slowest /health: ${Math.round(percentile(checks, 1))} ms`,
    );
  }
  const { total } = await seeker.get('/listings?cityId=bangalore&purpose=rent');
  if (total > 0) throw new Error('Some listings were not closed');
}
