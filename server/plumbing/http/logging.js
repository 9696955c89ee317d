import { randomUUID } from 'node:crypto';
import { LogController } from 'fastify';
import pino from 'pino';
import { withoutValues } from '../masked-errors.js';

// A write for each line would take a tenth of a busy server's time. Pino writes the rest on exit.
const BUFFERED = { sync: false, minLength: 8192, periodicFlush: 100 };

/** Short enough to read out, and unlike a count it does not repeat between servers or restarts. */
export const newRequestId = () => randomUUID().slice(0, 8);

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
