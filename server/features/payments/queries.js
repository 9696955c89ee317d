import { and, eq, getTableColumns, inArray, or } from 'drizzle-orm';
import { PAYMENT_REVERSALS, failureText } from '#domain/notices/payment-failures.js';
import { PAID_STATUSES, isPending } from '#domain/payments/lifecycle.js';
import { totalOf } from '#domain/payments/pricing.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { notFound } from '../../plumbing/errors.js';
import { users } from '../accounts/tables.js';
import { LISTING_COLUMNS, summaryOf } from '../listings/summary.js';
import { listings } from '../listings/tables.js';
import { withBankName } from '../payees/banks.js';
import { payees } from '../payees/tables.js';
import { actionToOpen } from './actions.js';
import { receivedShape } from './shapes.js';
import { payments } from './tables.js';

const selectPayments = (db) =>
  db
    .select({
      ...getTableColumns(payments),
      payee: payees,
      payerName: users.name,
      payerPhone: users.phoneE164,
      listing: LISTING_COLUMNS,
    })
    .from(payments)
    .leftJoin(payees, eq(payees.id, payments.payeeId))
    .leftJoin(users, eq(users.id, payments.userId))
    .leftJoin(listings, eq(listings.id, payments.listingId));

const present = (services, payment) => ({
  ...payment,
  action: actionToOpen(services, payment),
  refundReason: payment.refundReason ?? PAYMENT_REVERSALS[payment.reversal] ?? null,
  direction: 'sent',
  listingTitle: summaryOf(payment.listing)?.title ?? null,
  total: totalOf(payment),
  failureKind: payment.failure?.kind ?? null,
  failureReason: payment.failure && failureText(payment.failure),
  payee: payment.payee && withBankName(payment.payee),
  isPayeeSaved: payment.payee?.removedAt === null && !payment.recipientId,
  isRefunding: !isPending(payment) && payment.waitingSince !== null,
});

// Cut down here and not only by a route's schema, since receipts are drawn from it too.
const asReceived = (payment) => receivedShape.parse({ ...payment, direction: 'received' });

const receivedBy = (user) =>
  and(eq(payments.recipientId, user.id), inArray(payments.status, PAID_STATUSES));

export async function findPayment(services, where) {
  const [payment] = await selectPayments(services.db).where(where);
  if (!payment) throw notFound('payment');
  return present(services, payment);
}

/** Newest first, unless `paging` says otherwise. */
export async function pageOfPayments(services, paging, query) {
  const by = { createdAt: payments.createdAt, id: payments.id };
  const page = await pageOf(selectPayments(services.db), { by, ...paging }, query);
  return { ...page, items: page.items.map((payment) => present(services, payment)) };
}

/** A payment that the user made, or that reached their payout account. */
export async function getPayment(services, user, id) {
  const isTheirs = or(eq(payments.userId, user.id), receivedBy(user));
  const payment = await findPayment(services, and(eq(payments.id, id), isTheirs));
  return payment.userId === user.id ? payment : asReceived(payment);
}

export function listSent(services, user, { category, ...query }) {
  const where = and(eq(payments.userId, user.id), category && eq(payments.category, category));
  return pageOfPayments(services, { where }, query);
}

export async function listReceived(services, user, query) {
  const page = await pageOfPayments(services, { where: receivedBy(user) }, query);
  return { ...page, items: page.items.map(asReceived) };
}
