import { listenBeside } from './side-server.js';

/** Metrics have a port of their own, so that no proxy in front of the app can publish them. */
export const serveMetrics = (app, address) =>
  listenBeside(app, address, async ({ url }, response) => {
    if (url.split('?')[0] !== '/metrics') return response.writeHead(404).end();
    const figures = await app.metrics.read(app.services);
    response.writeHead(200, { 'content-type': app.metrics.contentType }).end(figures);
  });
