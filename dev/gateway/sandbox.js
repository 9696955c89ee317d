// What the contract test does at a provider's sandbox, through an adapter and as a payer.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { MINUTE, SECOND, later } from '#domain/basics/time.js';
import { priceOf, totalOf } from '#domain/payments/pricing.js';
import {
  NO_REFERENCES,
  outcomeAnswer,
  refundAnswer,
  registrationAnswer,
} from '../../server/plumbing/gateway.js';
import { html } from '../../server/plumbing/http/pages.js';
import { CREDIT_CARD } from './cards.js';

const PRICE = priceOf(1000);
const SUMS = { amount: PRICE.amount, total: totalOf(PRICE) };

/** A payment as `status` and `refund` are told of it, before any answer. */
export const newPayment = (payeeRef = null) => ({
  paymentId: randomUUID(),
  ...SUMS,
  ...NO_REFERENCES,
  payeeRef,
});

function addressOf({ url, fields, html: page }) {
  if (url && !fields) return url;
  const inputs = Object.entries(fields ?? {}).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  const form = html`<form method="post" action="${url}">${inputs}<button>Continue</button></form>`;
  const file = path.join(mkdtempSync(path.join(tmpdir(), 'chaabi-')), 'pay.html');
  writeFileSync(file, page ?? String(form));
  return pathToFileURL(file).href;
}

const askingTo =
  (verb) =>
  ({ action }) =>
    console.error(`Open this page, and ${verb} the payment: ${addressOf(action)}`);

/** Whoever runs the test answers the pages, unless `--sandbox` names a module that does. */
export const PERSON = { approve: askingTo('approve'), decline: askingTo('decline') };

export function driveGateway(gateway, sandbox, flags) {
  async function askUntil(isOver, ask) {
    const giveUpAt = Date.now() + flags['wait-seconds'] * SECOND;
    let answer = await ask();
    while (!isOver(answer) && Date.now() < giveUpAt) {
      await sleep(SECOND / 4);
      answer = await ask();
    }
    return answer;
  }
  const isDecided = ({ status }) => status !== 'pending';

  async function register() {
    const id = randomUUID();
    const ifNeeded = (name) => (gateway.payeeNeeds?.includes(name) ? flags[name] : null);
    const answer = await gateway.registerPayee({
      ...{ id, category: 'rent', name: 'Test Payee', reference: null },
      ...{
        accountNo: flags.account,
        ifsc: flags.ifsc,
        phone: ifNeeded('phone'),
        pan: ifNeeded('pan'),
      },
    });
    const { payeeRef = null, ...first } = registrationAnswer.parse(answer);
    if (isDecided(first)) return { id, payeeRef, ...first };
    assert.ok(gateway.payeeStatus, 'An adapter that answers pending needs payeeStatus()');
    const ask = async () => registrationAnswer.parse(await gateway.payeeStatus(id, { payeeRef }));
    const verdict = await askUntil(isDecided, ask);
    return { ...verdict, id, payeeRef: verdict.payeeRef ?? payeeRef };
  }

  let payeeToPay;

  /** Gives the payment with the first answer about it. */
  async function charge({ number = flags['credit-card'], expiresIn = MINUTE } = {}) {
    const { id, payeeRef } = await (payeeToPay ??= register());
    const payment = newPayment(payeeRef);
    const card = { ...CREDIT_CARD, number, expiry: flags.expiry, cvv: flags.cvv };
    const payer = {
      id,
      name: 'Test Payer',
      phone: flags.phone,
      email: null,
      ip: '192.0.2.1',
      userAgent: 'Chaabi',
    };
    const answer = await gateway.charge(id, payment.amount, {
      ...{ paymentId: payment.paymentId, total: payment.total, payeeRef, payer },
      card: gateway.collectsCard ? null : card,
      returnUrl: flags['return-url'],
      expiresAt: later(Date.now(), expiresIn),
    });
    assert.ok(!JSON.stringify(answer).includes(number), 'The answer quotes the card number');
    const outcome = outcomeAnswer.parse(answer);
    return { ...payment, ...outcome, actionExpiresAt: outcome.action?.expiresAt ?? null };
  }

  function tell(method, payment) {
    const known = Object.keys({ ...SUMS, ...NO_REFERENCES }).map((name) => [
      name,
      payment[name] ?? null,
    ]);
    return gateway[method](payment.paymentId, Object.fromEntries(known));
  }

  const status = async (payment) => outcomeAnswer.nullable().parse(await tell('status', payment));

  /** Gives the payment once its status is what `isOver` waits for, or the time is up. */
  async function statusOnce(payment, isOver) {
    const latest = await askUntil(
      (outcome) => !outcome || isOver(outcome),
      () => status(payment),
    );
    assert.ok(latest, 'status() has forgotten a charge');
    return { ...payment, ...latest, gatewayRef: latest.gatewayRef ?? payment.gatewayRef };
  }

  // Money that is promised for tomorrow is as far as a test can wait for.
  const hasEnded = ({ status, arrivesAt }) =>
    status === 'authorized' ? Boolean(arrivesAt) : status !== 'initiated';

  /** Does `move` on the charge's page, if it has one, and waits for the end. */
  async function finish(payment, move = 'approve') {
    if (payment.status === 'failed') return payment;
    if (payment.status === 'initiated') await sandbox[move](payment);
    return statusOnce(payment, hasEnded);
  }

  function refund(payment) {
    let { refundRef } = payment;
    return askUntil(isDecided, async () => {
      const answer = refundAnswer.parse(await tell('refund', { ...payment, refundRef }));
      refundRef = answer.refundRef ?? refundRef;
      return answer;
    });
  }

  return { register, charge, status, statusOnce, finish, refund };
}
