import { randomUUID } from 'node:crypto';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { MINUTE, later } from '#domain/basics/time.js';
import { LOOK_UP_LIMITS } from '#domain/trust/look-ups.js';
import { notFound } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { spendDailyAllowance } from '../accounts/daily-allowance.js';
import { users } from '../accounts/tables.js';
import { actAsStaff } from '../staff/actions.js';
import { staffActions } from '../staff/tables.js';

const DAILY_LIMIT = {
  name: 'look_up',
  max: LOOK_UP_LIMITS.perDay,
  cause: 'You have looked up too many numbers today',
};

/**
 * Counts and logs a search by number. Call it before showing anything of the accounts that it finds.
 * @param {import('drizzle-orm').SQL} isFound A condition on `users`.
 * @returns {Promise<string[]>} The id of a log entry for each of those accounts.
 */
export const logLookUp = (services, staff, phone, isFound) =>
  transaction(services, async (services) => {
    const people = await services.db.select().from(users).where(isFound).for('key share');
    await spendDailyAllowance(services, staff, DAILY_LIMIT);
    const entries = people.map(({ id }) => ({ id: randomUUID(), itemId: id, ownerId: id }));
    for (const entry of entries) {
      await actAsStaff(services, staff, { kind: 'account_looked_up', ...entry });
    }
    if (people.length === 0) {
      const entry = { itemId: randomUUID(), ownerId: null, values: { last4: phone.slice(-4) } };
      await actAsStaff(services, staff, { kind: 'number_looked_up', ...entry });
    }
    return entries.map(({ id }) => id);
  });

/** A look-up is its entry in the staff log, so that nothing can be read without one. */
export async function lookUp(services, staff, { phone }) {
  const [lookUpId = null] = await logLookUp(services, staff, phone, eq(users.phoneE164, phone));
  return { lookUpId };
}

/** The person whom this staff member's own recent look-up found. */
export async function personFoundBy({ db, clock }, staff, id) {
  const [found] = await db
    .select({ person: users })
    .from(staffActions)
    .innerJoin(users, eq(users.id, staffActions.itemId))
    .where(
      and(
        eq(staffActions.id, id),
        eq(staffActions.kind, 'account_looked_up'),
        eq(staffActions.staffId, staff.id),
        gt(staffActions.createdAt, later(clock.now(), -LOOK_UP_LIMITS.openMinutes * MINUTE)),
        isNull(users.deletedAt),
      ),
    );
  if (!found) throw notFound('look-up');
  return found.person;
}
