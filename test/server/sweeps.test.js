import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#domain/basics/time.js';
import { scheduleSweeps } from '../../server/plumbing/sweeps.js';

test('the database’s upkeep runs with the server, and not at each move of the clock', async () => {
  const ran = [];
  const sweep = (name, last) => ({ name, last, everyMs: HOUR, run: async () => ran.push(name) });
  const sweeps = scheduleSweeps(
    { database: {} },
    [sweep('send', true), sweep('expire')],
    [sweep('vacuum')],
  );

  await sweeps.runAll();
  assert.deepEqual(ran.splice(0), ['expire', 'send']);

  sweeps.start();
  await sweeps.stop();
  assert.deepEqual(ran, ['expire', 'send', 'vacuum']);
});
