import { and, desc, eq, getTableColumns, inArray, max, ne } from 'drizzle-orm';
import { isContestable, isDormant, isSetAside } from '#domain/accounts/dormancy.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { notFound } from '../../plumbing/errors.js';
import { users } from '../accounts/tables.js';
import { payoutAccountOf } from '../payees/payout-accounts.js';
import { queueDeadlines } from '../staff/deadlines.js';
import { isPartyTo } from '../tenancies/store.js';
import { tenancies } from '../tenancies/tables.js';
import { hasMovedLately } from './former-numbers.js';
import { isOpen } from './store.js';
import { recoveries } from './tables.js';

const MOST_REFEREES = 3;

const deadlines = queueDeadlines(recoveries);

/** @returns {Promise<keyof import('#domain/recovery/rules.js').STANDINGS>} */
async function standingOf(services, account) {
  const now = services.clock.now();
  if (isSetAside(account)) return 'set_aside';
  if (isDormant(account, now)) return 'dormant';
  if (isContestable(account, now)) return 'recovered';
  return (await hasMovedLately(services, account)) ? 'moved' : 'in_use';
}

export const withStanding = async (services, account) => ({
  ...account,
  standing: await standingOf(services, account),
});

const select = ({ db }) =>
  db
    .select({ ...getTableColumns(recoveries), account: users })
    .from(recoveries)
    .innerJoin(users, eq(users.id, recoveries.userId));

const viewOf = async (services, row) => ({
  ...row,
  ...deadlines.of(services, row),
  account: await withStanding(services, row.account),
});

const isWaitingIn = ({ db }, cityId) =>
  and(
    isOpen,
    cityId &&
      inArray(
        recoveries.userId,
        db.select({ id: users.id }).from(users).where(eq(users.cityId, cityId)),
      ),
  );

export const countRecoveries = (services, { cityId }) =>
  deadlines.count(services, isWaitingIn(services, cityId));

export async function listRecoveries(services, { cityId, ...paging }) {
  const selection = { where: isWaitingIn(services, cityId), ...deadlines.earliestFirst };
  const { items, nextPage } = await pageOf(select(services), selection, paging);
  return { items: await Promise.all(items.map((row) => viewOf(services, row))), nextPage };
}

/** People who share a rent book with the account, and so can say who its owner is. */
const refereesOf = ({ db }, account) =>
  db
    .select({ id: users.id, name: users.name, phoneE164: users.phoneE164 })
    .from(tenancies)
    .innerJoin(users, isPartyTo(users))
    .where(and(isPartyTo(account), ne(users.id, account.id)))
    .groupBy(users.id)
    .orderBy(desc(max(tenancies.endDate)))
    .limit(MOST_REFEREES);

/** What staff can check a caller against. It leaves out the digits that would pass the proof. */
async function checksOf(services, account) {
  const payout = await payoutAccountOf(services, account.id);
  return {
    email: account.email,
    payoutName: payout?.name ?? null,
    payoutBank: payout?.bankName ?? null,
    referees: await refereesOf(services, account),
  };
}

export async function findRecovery(services, id) {
  const [row] = await select(services).where(eq(recoveries.id, id));
  if (!row) throw notFound('recovery');
  return {
    ...(await viewOf(services, row)),
    checks: row.dueAt && (await checksOf(services, row.account)),
  };
}
