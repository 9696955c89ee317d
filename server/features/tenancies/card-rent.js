import { and, desc, eq } from 'drizzle-orm';
import { invalid, notAllowed } from '../../plumbing/errors.js';
import { withBankName } from '../payees/banks.js';
import { payees } from '../payees/tables.js';
import { payments } from '../payments/tables.js';
import { openBook, refuseOverpayment } from './books.js';
import { reversalOf } from './entries.js';
import { accountToPay } from './new-account.js';
import { findTenancy, tellOtherParty, today, withTenancy } from './store.js';
import { rentEntries } from './tables.js';

function requireTenant({ role }) {
  if (role !== 'tenant') throw notAllowed('Only the tenant pays this rent', 'own_tenancy');
}

/** A tenancy whose month has room for this amount. It stays held until the payment is on record. */
export const payableTenancy = (services, user, request) =>
  withTenancy(services, user, request.tenancyId, async (services, tenancy) => {
    requireTenant(tenancy);
    if (!request.month) throw invalid({ month: 'Say which month this rent is for' });
    refuseOverpayment(await openBook(services, tenancy), request);
    return tenancy;
  });

/** The landlord's payout account or, without one, the saved payee that this rent last went to. */
export async function rentPayeeOf(services, user, id) {
  const tenancy = await findTenancy(services, user, id);
  requireTenant(tenancy);
  const paid = await services.db
    .select({ payee: payees })
    .from(rentEntries)
    .innerJoin(payments, eq(payments.id, rentEntries.paymentId))
    .innerJoin(payees, eq(payees.id, payments.payeeId))
    .where(and(eq(rentEntries.tenancyId, id), eq(payments.status, 'settled')))
    .orderBy(desc(rentEntries.position));
  const saved = paid.find(({ payee }) => payee.userId === user.id && !payee.removedAt);
  const payout = await accountToPay(services, user, tenancy.landlordId);
  const account = payout ?? (saved ? withBankName(saved.payee) : null);
  return {
    account: account && { ...account, isPayoutAccount: Boolean(payout) },
    isFirstPayment: !paid.some(({ payee }) => payee.id === account?.id),
  };
}

const isEntryFor = (payment) => eq(rentEntries.paymentId, payment.id);

/** A landlord whose own account was paid already hears of it from payments. */
async function tellLandlord(services, payment, variant) {
  if (payment.recipientId) return;
  const tenancy = await findTenancy(services, { id: payment.userId }, payment.tenancyId);
  await tellOtherParty(services, tenancy, {
    kind: 'rent_book_changed',
    variant,
    values: payment,
  });
}

export async function reserveRent(services, { payment }) {
  const { id: paymentId, tenancyId, month, amount, createdAt } = payment;
  if (!tenancyId) return;
  await services.db.insert(rentEntries).values({
    ...{ paymentId, tenancyId, month, amount, createdAt },
    kind: 'card',
    status: 'pending',
    recordedBy: 'tenant',
    date: today(services),
  });
}

export async function releaseRent({ db }, { payment }) {
  if (payment.tenancyId) await db.delete(rentEntries).where(isEntryFor(payment));
}

export async function markRent(services, { payment }) {
  if (!payment.tenancyId) return;
  await services.db
    .update(rentEntries)
    .set({ status: 'confirmed', note: payment.gatewayRef })
    .where(isEntryFor(payment));
  await tellLandlord(services, payment, 'card_paid');
}

/** It goes by the entry, since a deleted payer's payment no longer names its tenancy. */
export async function unmarkRent(services, { payment }) {
  const { db, clock } = services;
  const [entry] = await db.select().from(rentEntries).where(isEntryFor(payment));
  if (!entry) return;
  await db
    .insert(rentEntries)
    .values({ ...reversalOf(services, entry), status: 'confirmed', createdAt: clock.now() });
  if (payment.tenancyId) await tellLandlord(services, payment, 'card_refunded');
}
