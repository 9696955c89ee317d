// A landlord's own warning may go to a number that they have lost. Their tenants can still ask them.
import { and, eq, gte, isNotNull, lt, ne } from 'drizzle-orm';
import { DAY, istDate, later } from '#domain/basics/time.js';
import { notify } from '../notifications/notify.js';
import { payableAccountOf } from '../payees/payout-accounts.js';
import { payments } from '../payments/tables.js';
import { tenancies } from './tables.js';

// Tenants stay on, and arrears are paid, after a term's last day.
const STILL_A_TENANT_FOR = 90 * DAY;

/** By user, what their notice opens: a rent book, or the listing through which they pay a shop's rent. */
async function tenantsOf({ db, clock }, ownerId) {
  const since = later(clock.now(), -STILL_A_TENANT_FOR);
  const ofListings = await db
    .selectDistinct({ userId: payments.userId, listingId: payments.listingId })
    .from(payments)
    .where(
      and(
        eq(payments.recipientId, ownerId),
        gte(payments.createdAt, since),
        eq(payments.category, 'rent'),
        isNotNull(payments.listingId),
      ),
    );
  const ofBooks = await db
    .select({ userId: tenancies.tenantId, tenancyId: tenancies.id })
    .from(tenancies)
    .where(and(eq(tenancies.landlordId, ownerId), gte(tenancies.endDate, istDate(since))))
    .orderBy(tenancies.endDate);
  const known = [...ofListings, ...ofBooks].filter(({ userId }) => userId);
  return new Map(known.map(({ userId, ...about }) => [userId, about]));
}

const NEWS = {
  waiting: { variant: 'waiting' },
  made: {},
  stopped: { variant: 'stopped' },
  failed: { variant: 'stopped' },
};

/** A UPI ID shows only in a rent book, so only those with one hear of it. */
const AUDIENCES = {
  payout_account: { kind: 'rent_account_changed', hears: () => true },
  upi_id: { kind: 'rent_upi_id_changed', hears: ({ tenancyId }) => Boolean(tenancyId) },
};

async function tellTenants(services, ownerId, { kind, hears }, news) {
  const notices = [...(await tenantsOf(services, ownerId))]
    .filter(([, about]) => hears(about))
    .map(([userId, about]) => ({ ...news, kind, personId: ownerId, userId, about }));
  await notify(services, notices, { skipLocked: true });
}

export async function tellTenantsOfChange(services, { change }) {
  const [audience, news] = [AUDIENCES[change.kind], NEWS[change.status]];
  if (!audience || !news) return;
  await tellTenants(services, change.userId, audience, { ...news, values: change });
}

export const tellTenantsOfReadyAccount = (services, { userId, last4 }) =>
  tellTenants(
    services,
    userId,
    { ...AUDIENCES.payout_account, kind: 'rent_account_ready' },
    { values: { last4 } },
  );

export const tellTenantsOfRemovedUpiId = (services, { userId, last4 }) =>
  tellTenants(services, userId, AUDIENCES.upi_id, { variant: 'removed', values: { last4 } });

async function isNewTo({ db }, payer, account) {
  const ownerId = account.userId;
  const paid = await db
    .selectDistinct({ payeeId: payments.payeeId })
    .from(payments)
    .where(
      and(
        eq(payments.userId, payer.id),
        eq(payments.recipientId, ownerId),
        ne(payments.status, 'failed'),
      ),
    );
  if (paid.length > 0) return paid.every(({ payeeId }) => payeeId !== account.id);
  const rentedBefore = and(
    eq(tenancies.tenantId, payer.id),
    eq(tenancies.landlordId, ownerId),
    lt(tenancies.createdAt, account.createdAt),
  );
  return (await db.$count(tenancies, rentedBefore)) > 0;
}

/**
 * An owner's payable account as one payer meets it. It has a `changedAt` if it changed while they
 * were dealing with that owner, until their first payment to it.
 */
export async function accountToPay(services, payer, ownerId) {
  const account = await payableAccountOf(services, ownerId);
  if (!account) return null;
  const isNew = account.hasWaited && (await isNewTo(services, payer, account));
  return { ...account, changedAt: isNew ? account.createdAt : null };
}
