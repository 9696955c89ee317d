import { gt, inArray, lte, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { whileMore } from '../../plumbing/db/batches.js';
import { changeRows } from '../../plumbing/db/purge.js';
import { withDeadline } from '../../plumbing/deadline.js';
import { GATEWAY_PATIENCE } from '../../plumbing/gateway.js';
import { checkCharge } from './charges.js';
import { pursueRefund, returnStrayCharge } from './refunds.js';
import { payments } from './tables.js';

const BATCH = 50;
const QUESTIONS_AT_ONCE = 5;

/**
 * Takes due payments by putting off their next check, which keeps other servers from them without
 * a lock held across a call to the gateway. The pause is a tenth of the wait so far, within bounds.
 */
function claimDue({ db, clock }, dueBy) {
  const now = sql`${clock.now().toISOString()}::timestamptz`;
  const tenth = sql`(${now} - ${payments.waitingSince}) / 10`;
  const due = db
    .select({ id: payments.id })
    .from(payments)
    .where(lte(payments.checkAt, dueBy))
    .orderBy(payments.checkAt)
    .limit(BATCH)
    .for('no key update', { skipLocked: true });
  return db
    .update(payments)
    .set({ checkAt: sql`${now} + least(greatest(${tenth}, '0.4 seconds'), '5 minutes')` })
    .where(inArray(payments.id, due))
    .returning();
}

const NEXT_QUESTIONS = {
  initiated: checkCharge,
  authorized: checkCharge,
  settled: pursueRefund,
  failed: returnStrayCharge,
};

const followUp = (services, payment) =>
  withDeadline(GATEWAY_PATIENCE, () => NEXT_QUESTIONS[payment.status](services, payment)).catch(
    (err) => services.log.warn({ err, paymentId: payment.id }, 'payment check failed'),
  );

/** Asks the gateway about each unresolved charge or refund that is due. It never charges. */
export async function reconcilePayments(services) {
  if (!services.gateway) return;
  const dueBy = services.clock.now();
  await whileMore(services, async () => {
    const batch = await claimDue(services, dueBy);
    await pLimit(QUESTIONS_AT_ONCE).map(batch, (payment) => followUp(services, payment));
    return batch.length >= BATCH;
  });
}

/** Ends every pause, so that a server which has just started asks about all unresolved payments. */
export function makeAllChecksDue(services) {
  const now = services.clock.now();
  return changeRows(services, payments.id, {
    where: gt(payments.checkAt, now),
    set: { checkAt: now },
  });
}
