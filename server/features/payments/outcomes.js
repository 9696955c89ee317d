import { eq } from 'drizzle-orm';
import { canMove } from '#domain/basics/lifecycle.js';
import { SECOND, later } from '#domain/basics/time.js';
import { PAYMENT_LIFECYCLE } from '#domain/payments/lifecycle.js';
import { announce } from '../../plumbing/events.js';
import { transaction } from '../../plumbing/services.js';
import { payments } from './tables.js';

export const waitingFrom = (now) => ({ waitingSince: now, checkAt: later(now, SECOND) });

export const NOT_WAITING = { waitingSince: null, checkAt: null };

/** Runs `decide` on the payment's current row, in a transaction that holds it. */
export const withPayment = (services, id, decide) =>
  transaction(services, async (services) => {
    const [payment] = await services.db
      .select()
      .from(payments)
      .where(eq(payments.id, id))
      .for('no key update');
    return decide(services, payment);
  });

/** Changes a held payment. Reactions to `event`, cashback among them, commit with the change. */
export async function changePayment(services, { id }, changes, event) {
  const [payment] = await services.db
    .update(payments)
    .set(changes)
    .where(eq(payments.id, id))
    .returning();
  if (event) await announce(services, event, { payment });
}

function fail(services, payment, failure, gatewayRef) {
  const changes = { ...NOT_WAITING, status: 'failed', cashback: 0, gatewayRef, failure };
  return changePayment(services, payment, changes, 'paymentFailed');
}

// A charge that the provider returned before we saw it settle has paid nobody.
const MOVES = { authorized: 'authorize', settled: 'settle', failed: 'fail', refunded: 'fail' };

/**
 * Records what the gateway says of a charge. Answers may come twice, late or out of order, and one
 * that the lifecycle has already passed changes nothing.
 * @param {import('../../plumbing/gateway.js').Outcome} outcome
 */
export const recordOutcome = (services, id, outcome) =>
  withPayment(services, id, async (services, payment) => {
    const { status, reason } = outcome;
    const gatewayRef = outcome.gatewayRef ?? payment.gatewayRef;
    const move = MOVES[status];
    const now = services.clock.now();

    if (payment.status === 'failed' && !payment.gatewayRef && move !== 'fail') {
      // The payer was told that nothing was taken and may have paid again, so this goes back.
      services.log.error({ paymentId: id }, 'gateway charged after the deadline');
      return changePayment(services, payment, { ...waitingFrom(now), gatewayRef });
    }
    if (!canMove(PAYMENT_LIFECYCLE, payment.status, move, 'gateway')) return undefined;
    if (move === 'fail') {
      const failure = reason ? { kind: 'declined', reason } : { kind: 'unexplained' };
      return fail(services, payment, failure, gatewayRef);
    }
    if (move === 'authorize') return changePayment(services, payment, { status, gatewayRef });
    const changes = { ...NOT_WAITING, status, gatewayRef, settledAt: now };
    return changePayment(services, payment, changes, 'paymentSettled');
  });

/** A payment that the gateway once authorised is never written off: staff see it instead. */
export const recordNoCharge = (services, id) =>
  withPayment(services, id, async (services, payment) => {
    if (payment.status === 'initiated') await fail(services, payment, { kind: 'not_charged' });
  });
