import { istDate } from '#domain/basics/time.js';
import { totalOf } from '#domain/payments/pricing.js';
import { users } from '../accounts/tables.js';
import { notify } from '../notifications/notify.js';

/** Leaves out a party that the payment lacks: a typed payee has no account, nor a deleted payer. */
function tell(services, payment, notices) {
  const values = { ...payment, ...payment.failure, total: totalOf(payment) };
  return notify(
    services,
    notices
      .filter(({ userId }) => userId)
      .map((notice) => ({
        ...notice,
        values: { ...values, ...notice.values },
        about: { paymentId: payment.id },
      })),
  );
}

export const tellOfSettlement = (services, { payment }) =>
  tell(services, payment, [
    {
      userId: payment.userId,
      kind: 'payment_settled',
      variant: payment.cashback ? 'with_cashback' : undefined,
    },
    {
      userId: payment.recipientId,
      kind: 'payment_received',
      ...(payment.arrivesAt > payment.settledAt && {
        variant: 'on_its_way',
        values: { arrivesOn: istDate(payment.arrivesAt) },
      }),
    },
  ]);

export const tellOfFailure = (services, { payment }) =>
  tell(services, payment, [
    { userId: payment.userId, kind: 'payment_failed', variant: payment.failure.kind },
  ]);

export function tellOfRefund(services, { payment }) {
  const [toPayer, toRecipient] =
    payment.reversal === 'chargeback'
      ? ['chargeback', 'chargeback_to_recipient']
      : [undefined, 'to_recipient'];
  return tell(services, payment, [
    { userId: payment.userId, kind: 'payment_refunded', variant: toPayer },
    { userId: payment.recipientId, kind: 'payment_refunded', variant: toRecipient },
  ]);
}

export const tellOfReturnedCharge = (services, payment) =>
  tell(services, payment, [
    { userId: payment.userId, kind: 'payment_refunded', variant: 'late_charge' },
  ]);

/** The staff member who started it must take it further or, if they have left, any colleague. */
export async function tellOfRefusedRefund(services, payment, { staffId, reason }) {
  const staff = await services.db.select({ id: users.id }).from(users).where(users.isStaff);
  const starter = staff.find(({ id }) => id === staffId);
  await tell(services, payment, [
    { userId: payment.userId, kind: 'payment_not_refunded' },
    ...(starter ? [starter] : staff).map(({ id }) => ({
      userId: id,
      kind: 'refund_refused',
      variant: reason ? 'with_reason' : undefined,
      values: { reason },
    })),
  ]);
}
