import { canMove } from '#domain/basics/lifecycle.js';
import { PAYMENT_LIFECYCLE, nextRecheck } from '#domain/payments/lifecycle.js';
import { withDeadline } from '../../plumbing/deadline.js';
import { conflict } from '../../plumbing/errors.js';
import { GATEWAY_PATIENCE, refundAnswer, requireGateway } from '../../plumbing/gateway.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { transaction } from '../../plumbing/services.js';
import { actAsStaff, concludeAction } from '../staff/actions.js';
import { tellOfRefusedRefund, tellOfReturnedCharge } from './notices.js';
import {
  NOT_WAITING,
  changePayment,
  knownOf,
  waitingFrom,
  withPartiesHeld,
  withPayment,
} from './rows.js';

/** Money may go back at any time, so the parties' deletions take turns with it. */
const withPaymentAndParties = (services, id, decide) =>
  transaction(services, async (services) => {
    await withPartiesHeld(services, id);
    return withPayment(services, id, decide);
  });

const returnedAt = (now) => ({ ...NOT_WAITING, recheckAt: null, refundedAt: now });

async function recordRefunded(services, payment, cause) {
  if (payment.waitingSince) await concludeAction(services, payment.id, 'payment_refunded');
  const changes = { ...returnedAt(services.clock.now()), ...cause, status: 'refunded' };
  await changePayment(services, payment, changes, 'paymentRefunded');
}

/** Undoes a settled payment that `status` says has gone back: by a chargeback, or from the dashboard. */
export const recordReversal = (services, id, { isChargeback }) =>
  withPaymentAndParties(services, id, async (services, payment) => {
    if (!canMove(PAYMENT_LIFECYCLE, payment.status, 'refund', 'gateway')) return;
    const isOurOwn = payment.waitingSince && !isChargeback;
    const reversal = isChargeback ? 'chargeback' : 'by_provider';
    await recordRefunded(services, payment, isOurOwn ? {} : { reversal, refundReason: null });
  });

async function recordRefusal(services, payment, { reason }) {
  services.log.warn({ paymentId: payment.id }, 'gateway refused a refund');
  const { staffId } = await concludeAction(services, payment.id, 'payment_refund_refused');
  await changePayment(services, payment, {
    waitingSince: null,
    refundReason: null,
    refundRef: null,
    // It may have refused because the money has already gone back.
    checkAt: services.clock.now(),
  });
  await tellOfRefusedRefund(services, payment, { staffId, reason });
}

const askForRefund = async (services, payment) =>
  refundAnswer.parse(await services.gateway.refund(payment.id, await knownOf(services, payment)));

/** Asks the gateway for a refund that is already on record, and gives its answer. */
export async function pursueRefund(services, refunding) {
  const answer = await askForRefund(services, refunding);
  const { status, refundRef } = answer;
  await withPaymentAndParties(services, refunding.id, async (services, payment) => {
    if (payment.status !== 'settled') return;
    if (status === 'refunded') await recordRefunded(services, payment);
    // The request and reconciliation may each hear of the same refusal.
    if (status === 'refunded' || !payment.waitingSince) return;
    if (status === 'refused') await recordRefusal(services, payment, answer);
    else if (refundRef) await changePayment(services, payment, { refundRef });
  });
  return answer;
}

/** Returns a charge that went through after its payment had failed. */
export async function returnLateCharge(services, late) {
  const refund = await askForRefund(services, late);
  const { status } =
    refund.status === 'refunded'
      ? refund
      : ((await services.gateway.status(late.id, await knownOf(services, late))) ?? {});
  await withPayment(services, late.id, async (services, payment) => {
    if (!payment.waitingSince) return;
    if (status === 'refunded') {
      await changePayment(services, payment, returnedAt(services.clock.now()));
      await tellOfReturnedCharge(services, payment);
    } else if (status === 'failed') {
      // The success was an old answer. A real one may yet come.
      const recheckAt = nextRecheck(payment, services.clock.now());
      await changePayment(services, payment, { ...NOT_WAITING, recheckAt });
    } else if (refund.status === 'refused' || refund.refundRef) {
      const refundRef = refund.status === 'refused' ? null : refund.refundRef;
      await changePayment(services, payment, { refundRef });
    }
  });
}

async function recordDecision(services, staff, id, reason) {
  const { userId, recipientId } = await withPartiesHeld(services, id);
  // Money that they received is as much a staff member's own as money that they sent.
  const ownerId = recipientId === staff.id ? recipientId : userId;
  const entry = { kind: 'payment_refund_started', itemId: id, ownerId, values: { note: reason } };
  await actAsStaff(services, staff, entry);
  return withPayment(services, id, async (services, payment) => {
    statusAfter(PAYMENT_LIFECYCLE, payment.status, 'refund', 'staff');
    if (payment.waitingSince)
      throw conflict('wrong_state', 'This payment is already being refunded');
    const changes = { ...waitingFrom(services.clock.now()), refundReason: reason };
    return changePayment(services, payment, changes);
  });
}

/** The decision commits before the gateway is asked, so reconciliation finishes it after a crash. */
export async function refundPayment(services, staff, id, reason) {
  requireGateway(services);
  const payment = await transaction(services, (services) =>
    recordDecision(services, staff, id, reason),
  );
  const answer = await withDeadline(GATEWAY_PATIENCE, () => pursueRefund(services, payment)).catch(
    (err) => services.log.warn({ err, paymentId: id }, 'refund has no outcome yet'),
  );
  if (answer?.status === 'refused') {
    throw conflict('refund_refused', answer.reason || 'The gateway refused this refund');
  }
}
