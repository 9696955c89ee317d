// Tests a PaymentGateway against its interface. It makes charges, so point it at a sandbox.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { MINUTE, SECOND, later } from '#domain/basics/time.js';
import { priceOf, totalOf } from '#domain/payments/pricing.js';
import { loadGateway } from '../../server/commands/adapters.js';
import { runCommand } from '../../server/commands/run-command.js';
import { SetupError } from '../../server/plumbing/errors.js';
import { outcomeAnswer, refundAnswer, registrationAnswer } from '../../server/plumbing/gateway.js';
import { CREDIT_CARD, DEBIT_CARD } from './cards.js';

const text = (value) => ({ type: 'string', default: value });

const OPTIONS = {
  'credit-card': text(CREDIT_CARD.number),
  'debit-card': text(DEBIT_CARD.number),
  expiry: text(CREDIT_CARD.expiry),
  cvv: text(CREDIT_CARD.cvv),
  account: text('001234567890'),
  ifsc: text('HDFC0001234'),
  'wait-seconds': text('120'),
};

const PRICE = priceOf(1000);

function driveGateway(gateway, flags) {
  async function register() {
    const id = randomUUID();
    const bank = { accountNo: flags.account, ifsc: flags.ifsc };
    const payee = { id, category: 'rent', name: 'Test Payee', ...bank, reference: null };
    return { id, ...registrationAnswer.parse(await gateway.registerPayee(payee)) };
  }

  async function charge({ number = flags['credit-card'], expiresIn = MINUTE } = {}) {
    const payee = await register();
    const paymentId = randomUUID();
    const answer = await gateway.charge(payee.id, PRICE.amount, {
      paymentId,
      total: totalOf(PRICE),
      card: { ...CREDIT_CARD, number, expiry: flags.expiry, cvv: flags.cvv },
      expiresAt: later(Date.now(), expiresIn),
    });
    assert.ok(!JSON.stringify(answer).includes(number), 'The answer quotes the card number');
    return { paymentId, ...outcomeAnswer.parse(answer) };
  }

  /** Asks until the answer's status is no longer the passing one. */
  async function askWhile(passingStatus, ask) {
    const giveUpAt = Date.now() + flags['wait-seconds'] * SECOND;
    let answer = await ask();
    while (answer.status === passingStatus && Date.now() < giveUpAt) {
      await sleep(SECOND / 4);
      answer = await ask();
    }
    return answer;
  }

  const outcomeOf = (id) =>
    askWhile('authorized', async () => outcomeAnswer.parse(await gateway.status(id)));
  const refund = (id) =>
    askWhile('pending', async () => refundAnswer.parse(await gateway.refund(id)));
  return { register, charge, outcomeOf, refund };
}

function testContract(gateway, flags) {
  const { register, charge, outcomeOf, refund } = driveGateway(gateway, flags);

  async function assertTakesNothing({ paymentId, status, reason }) {
    assert.equal(status, 'failed');
    assert.ok(reason, 'A failure gives its reason');
    assert.equal((await gateway.status(paymentId))?.status ?? 'failed', 'failed');
    assert.equal((await refund(paymentId)).status, 'refused');
  }

  test('the same account can be registered twice', async () => {
    assert.equal((await register()).status, 'registered');
    assert.equal((await register()).status, 'registered');
  });

  test('a credit card settles, and is found by our payment’s id', async () => {
    const { paymentId, gatewayRef } = await charge();
    assert.ok(gatewayRef, 'A charge gives its gatewayRef');
    const outcome = await outcomeOf(paymentId);
    assert.deepEqual([outcome.status, outcome.gatewayRef], ['settled', gatewayRef]);
  });

  test('a debit card fails with a reason', async () =>
    assertTakesNothing(await charge({ number: flags['debit-card'] })));

  test('a charge that arrives after expiresAt fails', async () =>
    assertTakesNothing(await charge({ expiresIn: -SECOND })));

  test('a payment that was never charged has a null status and no refund', async () => {
    assert.equal(await gateway.status(randomUUID()), null);
    assert.equal((await refund(randomUUID())).status, 'refused');
  });

  test('a refund can be repeated, and shows in the status', async () => {
    const { paymentId } = await charge();
    await outcomeOf(paymentId);
    const together = await Promise.all([refund(paymentId), refund(paymentId)]);
    const afterwards = [await refund(paymentId), await gateway.status(paymentId)];
    for (const { status } of [...together, ...afterwards]) assert.equal(status, 'refunded');
  });
}

await runCommand(async () => {
  const { values: flags } = parseArgs({ options: OPTIONS });
  const gateway = await loadGateway({ gatewayModule: process.env.GATEWAY_MODULE });
  if (!gateway) throw new SetupError('Set GATEWAY_MODULE to the adapter to test.');
  testContract(gateway, flags);
});
