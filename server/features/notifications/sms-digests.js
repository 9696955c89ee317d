import { eq, inArray, lte } from 'drizzle-orm';
import { nextDigestAfter } from '#domain/notices/allowances.js';
import { digestMessage } from '#domain/notices/sms-messages.js';
import { whileMore } from '../../plumbing/db/batches.js';
import { sendText } from '../../plumbing/limits/texts.js';
import { transaction } from '../../plumbing/services.js';
import { users } from '../accounts/tables.js';
import { countUnread } from './inbox.js';
import { SMS_TRIES, nextTry, willBeRetried } from './sms-tries.js';
import { smsDigests } from './tables.js';

export async function oweDigests({ db, clock }, userIds) {
  if (userIds.length === 0) return;
  const smsDueAt = nextDigestAfter(clock.now());
  // Sorted, so that two servers cannot each wait for a row that the other has inserted.
  await db
    .insert(smsDigests)
    .values(userIds.toSorted().map((userId) => ({ userId, smsDueAt })))
    .onConflictDoNothing();
}

const among = (digests) =>
  inArray(
    smsDigests.userId,
    digests.map(({ user }) => user.id),
  );

const claimDueDigests = (services) =>
  transaction(services, async ({ db, clock }) => {
    const digests = await db
      .select({ user: users, smsTries: smsDigests.smsTries })
      .from(smsDigests)
      .innerJoin(users, eq(users.id, smsDigests.userId))
      .where(lte(smsDigests.smsDueAt, clock.now()))
      .limit(SMS_TRIES.batch)
      .for('update', { of: smsDigests, skipLocked: true });
    await db.update(smsDigests).set(nextTry(smsDigests, clock)).where(among(digests));
    return digests;
  });

async function trySending(services, digest) {
  const { id, phoneE164: to, smsAlerts } = digest.user;
  const unread = to && smsAlerts ? await countUnread(services, id) : 0;
  if (unread === 0) return digest;
  const message = digestMessage(unread, services.config);
  const outcome = await sendText(services, { to, ...message, allowance: 'digest' });
  return { ...digest, ...outcome };
}

/** Someone who has read their inbox meanwhile, or turned alerts off, gets none. */
export const sendDigests = (services) =>
  whileMore(services, async () => {
    const digests = await claimDueDigests(services);
    const tried = await Promise.all(digests.map((digest) => trySending(services, digest)));
    const finished = tried.filter((digest) => !willBeRetried(digest));
    await services.db.delete(smsDigests).where(among(finished));
    return finished.length > 0;
  });
