import { parentPort } from 'node:worker_threads';
import { startEngine } from './engine.js';

let engine;

const asText = (value) => value;

const JOBS = {
  async start(folder) {
    engine = await startEngine(folder);
    engine.onNotification((channel, payload) => parentPort.postMessage({ channel, payload }));
  },
  async query({ text, params, rowMode, textTypes }) {
    const parsers = Object.fromEntries(textTypes.map((type) => [type, asText]));
    const { rows, rowCount } = await engine.query(text, params, { rowMode, parsers });
    return { rows, rowCount };
  },
  command: async (text) => (await engine.exec(text)).at(-1).command,
  close: () => engine.close(),
};

/** An error would cross to the other thread without its code, its constraint and the like. */
function fieldsOf(error) {
  const texts = Object.entries(error).filter(([, value]) => typeof value === 'string');
  return { ...Object.fromEntries(texts), message: error.message };
}

parentPort.on('message', async ({ id, job, input }) => {
  try {
    parentPort.postMessage({ id, result: await JOBS[job](input) });
  } catch (error) {
    const isFatal = !engine || Boolean(engine.fatalError);
    parentPort.postMessage({ id, error: fieldsOf(error), isFatal });
  }
});
