import { and, eq, isNull } from 'drizzle-orm';
import { conflict, invalid } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { holdAccount, lockAccount } from '../accounts/hold.js';
import { isNumberSuspended } from '../accounts/users.js';
import { redeemCode } from '../auth/codes.js';
import { notify } from '../notifications/notify.js';
import { withBankName } from './banks.js';
import { registerPayee } from './registration.js';
import { payees } from './tables.js';

const currentOf = (userId) =>
  and(eq(payees.userId, userId), eq(payees.category, 'payout'), isNull(payees.removedAt));

const codeNeeded = () => invalid({ code: 'Changing your payout account needs a fresh code' });

export const ownerCannotBePaid = () =>
  conflict('owner_unavailable', 'This owner cannot be paid through Chaabi right now');

/** A user's payout account, or null. In a transaction, it cannot change before the end. */
export async function payoutAccountOf({ db }, userId) {
  const [account] = await db.select().from(payees).where(currentOf(userId)).for('share');
  return account ? withBankName(account) : null;
}

/** The payout account at which others may pay a user, whose deletion then waits for the payment. */
export async function payableAccountOf(services, userId) {
  const recipient = await holdAccount(services, userId);
  if (!recipient?.phoneE164) return null;
  if (await isNumberSuspended(services, recipient.phoneE164)) throw ownerCannotBePaid();
  return payoutAccountOf(services, userId);
}

/** @param {string} address The caller's `addressKey`, against which wrong codes count. */
export async function setPayoutAccount(services, user, { code, ...details }, address) {
  if (code) await redeemCode(services, { phoneE164: user.phoneE164, code, address });
  else if (await payoutAccountOf(services, user.id)) throw codeNeeded();
  const account = await registerPayee(services, user, { ...details, category: 'payout' });

  await transaction(services, async (services) => {
    const { db, clock } = services;
    await lockAccount(services, user);
    const [replaced] = await db
      .update(payees)
      .set({ removedAt: clock.now() })
      .where(currentOf(user.id))
      .returning();
    if (replaced && !code) throw codeNeeded();
    await db.insert(payees).values(account);
    await notify(services, {
      userId: user.id,
      kind: 'payout_account_set',
      variant: replaced && 'changed',
      values: { last4: account.accountNo.slice(-4) },
    });
  });
  return withBankName(account);
}
