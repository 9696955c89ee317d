import { eq, getTableColumns, lte, sql } from 'drizzle-orm';
import { SIGN_IN } from '#domain/accounts.js';
import { later } from '#domain/time.js';
import { suspensions, users } from '../accounts/tables.js';
import { findOrCreateUser, phoneKey, withRoles } from '../accounts/users.js';
import { notAllowed } from '../errors.js';
import { announce, transaction } from '../services.js';
import { sessions } from './tables.js';

/** Opens a session for a number that has proved itself, creating its account on first use. */
export const startSession = (services, phoneE164) =>
  transaction(services, async (services) => {
    const { db, clock, config } = services;
    // This locks the account, so a suspension either ends this session or is seen just below.
    const user = await findOrCreateUser(services, phoneE164);
    if (await db.$count(suspensions, eq(suspensions.phoneKey, phoneKey(config, phoneE164)))) {
      throw notAllowed('This account has been suspended', 'suspended');
    }
    const [session] = await db
      .insert(sessions)
      .values({ userId: user.id, expiresAt: later(clock.now(), SIGN_IN.sessionLifetime) })
      .returning();
    return { user, session };
  });

/** Prepares the look-up that every signed-in request makes: a session's user, if it still holds. */
export function sessionUserFinder({ db, clock }) {
  const query = db
    .select({ ...getTableColumns(users), sessionId: sessions.id, sessionEnd: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('session_user');
  return async (sessionId) => {
    const [user] = await query.execute({ sessionId });
    return user?.sessionEnd > clock.now() && !user.deletedAt ? withRoles(user) : undefined;
  };
}

const endSessions = (services, userId, where) =>
  transaction(services, async (services) => {
    const ended = await services.db.delete(sessions).where(where).returning();
    await announce(services, 'sessionsEnded', { userId, sessionIds: ended.map(({ id }) => id) });
  });

export const signOut = (services, user) =>
  endSessions(services, user.id, eq(sessions.id, user.sessionId));

export const signOutEverywhere = (services, userId) =>
  endSessions(services, userId, eq(sessions.userId, userId));

export const dropExpiredSessions = ({ db, clock }) =>
  db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
