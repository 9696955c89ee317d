import pLimit from 'p-limit';
import { unavailable } from '../../plumbing/errors.js';

export const UPLOADS_A_MINUTE = 120;
const MAX_WAITING = 500;

const lines = new Map();
let waiting = 0;

/**
 * Runs a user's photos one after another. Each user so has at most one before the decoders, and
 * goes to the back of the line for the next. However busy it is, a user's first may always wait.
 */
export async function inUsersTurn(userId, work) {
  const line = lines.get(userId) ?? { inTurn: pLimit(1), length: 0 };
  if (line.length >= (waiting < MAX_WAITING ? UPLOADS_A_MINUTE : 1)) {
    throw unavailable('uploads_busy', 'Many photos are arriving right now. Try again shortly.');
  }
  lines.set(userId, line);
  line.length += 1;
  waiting += 1;
  try {
    return await line.inTurn(work);
  } finally {
    line.length -= 1;
    waiting -= 1;
    if (line.length === 0) lines.delete(userId);
  }
}
