import { and, between, eq, inArray, isNull, lte, sql } from 'drizzle-orm';
import { DAY, later } from '#domain/basics/time.js';
import { noticeText } from '#domain/notices/catalogue.js';
import { NOTICE_KEY, idsWithKey } from '#domain/sms/links.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { purgeRows } from '../../plumbing/db/purge.js';
import { notFound } from '../../plumbing/errors.js';
import { publish } from '../../plumbing/live/publish.js';
import { selectNotices } from './stored.js';
import { notifications, smsDigests } from './tables.js';

const KEPT_FOR = 90 * DAY;

const worded = (notice) => ({
  ...notice.about,
  ...notice,
  title: noticeText(notice, 'title'),
  body: noticeText(notice, 'body'),
});

const unreadBy = (userId) => and(eq(notifications.userId, userId), isNull(notifications.readAt));

/** A link that was cut short, or typed in wrongly, finds nothing. */
const hasKey = (key) =>
  NOTICE_KEY.test(key) ? between(notifications.id, ...idsWithKey(key)) : sql`false`;

export async function listNotifications({ db }, userId, { key, ...query }) {
  const where = and(eq(notifications.userId, userId), key === undefined ? undefined : hasKey(key));
  const { items, nextPage } = await pageOf(
    selectNotices(db),
    { where, by: { position: notifications.position } },
    query,
  );
  return { items: items.map(worded), nextPage };
}

export const countUnread = ({ db }, userId) => db.$count(notifications, unreadBy(userId));

/** Marks all of a user's notifications, or those that match, and tells their other devices. */
export async function markRead(services, userId, matching) {
  const marked = await services.db
    .update(notifications)
    .set({ readAt: services.clock.now() })
    .where(and(unreadBy(userId), matching))
    .returning({ id: notifications.id });
  if (marked.length > 0) await publish(services, [{ userId, type: 'inbox_read' }]);
}

/** For when the user has seen the thing itself, such as `{ enquiryId }`. */
export const markReadAbout = (services, userId, about) =>
  markRead(services, userId, sql`${notifications.about} @> ${JSON.stringify(about)}::text::jsonb`);

export async function findNotification({ db }, userId, id) {
  const [notice] = await selectNotices(db).where(
    and(eq(notifications.id, id), eq(notifications.userId, userId)),
  );
  if (!notice) throw notFound('notification');
  return worded(notice);
}

export async function readNotification(services, userId, id) {
  await markRead(services, userId, eq(notifications.id, id));
  return findNotification(services, userId, id);
}

/** A locked row may be in the inbox of someone who is leaving too, and waiting for it could deadlock. */
function forgetPerson({ db }, { ids }) {
  const free = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(inArray(notifications.id, ids))
    .for('no key update', { skipLocked: true });
  return db.update(notifications).set({ personId: null }).where(inArray(notifications.id, free));
}

/**
 * An account's own inbox, and its place in other people's.
 * @type {import('../accounts/belongings.js').Belongings[]}
 */
export const belongings = [
  { id: notifications.id, of: (userId) => eq(notifications.userId, userId) },
  { id: notifications.id, of: (userId) => eq(notifications.personId, userId), clear: forgetPerson },
  { id: smsDigests.userId, of: (userId) => eq(smsDigests.userId, userId) },
];

export function purgeOldNotifications(services) {
  const where = lte(notifications.createdAt, later(services.clock.now(), -KEPT_FOR));
  return purgeRows(services, notifications.id, { where });
}
