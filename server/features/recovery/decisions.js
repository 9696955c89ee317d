import { eq, inArray } from 'drizzle-orm';
import { isSetAside } from '#domain/accounts/dormancy.js';
import { countryOfPhone } from '#domain/input/phone.js';
import { RECOVERY_LIFECYCLE, canGiveBack, mayBeInWrongHands } from '#domain/recovery/rules.js';
import { conflict, invalid, notAllowed, notFound } from '../../plumbing/errors.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { transaction } from '../../plumbing/services.js';
import { moveAccount, requireFreeNumber } from '../accounts/moving.js';
import { users } from '../accounts/tables.js';
import { notify } from '../notifications/notify.js';
import { payoutAccountOf, setPaymentsPaused } from '../payees/payout-accounts.js';
import { removeUpiId } from '../payees/upi-ids.js';
import { isSuspended } from '../reports/suspensions.js';
import { actAsStaff } from '../staff/actions.js';
import { endChange } from '../waiting-changes/store.js';
import { tellOthersOfReturn } from './others.js';
import {
  endRecovery,
  isFromHolder,
  lockAccountWhere,
  openRecoveryOf,
  shutOutEveryDevice,
  startRecovery,
  stopKeepingAside,
  wakeAccount,
} from './store.js';
import { recoveries } from './tables.js';
import { withStanding } from './views.js';

/** A recovery changes only under its account's lock. */
const withRecovery = (services, id, work) =>
  transaction(services, async (services) => {
    const select = (fields) =>
      services.db.select(fields).from(recoveries).where(eq(recoveries.id, id));
    const isItsAccount = inArray(users.id, select({ id: recoveries.userId }));
    const account = await lockAccountWhere(services, isItsAccount);
    const [recovery] = await select();
    if (!recovery) throw notFound('recovery');
    return work(services, recovery, account);
  });

const record = (services, staff, { id, userId }, kind, note) =>
  actAsStaff(services, staff, { kind, itemId: id, ownerId: userId, values: { note } });

async function giveBack(services, account, phoneE164) {
  const isTakenBack = mayBeInWrongHands(await withStanding(services, account));
  await shutOutEveryDevice(services, account);
  await endChange(services, { userId: account.id }, 'stopped');
  await wakeAccount(services, account);
  if (phoneE164 !== account.phoneE164) await moveAccount(services, account.id, phoneE164);
  if (isSetAside(account)) {
    await stopKeepingAside(services, account);
    await tellOthersOfReturn(services, account);
  }
  await notify(services, { userId: account.id, kind: 'account_given_back' });
  if (!isTakenBack) return;
  // Whoever had the account may have pointed its rent at their own bank.
  await removeUpiId(services, account);
  if (await payoutAccountOf(services, account.id)) await setPaymentsPaused(services, account, true);
}

export const agreeToRecovery = (services, staff, id, { note }) =>
  withRecovery(services, id, async (services, recovery, account) => {
    const { agreedBy } = recovery;
    const move = agreedBy ? 'agreeToo' : 'agree';
    const status = statusAfter(RECOVERY_LIFECYCLE, recovery.status, move, 'staff');
    if (agreedBy === staff.id) {
      throw notAllowed('You have agreed already. A colleague must agree too.', 'already_agreed');
    }
    if (await isSuspended(services, account.id)) {
      throw conflict('suspended', 'This account is suspended. Lift that first.');
    }
    await record(services, staff, recovery, 'recovery_agreed', note);
    if (agreedBy) {
      await endRecovery(services, account, status);
      return giveBack(services, account, recovery.phoneE164);
    }
    return services.db
      .update(recoveries)
      .set({ status, agreedBy: staff.id })
      .where(eq(recoveries.id, id));
  });

export const refuseRecovery = (services, staff, id, { reason }) =>
  withRecovery(services, id, async (services, recovery, account) => {
    const status = statusAfter(RECOVERY_LIFECYCLE, recovery.status, 'refuse', 'staff');
    await record(services, staff, recovery, 'recovery_refused', reason);
    await endRecovery(services, account, status);
    if (!isFromHolder(recovery, account)) return;
    await notify(services, { userId: account.id, kind: 'recovery_refused' });
  });

/**
 * Opens a recovery for someone who has come to the staff, whose proposer is the first to agree.
 * @returns {Promise<string>} Its id.
 */
export const proposeRecovery = (services, staff, { userId, phone, note }) =>
  transaction(services, async (services) => {
    const account = await lockAccountWhere(services, eq(users.id, userId));
    if (!account || account.deletedAt) throw notFound('account');
    if (!canGiveBack(await withStanding(services, account))) {
      throw conflict('account_in_use', 'This account is in use, so only its holder can move it');
    }
    if (await openRecoveryOf(services, account)) {
      throw conflict('in_recovery', 'This account already has a recovery. Decide that one first.');
    }
    if (!services.config.phoneCountries.includes(countryOfPhone(phone))) {
      throw invalid({ phone: 'Numbers from that country cannot sign in here' });
    }
    if (phone !== account.phoneE164) await requireFreeNumber(services, phone);
    const { id } = await startRecovery(services, account, phone);
    await agreeToRecovery(services, staff, id, { note });
    return id;
  });
