import { and, eq, inArray, lte, or } from 'drizzle-orm';
import { later } from '#domain/basics/time.js';
import * as field from '#domain/input/fields.js';
import { phoneField } from '#domain/input/phone.js';
import { SLOW_PAYMENT } from '#domain/payments/lifecycle.js';
import { users } from '../accounts/tables.js';
import { queueDeadlines } from '../staff/deadlines.js';
import { findPayment, pageOfPayments } from './queries.js';
import { payments } from './tables.js';

const usersWhere = (db, condition) => db.select({ id: users.id }).from(users).where(condition);

/** A payment's city is its payer's. */
const isSlowIn = ({ db, clock }, cityId) =>
  and(
    lte(payments.waitingSince, later(clock.now(), -SLOW_PAYMENT.shownAfter)),
    cityId && inArray(payments.userId, usersWhere(db, eq(users.cityId, cityId))),
  );

function matching({ db }, search) {
  const { data: id } = field.id.safeParse(search);
  const { data: phone } = phoneField.safeParse(search);
  return or(
    eq(payments.gatewayRef, search),
    id && eq(payments.id, id),
    phone && eq(payments.userId, usersWhere(db, eq(users.phoneE164, phone))),
  );
}

const deadlines = queueDeadlines(payments, {
  from: 'waitingSince',
  allowed: SLOW_PAYMENT.overdueAfter,
});

const forStaff = (services, staff, payment) => ({
  ...payment,
  ...deadlines.of(services, payment),
  // The page is for the payer alone.
  action: null,
  isOwn: [payment.userId, payment.recipientId].includes(staff.id),
});

export const getPaymentForStaff = async (services, staff, id) =>
  forStaff(services, staff, await findPayment(services, eq(payments.id, id)));

/** The payments that match `search` or, without one, those pending too long, oldest first. */
export async function listPaymentsForStaff(services, staff, { search, cityId, ...query }) {
  const paging = search
    ? { where: matching(services, search) }
    : { where: isSlowIn(services, cityId), ...deadlines.earliestFirst };
  const page = await pageOfPayments(services, paging, query);
  return { ...page, items: page.items.map((payment) => forStaff(services, staff, payment)) };
}

export const countSlowPayments = (services, { cityId }) =>
  deadlines.count(services, isSlowIn(services, cityId));
