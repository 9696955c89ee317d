import { and, eq, isNotNull, isNull, lte } from 'drizzle-orm';
import { DAY, later } from '#domain/basics/time.js';
import { purgeRows } from '../../plumbing/db/purge.js';
import { announce } from '../../plumbing/events.js';
import { notify } from '../notifications/notify.js';
import { waitingChanges } from './tables.js';

const KEPT_FOR = 90 * DAY;

export const isWaitingFor = ({ userId, kind }) =>
  and(
    eq(waitingChanges.userId, userId),
    kind && eq(waitingChanges.kind, kind),
    isNotNull(waitingChanges.dueAt),
  );

export async function findChange({ db }, condition) {
  const [change] = await db.select().from(waitingChanges).where(condition);
  return change;
}

/** Ends a user's waiting change of one kind, if there is one. */
export async function endChange(services, { userId, kind }, status) {
  const [change] = await services.db
    .update(waitingChanges)
    .set({ status, dueAt: null, details: null })
    .where(isWaitingFor({ userId, kind }))
    .returning();
  if (change) await announce(services, 'changeUpdated', { change });
  return change;
}

export const tellOfChange = (services, change, { values, ...notice }) =>
  notify(services, {
    ...notice,
    userId: change.userId,
    values: { ...change, ...values },
  });

export const forgetChanges = ({ db }, { user }) =>
  db.delete(waitingChanges).where(eq(waitingChanges.userId, user.id));

export function purgeEndedChanges(services) {
  const isOld = lte(waitingChanges.createdAt, later(services.clock.now(), -KEPT_FOR));
  return purgeRows(services, waitingChanges.id, {
    where: and(isNull(waitingChanges.dueAt), isOld),
  });
}
