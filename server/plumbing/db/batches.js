import { transaction } from '../services.js';

const BATCH = { smallest: 20, largest: 500, aimMs: 60 };

/** Splits rows so that one insert stays within the number of parameters a statement can take. */
export function* inBatches(rows, size = BATCH.largest) {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}

/**
 * Repeats a step for as long as it says that there may be more. A sweep of a server that is stopping
 * ends here, by throwing.
 * @param {() => Promise<boolean>} step
 */
export async function whileMore({ stopping }, step) {
  while (await step()) stopping?.throwIfAborted();
}

function nextLimit(limit, tookMs) {
  const fitting = Math.floor((limit * BATCH.aimMs) / tookMs);
  return Math.max(BATCH.smallest, Math.min(fitting, 2 * limit, BATCH.largest));
}

/**
 * Works through any number of rows in short transactions, between which requests get their turn.
 * What a row costs depends on the machine and on what hangs from it, so each batch sizes the next.
 * @param {(services: import('../services.js').Services, limit: number) => Promise<number>} handleBatch
 *   Deals with at most `limit` rows, and gives how many it found.
 */
export function workThrough(services, handleBatch) {
  let limit = BATCH.smallest;
  return whileMore(services, () =>
    transaction(services, async (services) => {
      const start = performance.now();
      const wasFull = (await handleBatch(services, limit)) >= limit;
      limit = nextLimit(limit, performance.now() - start);
      return wasFull;
    }),
  );
}
