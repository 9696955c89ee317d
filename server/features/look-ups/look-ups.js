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

/** A look-up is its entry in the staff log, so that nothing can be read without one. */
export const lookUp = (services, staff, { phone }) =>
  transaction(services, async (services) => {
    const [person] = await services.db
      .select()
      .from(users)
      .where(eq(users.phoneE164, phone))
      .for('key share');
    await spendDailyAllowance(services, staff, DAILY_LIMIT);
    const id = randomUUID();
    const entry = person
      ? { kind: 'account_looked_up', itemId: person.id, ownerId: person.id }
      : { kind: 'number_looked_up', itemId: id, ownerId: null, values: { last4: phone.slice(-4) } };
    await actAsStaff(services, staff, { id, ...entry });
    return { lookUpId: person ? id : null };
  });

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
