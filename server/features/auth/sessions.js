import { and, eq, getTableColumns, lte, sql } from 'drizzle-orm';
import { SIGN_IN } from '#domain/accounts/accounts.js';
import { later } from '#domain/basics/time.js';
import { batchCalls } from '../../plumbing/db/batch-calls.js';
import { purgeRows } from '../../plumbing/db/purge.js';
import { notAllowed } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { publish } from '../../plumbing/live/publish.js';
import { transaction } from '../../plumbing/services.js';
import { users } from '../accounts/tables.js';
import { findOrCreateUser, isNumberSuspended, withRoles } from '../accounts/users.js';
import { notify } from '../notifications/notify.js';
import { rememberDevice } from './devices.js';
import { sessions } from './tables.js';

const tellOfNewDevice = (services, user, deviceName) =>
  notify(services, {
    userId: user.id,
    kind: 'new_device',
    ...(deviceName ? { values: { device: deviceName } } : { variant: 'unnamed' }),
  });

async function openSession(services, user, { deviceTokens, deviceName }) {
  const { db, clock } = services;
  const now = clock.now();
  const device = await rememberDevice(services, user, deviceTokens);
  // A device holds one token, so any earlier session is one whose sign-out never reached us.
  if (!device.isNew) await endSessions(services, user.id, eq(sessions.deviceId, device.id));
  else if (user.lastUsedAt) await tellOfNewDevice(services, user, deviceName);
  await db.update(users).set({ lastUsedAt: now }).where(eq(users.id, user.id));
  const [session] = await db
    .insert(sessions)
    .values({
      userId: user.id,
      deviceId: device.id,
      deviceName,
      signedInAt: now,
      lastUsedAt: now,
      confirmedAt: now,
      expiresAt: later(now, SIGN_IN.sessionLifetime),
    })
    .returning();
  return session;
}

/**
 * Opens a session for a number that has proved itself, creating its account on first use.
 * @param {{ deviceTokens?: string[], deviceName?: string }} [device]
 */
export const startSession = (services, phoneE164, device = {}) =>
  transaction(services, async (services) => {
    // These take the locks that a suspension does, so it either ends this session or is seen below.
    const user = await findOrCreateUser(services, phoneE164);
    await announce(services, 'signedIn', { user });
    if (await isNumberSuspended(services, phoneE164)) {
      throw notAllowed('This account has been suspended', 'suspended');
    }
    return { user, session: await openSession(services, user, device) };
  });

/**
 * Prepares the look-up that every signed-in request makes: a session's user, if it still holds.
 * Requests that arrive together share one query, and nothing is kept from one query to the next.
 */
export function sessionUserFinder({ db, clock }) {
  const columns = {
    ...getTableColumns(users),
    sessionEnd: sessions.expiresAt,
    confirmedAt: sessions.confirmedAt,
    deviceId: sessions.deviceId,
  };
  const found = db
    .select(columns)
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql`wanted`))
    .limit(1)
    .as('found');
  // The inner select hides the number of ids, so that PostgreSQL keeps one plan for any number.
  const query = db
    .select({
      sessionId: sql`wanted`,
      ...Object.fromEntries(Object.keys(columns).map((name) => [name, found[name]])),
    })
    .from(sql`unnest((select ${sql.placeholder('ids')}::uuid[])) wanted`)
    .crossJoinLateral(found)
    .prepare('session_users');
  const rowOf = batchCalls(async (ids) => {
    const rows = await query.execute({ ids });
    return ids.map((id) => rows.find(({ sessionId }) => sessionId === id));
  }, 100);
  return async (sessionId) => {
    const user = await rowOf(sessionId);
    return user?.sessionEnd > clock.now() && !user.deletedAt ? withRoles(user) : undefined;
  };
}

export const confirmSession = ({ db, clock }, user) =>
  db.update(sessions).set({ confirmedAt: clock.now() }).where(eq(sessions.id, user.sessionId));

/** Ends those of a user's sessions that match, closing their sockets, and gives them. */
export const endSessions = (services, userId, where) =>
  transaction(services, async (services) => {
    const ended = await services.db
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), where))
      .returning();
    await publish(
      services,
      ended.map(({ id }) => ({ userId, type: 'session_ended', sessionId: id })),
    );
    return ended;
  });

export const signOut = (services, user) =>
  endSessions(services, user.id, eq(sessions.id, user.sessionId));

export const signOutEverywhere = (services, userId) => endSessions(services, userId);

export const dropExpiredSessions = (services) =>
  purgeRows(services, sessions.id, { where: lte(sessions.expiresAt, services.clock.now()) });
