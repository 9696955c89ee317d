/** @typedef {[west: number, south: number, east: number, north: number]} Box */

const WORLD = [-180, -90, 180, 90];

/**
 * @param {string} [bbox] As a query holds it. Without one, a search covers the world.
 * @returns {Box}
 */
export const edgesOf = (bbox) => bbox?.split(',').map(Number) ?? WORLD;

/**
 * The ground that all of these boxes share. If there is none, its edges have crossed.
 * @param {(Box | null | undefined)[]} boxes
 * @returns {Box}
 */
export const overlapOf = (boxes) =>
  boxes
    .filter(Boolean)
    .reduce(
      (shared, box) =>
        shared.map((edge, side) => (side < 2 ? Math.max : Math.min)(edge, box[side])),
      WORLD,
    );
