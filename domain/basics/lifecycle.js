/**
 * @typedef {object} Move
 * @property {string[]} from States that the move can start in.
 * @property {string} [to] The state it ends in. Without one, the state stays.
 * @property {string[]} by Actors who may make it, such as `owner`, `staff` or `system`.
 *
 * @typedef {object} Lifecycle
 * @property {string} noun What users call the thing.
 * @property {Record<string, { label: string, tone: 'neutral' | 'good' | 'waiting' | 'bad' | 'info' }>} states
 * @property {Record<string, Move>} moves
 */

/** @param {Lifecycle} lifecycle */
export function canMove(lifecycle, status, move, actor) {
  const { from, by } = lifecycle.moves[move];
  return from.includes(status) && by.includes(actor);
}

/** The lifecycle's states as a `{ value: label }` table. */
export const stateLabels = (lifecycle) =>
  Object.fromEntries(Object.entries(lifecycle.states).map(([state, { label }]) => [state, label]));
