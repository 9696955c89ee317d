import { parentPort } from 'node:worker_threads';
import { faultOf } from './faults.js';
import { drawDocument } from './pages.js';

const JOBS = { draw: drawDocument, findFault: faultOf };

parentPort.on('message', async ({ job, input }) => parentPort.postMessage(await JOBS[job](input)));
