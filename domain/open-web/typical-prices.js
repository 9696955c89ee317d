import { ENOUGH_COMPARABLES } from '../estimates/range.js';

/** The sizes of whole homes that a place's page gives prices for. */
export const PRICED_BHKS = [1, 2, 3, 4];

function quantile(sorted, share) {
  const position = (sorted.length - 1) * share;
  const [below, above] = [Math.floor(position), Math.ceil(position)].map((at) => sorted[at]);
  return Math.round(Number((below + (above - below) * (position % 1)).toPrecision(3)));
}

/**
 * The median of some asking prices, and the ends of their middle half. With too few, nothing.
 * @param {number[]} prices
 * @returns {{ low: number, mid: number, high: number } | undefined}
 */
export function typicalPrice(prices) {
  if (prices.length < ENOUGH_COMPARABLES) return undefined;
  const sorted = [...prices].sort((a, b) => a - b);
  return { low: quantile(sorted, 0.25), mid: quantile(sorted, 0.5), high: quantile(sorted, 0.75) };
}
