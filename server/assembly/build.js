import Fastify from 'fastify';
import { mendAddress } from '#domain/open-web/mending.js';
import { requireSignIn } from '../features/auth/guard.js';
import { acceptWriteIds } from '../features/idempotency/write-id-hooks.js';
import { watchAdapter } from '../plumbing/adapter-calls.js';
import { methodsOf } from '../plumbing/gateway.js';
import { appLinkRoutes } from '../plumbing/http/app-links.js';
import { replyToBrokenHttp, replyWithError, shapeErrors } from '../plumbing/http/error-replies.js';
import { setCommonHeaders } from '../plumbing/http/headers.js';
import { healthRoutes } from '../plumbing/http/health.js';
import { loggingOptions, logRequests } from '../plumbing/http/logging.js';
import { operatorRoutes } from '../plumbing/http/operator.js';
import { watchProxy } from '../plumbing/http/proxy.js';
import { enforceSchemas } from '../plumbing/http/schemas.js';
import { settingsRoutes } from '../plumbing/http/settings.js';
import { serveWebApp } from '../plumbing/http/web-app.js';
import { DROP_LAPSED_COUNTS } from '../plumbing/limits/counters.js';
import { limitRequestRates } from '../plumbing/limits/request-rates.js';
import { liveRoutes } from '../plumbing/live/routes.js';
import { SMS_SENDER_METHODS } from '../plumbing/sms.js';
import { scheduleSweeps } from '../plumbing/sweeps.js';
import { loadFeatures } from './features.js';

const MAX_JSON_BYTES = 64 * 1024;
const SLOWEST_UPLOAD_MS = 5 * 60 * 1000;
const PLUMBING_ROUTES = [
  serveWebApp,
  healthRoutes,
  settingsRoutes,
  operatorRoutes,
  appLinkRoutes,
  liveRoutes,
];

/**
 * Assembles the server without starting it. Production, the local server and the tests all do so
 * here. Closing the server closes the database.
 *
 * @param {Pick<import('../plumbing/services.js').Services,
 *   'database' | 'files' | 'sms' | 'gateway' | 'clock' | 'config'>} parts
 */
export async function buildServer(parts) {
  const { config, database, sms, gateway } = parts;
  const app = Fastify({
    ...loggingOptions(config),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: SLOWEST_UPLOAD_MS,
    trustProxy: config.trustProxy ?? false,
    // A request that arrives during shutdown is served. Fastify's own refusal is not in our shape.
    return503OnClosing: false,
    rewriteUrl: ({ url }) => mendAddress(url),
    frameworkErrors: replyWithError,
    clientErrorHandler: replyToBrokenHttp,
  });
  const metrics = config.metrics && (await import('./metrics.js')).createMetrics();
  const features = (await loadFeatures()).concat(metrics?.feature ?? []);
  const services = {
    ...parts,
    db: database.db,
    sms: watchAdapter(sms, SMS_SENDER_METHODS, metrics?.timeText),
    gateway: gateway && watchAdapter(gateway, methodsOf(gateway), metrics?.timeGatewayCall),
    log: app.log,
    features,
  };
  const measured = (sweep) => metrics?.timeSweep(sweep) ?? sweep;
  const sweeps = scheduleSweeps(
    services,
    [DROP_LAPSED_COUNTS, ...features.flatMap((feature) => feature.sweeps ?? [])].map(measured),
    database.sweeps.map(measured),
  );

  app.decorate('services', services);
  app.decorate('sweeps', sweeps);
  app.decorate('metrics', metrics);
  app.addHook('onListen', async () => sweeps.start());
  app.addHook('onClose', async () => {
    await sweeps.close();
    await database.close();
  });

  logRequests(app);
  if (metrics) app.addHook('onResponse', metrics.onResponse);
  watchProxy(app, services);
  shapeErrors(app);
  await setCommonHeaders(app, services);
  await requireSignIn(app, services);
  limitRequestRates(app, services);
  acceptWriteIds(app, services);
  await enforceSchemas(app);

  for (const routes of [
    ...PLUMBING_ROUTES,
    ...features.flatMap((feature) => feature.routes ?? []),
  ]) {
    await app.register(async (scope) => void (await routes(scope, services)));
  }
  return app;
}
