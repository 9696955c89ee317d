import { later } from '#domain/basics/time.js';
import { totalOf } from '#domain/payments/pricing.js';
import { withDeadline } from '../../plumbing/deadline.js';
import { GATEWAY_PATIENCE, outcomeAnswer, recordDeadlineOf } from '../../plumbing/gateway.js';
import { returnPath } from './actions.js';
import { recordNoCharge, recordOutcome } from './outcomes.js';
import { recordReversal } from './refunds.js';
import { knownOf, payeeRefOf } from './rows.js';

/**
 * Makes a payment's one charge. Without an answer in time it stays `initiated`, which is not a
 * failure: a late answer is still recorded, and reconciliation asks after a lost one.
 * @param {{ card?: object, payer: object }} paying
 */
export async function chargeCard(services, payment, { card = null, payer }) {
  const { gateway, log } = services;
  const { id: paymentId, payeeId, amount, createdAt } = payment;
  const details = {
    paymentId,
    total: totalOf(payment),
    card,
    payer,
    payeeRef: await payeeRefOf(services, payment),
    returnUrl: payment.origin + returnPath(paymentId),
    // The other half of the deadline is for a charge begun at the last moment to show in `status`.
    expiresAt: later(createdAt, recordDeadlineOf(gateway) / 2),
  };
  await withDeadline(GATEWAY_PATIENCE, async () => {
    const outcome = outcomeAnswer.parse(await gateway.charge(payeeId, amount, details));
    await recordOutcome(services, paymentId, outcome);
  }).catch((err) => log.warn({ err, paymentId }, 'charge has no outcome yet'));
}

/** Asks the gateway what became of a charge. */
export async function checkCharge(services, payment) {
  const { gateway, clock } = services;
  const { id, createdAt } = payment;
  // Judged before asking, since "no record" proves nothing if it was said before the deadline.
  const isPastDeadline = clock.now() - createdAt >= recordDeadlineOf(gateway);
  const known = await knownOf(services, payment);
  const outcome = outcomeAnswer.nullable().parse(await gateway.status(id, known));
  if (outcome) await recordOutcome(services, id, outcome);
  else if (isPastDeadline) await recordNoCharge(services, id);
  if (outcome?.status === 'refunded') await recordReversal(services, id, outcome);
}
