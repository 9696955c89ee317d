import { SECOND } from '#domain/basics/time.js';
import { CLOSE_CODES, HEARTBEAT_EVERY, LIVE_PROTOCOL } from '#domain/live/protocol.js';
import { API_URL } from '../constants/server';
import { currentToken } from './token';

const LIVE_URL = `${API_URL.replace(/^http/, 'ws')}/live`;
const LONGEST_SILENCE = 2.5 * HEARTBEAT_EVERY;
const LONGEST_WAIT = 30 * SECOND;

/** Doubles with each failure, and varies so that a restarted server is not met by everyone at once. */
const waitAfter = (failures) =>
  Math.min(LONGEST_WAIT, SECOND * 2 ** failures) * (0.5 + Math.random() / 2);

/**
 * Keeps a socket to the server open, reconnecting whenever it drops or falls silent.
 * @param {(event: { type: string }) => void} onEvent Gets the server's events, and `dropped`.
 * @returns {() => void} Closes it for good.
 */
export function keepLiveConnection(onEvent) {
  let socket;
  let timer;
  let failures = 0;

  function setTimer(action, wait) {
    clearTimeout(timer);
    timer = setTimeout(action, wait);
  }

  function hangUp() {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onmessage: null, onclose: null }).close();
    socket = undefined;
  }

  function drop({ code } = {}) {
    hangUp();
    // Coming straight back would only push out another of the user's devices.
    setTimer(connect, code === CLOSE_CODES.replaced ? LONGEST_WAIT : waitAfter(failures));
    failures += 1;
    onEvent({ type: 'dropped' });
  }

  function connect() {
    if (!currentToken()) return;
    socket = new WebSocket(LIVE_URL, [LIVE_PROTOCOL, currentToken()]);
    setTimer(drop, LONGEST_SILENCE);
    socket.onclose = drop;
    // Every error is followed by a close.
    socket.onerror = () => {};
    socket.onmessage = ({ data }) => {
      failures = 0;
      setTimer(drop, LONGEST_SILENCE);
      onEvent(JSON.parse(data));
    };
  }

  connect();
  return hangUp;
}
