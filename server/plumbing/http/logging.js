import { LogController } from 'fastify';
import pino from 'pino';

// A write for each line would take a tenth of a busy server's time. Pino writes the rest on exit.
const BUFFERED = { sync: false, minLength: 8192, periodicFlush: 100 };

/**
 * An error without its message. Database and provider errors quote the values that they were
 * given, which may be a name, a number or a card; the type, code and frames locate the fault.
 */
function withoutValues(error) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: error.code,
    constraint: error.constraint,
    query: error.query,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
    cause: error.cause && withoutValues(error.cause),
  };
}

export const loggingOptions = ({ logLevel, logStream }) => ({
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
