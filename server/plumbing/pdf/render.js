import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { SECOND } from '#domain/basics/time.js';
import { unavailable } from '../errors.js';

/**
 * A document is plain data, so that it can cross to the thread that draws it.
 *
 * @typedef {object} PdfDocument
 * @property {string} title Shown by PDF readers, and in the letterhead.
 * @property {string} [footer] Printed on every page, beside its number.
 * @property {boolean} [hasLetterhead] On every page, unless false.
 * @property {Array<Block | false | null | undefined>} blocks
 *
 * @typedef {string | Array<string | { bold: string }>} Text In any script. It is never markup.
 *
 * @typedef {{ type: 'title', text: Text, subtitle?: Text, align?: 'left' | 'center' }
 *   | { type: 'heading', text: Text, number?: string }
 *   | { type: 'paragraph', text: Text, number?: string, keepsWithNext?: boolean }
 *   | { type: 'note', text: Text }
 *   | { type: 'rows', rows: Array<[label: string, value: Text | null | undefined | false]> }
 *   | { type: 'signatures', signers: Array<{ role: string, name?: string, blanks?: string[] }>,
 *       keepsWithNext?: boolean }
 *   | { type: 'pageBreak' }} Block A row with no value is left out.
 */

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

async function renderInWorker(document) {
  clearTimeout(idleTimer);
  worker ??= new Worker(new URL('worker.js', import.meta.url));
  try {
    worker.postMessage(document);
    const [bytes] = await once(worker, 'message', {
      signal: AbortSignal.timeout(SLOWEST_DOCUMENT),
    });
    worker.unref();
    idleTimer = setTimeout(endWorker, IDLE_LIFE).unref();
    return Buffer.from(bytes);
  } catch (error) {
    endWorker();
    throw unavailable('pdf_failed', 'We could not prepare that document. Try again.', error);
  }
}

/**
 * Draws a document on A4. The work and the fonts stay in a thread that lives only while there are
 * documents to draw, so other requests never wait for it. Call it outside a transaction.
 *
 * @param {PdfDocument} document
 * @returns {Promise<Buffer>}
 * @example
 * renderPdf({ title: 'Receipt', blocks: [{ type: 'rows', rows: [['Paid', [{ bold: '₹500' }]]] }] })
 */
export async function renderPdf(document) {
  if (inTurn.pendingCount >= MAX_WAITING) {
    throw unavailable('pdf_busy', 'We are preparing many documents. Try again shortly.');
  }
  return inTurn(renderInWorker, document);
}
