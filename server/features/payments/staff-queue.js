import { and, eq, inArray, lte, or } from 'drizzle-orm';
import { later } from '#domain/basics/time.js';
import * as field from '#domain/input/fields.js';
import { phoneField } from '#domain/input/phone.js';
import { SLOW_PAYMENT } from '#domain/payments/lifecycle.js';
import { users } from '../accounts/tables.js';
import { countQueue } from '../staff/queues.js';
import { findPayment, pageOfPayments } from './queries.js';
import { payments } from './tables.js';

const usersWhere = (db, condition) => db.select({ id: users.id }).from(users).where(condition);

/** A payment's city is its payer's. */
const waitingLongerThan = ({ db, clock }, duration, cityId) =>
  and(
    lte(payments.waitingSince, later(clock.now(), -duration)),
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

const forStaff = ({ clock }, staff, payment) => ({
  ...payment,
  overdue:
    payment.waitingSince !== null &&
    clock.now() - payment.waitingSince >= SLOW_PAYMENT.overdueAfter,
  isOwn: [payment.userId, payment.recipientId].includes(staff.id),
});

export const getPaymentForStaff = async (services, staff, id) =>
  forStaff(services, staff, await findPayment(services, eq(payments.id, id)));

/** The payments that match `search` or, without one, those pending too long, oldest first. */
export async function listPaymentsForStaff(services, staff, { search, cityId, ...query }) {
  const paging = search
    ? { where: matching(services, search) }
    : {
        where: waitingLongerThan(services, SLOW_PAYMENT.shownAfter, cityId),
        by: { waitingSince: payments.waitingSince, id: payments.id },
        order: 'asc',
      };
  const page = await pageOfPayments(services, paging, query);
  return { ...page, items: page.items.map((payment) => forStaff(services, staff, payment)) };
}

export async function countSlowPayments(services, { cityId }) {
  const count = (duration) =>
    countQueue(services, payments, waitingLongerThan(services, duration, cityId));
  return {
    waiting: await count(SLOW_PAYMENT.shownAfter),
    overdue: await count(SLOW_PAYMENT.overdueAfter),
  };
}
