import helmet from 'helmet';

/** A policy's wildcard must be a host's whole first label, so `tile-{s}.x.in` becomes `*.x.in`. */
function originOfTiles(tileUrl) {
  const [scheme, , host] = tileUrl.split('/');
  return `${scheme}//${host.replace(/^.*\{s\}[^.]*/, '*')}`;
}

export async function setCommonHeaders(app, { config, clock }) {
  const tileOrigins = config.mapTileUrl ? [originOfTiles(config.mapTileUrl)] : [];
  // Fastify's plugin for Helmet would read these options anew for every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        // Picked photos are blob: and data: addresses until they are uploaded.
        imgSrc: ["'self'", 'data:', 'blob:', ...tileOrigins],
        connectSrc: ["'self'", 'data:', 'blob:'],
        // TLS belongs to the proxy in front; without one the app must still load.
        upgradeInsecureRequests: null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => {
    // Answers are private unless a route says otherwise. The app sets its clock by this time.
    reply.header('cache-control', 'no-store').header('x-server-time', clock.now().toISOString());
    reply.header('x-request-id', request.id);
    setSecurityHeaders(request.raw, reply.raw, done);
  });
}
