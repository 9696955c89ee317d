import { eq, exists, inArray, lte, sql } from 'drizzle-orm';
import { MINUTE, later } from '#domain/basics/time.js';
import { topicOf } from '#domain/notices/catalogue.js';
import { smsText } from '#domain/notices/sms-text.js';
import { TOPICS } from '#domain/notices/topics.js';
import { whileMore } from '../../plumbing/db/batches.js';
import { transaction } from '../../plumbing/services.js';
import { sendSms } from '../../plumbing/sms.js';
import { users } from '../accounts/tables.js';
import { selectBlocksBetween } from '../blocks/blocks.js';
import { selectNotices } from './stored.js';
import { notifications } from './tables.js';

export const SMS_COPIES = { tries: 4, retryAfter: 5 * MINUTE };

const BATCH = 25;

const among = (copies) =>
  inArray(
    notifications.id,
    copies.map(({ id }) => id),
  );

/** Books each copy's next try before making this one, so that no other server takes it meanwhile. */
const claimDueCopies = (services) =>
  transaction(services, async ({ db, clock }) => {
    const { userId, personId, smsTries, smsDueAt } = notifications;
    // Two who share a rent book go on keeping it after a block, but cannot text each other through it.
    const isAcrossBlock = exists(selectBlocksBetween({ db }, userId, personId));
    const copies = await selectNotices(db, {
      to: users.phoneE164,
      smsAlerts: users.smsAlerts,
      isAcrossBlock,
    })
      .innerJoin(users, eq(users.id, userId))
      .where(lte(smsDueAt, clock.now()))
      .orderBy(smsDueAt)
      .limit(BATCH)
      .for('update', { of: notifications, skipLocked: true });
    if (copies.length === 0) return copies;
    await db
      .update(notifications)
      .set({ smsTries: sql`${smsTries} + 1`, smsDueAt: later(clock.now(), SMS_COPIES.retryAfter) })
      .where(among(copies));
    return copies;
  });

/** @returns {Promise<boolean>} Whether the copy needs no further try. */
async function trySending({ sms, log }, copy) {
  if (!copy.to || (TOPICS[topicOf(copy)].name && !copy.smsAlerts) || copy.isAcrossBlock)
    return true;
  try {
    await sendSms(sms, { to: copy.to, text: smsText(copy) });
    return true;
  } catch (err) {
    log.warn({ err }, 'an SMS copy was not sent');
    return copy.smsTries + 1 >= SMS_COPIES.tries;
  }
}

/** Texts what is due. It stops early when a whole batch fails, since the provider is then down. */
export const sendSmsCopies = (services) =>
  whileMore(services, async () => {
    const copies = await claimDueCopies(services);
    const outcomes = await Promise.all(copies.map((copy) => trySending(services, copy)));
    const finished = copies.filter((copy, index) => outcomes[index]);
    if (finished.length === 0) return false;
    await services.db.update(notifications).set({ smsDueAt: null }).where(among(finished));
    return true;
  });
