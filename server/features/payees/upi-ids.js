// Rent sent by UPI never passes through us, so a UPI ID needs no gateway.
import { and, eq, isNull } from 'drizzle-orm';
import { DAY, later } from '#domain/basics/time.js';
import { UPI_ID_NEW_FOR_DAYS, endOfUpiId } from '#domain/payments/upi.js';
import { announce } from '../../plumbing/events.js';
import { transaction } from '../../plumbing/services.js';
import { lockAccount } from '../accounts/hold.js';
import { users } from '../accounts/tables.js';
import { notify } from '../notifications/notify.js';
import { callOff } from '../waiting-changes/stopping.js';
import { findChange, isWaitingFor } from '../waiting-changes/store.js';
import { startWaiting } from '../waiting-changes/waiting.js';
import { mayStartAtOnce } from './first-account.js';
import { isOutOfReach, isPayoutAccountOf } from './payout-accounts.js';
import { payees, upiIds } from './tables.js';

const kind = 'upi_id';

const isUpiIdOf = (userId) => and(eq(upiIds.userId, userId), isNull(upiIds.removedAt));

/**
 * The UPI ID to show a landlord's tenants, or null if there is none that is safe to pay. It has a
 * `changedAt` for some weeks after a change, during which they should check it before paying.
 * @param {string | null} landlordId
 * @returns {Promise<{ upiId: string, changedAt: Date | null } | null>}
 */
export async function payableUpiIdOf(services, landlordId) {
  if (!landlordId) return null;
  const [found] = await services.db
    .select({ present: upiIds, landlord: users, isPaused: payees.isPaused })
    .from(upiIds)
    .innerJoin(users, eq(users.id, upiIds.userId))
    .leftJoin(payees, isPayoutAccountOf(landlordId))
    .where(isUpiIdOf(landlordId));
  if (!found || found.isPaused || (await isOutOfReach(services, found.landlord))) return null;
  const { upiId, hasWaited, createdAt } = found.present;
  const isNew = hasWaited && services.clock.now() < later(createdAt, UPI_ID_NEW_FOR_DAYS * DAY);
  return { upiId, changedAt: isNew ? createdAt : null };
}

/** A user's own UPI ID, and the one that is about to replace it. */
export async function upiIdsOf(services, user) {
  const [present] = await services.db.select().from(upiIds).where(isUpiIdOf(user.id));
  const change = await findChange(services, isWaitingFor({ userId: user.id, kind }));
  return {
    upiId: present?.upiId ?? null,
    change: change ? { ...change, upiId: change.details.upiId } : null,
  };
}

async function withdraw({ db, clock }, userId) {
  const [withdrawn] = await db
    .update(upiIds)
    .set({ removedAt: clock.now() })
    .where(isUpiIdOf(userId))
    .returning();
  return withdrawn;
}

async function startShowing(services, row) {
  const replaced = await withdraw(services, row.userId);
  await services.db.insert(upiIds).values({ ...row, createdAt: services.clock.now() });
  await notify(services, {
    userId: row.userId,
    kind: 'upi_id_set',
    variant: replaced && 'changed',
    values: { last4: endOfUpiId(row.upiId) },
  });
}

export const startShowingAfterWait = (services, { userId, details }) =>
  startShowing(services, { userId, upiId: details.upiId, hasWaited: true });

export const setUpiId = (services, user, upiId) =>
  transaction(services, async (services) => {
    await lockAccount(services, user);
    const { upiId: present, change } = await upiIdsOf(services, user);
    if (upiId === present) return change && callOff(services, change);
    if (upiId === change?.upiId) return undefined;
    if (!change && (await mayStartAtOnce(services, user, kind))) {
      return startShowing(services, { userId: user.id, upiId });
    }
    return startWaiting(services, user, { kind, details: { upiId }, last4: endOfUpiId(upiId) });
  });

/** Like pausing, this is always safe. Tenants hear of it, since their own apps remember the ID. */
export const removeUpiId = (services, user) =>
  transaction(services, async (services) => {
    await lockAccount(services, user);
    const removed = await withdraw(services, user.id);
    if (!removed) return;
    const last4 = endOfUpiId(removed.upiId);
    await notify(services, { userId: user.id, kind: 'upi_id_removed', values: { last4 } });
    await announce(services, 'upiIdRemoved', { userId: user.id, last4 });
  });

export const forgetUpiIds = ({ db }, { user }) =>
  db.delete(upiIds).where(eq(upiIds.userId, user.id));
