import { once } from 'node:events';
import WebSocket from 'ws';
import { LIVE_PROTOCOL } from '#domain/live/protocol.js';

const PATIENCE_MS = 20_000;

const patiently = (socket, name) =>
  once(socket, name, { signal: AbortSignal.timeout(PATIENCE_MS) });

/** Opens a client's socket, and resolves once the server says that it is ready. */
export async function listen(server, { token }) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`, [LIVE_PROTOCOL, token]);
  const events = [];
  let closeCode;
  socket.on('message', (data) => events.push(JSON.parse(data)));
  socket.on('close', (code) => (closeCode = code));

  /** All events of a type, once there are at least `count`. */
  async function heard(type, count = 1) {
    const ofType = () => events.filter((event) => event.type === type);
    while (ofType().length < count) await patiently(socket, 'message');
    return ofType();
  }

  await heard('ready');
  return {
    socket,
    events,
    heard,
    closed: async () => closeCode ?? (await patiently(socket, 'close'))[0],
  };
}
