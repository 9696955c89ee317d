// The embedded database serves one process, so a command that writes asks that process to do it.
// The server listens on loopback, for a key that it leaves in the data folder for its own user alone.
import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import writeFileAtomic from 'write-file-atomic';
import { MINUTE } from '#domain/basics/time.js';
import { SetupError } from '../../plumbing/errors.js';
import { ORDERS } from './orders.js';
import { listenBeside } from './side-server.js';

const LOOPBACK = '127.0.0.1';

const fileIn = (dataDir) => path.join(dataDir, 'control.json');

const digestOf = (text = '') => createHash('sha256').update(text).digest();

export async function takeOrders(app, { dataDir }) {
  const key = randomBytes(32).toString('hex');
  const port = await listenBeside(app, { host: LOOPBACK, port: 0 }, async (request, response) => {
    if (!timingSafeEqual(digestOf(request.headers.authorization), digestOf(key))) {
      return response.writeHead(401).end();
    }
    const { order, details } = await json(request);
    const result = await ORDERS[order](app.services, details);
    app.log.info({ order }, 'carried out a command');
    response.end(JSON.stringify(result));
  });
  await writeFileAtomic(fileIn(dataDir), JSON.stringify({ port, key }), { mode: 0o600 });
}

/** Has the process that holds the data folder carry out one of `ORDERS`, and gives the result. */
export async function sendOrder({ dataDir }, order, details) {
  const unanswered = new SetupError(
    `Another Chaabi process is using ${dataDir}, and does not answer; try again once it has started or stopped.`,
  );
  const { port, key } = await readFile(fileIn(dataDir), 'utf8').then(JSON.parse, (error) => {
    throw error.code === 'ENOENT' ? unanswered : error;
  });
  const response = await fetch(`http://${LOOPBACK}:${port}`, {
    method: 'POST',
    headers: { authorization: key },
    body: JSON.stringify({ order, details }),
    signal: AbortSignal.timeout(MINUTE),
  }).catch(() => Promise.reject(unanswered));
  if (response.ok) return response.json();
  throw new SetupError(`The server that uses ${dataDir} could not do that; its log says why.`);
}
