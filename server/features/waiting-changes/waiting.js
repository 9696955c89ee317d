import { and, eq, lte } from 'drizzle-orm';
import { CHANGES_A_DAY, CHANGE_WAIT } from '#domain/accounts/waiting-changes.js';
import { HOUR, later } from '#domain/basics/time.js';
import { whileMore } from '../../plumbing/db/batches.js';
import { ApiError } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { transaction } from '../../plumbing/services.js';
import { spendDailyAllowance } from '../accounts/daily-allowance.js';
import { refuseIfSuspended } from '../accounts/moving.js';
import { users } from '../accounts/tables.js';
import { linkTo, newLinkKey } from './links.js';
import { callOff } from './stopping.js';
import { endChange, findChange, tellOfChange } from './store.js';
import { waitingChanges } from './tables.js';

export const DAILY_CHANGES = {
  name: 'change',
  max: CHANGES_A_DAY,
  cause: `You can change your number, payout account or UPI ID ${CHANGES_A_DAY} times a day`,
};

/**
 * Starts a change's wait, in place of any other of its kind, and warns the account's number. When it
 * falls due, the feature that names the kind under `afterWait` makes it. Call this with the account
 * locked.
 * @param {{ kind: string, details: object, last4: string }} request
 */
export async function startWaiting(services, user, request) {
  const { db, clock, config } = services;
  const now = clock.now();
  const asked = { ...request, userId: user.id, createdAt: now, dueAt: later(now, CHANGE_WAIT) };
  await spendDailyAllowance(services, user, DAILY_CHANGES);
  await endChange(services, asked, 'replaced');
  const [change] = await db
    .insert(waitingChanges)
    .values({ ...asked, status: 'waiting', linkKey: newLinkKey() })
    .returning();
  const link = linkTo(config, change);
  await tellOfChange(services, change, {
    kind: `${change.kind}_waiting`,
    variant: link && 'with_link',
    values: { link },
  });
  await announce(services, 'changeUpdated', { change });
  return change;
}

/** What an `afterWait` answers to have its change wait for another hour. */
export const NOT_YET = Symbol('not yet');

const putOff = ({ db, clock }, { id }) =>
  db
    .update(waitingChanges)
    .set({ dueAt: later(clock.now(), HOUR) })
    .where(eq(waitingChanges.id, id));

const isDue = ({ clock }) => lte(waitingChanges.dueAt, clock.now());

const makerOf = ({ features }, { kind }) =>
  features.map(({ afterWait }) => afterWait?.[kind]).find(Boolean);

async function makeIfStillDue(services, { id, userId }) {
  const [account] = await services.db
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('update');
  const change = await findChange(services, and(eq(waitingChanges.id, id), isDue(services)));
  if (!change) return;
  try {
    // A suspended owner has been signed out, and so had no fair chance to stop it.
    await refuseIfSuspended(services, account);
    const result = await makerOf(services, change)(services, change, account);
    await (result === NOT_YET ? putOff(services, change) : endChange(services, change, 'made'));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    await callOff(services, change, { status: 'failed', reason: error.message });
  }
}

export const makeDueChanges = (services) =>
  whileMore(services, async () => {
    const [due] = await services.db.select().from(waitingChanges).where(isDue(services)).limit(1);
    if (due) await transaction(services, (services) => makeIfStillDue(services, due));
    return Boolean(due);
  });
