import { conflict } from './errors.js';

/** @param {number} [seen] The version that a decision rests on, if its caller named one. */
export function refuseIfStale(row, seen, message) {
  if (seen !== undefined && seen !== row.version) throw conflict('stale_version', message);
}
