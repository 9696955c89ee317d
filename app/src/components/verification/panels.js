/**
 * What other features add to a listing's review, in order. Each takes `{ listing }`, and is at most a
 * row high, since the page does not scroll on a laptop.
 */
export const PANELS = [];
