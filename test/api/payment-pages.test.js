// Charges that wait for the payer on a page: the bank's step, and the provider's card page.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND, formatInstant, later } from '#domain/basics/time.js';
import { CARD_WITH_BANK_STEP, CREDIT_CARD, DEBIT_CARD } from '../../dev/gateway/cards.js';
import {
  addPayee,
  addPayoutAccount,
  answerPage,
  chargesFor,
  pay,
  tryToPay,
} from '../support/payments.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const staff = await server.staff();
const { gateway } = server.services;
const working = { ...gateway };

const startStep = (payer) => pay(payer, { card: CARD_WITH_BANK_STEP });
const isStuck = async ({ id }) =>
  (await staff.get('/staff/payments')).items.some((payment) => payment.id === id);

async function after(duration, client, { id }) {
  await server.moveClockBy(duration);
  return client.get(`/payments/${id}`);
}

test('the gateway is told who pays and where they return, and approval settles once', async (t) => {
  const payer = await server.signIn({ name: 'Asha Rao' });
  await payer.patch('/me', { email: 'asha@example.com' });
  const charge = t.mock.method(gateway, 'charge');
  const payment = await startStep(payer);
  const { payer: told, returnUrl } = charge.mock.calls[0].arguments[2];
  assert.deepEqual(
    [told.name, told.phone, told.ip, returnUrl],
    ['Asha Rao', payer.user.phoneE164, '127.0.0.1', `${server.url}/gateway/return/${payment.id}`],
  );
  assert.equal(told.email, 'asha@example.com');
  assert.equal(payment.status, 'initiated');
  assert.equal((await staff.get(`/staff/payments/${payment.id}`)).action, null);

  assert.equal((await answerPage(payment, 'approve')).url, returnUrl);
  assert.equal((await payer.get(`/payments/${payment.id}`)).action, null);
  await answerPage(payment, 'decline');
  assert.equal((await after(2 * SECOND, payer, payment)).status, 'settled');
  assert.equal((await payer.get('/rewards')).balance, 100);
});

test('a live site’s payer returns to it, and only on a local network to the web app’s address', async (t) => {
  const payer = await server.signIn();
  const { config } = server.services;
  t.after(() => void (config.publicUrl = server.url));
  const charge = t.mock.method(gateway, 'charge');
  for (const [publicUrl, origin, expected] of [
    ['https://chaabi.example', server.url, 'https://chaabi.example'],
    ['http://chaabi.test', server.url, server.url],
    ['http://chaabi.test', 'https://other.example', 'http://chaabi.test'],
  ]) {
    config.publicUrl = publicUrl;
    const body = { payeeId: (await addPayee(payer)).id, amount: 500, card: CREDIT_CARD };
    await payer.post('/payments', body, { origin, 'idempotency-key': expected });
    assert.equal(new URL(charge.mock.calls.at(-1).arguments[2].returnUrl).origin, expected);
  }
});

test('a declined step fails, and the return address believes nothing that it is sent', async () => {
  const payer = await server.signIn();
  const payment = await startStep(payer);
  const back = await fetch(`${server.url}/gateway/return/${payment.id}?status=success`, {
    method: 'POST',
    body: new URLSearchParams({ status: 'success' }),
  });
  assert.match(await back.text(), new RegExp(`chaabi://payments/${payment.id}`));
  assert.deepEqual((await payer.get(`/payments/${payment.id}`)).action, payment.action);

  await answerPage(payment, 'decline');
  const { status, action, failureReason } = await payer.get(`/payments/${payment.id}`);
  assert.deepEqual(
    [status, action, failureReason],
    ['failed', null, 'Your bank declined this payment'],
  );
});

test('an abandoned step is not stuck, warns of a repeat, and fails when it expires', async () => {
  const payer = await server.signIn();
  const payment = await startStep(payer);
  assert.deepEqual((await after(14 * MINUTE, payer, payment)).action, payment.action);
  assert.equal(await isStuck(payment), false);
  const { message } = await assertRefused(tryToPay(payer, { payeeId: payment.payeeId }), 409);
  assert.match(message, /It is not finished/);

  assert.match((await after(MINUTE, payer, payment)).failureReason, /time to finish/);
  await answerPage(payment, 'approve');
  assert.equal((await chargesFor(server, payment))[0].status, 'failed');
});

test('a repeat is warned of for ten minutes after the step, however long that took', async () => {
  const payer = await server.signIn();
  const payment = await startStep(payer);
  const repeat = () => tryToPay(payer, { payeeId: payment.payeeId });
  await server.moveClockBy(12 * MINUTE);
  await answerPage(payment, 'approve');
  assert.equal((await after(9 * MINUTE, payer, payment)).status, 'settled');
  await assertRefused(repeat(), 409, { code: 'duplicate_payment' });
  await server.moveClockBy(2 * MINUTE);
  assert.equal((await repeat()).status, 201);
});

test('an abandoned step holds both accounts until it expires, and says when that is', async () => {
  const [owner, payer] = [await server.signIn(), await server.signIn()];
  await addPayoutAccount(owner);
  const listingId = await server.addListing(owner);
  const payment = await pay(payer, { listingId, card: CARD_WITH_BANK_STEP });
  for (const party of [owner, payer]) {
    const { message } = await assertRefused(party.request('DELETE', '/me'), 409);
    assert.ok(message.includes(formatInstant(payment.action.expiresAt)), message);
  }
  await server.moveClockBy(15 * MINUTE);
  for (const { user } of [owner, payer]) {
    await (await server.signIn({ phone: user.phoneE164 })).delete('/me');
  }
});

test('a settlement counts, whatever is left of its page', async (t) => {
  const payer = await server.signIn();
  const payment = await pay(payer);
  t.mock.method(gateway, 'status', async () => ({
    status: 'settled',
    action: { url: null, expiresAt: null },
    card: { network: null, last4: '1111' },
  }));
  const { status, cardNetwork } = await after(2 * SECOND, payer, payment);
  assert.deepEqual([status, cardNetwork], ['settled', 'Visa']);
});

test('only the provider ends a step: until it does, staff see it', async (t) => {
  const payer = await server.signIn();
  const payment = await startStep(payer);
  const { mock } = t.mock.method(gateway, 'status');
  for (const answer of [{ status: 'initiated' }, null]) {
    mock.mockImplementation(async () => answer);
    const { status, action } = await after(HOUR, payer, payment);
    assert.deepEqual([status, action, await isStuck(payment)], ['initiated', null, true]);
  }
  assert.deepEqual(mock.calls.at(-1).arguments[1], {
    gatewayRef: payment.gatewayRef,
    refundRef: null,
    payeeRef: null,
    amount: 20_000,
    total: 20_300,
    actionExpiresAt: new Date(payment.action.expiresAt),
  });
  const { message } = await assertRefused(tryToPay(payer, { payeeId: payment.payeeId }), 409);
  assert.doesNotMatch(message, /continue/);
});

test('a step whose address was lost with the answer is offered once `status` gives it', async (t) => {
  const payer = await server.signIn();
  t.mock.method(gateway, 'charge', (...question) =>
    working.charge(...question).then(() => Promise.reject(new Error('No answer'))),
  );
  const payment = await startStep(payer);
  assert.match((await after(3 * MINUTE, payer, payment)).action.url, /\/dev\/bank\//);
});

test('a form or a page from the provider is served to the payer while it is open, and its values stay text', async (t) => {
  const payer = await server.signIn();
  const expiresAt = later(await server.now(), 10 * MINUTE);
  t.mock.method(gateway, 'status', async () => ({ status: 'initiated' }));
  const { mock } = t.mock.method(gateway, 'charge');
  async function urlFor(action) {
    mock.mockImplementation(async () => ({
      status: 'initiated',
      action: { ...action, expiresAt },
    }));
    return (await pay(payer)).action.url;
  }

  const form = await urlFor({ url: `${server.url}/bank`, fields: { name: '"><b>A & B' } });
  assert.match(await (await fetch(form)).text(), /value="&quot;&gt;&lt;b&gt;A &amp; B"/);
  const page = await fetch(await urlFor({ html: '<p>To the bank</p>' }));
  assert.equal(await page.text(), '<p>To the bank</p>');
  assert.match(page.headers.get('content-security-policy'), /^sandbox allow-forms allow-scripts;/);

  const [withIdAlone, withAnotherKey] = ['', new URL(page.url).search].map(
    (search) => form.split('?')[0] + search,
  );
  for (const url of [withIdAlone, withAnotherKey]) {
    assert.match((await fetch(url)).url, /\/gateway\/return\//);
  }

  await server.moveClockBy(10 * MINUTE);
  assert.match((await fetch(form)).url, /\/gateway\/return\//);
});

test('a gateway that collects the card is sent none, and tells the receipt which one paid', async (t) => {
  const payer = await server.signIn();
  const payeeId = (await addPayee(payer)).id;
  await assertRefused(tryToPay(payer, { payeeId, card: undefined }), 400, {
    fields: { card: 'Enter the card’s details' },
  });
  gateway.collectsCard = true;
  t.after(() => void (gateway.collectsCard = false));
  await assertRefused(tryToPay(payer, { payeeId }), 400, { fields: { card: /Send no card/ } });

  const refused = await pay(payer, { card: undefined });
  await answerPage(refused, 'approve', DEBIT_CARD);
  assert.match((await payer.get(`/payments/${refused.id}`)).failureReason, /debit card/);

  const payment = await pay(payer, { card: undefined });
  assert.equal(payment.cardLast4, null);
  const mistyped = await answerPage(payment, 'approve', { ...CREDIT_CARD, cvv: '1' });
  assert.match(await mistyped.text(), /digits of the CVV/);
  await answerPage(payment, 'approve', CARD_WITH_BANK_STEP);
  await answerPage(payment, 'approve');
  const { status, cardNetwork, cardLast4 } = await after(2 * SECOND, payer, payment);
  assert.deepEqual([status, cardNetwork, cardLast4], ['settled', 'Visa', '3220']);
});

test('money promised for tomorrow says so, and is stuck only once that has passed', async (t) => {
  const payer = await server.signIn();
  const arrivesAt = later(await server.now(), DAY);
  t.mock.method(gateway, 'status', async () => ({ status: 'authorized', arrivesAt }));
  const payment = await after(23 * HOUR, payer, await pay(payer));
  assert.deepEqual([payment.arrivesAt, await isStuck(payment)], [arrivesAt.toISOString(), false]);
  await server.moveClockBy(2 * HOUR);
  assert.equal(await isStuck(payment), true);
});
