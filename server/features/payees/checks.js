// Keeps asking the gateway about pending payees. Each is a row of `payees` or, for a payout account
// that is waiting to start, the details of its change.
import { and, eq, isNotNull, lte, or, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { MINUTE, SECOND, later } from '#domain/basics/time.js';
import { NO_REASON_GIVEN } from '#domain/payments/payee-checks.js';
import { whileMore } from '../../plumbing/db/batches.js';
import { withDeadline } from '../../plumbing/deadline.js';
import { announce } from '../../plumbing/events.js';
import { GATEWAY_PATIENCE, registrationAnswer } from '../../plumbing/gateway.js';
import { transaction } from '../../plumbing/services.js';
import { lockAccount } from '../accounts/hold.js';
import { notify } from '../notifications/notify.js';
import { callOff } from '../waiting-changes/stopping.js';
import { waitingChanges } from '../waiting-changes/tables.js';
import { payees } from './tables.js';

const BATCH = 50;
const QUESTIONS_AT_ONCE = 5;

export const CHECK_PAUSE = { least: 5 * SECOND, most: 30 * MINUTE };

const detail = (name) => sql`${waitingChanges.details} ->> ${name}::text`;

const isPendingChange = and(isNotNull(waitingChanges.dueAt), eq(detail('status'), 'pending'));

/** Changes a payee that is still pending, and gives the `row` or the `change` that holds it. */
async function updatePending({ db }, { id = null, gatewayRef = null }, values) {
  const isIt = (ownId, ownRef) => or(eq(ownId, id), eq(ownRef, gatewayRef));
  const [row] = await db
    .update(payees)
    .set(values)
    .where(and(isNotNull(payees.nextCheckAt), isIt(payees.id, payees.gatewayRef)))
    .returning();
  const [change] = await db
    .update(waitingChanges)
    .set({ details: sql`${waitingChanges.details} || ${JSON.stringify(values)}::text::jsonb` })
    .where(and(isPendingChange, isIt(detail('id'), detail('gatewayRef'))))
    .returning();
  return { row, change };
}

export const makeCheckDue = (services, { payeeId, payeeRef }) =>
  updatePending(
    services,
    { id: payeeId, gatewayRef: payeeRef },
    { nextCheckAt: services.clock.now() },
  );

async function tellOfVerdict(services, payee) {
  const { id, userId, category, name, accountNo, status, refusal } = payee;
  const isOwn = category === 'payout';
  const last4 = accountNo?.slice(-4);
  await notify(services, {
    userId,
    kind: `${isOwn ? 'payout_account' : 'payee'}_${status === 'refused' ? 'refused' : 'ready'}`,
    values: { name, last4, reason: refusal },
    about: isOwn ? {} : { payeeId: id },
  });
  if (isOwn && !refusal) await announce(services, 'payoutAccountReady', { userId, last4 });
}

const conclude = (services, payee, { status, reason, payeeRef }) =>
  transaction(services, async (services) => {
    await lockAccount(services, { id: payee.userId });
    const refusal = status === 'refused' ? reason || NO_REASON_GIVEN : null;
    const gatewayRef = payeeRef ?? payee.gatewayRef;
    const verdict = { status, refusal, gatewayRef, nextCheckAt: null };
    const { row, change } = await updatePending(services, { id: payee.id }, verdict);
    if (row) await tellOfVerdict(services, row);
    if (change && refusal) await callOff(services, change, { status: 'failed', reason: refusal });
  });

/** The next check is put off first, by a tenth of the wait so far, so that a failure pauses too. */
async function check(services, payee) {
  const { gateway, clock, log } = services;
  const { id, gatewayRef: payeeRef, createdAt } = payee;
  const tenth = (clock.now() - new Date(createdAt)) / 10;
  const pause = Math.min(Math.max(tenth, CHECK_PAUSE.least), CHECK_PAUSE.most);
  await updatePending(services, { id }, { nextCheckAt: later(clock.now(), pause) });
  try {
    const answer = await withDeadline(GATEWAY_PATIENCE, async () =>
      registrationAnswer.parse(await gateway.payeeStatus(id, { payeeRef })),
    );
    if (answer.status !== 'pending') await conclude(services, payee, answer);
  } catch (err) {
    log.warn({ err, payeeId: id }, 'payee check failed');
  }
}

async function dueBy({ db }, now) {
  const rows = await db.select().from(payees).where(lte(payees.nextCheckAt, now)).limit(BATCH);
  const changes = await db
    .select({ details: waitingChanges.details })
    .from(waitingChanges)
    .where(and(isPendingChange, lte(detail('nextCheckAt'), now.toISOString())))
    .limit(BATCH);
  return [...rows, ...changes.map(({ details }) => details)];
}

/** Two servers may both ask about a payee. Only one of them records the verdict and tells of it. */
export async function checkPendingPayees(services) {
  if (!services.gateway) return;
  const now = services.clock.now();
  await whileMore(services, async () => {
    const due = await dueBy(services, now);
    await pLimit(QUESTIONS_AT_ONCE).map(due, (payee) => check(services, payee));
    return due.length >= BATCH;
  });
}
