import { parentPort } from 'node:worker_threads';
import { drawDocument } from './pages.js';

parentPort.on('message', async (document) => parentPort.postMessage(await drawDocument(document)));
