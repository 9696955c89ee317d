const verdict = (isMet) => (isMet ? 'met' : 'MISSED');

/** Prints a figure beside the most that it may be. */
export function reportLimit(label, figure, atMost, unit = '') {
  console.log(
    `${label}: ${Math.round(figure)}${unit}; at most ${atMost}: ${verdict(figure <= atMost)}`,
  );
}

export const reportTime = (label, ms) => console.log(`${label}: ${Math.round(ms)} ms`);
