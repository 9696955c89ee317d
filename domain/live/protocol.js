import { SECOND } from '../basics/time.js';

/** A client offers this subprotocol and then its token, which keeps the token out of the URL. */
export const LIVE_PROTOCOL = 'chaabi';

export const HEARTBEAT_EVERY = 25 * SECOND;

/** Why the server closes a socket. */
export const CLOSE_CODES = {
  unexpectedMessage: 1008,
  eventsMissed: 1012,
  serverFull: 1013,
  sessionEnded: 4401,
  replaced: 4429,
};
