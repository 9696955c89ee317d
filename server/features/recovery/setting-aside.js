import { and, eq, isNotNull, lte, notExists } from 'drizzle-orm';
import { DORMANCY, isSetAside } from '#domain/accounts/dormancy.js';
import { DAY, later } from '#domain/basics/time.js';
import { ApiError } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { deleteAccount } from '../accounts/deletion.js';
import { eraseNotedFiles } from '../accounts/noted-files.js';
import { users } from '../accounts/tables.js';
import { phoneKey } from '../accounts/users.js';
import { leaveBlocksWithNumber } from '../blocks/numbers.js';
import { closeListingsOf } from '../listings/closing.js';
import { closedInvitation } from '../tenancies/invitations.js';
import { isPartyTo } from '../tenancies/store.js';
import { tenancies } from '../tenancies/tables.js';
import { tellOthersOfSettingAside } from './others.js';
import {
  changeAccount,
  isOpen,
  lockAccountWhere,
  shutOutEveryDevice,
  withdrawHoldersRecovery,
} from './store.js';
import { recoveries, setAsideAccounts } from './tables.js';

/** A first invitation may be meant for the number's new holder, but a renewal never is. */
async function dropInvitations({ db }, account, key) {
  await db
    .update(tenancies)
    .set(closedInvitation())
    .where(and(isPartyTo(account), eq(tenancies.invitationStatus, 'pending')));
  await db
    .update(tenancies)
    .set(closedInvitation())
    .where(and(eq(tenancies.inviteeKey, key), isNotNull(tenancies.renewsId)));
}

/**
 * Frees an account's number for a new holder. Without a number the account can be neither signed
 * in to, texted nor paid, but it keeps all that it holds.
 * @param {object} account A user's row, which the caller has locked.
 */
export async function setAside(services, account) {
  const { db, clock, config } = services;
  const key = phoneKey(config, account.phoneE164);
  await withdrawHoldersRecovery(services, account);
  await leaveBlocksWithNumber(services, account);
  await shutOutEveryDevice(services, account);
  await changeAccount(services, account, { phoneE164: null, isStaff: false });
  await db
    .insert(setAsideAccounts)
    .values({ userId: account.id, phoneKey: key, createdAt: clock.now() });
  // First, so that seekers hear why, and not merely that a listing is off the market.
  await tellOthersOfSettingAside(services, account);
  await closeListingsOf(services, account.id, 'withdrawn');
  await dropInvitations(services, account, key);
}

const deleteIfUnclaimed = (services, userId) =>
  transaction(services, async (services) => {
    const account = await lockAccountWhere(services, eq(users.id, userId));
    if (isSetAside(account)) await deleteAccount(services, account);
  });

/** One that somebody is asking for, or that a payment still holds, waits for a later run. */
export async function deleteUnclaimedAccounts(services) {
  const { db, clock, stopping } = services;
  const { userId, createdAt } = setAsideAccounts;
  const claims = db
    .select({ id: recoveries.id })
    .from(recoveries)
    .where(and(eq(recoveries.userId, userId), isOpen));
  const due = await db
    .select({ userId })
    .from(setAsideAccounts)
    .where(
      and(lte(createdAt, later(clock.now(), -DORMANCY.keptAsideDays * DAY)), notExists(claims)),
    );
  for (const { userId } of due) {
    stopping?.throwIfAborted();
    await deleteIfUnclaimed(services, userId).catch((error) => {
      if (!(error instanceof ApiError)) throw error;
    });
    await eraseNotedFiles(services);
  }
}
