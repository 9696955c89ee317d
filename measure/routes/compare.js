import { percentile } from '../support/timing.js';

const SHOWN = 4;

export const median = (values) => percentile(values, 0.5);

export async function timeOf(work) {
  const start = performance.now();
  await work();
  return performance.now() - start;
}

/**
 * Gives a function that measures one job on the usual and the tenfold site, turn by turn. Its
 * `prepare(site)` is not timed, and gives the work that is. With so few rounds, the best counts.
 * @param {() => Promise<number>} queriesSoFar
 */
export const comparing = (sites, queriesSoFar) => async (name, rounds, prepare) => {
  const runs = sites.map((site) => ({ site, times: [], counts: [] }));
  for (let round = 0; round < rounds; round += 1) {
    // Whichever goes second finds the code warm, so they swap.
    for (const { site, times, counts } of round % 2 ? runs.toReversed() : runs) {
      const work = await prepare(site);
      const before = await queriesSoFar();
      times.push(await timeOf(work));
      counts.push((await queriesSoFar()) - before);
    }
  }
  const [usual, tenfold] = runs.map(({ times, counts }) => ({
    time: Math.min(...times),
    queries: Math.min(...counts),
  }));
  return { name, usual, tenfold, ratio: tenfold.time / usual.time };
};

function describe({ name, usual, tenfold, ratio }) {
  const times = `${usual.time.toFixed(1)} to ${tenfold.time.toFixed(1)} ms (${ratio.toFixed(2)}x)`;
  const queries = tenfold.queries ? `, ${usual.queries} to ${tenfold.queries} queries` : '';
  return `${name}: ${times}${queries}`;
}

export const reportOne = (result) => console.log(describe(result));

/** Prints the median ratio of some results, and those that stand out. */
export function reportMany(title, results) {
  const ratio = median(results.map((result) => result.ratio));
  console.log(`${results.length} ${title}: median ${ratio.toFixed(2)}x`);
  const rankings = {
    'Worst ratios': (result) => result.ratio,
    Slowest: ({ tenfold }) => tenfold.time,
    'Most queries': ({ tenfold }) => tenfold.queries,
    'Queries that grew': ({ usual, tenfold }) => tenfold.queries - usual.queries,
  };
  for (const [heading, score] of Object.entries(rankings)) {
    const top = results.filter((result) => score(result) > 0).sort((a, b) => score(b) - score(a));
    if (top.length > 0) console.log(`  ${heading}`);
    for (const result of top.slice(0, SHOWN)) console.log(`    ${describe(result)}`);
  }
}
