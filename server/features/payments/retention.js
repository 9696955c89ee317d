import { and, desc, eq, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import { formatInstant } from '#domain/basics/time.js';
import { purgeRows } from '../../plumbing/db/purge.js';
import { conflict } from '../../plumbing/errors.js';
import { payees } from '../payees/tables.js';
import { isOpen } from './actions.js';
import { payments } from './tables.js';

const YEARS_KEPT = 8;

/** An owner cannot see a payment that has yet to reach them, so say how long it can take. */
function inFlight({ action }, now) {
  const message = isOpen(action, now)
    ? `A payment to or from you can still be finished until ${formatInstant(action.expiresAt)}. Try again after that.`
    : 'A payment is still going through. Try again once it ends.';
  return conflict('payment_in_flight', message);
}

/**
 * Cuts a deleted account out of its payments, and deletes its payees. The other party, if they
 * have an account, keeps their side.
 */
export async function anonymisePayments({ db, clock }, { user }) {
  const [sent, received] = [eq(payments.userId, user.id), eq(payments.recipientId, user.id)];
  const [lastToEnd] = await db
    .select({ action: payments.action })
    .from(payments)
    .where(and(isNotNull(payments.waitingSince), or(sent, received)))
    .orderBy(desc(payments.waitingSince))
    .limit(1);
  if (lastToEnd) throw inFlight(lastToEnd, clock.now());
  await db
    .update(payments)
    .set({
      userId: null,
      listingId: sql`case when ${isNotNull(payments.recipientId)} then ${payments.listingId} end`,
      tenancyId: null,
      address: null,
      cardNetwork: null,
      cardLast4: null,
      idempotencyKey: null,
      termsHash: null,
      failure: null,
      refundReason: null,
    })
    .where(sent);
  await db.update(payments).set({ recipientId: null, listingId: null }).where(received);
  await db.delete(payees).where(eq(payees.userId, user.id));
}

export function purgeAnonymousPayments(services) {
  const cutOff = new Date(services.clock.now());
  cutOff.setUTCFullYear(cutOff.getUTCFullYear() - YEARS_KEPT);
  const where = and(isNull(payments.userId), lte(payments.createdAt, cutOff));
  return purgeRows(services, payments.id, { where });
}
