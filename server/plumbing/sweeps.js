import pLimit from 'p-limit';

/**
 * Timed work. `run` handles every row that is due by the clock, and is safe to repeat and to run
 * on several servers at once.
 *
 * @typedef {object} Sweep
 * @property {string} name
 * @property {number} everyMs
 * @property {(services: import('./services.js').Services) => Promise<unknown>} run
 * @property {boolean} [last] Carries out what other sweeps queue, so `runAll` leaves it to the end.
 */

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
  let timers = [];

  function tick({ sweep, inTurn }) {
    if (inTurn.activeCount + inTurn.pendingCount > 0) return;
    inTurn(sweep.run, services).catch((err) =>
      services.log.error({ err, sweep: sweep.name }, 'sweep failed'),
    );
  }

  return {
    start() {
      lanes.forEach(tick);
      timers = lanes.map((lane) => setInterval(tick, lane.sweep.everyMs, lane));
    },
    /** Finishes all work that is due now. */
    async runAll() {
      for (const { sweep, inTurn } of dueByClock) await inTurn(sweep.run, services);
    },
    async stop() {
      timers.forEach(clearInterval);
      await Promise.all(lanes.map(({ inTurn }) => inTurn(() => {})));
    },
  };
}
