/**
 * @typedef {object} Random
 * @property {() => number} next Uniform in [0, 1).
 * @property {(min: number, max: number) => number} int A whole number; both ends can occur.
 * @property {<T>(list: T[]) => T} pick
 * @property {(probability: number) => boolean} chance
 * @property {<T>(list: T[]) => T[]} shuffle A shuffled copy.
 * @property {() => number} normal Mean 0, standard deviation 1.
 */

/** FNV-1a, so that neighbouring seeds (1, 2, 3) start far apart and text works as a seed. */
function hashSeed(seed) {
  let hash = 0x811c9dc5;
  for (const character of String(seed)) {
    hash = Math.imul(hash ^ character.codePointAt(0), 0x01000193);
  }
  return hash;
}

/**
 * A repeatable source of randomness (mulberry32) for samples and tests. Not for secrets.
 * @param {number | string} seed
 * @returns {Random}
 */
export function createRandom(seed) {
  let state = hashSeed(seed);

  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  const int = (min, max) => min + Math.floor(next() * (max - min + 1));

  function shuffle(list) {
    const shuffled = [...list];
    for (let last = shuffled.length - 1; last > 0; last -= 1) {
      const other = int(0, last);
      [shuffled[last], shuffled[other]] = [shuffled[other], shuffled[last]];
    }
    return shuffled;
  }

  return {
    next,
    int,
    shuffle,
    pick: (list) => list[int(0, list.length - 1)],
    chance: (probability) => next() < probability,
    normal: () => Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next()),
  };
}
