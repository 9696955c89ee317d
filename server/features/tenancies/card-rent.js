import { and, desc, eq, isNull, ne } from 'drizzle-orm';
import { AMOUNT_LIMITS } from '#domain/payments/pricing.js';
import { stands, withReversals } from '#domain/tenancies/entries.js';
import { invalid, notAllowed } from '../../plumbing/errors.js';
import { withBankName } from '../payees/banks.js';
import { payees } from '../payees/tables.js';
import { payments } from '../payments/tables.js';
import { reversalOf } from './answers.js';
import { refuseOverpayment, withBook } from './books.js';
import { accountToPay } from './new-account.js';
import { changeTenancy, findTenancy, tellOtherParty, today } from './store.js';
import { rentEntries } from './tables.js';

function requireTenant({ role }) {
  if (role !== 'tenant') throw notAllowed('Only the tenant pays this rent', 'own_tenancy');
}

/** A tenancy whose month has room for this amount. It stays held until the payment is on record. */
export const payableTenancy = (services, user, request) =>
  withBook(services, user, request.tenancyId, (services, book) => {
    requireTenant(book);
    if (!request.month) throw invalid({ month: 'Say which month this rent is for' });
    refuseOverpayment(book, request, AMOUNT_LIMITS.min);
    return book;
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
    .where(
      and(
        eq(rentEntries.tenancyId, id),
        eq(payments.status, 'settled'),
        isNull(rentEntries.reversesId),
        ne(rentEntries.status, 'disputed'),
      ),
    )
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

/**
 * A payment's entries, with their tenancies held. It goes by the entry, since a deleted payer's
 * payment no longer names its tenancy, and a removed landlord's copy has the entry too.
 */
async function holdEntriesOf(services, payment) {
  if (!payment.month) return [];
  const select = () => services.db.select().from(rentEntries).where(isEntryFor(payment));
  const ids = new Set((await select()).map(({ tenancyId }) => tenancyId));
  for (const id of [...ids].sort()) await changeTenancy(services, { id });
  return select();
}

/** A landlord whose own account was paid already hears of it from payments. */
async function tellLandlord(services, payment, variant, entries) {
  const entry = entries.find(({ tenancyId }) => tenancyId === payment.tenancyId);
  if (!entry?.paidTo) return;
  const tenancy = await findTenancy(services, { id: payment.userId }, payment.tenancyId);
  await tellOtherParty(services, tenancy, {
    kind: 'rent_book_changed',
    variant,
    values: payment,
    about: { entryId: entry.id },
  });
}

async function typedAccountOf({ db }, { recipientId, payeeId }) {
  if (recipientId) return null;
  const [{ name, accountNo }] = await db.select().from(payees).where(eq(payees.id, payeeId));
  return `${name} (${accountNo})`;
}

export async function reserveRent(services, { payment }) {
  const { id: paymentId, tenancyId, month, amount, createdAt } = payment;
  if (!tenancyId) return;
  await changeTenancy(services, { id: tenancyId });
  await services.db.insert(rentEntries).values({
    ...{ paymentId, tenancyId, month, amount, createdAt },
    kind: 'card',
    status: 'pending',
    recordedBy: 'tenant',
    paidTo: await typedAccountOf(services, payment),
    date: today(services),
  });
}

export async function releaseRent(services, { payment }) {
  const entries = await holdEntriesOf(services, payment);
  if (entries.length > 0) await services.db.delete(rentEntries).where(isEntryFor(payment));
}

/** Only the landlord can say that an account which the tenant typed in is theirs. */
export async function markRent(services, { payment }) {
  const entries = await holdEntriesOf(services, payment);
  if (entries.length === 0) return;
  await services.db
    .update(rentEntries)
    .set({ status: entries[0].paidTo ? 'recorded' : 'confirmed', note: payment.gatewayRef })
    .where(isEntryFor(payment));
  await tellLandlord(services, payment, 'card_paid', entries);
}

export async function unmarkRent(services, { payment }) {
  const standing = withReversals(await holdEntriesOf(services, payment)).filter(stands);
  if (standing.length === 0) return;
  const refund = { status: 'confirmed', createdAt: services.clock.now() };
  await services.db
    .insert(rentEntries)
    .values(standing.map((entry) => ({ ...reversalOf(services, entry), ...refund })));
  await tellLandlord(services, payment, 'card_refunded', standing);
}
