// What can happen after a payment has ended, and the webhooks that tell of it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR, MINUTE, SECOND } from '#domain/basics/time.js';
import { CARD_WITH_BANK_STEP } from '../../dev/gateway/cards.js';
import { webhookAbout } from '../../dev/gateway/webhooks.js';
import {
  addPayoutAccount,
  answerPage,
  chargesFor,
  pay,
  payAndSettle,
} from '../support/payments.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const staff = await server.staff();
const { gateway } = server.services;
const working = { ...gateway };

const balanceOf = async (client) => (await client.get('/rewards')).balance;
const chargeBack = ({ id }) => server.nobody.post(`/dev/charges/${id}/reverse`);
const refund = ({ id }) =>
  staff.request('POST', `/staff/payments/${id}/refund`, { reason: 'Asked' });
const newsOf = async (client, kind) =>
  (await client.get('/notifications')).items.filter((notice) => notice.kind === kind);
const callsAbout = ({ mock }, { id }) => mock.calls.filter((call) => call.arguments[0] === id);

async function after(duration, client, { id }) {
  await server.moveClockBy(duration);
  return client.get(`/payments/${id}`);
}

async function webhook(subject) {
  const { body, headers } = webhookAbout(subject);
  await server.nobody.post('/gateway/webhook', body, headers);
  await server.moveClockBy(0);
}

test('a chargeback undoes the payment and its cashback once, and both sides are told', async () => {
  const [owner, payer] = [await server.signIn(), await server.signIn()];
  await addPayoutAccount(owner);
  const payment = await payAndSettle(server, payer, { listingId: await server.addListing(owner) });
  assert.match((await newsOf(owner, 'payment_received'))[0].body, /should have it by \d/);

  await chargeBack(payment);
  await chargeBack(payment);
  for (const party of [payer, owner]) {
    const { status, reversal, refundReason } = await party.get(`/payments/${payment.id}`);
    assert.deepEqual([status, reversal], ['refunded', 'chargeback']);
    assert.match(refundReason, /dispute/);
    const [notice, ...more] = await newsOf(party, 'payment_refunded');
    assert.match(notice.title, /took back|charged back/);
    assert.deepEqual(more, []);
  }
  assert.equal(await balanceOf(payer), 0);
});

test('a chargeback is one even if its settlement was never seen', async (t) => {
  const payer = await server.signIn();
  const { mock } = t.mock.method(gateway, 'status', () => Promise.reject(new Error('No answer')));
  const payment = await pay(payer);
  await chargeBack(payment);
  mock.restore();
  const { status, reversal } = await after(MINUTE, payer, payment);
  assert.deepEqual([status, reversal, await balanceOf(payer)], ['refunded', 'chargeback', 0]);
});

test('a webhook is read as it was sent, and only ever prompts a question', async (t) => {
  const payer = await server.signIn();
  const payment = await payAndSettle(server, payer);
  const status = t.mock.method(gateway, 'status');
  await assertRefused(
    server.nobody.request('POST', '/gateway/webhook', { paymentId: payment.id }),
    400,
  );
  await webhook({ paymentId: 'order_of_another_program' });
  await webhook({});
  await webhook({ gatewayRef: payment.gatewayRef, status: 'refunded' });
  assert.equal((await after(HOUR, payer, payment)).status, 'settled');
  assert.equal(callsAbout(status, payment).length, 1);

  const read = t.mock.method(gateway, 'readWebhook', async () => ({}));
  const body = Buffer.from('{ "a":  1.0 }\xff', 'latin1');
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    const headers = { 'content-type': type };
    await fetch(`${server.url}/gateway/webhook`, { method: 'POST', body, headers });
  }
  assert.deepEqual(
    read.mock.calls.map((call) => call.arguments[0].body),
    [body, body],
  );
});

test('a webhook outlasts a gateway that is silent when first asked', async (t) => {
  const payer = await server.signIn();
  const payment = await payAndSettle(server, payer);
  const { mock } = t.mock.method(gateway, 'status', () => Promise.reject(new Error('No answer')));
  await chargeBack(payment);
  mock.restore();
  assert.equal((await after(MINUTE, payer, payment)).status, 'refunded');
});

test('a refund refused because the money has gone back ends as that chargeback', async (t) => {
  const payer = await server.signIn();
  const payment = await payAndSettle(server, payer);
  gateway.chargeBack(payment.id);
  t.mock.method(gateway, 'refund', async () => ({ status: 'refused' }));
  await refund(payment);
  assert.equal((await after(SECOND, payer, payment)).reversal, 'chargeback');
});

test('a refund’s reference is handed back until it ends', async (t) => {
  const payer = await server.signIn();
  const payment = await payAndSettle(server, payer);
  t.mock.method(gateway, 'refund', async (id, { gatewayRef, refundRef }) =>
    refundRef === `${gatewayRef}-1`
      ? working.refund(id)
      : { status: 'pending', refundRef: `${gatewayRef}-1` },
  );
  await refund(payment);
  const { status, refundReason, reversal } = await after(2 * SECOND, payer, payment);
  assert.deepEqual([status, refundReason, reversal], ['refunded', 'Asked', null]);
});

for (const [how, prompt] of Object.entries({
  'by webhook': ({ id }) => webhook({ paymentId: id }),
  'with no webhook': () => server.moveClockBy(15 * MINUTE),
})) {
  test(`a success after a failure, learned ${how}, goes back to the card once`, async (t) => {
    const payer = await server.signIn();
    const payment = await pay(payer, { card: CARD_WITH_BANK_STEP });
    const { mock } = t.mock.method(gateway, 'status', async () => ({ status: 'failed' }));
    assert.equal((await after(2 * SECOND, payer, payment)).status, 'failed');
    await answerPage(payment, 'approve');
    await server.moveClockBy(0);

    // The provider's `status` goes on saying so after the refund.
    mock.mockImplementation(async (id) => (id === payment.id ? { status: 'settled' } : null));
    const refunds = t.mock.method(gateway, 'refund');
    await prompt(payment);
    await server.moveClockBy(2 * SECOND);
    await prompt(payment);
    const { status, refundedAt, isRefunding } = await after(2 * SECOND, payer, payment);
    assert.deepEqual([status, Boolean(refundedAt), isRefunding], ['failed', true, false]);
    assert.equal((await chargesFor(server, payment))[0].status, 'refunded');
    assert.deepEqual([callsAbout(refunds, payment).length, await balanceOf(payer)], [1, 0]);
    assert.match(
      (await newsOf(payer, 'payment_refunded'))[0].body,
      /after this payment had failed/,
    );
  });
}

test('a success that proves stale does not end the watch for a real one', async (t) => {
  const payer = await server.signIn();
  const payment = await pay(payer, { card: CARD_WITH_BANK_STEP });
  let status = 'failed';
  t.mock.method(gateway, 'status', async (id) => (id === payment.id ? { status } : null));
  await server.moveClockBy(2 * SECOND);
  status = 'authorized';
  await webhook({ paymentId: payment.id });
  status = 'failed';
  assert.equal((await after(2 * SECOND, payer, payment)).isRefunding, false);

  gateway.answerPage(payment.id, { approves: true });
  status = 'settled';
  await server.moveClockBy(16 * MINUTE);
  assert.ok((await after(2 * SECOND, payer, payment)).refundedAt);
});

test('a chargeback during its payer’s deletion goes through, and so does the deletion', async () => {
  for (let headStart = 0; headStart < 24; headStart += 3) {
    const payer = await server.signIn();
    const payment = await payAndSettle(server, payer);
    await Promise.all([chargeBack(payment), sleep(headStart).then(() => payer.delete('/me'))]);
    // A sweep passes over a row that the deletion holds, and takes it next time.
    await server.moveClockBy(0);
    assert.equal((await staff.get(`/staff/payments/${payment.id}`)).status, 'refunded');
    const logged = server.logLines.filter((line) => line.includes(payment.id));
    assert.doesNotMatch(logged.join(), /payment check failed/);
  }
});

test('a refund from the dashboard is found within a week, though no webhook comes', async () => {
  const payer = await server.signIn();
  const payment = await after(20 * DAY, payer, await payAndSettle(server, payer));
  await working.refund(payment.id);
  const { status, reversal } = await after(7 * DAY, payer, payment);
  assert.deepEqual([status, reversal, await balanceOf(payer)], ['refunded', 'by_provider', 0]);
});
