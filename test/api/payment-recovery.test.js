import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { DAY, MINUTE, SECOND } from '#domain/basics/time.js';
import { payments } from '../../server/features/payments/tables.js';
import { staffActions } from '../../server/features/staff/tables.js';
import {
  addPayee,
  addPayoutAccount,
  bankDetails,
  chargesFor,
  pay,
  payAndSettle,
  tryToPay,
} from '../support/payments.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const staff = await server.staff();
const { gateway } = server.services;
const working = { ...gateway };

const silence = () => Promise.reject(new Error('No answer'));
const withLostAnswer =
  (method) =>
  (...question) =>
    method(...question).then(silence);
const balanceOf = async (client) => (await client.get('/rewards')).balance;
const refund = ({ id }) =>
  staff.request('POST', `/staff/payments/${id}/refund`, { reason: 'Asked' });
const rowOf = async ({ id }) =>
  (await server.db.select().from(payments).where(eq(payments.id, id)))[0];

async function after(duration, client, { id }) {
  await server.moveClockBy(duration);
  return client.get(`/payments/${id}`);
}

test('a charge whose answer is lost settles later, with one charge and one cashback', async (t) => {
  const payer = await server.signIn();
  t.mock.method(gateway, 'charge', withLostAnswer(working.charge));
  const payment = await pay(payer, {}, 'key');
  assert.equal(payment.status, 'initiated');
  assert.equal((await pay(payer, { payeeId: payment.payeeId }, 'key')).id, payment.id);
  assert.equal((await payer.get('/payment-attempts?key=key')).id, payment.id);
  await assertRefused(tryToPay(payer, { payeeId: payment.payeeId }), 409);
  assert.equal((await after(2 * SECOND, payer, payment)).status, 'settled');
  assert.deepEqual([(await chargesFor(server, payment)).length, await balanceOf(payer)], [1, 100]);
});

test('an answer that comes 16 seconds late does not undo the settlement', async (t) => {
  const payer = await server.signIn();
  t.mock.method(gateway, 'charge', async (...question) => {
    const answer = await working.charge(...question);
    await server.moveClockBy(16 * SECOND);
    return answer;
  });
  assert.deepEqual([(await pay(payer)).status, await balanceOf(payer)], ['settled', 100]);
});

test('a charge that never arrived fails as "Not charged", but only after the deadline', async (t) => {
  const payer = await server.signIn();
  const charge = t.mock.method(gateway, 'charge', async () => ({ status: 'who knows' }));
  const payment = await pay(payer);
  assert.equal((await after(MINUTE, payer, payment)).status, 'initiated');
  const { status, failureReason } = await after(MINUTE, payer, payment);
  assert.deepEqual([status, failureReason, charge.mock.callCount()], ['failed', 'Not charged', 1]);
});

test('money taken after "Not charged" is sent back', async (t) => {
  const payer = await server.signIn();
  t.mock.method(gateway, 'charge', async (payeeId, amount, details) => {
    await server.moveClockBy(3 * MINUTE);
    return working.charge(payeeId, amount, { ...details, expiresAt: Infinity });
  });
  const payment = await after(2 * SECOND, payer, await pay(payer));
  const [charge] = await chargesFor(server, payment);
  assert.equal((await rowOf(payment)).waitingSince, null);
  assert.deepEqual(
    [payment.status, charge.status, await balanceOf(payer)],
    ['failed', 'refunded', 0],
  );
});

test('money taken after "Not charged" is sent back though the payer has left', async (t) => {
  const payer = await server.signIn();
  const charge = t.mock.method(gateway, 'charge', async (payeeId, amount, details) => {
    await server.moveClockBy(3 * MINUTE);
    await payer.delete('/me');
    return working.charge(payeeId, amount, { ...details, expiresAt: Infinity });
  });
  await tryToPay(payer, { payeeId: (await addPayee(payer)).id });
  await server.moveClockBy(2 * SECOND);
  const { paymentId } = charge.mock.calls[0].arguments[2];
  assert.equal((await gateway.status(paymentId)).status, 'refunded');
});

test('an answer without a reference keeps the one that we have', async (t) => {
  const payer = await server.signIn();
  t.mock.method(gateway, 'status', async () => ({ status: 'failed', gatewayRef: null }));
  const payment = await pay(payer);
  const { status, gatewayRef } = await after(2 * SECOND, payer, payment);
  assert.deepEqual([status, gatewayRef], ['failed', payment.gatewayRef]);
});

test('while the gateway is silent a payment never fails, still warns of a repeat, and staff see it', async (t) => {
  const payer = await server.signIn({ cityId: 'pune' });
  t.mock.method(gateway, 'charge', withLostAnswer(working.charge));
  const status = t.mock.method(gateway, 'status', silence);
  const payment = await pay(payer);
  assert.deepEqual((await staff.get('/staff/payments')).items, []);

  assert.equal((await after(DAY, payer, payment)).status, 'initiated');
  const again = tryToPay(payer, { payeeId: payment.payeeId });
  await assertRefused(again, 409, { code: 'duplicate_payment' });
  const { items } = await staff.get('/staff/payments?cityId=pune');
  assert.deepEqual(
    items.map(({ id, overdue }) => [id, overdue]),
    [[payment.id, true]],
  );
  assert.deepEqual((await staff.get('/staff/queues')).payments, { waiting: 1, overdue: 1 });
  assert.deepEqual((await staff.get('/staff/payments?cityId=delhi')).items, []);
  status.mock.restore();
  assert.equal((await after(SECOND, payer, payment)).status, 'settled');
});

test('a refund whose answer is lost is finished later, and a refused one changes nothing', async (t) => {
  const payer = await server.signIn();
  const payment = await payAndSettle(server, payer);
  const { mock } = t.mock.method(gateway, 'refund', async () => ({ status: 'refused' }));
  await assertRefused(refund(payment), 409, { code: 'refund_refused' });

  mock.mockImplementation(withLostAnswer(working.refund));
  assert.deepEqual([(await refund(payment)).body.isRefunding, await balanceOf(payer)], [true, 100]);
  mock.restore();
  assert.equal((await after(2 * SECOND, payer, payment)).status, 'refunded');
  assert.equal(await balanceOf(payer), 0);
});

test('without a gateway, paying is unavailable and history still reads', async (t) => {
  const payer = await server.signIn();
  const { payeeId } = await payAndSettle(server, payer);
  server.services.gateway = undefined;
  t.after(() => void (server.services.gateway = gateway));
  await assertRefused(tryToPay(payer, { payeeId }), 503, { code: 'payments_unavailable' });
  await assertRefused(payer.request('PUT', '/me/payout-account', bankDetails()), 503);
  assert.equal((await payer.get('/payments')).items.length, 1);
});

test('neither party can delete their account mid-payment, and each keeps their side', async (t) => {
  const [owner, leaver, stayer] = await Promise.all([1, 2, 3].map(() => server.signIn()));
  await addPayoutAccount(owner);
  const listingId = await server.addListing(owner);
  const status = t.mock.method(gateway, 'status', silence);
  const leavers = await pay(leaver, { listingId });
  for (const party of [owner, leaver]) {
    await assertRefused(party.request('DELETE', '/me'), 409, { code: 'payment_in_flight' });
  }
  status.mock.restore();
  const stayers = await payAndSettle(server, stayer, { listingId });

  await leaver.delete('/me');
  assert.equal((await owner.get(`/payments/${leavers.id}`)).payerName, null);
  await owner.delete('/me');
  const kept = await stayer.get(`/payments/${stayers.id}`);
  assert.deepEqual([kept.amount, kept.payee, kept.listingId], [20_000, null, null]);
  assert.equal((await refund(leavers)).body.status, 'refunded');
});

test('of a payment and its payer’s deletion at the same moment, exactly one goes through', async (t) => {
  t.mock.method(gateway, 'status', silence);
  for (let headStart = 0; headStart < 12; headStart += 1) {
    const payer = await server.signIn();
    const payeeId = (await addPayee(payer)).id;
    const [paying, leaving] = await Promise.all([
      tryToPay(payer, { payeeId }),
      sleep(headStart).then(() => payer.request('DELETE', '/me')),
    ]);
    assert.match(`${paying.status} ${leaving.status}`, /^(201 409|401 200)$/);
    const kept = await server.db.$count(payments, eq(payments.userId, payer.user.id));
    assert.equal(kept, paying.status === 201 ? 1 : 0);
  }
});

test('a refund during its payer’s deletion goes through, and leaves no link to them', async () => {
  for (let headStart = 0; headStart < 24; headStart += 3) {
    const payer = await server.signIn();
    const payment = await payAndSettle(server, payer);
    const [leaving, refunding] = await Promise.all([
      payer.request('DELETE', '/me'),
      sleep(headStart).then(() => refund(payment)),
    ]);
    assert.equal(refunding.body.status, 'refunded');
    if (leaving.status === 409) await payer.delete('/me');
    assert.equal(await server.db.$count(staffActions, eq(staffActions.ownerId, payer.user.id)), 0);
  }
});

test('a deleted account’s payments point at nobody, and go after 8 years', async () => {
  const [leaver, stayer] = [await server.signIn(), await server.signIn()];
  const listingId = await server.addListing(stayer);
  const payment = await payAndSettle(server, leaver, {
    listingId,
    payeeId: (await addPayee(leaver)).id,
  });
  const other = await payAndSettle(server, stayer);
  await refund(payment);
  await leaver.delete('/me');

  const kept = Object.entries(await rowOf(payment)).filter(([, value]) => value !== null);
  assert.equal(
    kept.map(([name]) => name).join(' '),
    'id category amount fee cashback cashbackUsed status gatewayRef createdAt settledAt arrivesAt refundedAt',
  );
  assert.equal(await server.db.$count(staffActions, eq(staffActions.ownerId, leaver.user.id)), 0);

  await server.moveClockBy(8 * 365 * DAY);
  assert.ok(await rowOf(payment));
  await server.moveClockBy(3 * DAY);
  assert.deepEqual([await rowOf(payment), (await rowOf(other)).id], [undefined, other.id]);
});
