import { eq, getTableColumns } from 'drizzle-orm';
import { pageOf } from '../../plumbing/db/paging.js';
import { conflict, notFound } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { accountIsDeleted } from '../accounts/belongings.js';
import { suspensions, users } from '../accounts/tables.js';
import { numberKeyOf, phoneKey } from '../accounts/users.js';
import { signOutEverywhere } from '../auth/sessions.js';
import { closeListingsOf } from '../listings/closing.js';
import { notify } from '../notifications/notify.js';
import { actAsStaff } from '../staff/actions.js';
import { lockLeaver } from './leavers.js';
import { suspendedAccounts } from './tables.js';
import { closeThreadsOfSuspended, releaseThreadsAfterLift } from './threads.js';

const isOf = (userId) => eq(suspendedAccounts.userId, userId);

export const isSuspended = async ({ db }, userId) =>
  (await db.$count(suspendedAccounts, isOf(userId))) > 0;

const actOnAccount = (services, staff, userId, entry) =>
  actAsStaff(services, staff, { ...entry, itemId: userId, ownerId: userId });

/** @param {object} account A user's row, which the caller has locked. */
export async function suspendAccount(services, staff, account, reason) {
  const { db, clock, config } = services;
  const userId = account.id;
  await actOnAccount(services, staff, userId, {
    kind: 'account_suspended',
    values: { note: reason },
  });
  if (account.isStaff) {
    throw conflict('is_staff', 'This person is staff. The operator must revoke that first.');
  }
  if (await isSuspended(services, userId)) {
    throw conflict('already_suspended', 'This account is already suspended');
  }
  const suspension = { phoneKey: numberKeyOf(config, account), createdAt: clock.now() };
  await db.insert(suspensions).values(suspension).onConflictDoNothing();
  await db.insert(suspendedAccounts).values({ ...suspension, userId, reason });
  await signOutEverywhere(services, userId);
  await closeThreadsOfSuspended(services, userId);
  await closeListingsOf(services, userId, 'suspended');
  await notify(services, { userId, kind: 'account_suspended' });
}

/** Suspends a deleted account's number, and the account that has been made with it since. */
export async function suspendLeaver(services, staff, { id }, reason) {
  const leaver = await lockLeaver(services, id);
  if (!leaver) throw accountIsDeleted();
  await actOnAccount(services, staff, id, { kind: 'account_suspended' });
  await services.db
    .insert(suspensions)
    .values({ phoneKey: leaver.phoneKey, createdAt: services.clock.now() })
    .onConflictDoNothing();
  if (leaver.successor && !(await isSuspended(services, leaver.successor.id))) {
    await suspendAccount(services, staff, leaver.successor, reason);
  }
}

export const liftSuspension = (services, staff, userId) =>
  transaction(services, async (services) => {
    const [lifted] = await services.db.delete(suspendedAccounts).where(isOf(userId)).returning();
    if (!lifted) throw notFound('suspension');
    await actOnAccount(services, staff, userId, { kind: 'account_restored' });
    await services.db.delete(suspensions).where(eq(suspensions.phoneKey, lifted.phoneKey));
    await releaseThreadsAfterLift(services, userId);
    await notify(services, { userId, kind: 'account_restored' });
  });

/** The account that earned it must have left the number, and stays suspended. */
export async function liftSuspensionOfNumber({ db, config }, phoneE164) {
  const key = phoneKey(config, phoneE164);
  const held = await db.select().from(suspendedAccounts).where(eq(suspendedAccounts.phoneKey, key));
  for (const { userId, createdAt } of held) {
    const alone = { phoneKey: numberKeyOf(config, { id: userId }), createdAt };
    await db.insert(suspensions).values(alone);
    await db.update(suspendedAccounts).set(alone).where(isOf(userId));
  }
  await db.delete(suspensions).where(eq(suspensions.phoneKey, key));
}

export const listSuspensions = ({ db }, query) =>
  pageOf(
    db
      .select({
        ...getTableColumns(suspendedAccounts),
        userName: users.name,
        userPhone: users.phoneE164,
      })
      .from(suspendedAccounts)
      .innerJoin(users, eq(users.id, suspendedAccounts.userId)),
    { by: { createdAt: suspendedAccounts.createdAt, userId: suspendedAccounts.userId } },
    query,
  );

/** Stops a request that was already under way when its sender was suspended. */
export async function keepOutOfSearch(services, { listing }) {
  if (await isSuspended(services, listing.ownerId)) {
    throw conflict('owner_suspended', 'The owner of this listing is suspended');
  }
}

/** The suspension itself stays, under the number's keyed hash. */
export const forgetSuspendedAccount = ({ db }, user) =>
  db.delete(suspendedAccounts).where(isOf(user.id));
