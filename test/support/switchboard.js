import { randomUUID } from 'node:crypto';

/**
 * Gives a maker of lines to a server: one for each browser, which is known by its cookie. A cut line
 * loses everything but the app's own files. Playwright's routing would turn off the photo cache.
 * @param {import('node:http').Server} httpServer
 */
export function switchboardOf(httpServer) {
  const lines = new Map();

  for (const event of ['request', 'upgrade']) {
    const listeners = httpServer.listeners(event);
    httpServer.removeAllListeners(event).on(event, (request, ...rest) => {
      const line = lines.get(request.headers.cookie);
      const isSpared = line?.sparesApp && request.url.startsWith('/app');
      if (line?.isCut && !isSpared) return void request.socket.destroy();
      if (event === 'upgrade') line?.webSockets.push(request.socket);
      for (const listener of listeners) listener.call(httpServer, request, ...rest);
    });
  }

  return function newLine() {
    const cookie = { name: 'line', value: randomUUID() };
    const line = { isCut: false, webSockets: [] };
    lines.set(`${cookie.name}=${cookie.value}`, line);
    return {
      cookie,
      cut({ sparesApp = true } = {}) {
        Object.assign(line, { isCut: true, sparesApp });
        for (const socket of line.webSockets.splice(0)) socket.destroy();
      },
      restore() {
        line.isCut = false;
      },
    };
  };
}
