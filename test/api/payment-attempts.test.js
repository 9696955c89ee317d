import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { DAY } from '#domain/basics/time.js';
import { closedAttempts } from '../../server/features/checkout/tables.js';
import { addPayee, bankDetails, pay, paymentsOf, tryToPay } from '../support/payments.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer();

const close = async (payer, key) => (await payer.post('/payment-attempts/close', { key })).payment;

test('closing a key gives the payment that it made, and leaves that payment alone', async () => {
  const payer = await server.signIn();
  const { id, payeeId } = await pay(payer, {}, 'key');
  assert.equal((await close(payer, 'key')).id, id);
  await server.moveClockBy(DAY);
  const repeated = await pay(payer, { payeeId }, 'key');
  assert.deepEqual([repeated.id, repeated.status], [id, 'settled']);
});

test('a closed key never pays, binds only its own user, and goes with their account', async () => {
  const [payer, other] = [await server.signIn(), await server.signIn()];
  const payeeId = (await addPayee(payer)).id;
  assert.deepEqual([await close(payer, 'key'), await close(payer, 'key')], [null, null]);
  await server.moveClockBy(2 * DAY);
  await assertRefused(tryToPay(payer, { payeeId }, 'key'), 409, { code: 'attempt_closed' });
  assert.deepEqual(await paymentsOf(payer), []);

  assert.equal((await pay(other, {}, 'key')).status, 'authorized');
  assert.equal(await close(payer, 'key'), null);
  await server.confirm(payer);
  await payer.delete('/me');
  assert.equal(await server.db.$count(closedAttempts, eq(closedAttempts.userId, payer.user.id)), 0);
});

test('of paying and closing at the same moment, both tell the same story', async () => {
  for (let headStart = -6; headStart < 6; headStart += 1) {
    const payer = await server.signIn();
    const payeeId = (await addPayee(payer)).id;
    const [paying, found] = await Promise.all([
      sleep(Math.max(0, -headStart)).then(() => tryToPay(payer, { payeeId }, 'key')),
      sleep(Math.max(0, headStart)).then(() => close(payer, 'key')),
    ]);
    assert.deepEqual(
      [paying.status, (await paymentsOf(payer)).length],
      found ? [201, 1] : [409, 0],
    );
  }
});

test('a payee corrected under its key is replaced, unless it was saved before or has been paid', async () => {
  const payer = await server.signIn();
  const details = bankDetails({ category: 'rent' });
  const save = (name, key) =>
    payer.post('/payees', { ...details, name }, { 'idempotency-key': key });
  const savedNames = async () => (await payer.get('/payees')).items.map(({ name }) => name).sort();

  await save('Earlier', 'first form');
  for (const name of ['Earlier', 'Misspelt', 'Right']) await save(name, 'second form');
  assert.deepEqual(await savedNames(), ['Earlier', 'Right']);

  await pay(payer, { payeeId: (await save('Right', 'second form')).id });
  for (const name of ['Misspelt', 'Earlier']) await save(name, 'second form');
  assert.deepEqual(await savedNames(), ['Earlier', 'Right']);
});
