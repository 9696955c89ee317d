import { and, eq, gt, inArray, isNull, lte, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { HOUR, later } from '#domain/basics/time.js';
import { isPending, nextRecheck } from '#domain/payments/lifecycle.js';
import { whileMore } from '../../plumbing/db/batches.js';
import { changeRows } from '../../plumbing/db/purge.js';
import { withDeadline } from '../../plumbing/deadline.js';
import { GATEWAY_PATIENCE } from '../../plumbing/gateway.js';
import { checkCharge } from './charges.js';
import { pursueRefund, returnLateCharge } from './refunds.js';
import { payments } from './tables.js';

const BATCH = 50;
const QUESTIONS_AT_ONCE = 5;

/**
 * Does `work` on each payment whose `column` has come. It takes them by putting that time off, which
 * keeps other servers from them without a lock held across a call to the gateway.
 */
async function forEachDue(services, column, putOff, work) {
  const { db, clock, gateway } = services;
  if (!gateway) return;
  const due = db
    .select({ id: payments.id })
    .from(payments)
    .where(lte(payments[column], clock.now()))
    .orderBy(payments[column])
    .limit(BATCH)
    .for('no key update', { skipLocked: true });
  await whileMore(services, async () => {
    const batch = await db
      .update(payments)
      .set({ [column]: putOff(clock.now()) })
      .where(inArray(payments.id, due))
      .returning();
    await pLimit(QUESTIONS_AT_ONCE).map(batch, work);
    return batch.length >= BATCH;
  });
}

/** The pause is a tenth of the wait so far, or else of the payment's age, within bounds. */
function afterPause(instant) {
  const now = sql`${instant.toISOString()}::timestamptz`;
  const { waitingSince, createdAt } = payments;
  const start = sql`case when ${waitingSince} <= ${now} then ${waitingSince} else ${createdAt} end`;
  return sql`${now} + least(greatest((${now} - ${start}) / 10, '0.4 seconds'), '5 minutes')`;
}

/** Gives whether the gateway answered. */
export const tryAsking = (services, payment, question) =>
  withDeadline(GATEWAY_PATIENCE, () => question(services, payment)).then(
    () => true,
    (err) => void services.log.warn({ err, paymentId: payment.id }, 'payment check failed'),
  );

async function followUp(services, payment) {
  const { id, status, waitingSince, checkAt } = payment;
  const returning = status === 'failed' ? returnLateCharge : pursueRefund;
  const question = waitingSince && !isPending(payment) ? returning : checkCharge;
  if (!(await tryAsking(services, payment, question)) || waitingSince) return;
  // An ended payment is asked about once for each webhook, and another may have come meanwhile.
  await services.db
    .update(payments)
    .set({ checkAt: null })
    .where(and(eq(payments.id, id), isNull(payments.waitingSince), eq(payments.checkAt, checkAt)));
}

/** Asks the gateway about each unresolved charge or refund that is due. It never charges. */
export const reconcilePayments = (services) =>
  forEachDue(services, 'checkAt', afterPause, (payment) => followUp(services, payment));

async function recheck(services, payment) {
  const { db, clock } = services;
  await tryAsking(services, payment, checkCharge);
  await db
    .update(payments)
    .set({ recheckAt: nextRecheck(payment, clock.now()) })
    .where(and(eq(payments.id, payment.id), eq(payments.recheckAt, payment.recheckAt)));
}

/** Finds the chargebacks, refunds and late charges whose webhooks never came. */
export const recheckPayments = (services) =>
  forEachDue(
    services,
    'recheckAt',
    (now) => later(now, HOUR),
    (payment) => recheck(services, payment),
  );

/** Ends every pause, so that a server which has just started asks about all unresolved payments. */
export function makeAllChecksDue(services) {
  const now = services.clock.now();
  return changeRows(services, payments.id, {
    where: gt(payments.checkAt, now),
    set: { checkAt: now },
  });
}
