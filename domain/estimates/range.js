export const ENOUGH_COMPARABLES = 5;

const AREA_TOLERANCE = 0.25;
const RANGE_WIDTH = 0.1;

/** The areas that count as comparable, both ends included. */
export const comparableAreas = (areaSqft) => ({
  areaMin: Math.ceil(areaSqft * (1 - AREA_TOLERANCE)),
  areaMax: Math.floor(areaSqft * (1 + AREA_TOLERANCE)),
});

/** The earliest verification that still counts: twelve months ago. */
export function comparableSince(now) {
  const since = new Date(now);
  since.setUTCFullYear(since.getUTCFullYear() - 1);
  return since;
}

// Floating point can leave an exact half rupee a hair short, which would then round down.
const nearestRupee = (amount) => Math.round(Number(amount.toPrecision(14)));

/**
 * The calculator's headline for one purpose.
 * @param {number} areaSqft
 * @param {{ comparables: number, medianRate: number | null, isLocal: boolean }} found The
 *   locality's comparables if there are enough, and otherwise the city's. A rate is per sq ft.
 */
export function estimatedRange(areaSqft, { comparables, medianRate, isLocal }) {
  if (comparables === 0) return { low: null, high: null, comparables, confidence: 'none' };
  const middle = medianRate * areaSqft;
  return {
    low: nearestRupee(middle * (1 - RANGE_WIDTH)),
    high: nearestRupee(middle * (1 + RANGE_WIDTH)),
    comparables,
    confidence: isLocal ? 'normal' : 'low',
  };
}
