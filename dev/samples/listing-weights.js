/**
 * Prepares a weighted choice once, so that each draw is a binary search.
 * @template T
 * @param {T[]} items
 * @param {(item: T, index: number) => number} weightOf
 * @returns {(random: import('../tools/random.js').Random) => T}
 */
export function weightedPicker(items, weightOf) {
  let total = 0;
  const ceilings = items.map((item, index) => (total += weightOf(item, index)));
  return (random) => {
    const target = random.next() * total;
    let [low, high] = [0, items.length - 1];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (ceilings[middle] > target) high = middle;
      else low = middle + 1;
    }
    return items[low];
  };
}
