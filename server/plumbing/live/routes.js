import websocket from '@fastify/websocket';
import { CLOSE_CODES, HEARTBEAT_EVERY, LIVE_PROTOCOL } from '#domain/live/protocol.js';
import { createHub } from './hub.js';
import { LIVE_CHANNEL } from './publish.js';
import { webSocketUpgrades } from './upgrades.js';

const PATH = '/live';

// Clients write through HTTP, so the socket has nothing to receive.
const MAX_FRAME_BYTES = 128;

const tokenOf = ({ headers }) => headers['sec-websocket-protocol']?.split(',')[1]?.trim();

export async function liveRoutes(app, { database, clock }) {
  const hub = createHub(clock);
  await database.listen(LIVE_CHANNEL, (payload) => hub.deliver(JSON.parse(payload)), hub.startOver);
  const heartbeat = setInterval(hub.beat, HEARTBEAT_EVERY).unref();

  await app.register(websocket, {
    options: {
      server: webSocketUpgrades(app.server, PATH),
      maxPayload: MAX_FRAME_BYTES,
      handleProtocols: () => LIVE_PROTOCOL,
    },
    // Phones drop off all the time, which is nothing to log.
    errorHandler: (error, socket) => socket.terminate(),
    // A polite close would make shutdown wait for phones that are no longer there.
    async preClose() {
      clearInterval(heartbeat);
      app.websocketServer.clients.forEach((socket) => socket.terminate());
    },
  });

  app.websocketServer.on('headers', (lines, { id }) => lines.push(`x-request-id: ${id}`));

  app.get(
    PATH,
    {
      websocket: true,
      // A browser's socket cannot send the usual header, so this route checks the token itself.
      config: { access: 'public', perMinute: 3000 },
      schema: { summary: 'A WebSocket of messages, read marks and notifications' },
      async onRequest(request) {
        request.raw.id = request.id;
        request.user = await app.userOfToken(tokenOf(request));
      },
      // The plugin misses a handshake that an earlier hook, such as the rate limit, has refused.
      async onResponse({ raw }) {
        if (raw.upgrade) raw.socket.destroy();
      },
    },
    async (socket, request) => {
      hub.join(socket, request.user);
      try {
        // A sign-out between the first check and joining would have gone unheard.
        await app.userOfToken(tokenOf(request));
        socket.send(JSON.stringify({ type: 'ready' }));
      } catch (error) {
        socket.close(CLOSE_CODES[error.status === 401 ? 'sessionEnded' : 'eventsMissed']);
      }
    },
  );
}
