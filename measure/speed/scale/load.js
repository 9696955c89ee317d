import { Pool } from 'undici';
import { cpuMsOf } from './usage.js';

export const CALLERS = 32;
export const WARM_UP = { requests: 3000, ms: 5000 };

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
    warmUp() {
      const until = performance.now() + WARM_UP.ms;
      return run((times) => times.length < WARM_UP.requests || performance.now() < until);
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
