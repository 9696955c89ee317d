import { CLOSE_CODES } from '#domain/live/protocol.js';

export const SOCKET_LIMITS = { perUser: 10, perServer: 20_000, unsentBytes: 1024 * 1024 };

/** This server's open sockets, by user. */
export function createHub(clock) {
  const byUser = new Map();
  const all = new Set();
  const connectionsOf = (userId) => byUser.get(userId) ?? [];

  function forget(connection) {
    all.delete(connection);
    const { id } = connection.user;
    const others = connectionsOf(id).filter((other) => other !== connection);
    if (others.length > 0) byUser.set(id, others);
    else byUser.delete(id);
  }

  function close(connection, code) {
    forget(connection);
    connection.socket.close(code);
  }

  function send({ socket }, event) {
    if (socket.bufferedAmount > SOCKET_LIMITS.unsentBytes) socket.terminate();
    else socket.send(JSON.stringify(event));
  }

  return {
    /** Beyond a user's limit their oldest socket makes way, since it is the likeliest to be dead. */
    join(socket, { id, sessionId, sessionEnd }) {
      if (all.size >= SOCKET_LIMITS.perServer) return socket.close(CLOSE_CODES.serverFull);
      const connection = { socket, user: { id, sessionId, sessionEnd }, hasAnswered: true };
      all.add(connection);
      byUser.set(id, [...connectionsOf(id), connection]);
      if (connectionsOf(id).length > SOCKET_LIMITS.perUser) {
        close(connectionsOf(id)[0], CLOSE_CODES.replaced);
      }
      socket.on('close', () => forget(connection));
      socket.on('pong', () => (connection.hasAnswered = true));
      socket.on('message', () => close(connection, CLOSE_CODES.unexpectedMessage));
    },

    deliver({ userId, ...event }) {
      for (const connection of connectionsOf(userId)) {
        if (event.type !== 'session_ended') send(connection, event);
        else if (event.sessionId === connection.user.sessionId) {
          close(connection, CLOSE_CODES.sessionEnded);
        }
      }
    },

    /** Apps cannot see pings, so each also gets an event by which to tell that the line is alive. */
    beat() {
      for (const connection of all) {
        if (connection.user.sessionEnd <= clock.now()) close(connection, CLOSE_CODES.sessionEnded);
        else if (!connection.hasAnswered) connection.socket.terminate();
        else {
          connection.hasAnswered = false;
          connection.socket.ping();
          send(connection, { type: 'heartbeat' });
        }
      }
    },

    /** Sends every client round again, to be checked afresh and to fetch what it has missed. */
    startOver: () => all.forEach((connection) => close(connection, CLOSE_CODES.eventsMissed)),
  };
}
