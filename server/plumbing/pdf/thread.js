import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { SECOND } from '#domain/basics/time.js';
import { unavailable } from '../errors.js';

const MAX_WAITING = 100;
const SLOWEST_DOCUMENT = 60 * SECOND;
const IDLE_LIFE = 30 * SECOND;

const inTurn = pLimit(1);
let worker;
let idleTimer;

function endWorker() {
  worker.terminate();
  worker = undefined;
}

async function askWorker(message) {
  clearTimeout(idleTimer);
  worker ??= new Worker(new URL('worker.js', import.meta.url));
  try {
    worker.postMessage(message);
    const [result] = await once(worker, 'message', {
      signal: AbortSignal.timeout(SLOWEST_DOCUMENT),
    });
    worker.unref();
    idleTimer = setTimeout(endWorker, IDLE_LIFE).unref();
    return result;
  } catch (error) {
    endWorker();
    throw unavailable('pdf_failed', 'We could not prepare that document. Try again.', error);
  }
}

/**
 * Runs one of worker.js's jobs. The work, its libraries and the fonts stay in a thread that lives only
 * while there are documents, so other requests never wait for it. Call it outside a transaction.
 */
export async function inPdfThread(job, input) {
  if (inTurn.pendingCount >= MAX_WAITING) {
    throw unavailable('pdf_busy', 'We are preparing many documents. Try again shortly.');
  }
  return inTurn(askWorker, { job, input });
}
