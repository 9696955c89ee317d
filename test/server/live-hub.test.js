import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';
import { CLOSE_CODES } from '#domain/live/protocol.js';
import { SOCKET_LIMITS, createHub } from '../../server/plumbing/live/hub.js';

function joinedSocket({ sessionEnd = 2, bufferedAmount = 0 } = {}) {
  const calls = [];
  const socket = Object.assign(new EventEmitter(), { bufferedAmount });
  for (const name of ['send', 'ping', 'close', 'terminate']) {
    socket[name] = (...values) => calls.push([name, ...values].join(' '));
  }
  const hub = createHub({ now: () => 1 });
  hub.join(socket, { id: 'user', sessionId: 'session', sessionEnd });
  function beat() {
    hub.beat();
    return calls.splice(0);
  }
  return { socket, beat };
}

test('a socket lives for as long as it answers each heartbeat', () => {
  const { socket, beat } = joinedSocket();
  const heartbeat = ['ping', 'send {"type":"heartbeat"}'];
  assert.deepEqual(beat(), heartbeat);
  socket.emit('pong');
  assert.deepEqual(beat(), heartbeat);
  assert.deepEqual(beat(), ['terminate']);
});

test('a socket ends when its session expires or it stops reading', () => {
  assert.deepEqual(joinedSocket({ sessionEnd: 1 }).beat(), [`close ${CLOSE_CODES.sessionEnded}`]);
  assert.deepEqual(joinedSocket({ bufferedAmount: SOCKET_LIMITS.unsentBytes + 1 }).beat(), [
    'ping',
    'terminate',
  ]);
});
