import { and, eq, isNotNull } from 'drizzle-orm';
import { HOUR, later } from '#domain/basics/time.js';
import { RECOVERY_LIFECYCLE, RECOVERY_TARGET_HOURS } from '#domain/recovery/rules.js';
import { users } from '../accounts/tables.js';
import { forgetDevices } from '../auth/devices.js';
import { signOutEverywhere } from '../auth/sessions.js';
import { formerNumbers, recoveries, setAsideAccounts } from './tables.js';

export const isOpen = isNotNull(recoveries.dueAt);

const openFor = (account) => and(eq(recoveries.userId, account.id), isOpen);

/** As strongly as a deletion does, so that nothing is being paid or sent to it meanwhile. */
export async function lockAccountWhere({ db }, where) {
  const [account] = await db.select().from(users).where(where).for('update');
  return account;
}

export const changeAccount = ({ db }, { id }, changes) =>
  db.update(users).set(changes).where(eq(users.id, id));

/** Lets the holder of its number sign in. Such proof is too weak for a staff role to survive. */
export function wakeAccount(services, account) {
  const now = services.clock.now();
  const changes = { lastUsedAt: now, weaklyProvedAt: now, proofMisses: 0, isStaff: false };
  return changeAccount(services, account, changes);
}

export async function shutOutEveryDevice(services, { id }) {
  await signOutEverywhere(services, id);
  await forgetDevices(services, id);
}

export const openRecoveryOf = async ({ db }, account) =>
  (await db.select().from(recoveries).where(openFor(account)))[0];

/** Otherwise it comes from someone who says that the account's number is no longer theirs. */
export const isFromHolder = (recovery, account) => recovery.phoneE164 === account.phoneE164;

export async function startRecovery({ db, clock }, account, phoneE164) {
  const createdAt = clock.now();
  const dueAt = later(createdAt, RECOVERY_TARGET_HOURS * HOUR);
  const [recovery] = await db
    .insert(recoveries)
    .values({ userId: account.id, phoneE164, status: 'waiting', dueAt, createdAt })
    .returning();
  return recovery;
}

export const endRecovery = ({ db }, account, status) =>
  db.update(recoveries).set({ status, phoneE164: null, dueAt: null }).where(openFor(account));

export async function withdrawHoldersRecovery(services, account) {
  const recovery = await openRecoveryOf(services, account);
  if (!recovery || !isFromHolder(recovery, account)) return;
  await endRecovery(services, account, RECOVERY_LIFECYCLE.moves.withdraw.to);
}

export const stopKeepingAside = ({ db }, account) =>
  db.delete(setAsideAccounts).where(eq(setAsideAccounts.userId, account.id));

export async function forgetRecoveries(services, { user }) {
  await services.db.delete(recoveries).where(eq(recoveries.userId, user.id));
  await services.db.delete(formerNumbers).where(eq(formerNumbers.userId, user.id));
  await stopKeepingAside(services, user);
}
