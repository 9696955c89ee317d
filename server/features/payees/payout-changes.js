import { transaction } from '../../plumbing/services.js';
import { lockAccount } from '../accounts/hold.js';
import { notify } from '../notifications/notify.js';
import { callOff } from '../waiting-changes/stopping.js';
import { findChange, isWaitingFor } from '../waiting-changes/store.js';
import { NOT_YET, startWaiting } from '../waiting-changes/waiting.js';
import { withBankName } from './banks.js';
import { mayStartAtOnce } from './first-account.js';
import { isPayoutAccountOf, payoutAccountOf } from './payout-accounts.js';
import { registerPayee } from './registration.js';
import { payees } from './tables.js';

const kind = 'payout_account';

/** For a change that was stored before payees had a status. */
const CHECKED = { status: 'registered', refusal: null };

const waitingChangeOf = (services, user) =>
  findChange(services, isWaitingFor({ userId: user.id, kind }));

/** Where an owner's money goes now, and where it is about to go. */
export async function payoutsOf(services, user) {
  const account = await payoutAccountOf(services, user.id);
  const change = await waitingChangeOf(services, user);
  return {
    account,
    isPaused: account?.isPaused ?? false,
    change: change ? { ...change, account: withBankName({ ...CHECKED, ...change.details }) } : null,
  };
}

async function startPaying(services, account) {
  const { db, clock } = services;
  const [replaced] = await db
    .update(payees)
    .set({ removedAt: clock.now(), nextCheckAt: null })
    .where(isPayoutAccountOf(account.userId))
    .returning();
  await db.insert(payees).values({ ...account, createdAt: clock.now() });
  await notify(services, {
    userId: account.userId,
    kind: 'payout_account_set',
    variant: account.status === 'pending' ? 'pending' : replaced && 'changed',
    values: { last4: account.accountNo.slice(-4) },
  });
}

export async function setPayoutAccount(services, user, details) {
  const account = await registerPayee(services, user, { ...details, category: 'payout' });
  const isSame = (other) =>
    other?.detailsHash === account.detailsHash && other.status !== 'refused';

  await transaction(services, async (services) => {
    await lockAccount(services, user);
    const current = await payoutAccountOf(services, user.id);
    const waiting = await waitingChangeOf(services, user);
    if (isSame(current)) return waiting && callOff(services, waiting);
    if (isSame(waiting?.details)) return undefined;
    if (!waiting && (await mayStartAtOnce(services, user, kind))) {
      return startPaying(services, account);
    }

    const last4 = account.accountNo.slice(-4);
    return startWaiting(services, user, { kind, details: account, last4 });
  });
}

/** An account that can be paid never gives way to one that cannot be yet. */
export const startPayingAfterWait = (services, { details }) =>
  details.status === 'pending' ? NOT_YET : startPaying(services, { ...details, hasWaited: true });
