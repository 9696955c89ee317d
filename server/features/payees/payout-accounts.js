import { and, eq, isNull, ne } from 'drizzle-orm';
import { isSetAside } from '#domain/accounts/dormancy.js';
import { conflict, notFound } from '../../plumbing/errors.js';
import { requireFreshCode } from '../accounts/fresh-code.js';
import { holdAccount, withAccountHeld } from '../accounts/hold.js';
import { isNumberSuspended } from '../accounts/users.js';
import { notify } from '../notifications/notify.js';
import { withBankName } from './banks.js';
import { payees } from './tables.js';

export const isPayoutAccountOf = (userId) =>
  and(eq(payees.userId, userId), eq(payees.category, 'payout'), isNull(payees.removedAt));

export const ownerCannotBePaid = (message = 'This owner cannot be paid through Chaabi right now') =>
  conflict('owner_unavailable', message);

export const isOutOfReach = async (services, owner) =>
  isSetAside(owner) || isNumberSuspended(services, owner.phoneE164);

/** A user's payout account, or null. In a transaction, it cannot change before the end. */
export async function payoutAccountOf({ db }, userId) {
  const [account] = await db.select().from(payees).where(isPayoutAccountOf(userId)).for('share');
  return account ? withBankName(account) : null;
}

/**
 * The payout account at which others may pay a user, at once or when the bank has checked it. The
 * user's deletion then waits for the payment.
 */
export async function payableAccountOf(services, userId) {
  const recipient = await holdAccount(services, userId);
  if (!recipient || recipient.deletedAt) return null;
  if (await isOutOfReach(services, recipient)) throw ownerCannotBePaid();
  const account = await payoutAccountOf(services, userId);
  if (account?.isPaused) throw ownerCannotBePaid('This owner has paused payments through Chaabi');
  return account?.status === 'refused' ? null : account;
}

/** Pausing is always safe. Resuming may send money to an account that its owner has lost. */
export const setPaymentsPaused = (services, user, isPaused) =>
  withAccountHeld(services, user, async (services) => {
    if (!isPaused) requireFreshCode(services, user);
    const [changed] = await services.db
      .update(payees)
      .set({ isPaused })
      .where(and(isPayoutAccountOf(user.id), ne(payees.isPaused, isPaused)))
      .returning();
    if (!changed && !(await payoutAccountOf(services, user.id))) throw notFound('payout account');
    if (!changed?.isPaused) return;
    const values = { last4: changed.accountNo.slice(-4) };
    await notify(services, { userId: user.id, kind: 'payouts_paused', values });
  });
