// Tests a PaymentGateway against its interface. It makes charges, so point it at a sandbox.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseArgs } from 'node:util';
import { SECOND } from '#domain/basics/time.js';
import { loadAdapter, loadGateway } from '../../server/commands/adapters.js';
import { runCommand } from '../../server/commands/run-command.js';
import { SetupError } from '../../server/plumbing/errors.js';
import { webhookAnswer } from '../../server/plumbing/gateway.js';
import { CREDIT_CARD, DEBIT_CARD } from './cards.js';
import { PERSON, driveGateway, newPayment } from './sandbox.js';

const text = (value) => ({ type: 'string', default: value });

const OPTIONS = {
  'credit-card': text(CREDIT_CARD.number),
  'debit-card': text(DEBIT_CARD.number),
  expiry: text(CREDIT_CARD.expiry),
  cvv: text(CREDIT_CARD.cvv),
  account: text('001234567890'),
  ifsc: text('HDFC0001234'),
  phone: text('+919999999999'),
  pan: text('ABCPE1234F'),
  'return-url': text('https://chaabi.example/gateway/return'),
  'wait-seconds': text('120'),
  sandbox: { type: 'string' },
};

const NO_PAGE = 'This card needs no page';

function testContract(gateway, sandbox, flags) {
  const { register, charge, status, statusOnce, finish, refund } = driveGateway(
    gateway,
    sandbox,
    flags,
  );
  const needs = (name) => ({ skip: !sandbox[name] && `--sandbox gives no ${name}()` });
  const pay = async () => finish(await charge());

  async function assertTakesNothing(payment) {
    assert.equal(payment.status, 'failed');
    assert.ok(payment.reason, 'A failure gives its reason');
    assert.equal((await status(payment))?.status ?? 'failed', 'failed');
    assert.equal((await refund(payment)).status, 'refused');
  }

  const failsAfter = (move) => async (t) => {
    const payment = await charge();
    if (payment.status !== 'initiated') return t.skip(NO_PAGE);
    return assertTakesNothing(await finish(payment, move));
  };

  test('the same account can be registered twice, at once or after a check', async () => {
    assert.equal((await register()).status, 'registered');
    assert.equal((await register()).status, 'registered');
  });

  test('a credit card pays, and is found by our payment’s id alone', async () => {
    const payment = await pay();
    assert.match(payment.status, /^(settled|authorized)$/);
    assert.ok(payment.status === 'settled' || payment.arrivesAt, 'It never settled');
    assert.ok(payment.gatewayRef, 'A charge gives its gatewayRef');
    const found = await status({ ...payment, gatewayRef: null });
    assert.deepEqual([found?.status, found?.gatewayRef], [payment.status, payment.gatewayRef]);
  });

  test('a charge stays initiated while its page is open', async (t) => {
    const payment = await charge();
    if (payment.status !== 'initiated' && !gateway.collectsCard) return t.skip(NO_PAGE);
    assert.ok(payment.action?.expiresAt > new Date(), 'It gives a page that has not expired');
    return assert.equal((await status(payment))?.status, 'initiated');
  });

  test('a charge that the payer declines fails', failsAfter('decline'));

  test('a charge whose page has expired fails', needs('expire'), failsAfter('expire'));

  const onItsPage = { skip: gateway.collectsCard && 'Try one on the provider’s page yourself' };
  test('a debit card fails with a reason', onItsPage, async () =>
    assertTakesNothing(await finish(await charge({ number: flags['debit-card'] }))),
  );

  test('a charge that arrives after expiresAt fails', async () =>
    assertTakesNothing(await charge({ expiresIn: -2 * SECOND })));

  test('a payment that was never charged has a null status and no refund', async () => {
    assert.equal(await status(newPayment()), null);
    assert.equal((await refund(newPayment())).status, 'refused');
  });

  test('a refund can be repeated, and shows in the status', async () => {
    const payment = await pay();
    const together = await Promise.all([refund(payment), refund(payment)]);
    const afterwards = [await refund(payment), await status(payment)];
    for (const answer of [...together, ...afterwards]) assert.equal(answer.status, 'refunded');
    assert.ok(!afterwards[1].isChargeback, 'A refund is no chargeback');
  });

  test('a chargeback shows in the status', needs('chargeBack'), async () => {
    const payment = await pay();
    await sandbox.chargeBack(payment);
    const after = await statusOnce(payment, (outcome) => outcome.status === 'refunded');
    assert.deepEqual([after.status, after.isChargeback], ['refunded', true]);
  });

  const read = async (body, headers) =>
    webhookAnswer.parse(await gateway.readWebhook({ body: Buffer.from(body), headers }));
  const deaf = !gateway.readWebhook && { skip: 'The adapter has no readWebhook()' };

  test('an unsigned webhook is refused', deaf || {}, async () =>
    assert.equal(await read('{}', {}), null),
  );

  test('a webhook names its payment, unless it was altered', deaf || needs('webhook'), async () => {
    const payment = await pay();
    const { body, headers } = await sandbox.webhook(payment);
    const subject = await read(body, headers);
    const isNamedBy = (name) => subject?.[name] === payment[name];
    assert.ok(['paymentId', 'gatewayRef'].some(isNamedBy), 'It names another payment, or none');
    const otherDigits = String(body).replace(/\d/g, (digit) => (Number(digit) + 1) % 10);
    assert.equal(await read(otherDigits, headers), null);
  });
}

await runCommand(async () => {
  const { values: flags } = parseArgs({ options: OPTIONS });
  const gateway = await loadGateway({ gatewayModule: process.env.GATEWAY_MODULE });
  if (!gateway) throw new SetupError('Set GATEWAY_MODULE to the adapter to test.');
  const sandbox = flags.sandbox && (await loadAdapter('--sandbox', flags.sandbox, []));
  testContract(gateway, { ...PERSON, ...sandbox }, flags);
});
