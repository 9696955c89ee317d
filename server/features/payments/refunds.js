import { eq } from 'drizzle-orm';
import { PAYMENT_LIFECYCLE } from '#domain/payments/lifecycle.js';
import { withDeadline } from '../../plumbing/deadline.js';
import { conflict } from '../../plumbing/errors.js';
import { GATEWAY_PATIENCE, refundAnswer, requireGateway } from '../../plumbing/gateway.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { transaction } from '../../plumbing/services.js';
import { holdAccount } from '../accounts/hold.js';
import { actAsStaff, concludeAction } from '../staff/actions.js';
import { tellOfRefusedRefund } from './notices.js';
import { NOT_WAITING, changePayment, waitingFrom, withPayment } from './outcomes.js';
import { findPayment } from './queries.js';
import { payments } from './tables.js';

async function recordRefunded(services, payment) {
  await concludeAction(services, payment.id, 'payment_refunded');
  const changes = { ...NOT_WAITING, status: 'refunded', refundedAt: services.clock.now() };
  await changePayment(services, payment, changes, 'paymentRefunded');
}

async function recordRefusal(services, payment, { reason }) {
  services.log.warn({ paymentId: payment.id }, 'gateway refused a refund');
  const { staffId } = await concludeAction(services, payment.id, 'payment_refund_refused');
  await changePayment(services, payment, { ...NOT_WAITING, refundReason: null });
  await tellOfRefusedRefund(services, payment, { staffId, reason });
}

/** Asks the gateway for a refund that is already on record, and gives its answer. */
export async function pursueRefund(services, { id }) {
  const answer = refundAnswer.parse(await services.gateway.refund(id));
  await withPayment(services, id, async (services, payment) => {
    if (payment.status !== 'settled') return;
    // Deleting the payer's account also writes to the staff log.
    if (payment.userId) await holdAccount(services, payment.userId);
    if (answer.status === 'refunded') await recordRefunded(services, payment);
    // The request and reconciliation may each hear of the same refusal.
    if (answer.status === 'refused' && payment.waitingSince) {
      await recordRefusal(services, payment, answer);
    }
  });
  return answer;
}

/** Returns a charge that was made after its payment had failed as "Not charged". */
export async function returnStrayCharge(services, { id }) {
  const { gateway } = services;
  const isOver =
    (await gateway.refund(id)).status === 'refunded' ||
    (await gateway.status(id))?.status === 'failed';
  if (isOver) await changePayment(services, { id }, NOT_WAITING);
}

/** The payment once any deletion of a party's account has ended. Later ones wait, and are refused. */
async function withPartiesHeld(services, id) {
  const find = () => findPayment(services, eq(payments.id, id));
  const { userId, recipientId } = await find();
  for (const party of [userId, recipientId]) if (party) await holdAccount(services, party);
  return find();
}

async function recordDecision(services, staff, id, reason) {
  const { userId, recipientId } = await withPartiesHeld(services, id);
  // Money that they received is as much a staff member's own as money that they sent.
  const ownerId = recipientId === staff.id ? recipientId : userId;
  const entry = { kind: 'payment_refund_started', itemId: id, ownerId, values: { note: reason } };
  await actAsStaff(services, staff, entry);
  await withPayment(services, id, async (services, payment) => {
    statusAfter(PAYMENT_LIFECYCLE, payment.status, 'refund', 'staff');
    if (payment.waitingSince)
      throw conflict('wrong_state', 'This payment is already being refunded');
    const changes = { ...waitingFrom(services.clock.now()), refundReason: reason };
    await changePayment(services, payment, changes);
  });
}

/** The decision commits before the gateway is asked, so reconciliation finishes it after a crash. */
export async function refundPayment(services, staff, id, reason) {
  requireGateway(services);
  await transaction(services, (services) => recordDecision(services, staff, id, reason));
  const answer = await withDeadline(GATEWAY_PATIENCE, () => pursueRefund(services, { id })).catch(
    (err) => services.log.warn({ err, paymentId: id }, 'refund has no outcome yet'),
  );
  if (answer?.status === 'refused') {
    throw conflict('refund_refused', answer.reason || 'The gateway refused this refund');
  }
}
