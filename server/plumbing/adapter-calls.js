import { inspect } from 'node:util';
import { maskEchoes, maskRecognisable, maskSecrets } from './masking.js';

const MOST_CAUSES = 4;

/** `fetch` says only "fetch failed", and leaves the reason to its cause. */
function wordingOf(failure, depth = 0) {
  if (typeof failure === 'string') return failure;
  if (!(failure instanceof Error)) return inspect(failure, { breakLength: Infinity });
  const own = failure.message || failure.code || failure.name;
  return failure.cause && depth < MOST_CAUSES
    ? `${own}: ${wordingOf(failure.cause, depth + 1)}`
    : String(own);
}

/** Why an adapter failed, in its own words but without what it was sent. It is safe to log. */
export class AdapterError extends Error {
  constructor(failure, sent) {
    const mask = (text) => maskRecognisable(maskEchoes(maskSecrets(text, process.env), sent));
    super(mask(wordingOf(failure)));
    this.code = failure?.code && mask(String(failure.code));
  }
}

/**
 * The same adapter, whose `methods` fail only with an `AdapterError`.
 * @param {(method: string, call: () => Promise<unknown>) => Promise<unknown>} [measure] Runs each call.
 */
export function watchAdapter(adapter, methods, measure = (method, call) => call()) {
  const watched =
    (method) =>
    (...sent) =>
      measure(method, async () => adapter[method](...sent)).catch((failure) => {
        throw new AdapterError(failure, sent);
      });
  // The adapter may be frozen, or a class's instance with private fields, so it is left as it is.
  return new Proxy(Object.fromEntries(methods.map((method) => [method, watched(method)])), {
    get: (own, name) => (name in own ? own : adapter)[name],
  });
}
