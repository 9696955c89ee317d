import { eq } from 'drizzle-orm';
import { SECOND, later } from '#domain/basics/time.js';
import { totalOf } from '#domain/payments/pricing.js';
import { announce } from '../../plumbing/events.js';
import { transaction } from '../../plumbing/services.js';
import { holdAccount } from '../accounts/hold.js';
import { payees } from '../payees/tables.js';
import { findPayment } from './queries.js';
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
  return payment;
}

/** The payment once any deletion of a party's account has ended. Later ones wait for the transaction. */
export async function withPartiesHeld(services, id) {
  const find = () => findPayment(services, eq(payments.id, id));
  const { userId, recipientId } = await find();
  for (const party of [userId, recipientId]) if (party) await holdAccount(services, party);
  return find();
}

export async function payeeRefOf({ db }, { payeeId }) {
  const [payee] = payeeId ? await db.select().from(payees).where(eq(payees.id, payeeId)) : [];
  return payee?.gatewayRef ?? null;
}

/** @returns {Promise<import('../../plumbing/gateway.js').KnownPayment>} */
export const knownOf = async (services, payment) => ({
  gatewayRef: payment.gatewayRef,
  refundRef: payment.refundRef,
  payeeRef: await payeeRefOf(services, payment),
  amount: payment.amount,
  total: totalOf(payment),
  actionExpiresAt: payment.action && new Date(payment.action.expiresAt),
});
