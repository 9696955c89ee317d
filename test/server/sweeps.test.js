import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { HOUR } from '#domain/basics/time.js';
import { whileMore, workThrough } from '../../server/plumbing/db/batches.js';
import { shareConnection } from '../../server/plumbing/db/embedded/turns.js';
import { scheduleSweeps } from '../../server/plumbing/sweeps.js';

/** Stops time, and gives the only way to make it pass. */
function holdTime(t) {
  let now = 0;
  t.mock.method(performance, 'now', () => now);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  return (ms) => {
    now += ms;
    t.mock.timers.tick(ms);
  };
}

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

test('stopping ends a sweep after the batch under way, and is no failure', async (t) => {
  const log = { error: t.mock.fn() };
  let batches = 0;
  const run = (services) => whileMore(services, async () => (batches += 1) < 5);
  const sweeps = scheduleSweeps({ database: {}, log }, [{ name: 'long', everyMs: HOUR, run }], []);

  sweeps.start();
  await sweeps.stop();
  assert.deepEqual([batches, log.error.mock.callCount()], [1, 0]);
  await sweeps.runAll();
  assert.equal(batches, 5);
});

test('batches grow while rows are cheap and shrink when they are dear, within bounds', async (t) => {
  const spend = holdTime(t);
  const msPerRow = [0, 0, 0, 0, 0, 0, 1, 1, 1000];
  const limits = [];
  await workThrough({ db: {}, database: {} }, async (services, limit) => {
    limits.push(limit);
    if (msPerRow.length === 0) return limit - 1;
    spend(limit * msPerRow.shift());
    return limit;
  });
  assert.deepEqual(limits, [20, 40, 80, 160, 320, 500, 500, 60, 60, 20]);
});

function loggedTurns(t) {
  const spend = holdTime(t);
  const { foreground, background } = shareConnection();
  const turns = [];
  const taking = (name, ms) => async () => {
    await nextTurn();
    spend(ms);
    turns.push(name);
  };
  async function request(statements) {
    for (let done = 0; done < statements; done += 1) {
      await foreground(taking('statement', 10));
      await nextTurn();
    }
  }
  return { turns, spend, request, batch: () => background(taking('batch', 40)) };
}

test('a request of several statements waits behind one batch, however many sweeps run', async (t) => {
  const { turns, spend, request, batch } = loggedTurns(t);
  const sweeps = Promise.all([batch(), batch()]);
  await request(3);
  spend(5);
  await sweeps;
  assert.deepEqual(turns, ['batch', 'statement', 'statement', 'statement', 'batch']);
});

test('a crowd of requests cannot starve a sweep', async (t) => {
  const { turns, request, batch } = loggedTurns(t);
  await Promise.all([batch(), batch(), request(20), request(20), request(20)]);
  assert.equal(turns.lastIndexOf('batch'), 5);
});
