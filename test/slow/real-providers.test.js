// `chaabi serve` as an operator runs it: its adapters speak HTTP to providers that forgive nothing.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '#domain/basics/time.js';
import { createClient, unusedPhone } from '../../dev/drivers/client.js';
import { chaabi, installation } from '../support/commands.js';
import { addPayee, pay, tryToPay } from '../support/payments.js';
import { startCardProvider } from '../support/providers/card-provider.js';
import { startSmsProvider } from '../support/providers/sms-provider.js';
import { assertRefused } from '../support/server.js';

const PUBLIC_URL = 'https://chaabi.example';
const IDENTITY = { phone: '91234 56789', pan: 'abcpe1234f' };

async function until(read, isThere = Boolean) {
  const giveUpAt = Date.now() + MINUTE;
  for (;;) {
    const value = await read();
    if (isThere(value)) return value;
    assert.ok(Date.now() < giveUpAt, `Still ${JSON.stringify(value)}`);
    await sleep(200);
  }
}

test('chaabi serve with a card provider and a carrier', async (t) => {
  const install = await installation(t);
  const templates = JSON.parse((await chaabi(['sms-templates', '--json'])).output);
  const cards = await startCardProvider();
  const carrier = await startSmsProvider(templates, install.inFolder('template-ids.json'));
  t.after(() => Promise.all([cards.stop(), carrier.stop()]));
  const settings = { ...install.settings, ...cards.settings, ...carrier.settings, PUBLIC_URL };
  let server = await install.serve(settings);

  const lastText = (phone, name) =>
    until(() =>
      carrier.delivered.findLast(({ to, template }) => to === phone && template === name),
    );

  async function signIn(phone = unusedPhone()) {
    await server.nobody.post('/auth/otp', { phone });
    const [code] = /\d{6}/.exec((await lastText(phone, 'code')).text);
    const client = createClient(
      server.url,
      (await server.nobody.post('/auth/verify', { phone, code })).token,
    );
    return { ...client, user: await client.patch('/me', { name: 'Test User', cityId: 'pune' }) };
  }

  let payer = await signIn();
  let payeeId;
  const start = (fields) => pay(payer, { payeeId, confirmDuplicate: true, ...fields });
  const reaches = (path, status) =>
    until(
      () => payer.get(path),
      (now) => now.status === status,
    );
  const becomes = ({ id }, status) => reaches(`/payments/${id}`, status);
  const balance = async () => (await payer.get('/rewards')).balance;
  const noticesAbout = async ({ id }) =>
    (await payer.get('/notifications?limit=50')).items
      .filter(({ paymentId }) => paymentId === id)
      .map(({ kind }) => kind);

  const webhooksAbout = (ref) => cards.webhooks.filter(({ about }) => about === ref);
  const post = ({ body, headers }) =>
    fetch(`${server.url}/gateway/webhook`, { method: 'POST', body, headers });
  async function deliver(webhooks) {
    for (const webhook of webhooks) assert.ok((await post(webhook)).ok);
  }

  /** Answers the bank's page, and follows its redirect as far as the proxy would pass it on. */
  async function answerBank({ action }, outcome) {
    const { headers } = await createClient(action.url).request('POST', '', { outcome });
    const back = new URL(headers.get('location'));
    assert.equal(back.origin, PUBLIC_URL);
    assert.equal((await server.nobody.request('GET', back.pathname + back.search)).status, 200);
  }

  async function paid(fields) {
    const payment = await start(fields);
    await answerBank(payment, 'approve');
    return becomes(payment, 'settled');
  }

  await t.test('a payee is pending until the provider has reviewed it', async () => {
    assert.deepEqual((await payer.get('/settings')).payeeNeeds, ['phone', 'pan']);
    payeeId = (await addPayee(payer, IDENTITY)).id;
    const other = await addPayee(payer, IDENTITY);
    await assertRefused(tryToPay(payer, { payeeId }), 409, { code: 'payee_pending' });

    const [accepted, rejected] = cards.vendors.keys();
    cards.review(accepted);
    cards.review(rejected, 'The PAN is not the account holder’s');
    await deliver(cards.webhooks);
    await reaches(`/payees/${payeeId}`, 'registered');
    assert.match((await reaches(`/payees/${other.id}`, 'refused')).refusal, /^The PAN is not/);
    const { text } = await lastText(payer.user.phoneE164, 'payee_ready');
    assert.match(text, /Test Landlord.* https:\/\/chaabi\.example\//);
  });

  await t.test('a charge is in paise, and settles after the bank’s page', async () => {
    const payment = await start({ amount: 20_001 });
    const { amount, split } = cards.orderFor(payment.id);
    assert.deepEqual([payment.status, amount, split.amount], ['initiated', 2_030_200, 2_000_100]);
    await answerBank(payment, 'approve');
    const { action, arrivesAt } = await becomes(payment, 'settled');
    assert.equal(action, null);
    assert.equal(new Date(arrivesAt).getTime(), cards.orderFor(payment.id).settles_at * 1000);
  });

  await t.test('a way back that claims success is not believed', async () => {
    const payment = await start();
    await answerBank(payment, 'decline');
    assert.match((await becomes(payment, 'failed')).failureReason, /declined/);
  });

  await t.test('a chargeback counts once, in whatever order its webhooks come', async () => {
    const before = await balance();
    const payment = await paid();
    assert.equal(await balance(), before + payment.cashback);
    cards.move(payment.gatewayRef, 'chargeBack');

    const newestFirst = webhooksAbout(payment.gatewayRef).reverse();
    await deliver(newestFirst);
    assert.equal((await becomes(payment, 'refunded')).reversal, 'chargeback');
    await deliver(newestFirst);
    // Its webhook comes last, so once it has been acted on, so have the repeats.
    const marker = await paid();
    cards.move(marker.gatewayRef, 'refund');
    await deliver(webhooksAbout(marker.gatewayRef));
    assert.equal((await becomes(marker, 'refunded')).reversal, 'by_provider');

    assert.equal((await payer.get(`/payments/${payment.id}`)).status, 'refunded');
    assert.deepEqual(await noticesAbout(payment), ['payment_refunded', 'payment_settled']);
    assert.equal(await balance(), before);
  });

  await t.test('a webhook that was altered or unsigned is refused', async () => {
    const { body, headers } = cards.webhooks.at(-1);
    assert.equal((await post({ body: JSON.stringify(JSON.parse(body)), headers })).status, 400);
    assert.equal((await post({ body, headers: { ...headers, 'x-signature': '' } })).status, 400);
  });

  await t.test('an abandoned page fails on expiry, and a later approval goes back', async () => {
    const payment = await start();
    cards.move(payment.gatewayRef, 'expire');
    await becomes(payment, 'failed');
    cards.move(payment.gatewayRef, 'approveLate');
    await deliver(webhooksAbout(payment.gatewayRef));
    await until(() => cards.orderFor(payment.id).state === 'refunded');
    assert.equal((await payer.get(`/payments/${payment.id}`)).status, 'failed');
  });

  await t.test('a refund by staff is followed by its reference', async () => {
    const phone = unusedPhone();
    assert.equal((await chaabi(['staff', 'grant', phone], settings)).exitCode, 0);
    const payment = await paid();
    await (await signIn(phone)).post(`/staff/payments/${payment.id}/refund`, { reason: 'Twice' });
    assert.equal((await becomes(payment, 'refunded')).refundReason, 'Twice');
    assert.equal(cards.orderFor(payment.id).state, 'refunded');
  });

  await t.test('a page outlasts a kill, and the provider can collect the card', async () => {
    const interrupted = await start();
    await server.stop('SIGKILL');
    server = await install.serve({ ...settings, CARDS_OWN_PAGE: 'yes' });
    payer = { ...payer, ...createClient(server.url, payer.token) };
    await answerBank(await payer.get(`/payments/${interrupted.id}`), 'approve');
    await becomes(interrupted, 'settled');

    await assertRefused(tryToPay(payer, { payeeId, confirmDuplicate: true }), 400);
    assert.equal((await paid({ card: undefined })).cardLast4, '1111');
  });

  await t.test('doctor tries both adapters', async () => {
    const { output } = await chaabi(['doctor'], { ...settings, PUBLIC_URL: server.url });
    assert.match(output, /^ok .*check\(\) passes/m);
    assert.match(output, /^ok .*its provider answers/m);
    assert.match(output, /^ok .*refuses an unsigned webhook/m);
  });

  await t.test('neither provider had a complaint, and each adapter is short', () => {
    assert.deepEqual([...cards.complaints, ...carrier.complaints], []);
    for (const file of [settings.GATEWAY_MODULE, settings.SMS_MODULE]) {
      assert.ok(readFileSync(file, 'utf8').trimEnd().split('\n').length < 100, file);
    }
  });
});
