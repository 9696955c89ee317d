import { randomUUID } from 'node:crypto';
import { LogController } from 'fastify';
import pino from 'pino';
import { AdapterError } from '../adapter-calls.js';
import { maskQuoted, maskRecognisable } from '../masking.js';

// A write for each line would take a tenth of a busy server's time. Pino writes the rest on exit.
const BUFFERED = { sync: false, minLength: 8192, periodicFlush: 100 };

/** Short enough to read out, and unlike a count it does not repeat between servers or restarts. */
export const newRequestId = () => randomUUID().slice(0, 8);

function maskedMessage(error) {
  if (error instanceof AdapterError) return error.message;
  // A failed query's message lists its values unquoted. Its cause says what went wrong.
  if (error.params) return undefined;
  return maskRecognisable(maskQuoted(String(error.message)));
}

/** What went wrong and where, without the names, numbers or cards that an error may quote. */
function withoutValues(error) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: maskedMessage(error),
    code: error.code,
    path: error.path,
    constraint: error.constraint,
    query: error.query,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
    cause: error.cause && withoutValues(error.cause),
  };
}

export const loggingOptions = ({ logLevel, logStream }) => ({
  genReqId: newRequestId,
  logController: new LogController({ disableRequestLogging: true }),
  logger: {
    level: logLevel,
    stream: logStream ?? pino.destination(BUFFERED),
    serializers: { err: withoutValues, req: ({ method }) => ({ method }) },
  },
});

/** One line a request. It names the route's pattern, since a real URL can hold what users typed. */
export function logRequests(app) {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
}
