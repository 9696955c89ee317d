import { formatRupees } from '#domain/basics/rupees.js';
import { totalOf } from '#domain/payments/pricing.js';
import { notify } from '../notifications/notify.js';

/** Leaves out a party that the payment lacks: a typed payee has no account, nor a deleted payer. */
const tell = (services, payment, notices) =>
  notify(
    services,
    notices
      .filter(({ userId }) => userId)
      .map((notice) => ({ ...notice, about: { paymentId: payment.id } })),
  );

export function tellOfSettlement(services, { payment }) {
  const amount = formatRupees(payment.amount);
  const earned = payment.cashback ? ` You earned ${formatRupees(payment.cashback)} cashback.` : '';
  return tell(services, payment, [
    {
      userId: payment.userId,
      kind: 'payment_settled',
      title: `You paid ${amount}`,
      body: `Your receipt is ready.${earned}`,
    },
    {
      userId: payment.recipientId,
      kind: 'payment_received',
      title: `You received ${amount}`,
      body: 'It was sent to your payout account.',
    },
  ]);
}

export const tellOfFailure = (services, { payment }) =>
  tell(services, payment, [
    {
      userId: payment.userId,
      kind: 'payment_failed',
      title: `Your payment of ${formatRupees(payment.amount)} failed`,
      body: payment.failureReason,
    },
  ]);

export const tellOfRefund = (services, { payment }) =>
  tell(services, payment, [
    {
      userId: payment.userId,
      kind: 'payment_refunded',
      title: `${formatRupees(totalOf(payment))} was refunded`,
      body: 'It goes back to the card that you paid with.',
    },
    {
      userId: payment.recipientId,
      kind: 'payment_refunded',
      title: `A payment of ${formatRupees(payment.amount)} to you was refunded`,
      body: 'Open it to see why.',
    },
  ]);
