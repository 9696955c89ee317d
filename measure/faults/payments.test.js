import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStorage, isOnPostgres } from '../../test/support/storage.js';
import { runPaymentFaults } from './payment-run.js';

test('the books add up after lost and late answers and kills of the server', async (t) => {
  const storage = await createStorage();
  t.after(storage.remove);
  const size = { payments: 100, kills: 3, servers: isOnPostgres ? 2 : 1, seed: 'short' };
  const figures = await runPaymentFaults(storage.environment, size);
  assert.deepEqual([figures.payments, figures.kills], [100, 3]);
  for (const name of ['settled', 'refunded', 'chargedBack', 'declined', 'bankSteps']) {
    assert.ok(figures[name] > 0, name);
  }
});
