import DataLoader from 'dataloader';

/**
 * Gathers the calls made in one turn of the event loop, so that a busy server makes fewer trips to
 * the database. A lone call waits for nothing.
 * @param {(inputs: unknown[]) => Promise<unknown[]>} answerAll Gives an answer or an Error for each.
 */
export function batchCalls(answerAll, maxBatchSize) {
  const options = { cache: false, batchScheduleFn: setImmediate, maxBatchSize };
  const loader = new DataLoader(answerAll, options);
  return (input) => loader.load(input);
}
