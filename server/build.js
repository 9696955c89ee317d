import Fastify from 'fastify';
import { requireSignIn } from './auth/guard.js';
import { replyToBrokenHttp, replyWithError, shapeErrors } from './http/error-replies.js';
import { setCommonHeaders } from './http/headers.js';
import { loggingOptions, logRequests } from './http/logging.js';
import { enforceSchemas } from './http/schemas.js';
import { serveWebApp } from './http/web-app.js';
import { limitRequestRates } from './limits/request-rates.js';
import { loadSubjects } from './subjects.js';
import { scheduleSweeps } from './sweeps.js';

const MAX_JSON_BYTES = 64 * 1024;
const SLOWEST_UPLOAD_MS = 5 * 60 * 1000;

/**
 * Assembles the server without starting it. Production, the local server and the tests all do so
 * here. Closing the server closes the database.
 *
 * @param {Pick<import('./services.js').Services,
 *   'database' | 'files' | 'sms' | 'gateway' | 'clock' | 'config'>} parts
 */
export async function buildServer(parts) {
  const { config, database } = parts;
  const app = Fastify({
    ...loggingOptions(config),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: SLOWEST_UPLOAD_MS,
    trustProxy: config.trustProxy ?? false,
    // A request that arrives during shutdown is served. Fastify's own refusal is not in our shape.
    return503OnClosing: false,
    frameworkErrors: replyWithError,
    clientErrorHandler: replyToBrokenHttp,
  });
  const subjects = await loadSubjects();
  const services = { ...parts, db: database.db, log: app.log, subjects };
  const sweeps = scheduleSweeps(
    services,
    subjects.flatMap((subject) => subject.sweeps ?? []),
    database.sweeps,
  );

  app.decorate('services', services);
  app.decorate('sweeps', sweeps);
  app.addHook('onListen', async () => sweeps.start());
  app.addHook('onClose', async () => {
    await sweeps.stop();
    await database.close();
  });

  logRequests(app);
  shapeErrors(app);
  await setCommonHeaders(app, services);
  await requireSignIn(app, services);
  limitRequestRates(app, services);
  await enforceSchemas(app);

  for (const routes of [serveWebApp, ...subjects.flatMap((subject) => subject.routes ?? [])]) {
    await app.register(async (scope) => void (await routes(scope, services)));
  }
  return app;
}
