import { and, eq, gt, ne } from 'drizzle-orm';
import { UNNAMED_DEVICE } from '#domain/accounts/devices.js';
import { DAY, later } from '#domain/basics/time.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { notFound } from '../../plumbing/errors.js';
import { addToCount } from '../../plumbing/limits/counters.js';
import { transaction } from '../../plumbing/services.js';
import { requireFreshCode } from '../accounts/fresh-code.js';
import { lockAccount } from '../accounts/hold.js';
import { lastUseOf } from './last-use.js';
import { endSessions } from './sessions.js';
import { knownDevices, sessions } from './tables.js';

export async function listSessions(services, user, query) {
  const { items, nextPage } = await pageOf(
    services.db.select().from(sessions),
    {
      where: and(eq(sessions.userId, user.id), gt(sessions.expiresAt, services.clock.now())),
      by: { signedInAt: sessions.signedInAt, id: sessions.id },
    },
    query,
  );
  const viewOf = (session) => ({
    ...session,
    name: session.deviceName ?? UNNAMED_DEVICE,
    lastUsedAt: lastUseOf(services, session),
    isCurrent: session.id === user.sessionId,
  });
  return { items: items.map(viewOf), nextPage };
}

const disownOtherDevices = ({ db }, user, where) =>
  db
    .update(knownDevices)
    .set({ isDisowned: true })
    .where(
      and(
        eq(knownDevices.userId, user.id),
        user.deviceId ? ne(knownDevices.id, user.deviceId) : undefined,
        where,
      ),
    );

/**
 * For a day after a session has signed others out, those who sign in later are safe from its token
 * alone. Otherwise a thief could turn the owner out each time that they came back.
 */
async function turnOut(services, user, where) {
  await lockAccount(services, user);
  const ended = await endSessions(services, user.id, where);
  const until = later(services.clock.now(), DAY);
  const { expiresAt } = await addToCount(services, `turned out:${user.sessionId}`, { until });
  const firstTime = later(expiresAt, -DAY);
  if (ended.some(({ signedInAt }) => signedInAt > firstTime)) requireFreshCode(services, user);
  return ended;
}

export const signOutSession = (services, user, id) =>
  transaction(services, async (services) => {
    const [ended] = await turnOut(services, user, eq(sessions.id, id));
    if (!ended) throw notFound('device');
    await disownOtherDevices(services, user, eq(knownDevices.id, ended.deviceId));
  });

export const signOutOthers = (services, user) =>
  transaction(services, async (services) => {
    await turnOut(services, user, ne(sessions.id, user.sessionId));
    await disownOtherDevices(services, user);
  });
