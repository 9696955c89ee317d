import { and, eq, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import { purgeRows } from '../../plumbing/db/purge.js';
import { conflict } from '../../plumbing/errors.js';
import { payees } from '../payees/tables.js';
import { payments } from './tables.js';

const YEARS_KEPT = 8;

/**
 * Cuts a deleted account out of its payments, and deletes its payees. The other party, if they
 * have an account, keeps their side.
 */
export async function anonymisePayments({ db }, { user }) {
  const [sent, received] = [eq(payments.userId, user.id), eq(payments.recipientId, user.id)];
  if (await db.$count(payments, and(isNotNull(payments.waitingSince), or(sent, received)))) {
    throw conflict(
      'payment_in_flight',
      'A payment is still going through. Try again once it ends.',
    );
  }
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
