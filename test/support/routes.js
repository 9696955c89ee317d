import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { startServer } from './server.js';

/** Starts a server that has one of Fastify's hooks before any route. */
export async function startServerWithHook(name, hook, options) {
  const watch = ({ fastify }) => fastify.addHook(name, hook);
  subscribe('fastify.initialization', watch);
  const server = await startServer(options);
  unsubscribe('fastify.initialization', watch);
  return server;
}

/** Starts a server and lists every route that the product registers on it, with its options. */
export async function startServerWithRoutes(options) {
  const routes = [];
  const server = await startServerWithHook('onRoute', (route) => void routes.push(route), options);
  return {
    server,
    routes: routes
      .flatMap((route) => [route.method].flat().map((method) => ({ ...route, method })))
      .filter(({ method, url }) => method !== 'HEAD' && !url.startsWith('/dev/')),
  };
}
