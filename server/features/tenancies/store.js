import { and, eq, inArray, or } from 'drizzle-orm';
import { istDate } from '#domain/basics/time.js';
import { TENANCY_LIFECYCLE, statusOf } from '#domain/tenancies/ending.js';
import { MAX_TENANCIES, otherRole } from '#domain/tenancies/parties.js';
import { limitReached, notFound } from '../../plumbing/errors.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { transaction } from '../../plumbing/services.js';
import { users } from '../accounts/tables.js';
import { notify } from '../notifications/notify.js';
import { tenancies } from './tables.js';

export const today = ({ clock }) => istDate(clock.now());

/** The name of the column that holds a role's user. */
export const seatOf = (role) => `${role}Id`;

export const otherPartyId = (tenancy) => tenancy[seatOf(otherRole(tenancy.role))];

export const isPartyTo = (user) =>
  or(eq(tenancies.tenantId, user.id), eq(tenancies.landlordId, user.id));

/** A row as one of its parties stands to it. */
export function seenBy(services, user, row) {
  const role = row.tenantId === user.id ? 'tenant' : 'landlord';
  return {
    ...row,
    role,
    isCreator: role === row.creatorRole,
    isShared: Boolean(row.tenantId && row.landlordId),
    status: statusOf(row, today(services)),
  };
}

export async function findTenancy(services, user, id, lock) {
  const select = services.db
    .select()
    .from(tenancies)
    .where(and(eq(tenancies.id, id), isPartyTo(user)));
  const [row] = await (lock ? select.for(lock) : select);
  if (!row) throw notFound('tenancy');
  return seenBy(services, user, row);
}

/** Accounts are held before their tenancies, in the order that deleting an account takes them. */
export function holdParties({ db }, rows) {
  const ids = rows.flatMap(({ tenantId, landlordId }) => [tenantId, landlordId]).filter(Boolean);
  return db.select({ id: users.id }).from(users).where(inArray(users.id, ids)).for('key share');
}

/** Runs `work` in a transaction that holds one of the user's tenancies. */
export const withTenancy = (services, user, id, work) =>
  transaction(services, async (services) => {
    await holdParties(services, [await findTenancy(services, user, id)]);
    return work(services, await findTenancy(services, user, id, 'no key update'));
  });

export const changeTenancy = ({ db }, { id }, changes) =>
  db.update(tenancies).set(changes).where(eq(tenancies.id, id));

export const requireMove = ({ status, role }, move) =>
  statusAfter(TENANCY_LIFECYCLE, status, move, role);

export async function requireRoomForTenancy({ db }, user) {
  if ((await db.$count(tenancies, isPartyTo(user))) >= MAX_TENANCIES) {
    throw limitReached('too_many_tenancies', `An account can have ${MAX_TENANCIES} tenancies`);
  }
}

/** The notice's `{role}` and `{person}` are those of the party who acted. */
export async function tellOtherParty(services, tenancy, notice) {
  const userId = otherPartyId(tenancy);
  if (!userId) return;
  await notify(services, {
    ...notice,
    userId,
    personId: tenancy[seatOf(tenancy.role)],
    values: { ...notice.values, role: tenancy.role },
    about: { tenancyId: tenancy.id },
  });
}
