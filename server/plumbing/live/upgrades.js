import { EventEmitter } from 'node:events';

function headWithoutUpgrade({ method, url, httpVersion, headers: { upgrade, ...headers } }) {
  const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  return Buffer.from(
    [`${method} ${url} HTTP/${httpVersion}`, ...lines, '', ''].join('\r\n'),
    'latin1',
  );
}

/**
 * Emits `upgrade` for WebSocket requests to one path, and has the server read any other offer again
 * as an ordinary request. Once anything listens for upgrades, Node stops parsing every request that
 * offers one, and Java's client and `curl --http2` offer h2c with each POST.
 */
export function webSocketUpgrades(httpServer, path) {
  const upgrades = new EventEmitter();
  httpServer.on('upgrade', (request, socket, head) => {
    const { method, url, headers } = request;
    const isOurs = method === 'GET' && url === path && /^websocket$/i.test(headers.upgrade);
    if (isOurs && upgrades.emit('upgrade', request, socket, head)) return;
    socket.unshift(Buffer.concat([headWithoutUpgrade(request), head]));
    httpServer.emit('connection', socket);
  });
  return upgrades;
}
