export const percentile = (values, share) =>
  values.toSorted((a, b) => a - b)[Math.min(values.length - 1, Math.floor(values.length * share))];

/**
 * Times contenders turn by turn, so that a noisy moment weighs on all of them alike.
 * @param {Record<string, (round: number) => Promise<unknown>>} contenders
 * @returns {Promise<Record<string, number>>} Each one's median, in milliseconds.
 */
export async function medianTimes(contenders, { rounds = 300, warmUp = 100 } = {}) {
  const runs = Object.entries(contenders).map(([name, run]) => ({ name, run, times: [] }));
  for (let round = 0; round < warmUp + rounds; round += 1) {
    for (const { run, times } of runs) {
      const start = performance.now();
      await run(round);
      if (round >= warmUp) times.push(performance.now() - start);
    }
  }
  return Object.fromEntries(runs.map(({ name, times }) => [name, percentile(times, 0.5)]));
}

/** Prints how one figure compares with another from the same run, beside its target. */
export function reportRatio(label, measured, baseline, { atMost, atLeast, unit = 'ms' }) {
  const ratio = measured / baseline;
  const isMet = atMost ? ratio <= atMost : ratio >= atLeast;
  const target = atMost ? `at most ${atMost}x` : `at least ${atLeast}x`;
  const figures = `${measured.toFixed(2)} against ${baseline.toFixed(2)} ${unit}`;
  console.log(
    `${label}: ${ratio.toFixed(2)}x (${figures}); ${target}: ${isMet ? 'met' : 'MISSED'}`,
  );
}
