import { parentPort } from 'node:worker_threads';
import { faultOf } from './faults.js';
import { drawDocument } from './pages.js';
import { drawSign } from './sign.js';

const JOBS = { draw: drawDocument, drawSign, findFault: faultOf };

parentPort.on('message', async ({ job, input }) => parentPort.postMessage(await JOBS[job](input)));
