import { percentile } from '../../support/timing.js';
import { megabytesOf, sum } from './usage.js';

/**
 * @typedef {object} Turn
 * @property {number[]} times Each request's milliseconds.
 * @property {number} elapsedMs
 * @property {number[]} cpuMs For each of the contender's processes.
 */

/** @param {Turn[]} turns */
export function summarise({ processes }, turns) {
  const times = turns.flatMap((turn) => turn.times);
  const costs = processes.map(({ name, pid }, index) => ({
    name,
    cpuMs: sum(turns.map(({ cpuMs }) => cpuMs[index])) / times.length,
    megabytes: megabytesOf(pid),
  }));
  return {
    perSecond: (times.length * 1000) / sum(turns.map(({ elapsedMs }) => elapsedMs)),
    p50: percentile(times, 0.5),
    p99: percentile(times, 0.99),
    cpuMs: sum(costs.map(({ cpuMs }) => cpuMs)),
    costs,
  };
}

/** @param {Record<string, ReturnType<summarise>>} results */
export function printResults(results) {
  const ms = (value) => `${value.toFixed(2)} ms`;
  console.log();
  for (const [name, { perSecond, p50, p99, cpuMs, costs }] of Object.entries(results)) {
    console.log(
      `${name}: ${Math.round(perSecond)} requests/s, p50 ${ms(p50)}, p99 ${ms(p99)}, CPU ${ms(cpuMs)} a request`,
    );
    for (const cost of costs) {
      console.log(`    ${cost.name}: CPU ${ms(cost.cpuMs)}, ${Math.round(cost.megabytes)} MB`);
    }
  }
  console.log();
}
