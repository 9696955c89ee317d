import helmet from 'helmet';

const originOfTiles = (tileUrl) => tileUrl.replace('{s}', '*').split('/', 3).join('/');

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
    setSecurityHeaders(request.raw, reply.raw, done);
  });
}
