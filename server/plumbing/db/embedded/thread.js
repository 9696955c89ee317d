import { Worker } from 'node:worker_threads';

/** Carries the code with which PostgreSQL itself turns callers away while it recovers. */
const stopped = (cause) =>
  Object.assign(new Error('The embedded database has stopped', { cause }), { code: '57P03' });

/** One life of the engine. Its thread ends with it, which frees its memory and closes its files. */
export class EngineThread {
  /** What every call fails with, once the engine has stopped. */
  failure;
  #calls = new Map();
  #lastId = 0;
  // The flags of the main program, such as --input-type, may not suit this one.
  #worker = new Worker(new URL('worker.js', import.meta.url), { execArgv: [] });

  /** @param {(channel: string, payload: string) => void} onNotification */
  constructor(onNotification) {
    this.#worker.on('message', (message) =>
      message.channel ? onNotification(message.channel, message.payload) : this.#settle(message),
    );
    this.#worker.on('error', (error) => this.end(error));
    this.#worker.on('exit', () => this.end());
  }

  /** Runs one of worker.js's jobs. Statements run in the order in which they were asked for. */
  ask(job, input) {
    return new Promise((resolve, reject) => {
      if (this.failure) throw this.failure;
      const id = (this.#lastId += 1);
      this.#worker.postMessage({ id, job, input });
      this.#calls.set(id, { resolve, reject });
      this.#worker.ref();
    });
  }

  async end(cause) {
    this.failure ??= stopped(cause);
    await this.#worker.terminate();
    for (const { reject } of this.#calls.values()) reject(this.failure);
  }

  #settle({ id, result, error: fields, isFatal }) {
    if (this.failure) return;
    const error = fields && Object.assign(new Error(fields.message), fields);
    if (isFatal) return void this.end(error);
    const { resolve, reject } = this.#calls.get(id);
    this.#calls.delete(id);
    if (this.#calls.size === 0) this.#worker.unref();
    if (error) reject(error);
    else resolve(result);
  }
}
