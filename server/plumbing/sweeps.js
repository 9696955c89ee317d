import pLimit from 'p-limit';
import { inBackground } from './services.js';

/**
 * Timed work. `run` handles every row that is due by the clock, and is safe to repeat and to run
 * on several servers at once. No statement or transaction of it may grow with what is due: see
 * `workThrough` and `purgeRows`.
 *
 * @typedef {object} Sweep
 * @property {string} name
 * @property {number} everyMs
 * @property {(services: import('./services.js').Services) => Promise<unknown>} run
 * @property {boolean} [last] Carries out what other sweeps queue, so `runAll` leaves it to the end.
 * @property {Sweep['run']} [atClose] Stores what only this server's memory holds, as it closes.
 */

const STOPPING = new Error('The server is stopping');

const laneOf = (sweep) => ({ sweep, inTurn: pLimit(1) });

/**
 * @param {Sweep[]} sweeps
 * @param {Sweep[]} upkeep The database's own. No clock makes it due, so `runAll` leaves it out.
 */
export function scheduleSweeps(services, sweeps, upkeep) {
  const dueByClock = sweeps
    .toSorted((a, b) => Number(a.last ?? false) - Number(b.last ?? false))
    .map(laneOf);
  const lanes = [...dueByClock, ...upkeep.map(laneOf)];
  let stopper = new AbortController();
  let timers = [];

  const run = (sweep) => sweep.run({ ...inBackground(services), stopping: stopper.signal });

  function tick({ sweep, inTurn }) {
    if (inTurn.activeCount + inTurn.pendingCount > 0) return;
    inTurn(run, sweep).catch((err) => {
      if (err !== STOPPING) services.log.error({ err, sweep: sweep.name }, 'sweep failed');
    });
  }

  return {
    start() {
      lanes.forEach(tick);
      timers = lanes.map((lane) => setInterval(tick, lane.sweep.everyMs, lane));
    },
    /** Finishes all work that is due now. */
    async runAll() {
      for (const { sweep, inTurn } of dueByClock) await inTurn(run, sweep);
    },
    /** Waits only for the batches under way. The rest is still due at the next start. */
    async stop() {
      stopper.abort(STOPPING);
      timers.forEach(clearInterval);
      await Promise.all(lanes.map(({ inTurn }) => inTurn(() => {})));
      stopper = new AbortController();
    },
    /** Stops for good. Call it once no more requests can come. */
    async close() {
      await this.stop();
      for (const { name, atClose } of sweeps) {
        await atClose?.(services).catch((err) =>
          services.log.error({ err, sweep: name }, 'sweep failed'),
        );
      }
    },
  };
}
