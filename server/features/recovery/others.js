// Those who deal with an account hear when its number changes hands, and when it comes back.
import { and, eq, gt, gte, isNull, notExists } from 'drizzle-orm';
import { DORMANCY } from '#domain/accounts/dormancy.js';
import { DAY, istDate, later } from '#domain/basics/time.js';
import { users } from '../accounts/tables.js';
import { canGoOn, closeEnquiriesFor, releaseEnquiries } from '../enquiries/causes.js';
import { involves } from '../enquiries/parties.js';
import { notifyThoseStaying, tellOtherParties } from '../enquiries/reactions.js';
import { payments } from '../payments/tables.js';
import { isPartyTo, otherPartyId, seenBy } from '../tenancies/store.js';
import { tenancies } from '../tenancies/tables.js';

/** Money can still be owed over anything that ended while the account lay unused, or just before. */
const dealingsSince = ({ lastUsedAt, createdAt }) =>
  later(lastUsedAt ?? createdAt, -DORMANCY.afterDays * DAY);

/** One notice for each person who shares a rent book with the account, about their latest. */
async function noticesToParties(services, account, newsFor) {
  const rows = await services.db
    .select()
    .from(tenancies)
    .where(and(isPartyTo(account), gte(tenancies.endDate, istDate(dealingsSince(account)))))
    .orderBy(tenancies.endDate);
  const shared = rows.map((row) => seenBy(services, account, row)).filter((it) => it.isShared);
  const latest = new Map(shared.map((tenancy) => [otherPartyId(tenancy), tenancy]));
  return [...latest].map(([userId, { id, role }]) => ({
    ...newsFor(role),
    userId,
    personId: account.id,
    about: { tenancyId: id },
  }));
}

const payersOutsideTenancies = ({ db }, account) =>
  db
    .selectDistinct({ userId: payments.userId })
    .from(payments)
    .where(
      and(
        eq(payments.recipientId, account.id),
        isNull(payments.tenancyId),
        gt(payments.createdAt, dealingsSince(account)),
      ),
    );

export async function tellOthersOfSettingAside(services, account) {
  const { id } = account;
  const closed = await closeEnquiriesFor(services, and(involves(id), canGoOn), 'account_set_aside');
  await tellOtherParties(services, closed, id, 'account_set_aside');

  const parties = await noticesToParties(services, account, (role) => ({
    kind: 'party_set_aside',
    variant: role === 'tenant' ? role : null,
  }));
  const payers = (await payersOutsideTenancies(services, account))
    .filter(({ userId }) => userId)
    .map(({ userId }) => ({ userId, kind: 'payee_set_aside', personId: id }));
  await notifyThoseStaying(services, [...parties, ...payers]);
}

const bothHaveNumbers = ({ db }) =>
  notExists(
    db
      .select({ id: users.id })
      .from(users)
      .where(and(involves(users.id), isNull(users.phoneE164))),
  );

export async function tellOthersOfReturn(services, account) {
  await releaseEnquiries(services, and(involves(account.id), bothHaveNumbers(services)), {
    from: 'account_set_aside',
    to: 'account_given_back',
  });
  const parties = await noticesToParties(services, account, () => ({ kind: 'party_given_back' }));
  await notifyThoseStaying(services, parties);
}
