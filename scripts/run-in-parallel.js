// Runs the named npm scripts side by side, and shows their output one after another.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { totalmem } from 'node:os';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';

const MEMORY_TO_OVERLAP = 7 * 1024 ** 3;

const memory = Math.min(totalmem(), process.constrainedMemory() || Infinity);
const inTurn = pLimit(memory < MEMORY_TO_OVERLAP ? 1 : Infinity);
const failed = [];

function start(name) {
  const output = new PassThrough();
  inTurn(async () => {
    const npm = spawn(process.execPath, [process.env.npm_execpath, 'run', name]);
    // A pipe would hold the script up until its turn to be shown.
    for (const stream of [npm.stdout, npm.stderr]) stream.on('data', (text) => output.write(text));
    const [exitCode] = await once(npm, 'close');
    if (exitCode !== 0) failed.push(name);
    output.end();
  });
  return output;
}

for (const output of process.argv.slice(2).map(start)) {
  await pipeline(output, process.stdout, { end: false });
}
if (failed.length > 0) {
  console.error(`\nFailed: ${failed.join(', ')}`);
  process.exitCode = 1;
}
