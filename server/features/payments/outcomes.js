import { canMove } from '#domain/basics/lifecycle.js';
import { PAYMENT_LIFECYCLE, nextRecheck } from '#domain/payments/lifecycle.js';
import { NOT_WAITING, changePayment, waitingFrom, withPayment } from './rows.js';

const canGatewayMove = ({ status }, move) => canMove(PAYMENT_LIFECYCLE, status, move, 'gateway');

const endedAs = (status, { createdAt }, now) => ({
  ...NOT_WAITING,
  status,
  origin: null,
  action: null,
  recheckAt: nextRecheck({ status, createdAt }, now),
});

function fail(services, payment, failure, learned) {
  const ended = endedAs('failed', payment, services.clock.now());
  const changes = { ...learned, ...ended, cashback: 0, arrivesAt: null, failure };
  return changePayment(services, payment, changes, 'paymentFailed');
}

/** While the payer can still act, it is they and not the gateway who keep us waiting. */
async function awaitPayer(services, payment, { action }, learned) {
  if (payment.status !== 'initiated') return;
  const step = action && { action, waitingSince: action.expiresAt };
  await changePayment(services, payment, { ...learned, ...step });
}

/** A charge that the provider returned before we saw it settle has paid nobody either. */
async function decline(services, payment, { reason }, learned) {
  if (!canGatewayMove(payment, 'fail')) return;
  const failure = reason ? { kind: 'declined', reason } : { kind: 'unexplained' };
  await fail(services, payment, failure, learned);
}

const actedOn = ({ action }, now) => action && { actedAt: now };

/** Money that the provider has promised for later is not late until then. */
async function authorize(services, payment, { arrivesAt }, learned) {
  if (payment.status !== 'authorized' && !canGatewayMove(payment, 'authorize')) return;
  const now = services.clock.now();
  await changePayment(services, payment, {
    ...learned,
    ...actedOn(payment, now),
    ...(payment.action && waitingFrom(now)),
    ...(arrivesAt && { arrivesAt, waitingSince: arrivesAt }),
    status: 'authorized',
    action: null,
  });
}

async function settle(services, payment, { arrivesAt }, learned) {
  const now = services.clock.now();
  if (canGatewayMove(payment, 'settle')) {
    const ended = { ...endedAs('settled', payment, now), ...actedOn(payment, now) };
    const changes = { ...learned, ...ended, settledAt: now, arrivesAt };
    await changePayment(services, payment, changes, 'paymentSettled');
  } else if (payment.status === 'settled' && arrivesAt) {
    await changePayment(services, payment, { arrivesAt });
  }
}

/** The payer was told that nothing was taken and may have paid again, so this goes back. */
async function takeUpLateCharge(services, payment, outcome, learned) {
  if (payment.waitingSince || payment.refundedAt) return;
  services.log.error({ paymentId: payment.id }, 'gateway charged after the payment had failed');
  const changes = { ...learned, ...waitingFrom(services.clock.now()), recheckAt: null };
  await changePayment(services, payment, changes);
}

/** A bank takes back only what was paid, so a chargeback is also news of a settlement. */
const catchUpOnReturn = (services, payment, outcome, learned) =>
  (outcome.isChargeback ? settle : decline)(services, payment, outcome, learned);

const RECORDERS = {
  initiated: awaitPayer,
  authorized: authorize,
  settled: settle,
  failed: decline,
  refunded: catchUpOnReturn,
};

/**
 * Records what the gateway says of a charge. Answers may come twice, late or out of order, and one
 * that the lifecycle has already passed changes nothing.
 * @param {import('../../plumbing/gateway.js').Outcome} outcome
 */
export const recordOutcome = (services, id, outcome) =>
  withPayment(services, id, async (services, payment) => {
    const { status, gatewayRef, card } = outcome;
    const learned = {
      gatewayRef: gatewayRef ?? payment.gatewayRef,
      ...(card &&
        payment.userId && {
          cardNetwork: card.network ?? payment.cardNetwork,
          cardLast4: card.last4,
        }),
    };
    const isLate = payment.status === 'failed' && ['authorized', 'settled'].includes(status);
    await (isLate ? takeUpLateCharge : RECORDERS[status])(services, payment, outcome, learned);
  });

/** A payment that the gateway has once owned to is never written off: staff see it instead. */
export const recordNoCharge = (services, id) =>
  withPayment(services, id, async (services, payment) => {
    if (payment.status !== 'initiated' || payment.gatewayRef || payment.action) return;
    await fail(services, payment, { kind: 'not_charged' });
  });
