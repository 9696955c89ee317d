import { canMove } from '#domain/basics/lifecycle.js';
import { conflict } from './errors.js';

/**
 * The status that a move leads to.
 * @param {import('#domain/basics/lifecycle.js').Lifecycle} lifecycle
 * @throws A 409 when the lifecycle has no such move for this actor from this status.
 */
export function statusAfter(lifecycle, status, move, actor) {
  if (canMove(lifecycle, status, move, actor)) return lifecycle.moves[move].to ?? status;
  const state = lifecycle.states[status].label.toLowerCase();
  throw conflict('wrong_state', `That cannot be done while this ${lifecycle.noun} is ${state}`);
}
