import { eq, exists, inArray, lte } from 'drizzle-orm';
import { isDormant } from '#domain/accounts/dormancy.js';
import { isWarning, wantsTexts } from '#domain/accounts/topics.js';
import { CHANGE_WAIT } from '#domain/accounts/waiting-changes.js';
import { nextIstMidnight } from '#domain/basics/time.js';
import { crossesBlocks, topicOf } from '#domain/notices/catalogue.js';
import { textOfNotice } from '#domain/notices/sms-messages.js';
import { whileMore } from '../../plumbing/db/batches.js';
import { sendTexts } from '../../plumbing/limits/texts.js';
import { transaction } from '../../plumbing/services.js';
import { users } from '../accounts/tables.js';
import { selectBlocksBetween } from '../blocks/blocks.js';
import { oweDigests } from './sms-digests.js';
import { SMS_TRIES, nextTry, willBeRetried } from './sms-tries.js';
import { selectNotices } from './stored.js';
import { notifications } from './tables.js';

async function changeCopies({ db }, copies, changes) {
  const ids = copies.map(({ id }) => id);
  if (ids.length > 0)
    await db.update(notifications).set(changes).where(inArray(notifications.id, ids));
}

const claimDueCopies = (services) =>
  transaction(services, async ({ db, clock }) => {
    const { userId, personId, position, smsDueAt } = notifications;
    // Two who share a rent book go on keeping it after a block, but cannot text each other through it.
    const isAcrossBlock = exists(selectBlocksBetween({ db }, userId, personId));
    const copies = await selectNotices(db, { user: users, isAcrossBlock })
      .innerJoin(users, eq(users.id, userId))
      .where(lte(smsDueAt, clock.now()))
      .orderBy(smsDueAt, position)
      .limit(SMS_TRIES.batch)
      .for('update', { of: notifications, skipLocked: true });
    await changeCopies({ db }, copies, nextTry(notifications, clock));
    return copies;
  });

/** @returns {'due' | 'unwanted' | 'dormant'} A dormant account's number may have a new holder. */
function statusOf({ user, isAcrossBlock, ...notice }, now) {
  const topic = topicOf(notice);
  if (!user.phoneE164) return 'unwanted';
  if (isWarning(topic)) return 'due';
  if ((isAcrossBlock && !crossesBlocks(notice)) || !wantsTexts(user, topic)) return 'unwanted';
  return isDormant(user, now) ? 'dormant' : 'due';
}

/** Gives each copy with its `status`: why it was not tried, or else what came of sending it. */
async function trySending(services, claimed) {
  const copies = claimed.map((copy) => ({ ...copy, status: statusOf(copy, services.clock.now()) }));
  const due = copies.filter(({ status }) => status === 'due');
  const outcomes = await sendTexts(
    services,
    due.map((copy) => textOfNotice(copy, copy.user.phoneE164, services.config)),
  );
  return copies.map((copy) => ({ ...copy, ...outcomes[due.indexOf(copy)] }));
}

/** A number that the provider always refuses is given up once the warning could stop nothing. */
const isWorthAnotherDay = ({ status, createdAt }, tomorrow) =>
  status === 'over_budget' || (status === 'failed' && tomorrow - createdAt < CHANGE_WAIT);

function nextStepOf(copy, tomorrow) {
  if (willBeRetried(copy)) return 'retry';
  if (isWarning(topicOf(copy)) && isWorthAnotherDay(copy, tomorrow)) return 'tomorrow';
  return ['over_budget', 'over_allowance', 'dormant'].includes(copy.status) ? 'digest' : 'none';
}

/** Texts what is due. It stops early when a whole batch fails, since the provider is then down. */
export const sendSmsCopies = (services) =>
  whileMore(services, async () => {
    const tomorrow = nextIstMidnight(services.clock.now());
    const copies = await trySending(services, await claimDueCopies(services));
    const needing = (...steps) =>
      copies.filter((copy) => steps.includes(nextStepOf(copy, tomorrow)));
    await oweDigests(
      services,
      needing('digest').map(({ userId }) => userId),
    );
    await changeCopies(services, needing('digest', 'none'), { smsDueAt: null });
    await changeCopies(services, needing('tomorrow'), { smsDueAt: tomorrow, smsTries: 0 });
    return needing('retry').length < copies.length;
  });
