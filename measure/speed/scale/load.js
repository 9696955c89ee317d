import { Pool } from 'undici';
import { summarise } from './report.js';
import { cpuMsOf } from './usage.js';

export const CALLERS = 32;
const WARM_UP_SECONDS = 20;

/** Gives a way to send a request and get its body's bytes. Anything but a 200 throws. */
export function connectTo(url) {
  const pool = new Pool(url);
  // Without a stream for each answer, the load generator leaves the cores to the contenders.
  return (request) =>
    new Promise((resolve, reject) => {
      const chunks = [];
      let status;
      pool.dispatch(request, {
        onConnect() {},
        onError: reject,
        onHeaders: (code) => (status = code),
        onData: (chunk) => chunks.push(chunk),
        onComplete() {
          const body = chunks.length === 1 ? chunks[0] : Buffer.concat(chunks);
          if (status === 200) resolve(body);
          else reject(new Error(`${request.method} ${request.path} gave ${status}: ${body}`));
        },
      });
    });
}

/**
 * Keeps a contender busy with the workload's visits, each turn going on from the last.
 * @param {import('./contenders.js').Contender} contender
 */
export function createLoad(contender, visits) {
  let visitsBegun = 0;

  async function run(goesOn) {
    const times = [];
    async function call() {
      while (goesOn(times)) {
        const visit = visits[visitsBegun++ % visits.length];
        let page;
        for (let seen = 0; seen < visit.pages && page !== null && goesOn(times); seen += 1) {
          const start = performance.now();
          page = contender.pageAfter(await contender.ask(visit, page), page);
          times.push(performance.now() - start);
        }
      }
    }
    await Promise.all(Array.from({ length: CALLERS }, call));
    return times;
  }

  return {
    warmUp(seconds = WARM_UP_SECONDS) {
      const until = performance.now() + seconds * 1000;
      return run(() => performance.now() < until);
    },

    /** @returns {Promise<import('./report.js').Turn>} */
    async turn(seconds) {
      const cpuNow = () => contender.processes.map(({ pid }) => cpuMsOf(pid));
      const [cpuBefore, start] = [cpuNow(), performance.now()];
      const times = await run(() => performance.now() - start < seconds * 1000);
      const elapsedMs = performance.now() - start;
      return { times, elapsedMs, cpuMs: cpuNow().map((ms, index) => ms - cpuBefore[index]) };
    },
  };
}

const TURN_SECONDS = 2;

/**
 * Gives the contenders turns in rotation, until each has had `seconds`.
 * @param {Record<string, import('./contenders.js').Contender>} contenders
 * @returns {Promise<Record<string, ReturnType<typeof summarise>>>}
 */
export async function race(contenders, visits, { seconds, warmUpSeconds }) {
  const runs = Object.entries(contenders).map(([name, contender]) => ({
    name,
    load: createLoad(contender, visits),
    turns: [],
  }));
  // The slowest goes first, so that no other cools down while it warms up.
  for (const { load } of runs.toReversed()) await load.warmUp(warmUpSeconds);
  for (let spent = 0; spent < seconds; spent += TURN_SECONDS) {
    for (const { load, turns } of runs) turns.push(await load.turn(TURN_SECONDS));
  }
  return Object.fromEntries(
    runs.map(({ name, turns }) => [name, summarise(contenders[name], turns)]),
  );
}
