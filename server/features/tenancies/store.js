import { and, eq, gte, inArray, or } from 'drizzle-orm';
import { istDate } from '#domain/basics/time.js';
import { groupDigits } from '#domain/basics/words.js';
import { TENANCY_LIFECYCLE, statusOf } from '#domain/tenancies/ending.js';
import { MAX_TENANCIES, otherRole } from '#domain/tenancies/parties.js';
import { nextReminderAt } from '#domain/tenancies/reminders.js';
import { conflict, limitReached, notFound } from '../../plumbing/errors.js';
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

export const hasRole = (user, role) => eq(tenancies[seatOf(role)], user.id);

/** A row as one of its parties stands to it. */
export function seenBy(services, user, row) {
  const role = row.tenantId === user.id ? 'tenant' : 'landlord';
  return {
    ...row,
    role,
    isCreator: role === row.creatorRole,
    isCopy: Boolean(row.copiedFromId),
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

/** The order in which to lock several tenancies. It puts a term before its renewal. */
export const LOCK_ORDER = [tenancies.createdAt, tenancies.id];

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

/** Every write to a tenancy or its entries passes through here, so that no summary outlives one. */
export const changeTenancy = ({ db }, { id }, changes) =>
  db
    .update(tenancies)
    .set({ ...changes, summaryStaleOn: null })
    .where(eq(tenancies.id, id));

/** Changes what is owed or when. A reminder that is due but not yet sent still goes. */
export function changeTerms(services, tenancy, terms) {
  const now = services.clock.now();
  const isReminderDue = tenancy.remindAt && tenancy.remindAt <= now;
  return changeTenancy(services, tenancy, {
    ...terms,
    version: tenancy.version + 1,
    remindAt: isReminderDue ? tenancy.remindAt : nextReminderAt({ ...tenancy, ...terms }, now),
  });
}

export function refuseIfOffer({ isOffer }) {
  if (isOffer) throw conflict('not_accepted', 'This renewal has not been accepted yet');
}

/** @param {number} [seen] The version of the terms that the caller had before them. */
export function refuseIfStale({ version }, seen = version) {
  if (seen === version) return;
  throw conflict('stale_terms', 'The terms have changed since you opened them. Check them again.');
}

export function requireMove(tenancy, move) {
  refuseIfOffer(tenancy);
  return statusAfter(TENANCY_LIFECYCLE, tenancy.status, move, tenancy.role);
}

/** A renewal takes the place of the term before it, so a full account can still renew. */
export async function requireRoomForTenancy(services, user, { endDate, renewsId }) {
  const { running, kept } = MAX_TENANCIES;
  const count = (where) => services.db.$count(tenancies, and(isPartyTo(user), where));
  const isRunning = and(
    gte(tenancies.endDate, today(services)),
    gte(tenancies.endDate, tenancies.startDate),
  );
  if (!renewsId && endDate >= today(services) && (await count(isRunning)) >= running) {
    throw limitReached('too_many_tenancies', `An account can have ${running} tenancies at a time`);
  }
  if ((await count()) >= kept) {
    throw limitReached('too_many_tenancies', `An account can keep ${groupDigits(kept)} rent books`);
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
    about: { tenancyId: tenancy.id, ...notice.about },
  });
}
