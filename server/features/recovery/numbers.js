// What is kept under a number, whoever holds it.
import { randomUUID } from 'node:crypto';
import { desc, eq, inArray } from 'drizzle-orm';
import { isDormant } from '#domain/accounts/dormancy.js';
import { conflict } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { users } from '../accounts/tables.js';
import { isNumberSuspended, phoneKey } from '../accounts/users.js';
import { countBlockersOfNumber, liftBlocksOfNumber } from '../blocks/numbers.js';
import { logLookUp } from '../look-ups/look-ups.js';
import { liftSuspensionOfNumber } from '../reports/suspensions.js';
import { actAsStaff } from '../staff/actions.js';
import { setAside } from './setting-aside.js';
import { lockAccountWhere } from './store.js';
import { formerNumbers, setAsideAccounts } from './tables.js';
import { withStanding } from './views.js';

/** A condition on `users`: they have this number, or had it before. */
function hasHeld({ db, config }, phoneE164) {
  const holder = db.select({ id: users.id }).from(users).where(eq(users.phoneE164, phoneE164));
  const idsIn = (table) =>
    db
      .select({ id: table.userId })
      .from(table)
      .where(eq(table.phoneKey, phoneKey(config, phoneE164)));
  return inArray(users.id, holder.union(idsIn(setAsideAccounts)).union(idsIn(formerNumbers)));
}

export async function lookUpNumber(services, staff, { phone }) {
  await logLookUp(services, staff, phone, hasHeld(services, phone));
  return describeNumber(services, phone);
}

export async function describeNumber(services, phoneE164) {
  const all = await services.db
    .select()
    .from(users)
    .where(hasHeld(services, phoneE164))
    .orderBy(desc(users.createdAt));
  const holdsIt = (account) => account.phoneE164 === phoneE164;
  const accounts = [...all.filter(holdsIt), ...all.filter((account) => !holdsIt(account))];
  return {
    phoneE164,
    accounts: await Promise.all(accounts.map((account) => withStanding(services, account))),
    isSuspended: await isNumberSuspended(services, phoneE164),
    blockedBy: await countBlockersOfNumber(services, phoneE164),
  };
}

/** Frees a number's new holder of what earlier ones earned. Their accounts keep all of it. */
export const clearNumber = (services, staff, { phone, reason }) =>
  transaction(services, async (services) => {
    const current = await lockAccountWhere(services, eq(users.phoneE164, phone));
    const { isSuspended, blockedBy } = await describeNumber(services, phone);
    if (!isSuspended && blockedBy === 0) {
      throw conflict('wrong_state', 'Nothing is held against this number');
    }
    const holder = current && !isDormant(current, services.clock.now()) ? current : undefined;
    if (holder && isSuspended) {
      throw conflict(
        'account_in_use',
        'The suspended account was used too recently for its number to have a new holder',
      );
    }
    await actAsStaff(services, staff, {
      kind: 'account_number_cleared',
      // With no account left, the log says that it was a deleted one's.
      itemId: current?.id ?? randomUUID(),
      ownerId: current?.id ?? null,
      values: { note: reason },
    });
    if (current && !holder) await setAside(services, current);
    await liftSuspensionOfNumber(services, phone);
    await liftBlocksOfNumber(services, phone, holder);
  });
