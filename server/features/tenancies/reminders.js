import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { istDate } from '#domain/basics/time.js';
import { bookOf } from '#domain/tenancies/book.js';
import { statusOf } from '#domain/tenancies/ending.js';
import { nextReminderAt, remindersDue } from '#domain/tenancies/reminders.js';
import { latestOf } from '#domain/tenancies/schedule.js';
import { workThrough } from '../../plumbing/db/batches.js';
import { notify } from '../notifications/notify.js';
import { openBooks } from './books.js';
import { LOCK_ORDER, holdParties } from './store.js';
import { tenancies } from './tables.js';

/**
 * A landlord hears of rent that is not yet late only if they keep the book alone. Nobody is reminded
 * of what is disputed, or of what a post-dated cheque will pay in time.
 */
function rentNotice(book, { kind, month, dueDate }, now) {
  const { tenantId, landlordId } = book;
  const { months } = bookOf(book, book.entries, latestOf(dueDate, istDate(now)));
  const row = months.find((candidate) => candidate.month === month);
  const amount = row && row.left - row.disputed;
  if (!amount) return null;
  return {
    to: kind === 'rent_overdue' ? [tenantId, landlordId] : [tenantId ?? landlordId],
    values: { month, amount, dueDate },
  };
}

const renewalNotice = (book, now) =>
  statusOf(book, istDate(now)) === 'expiring' && {
    to: [book.tenantId, book.landlordId],
    values: { lastDay: book.endDate },
  };

const noticesOf = (book, now) =>
  remindersDue(book, now).flatMap((reminder) => {
    const notice = reminder.month ? rentNotice(book, reminder, now) : renewalNotice(book, now);
    if (!notice) return [];
    const { to, values } = notice;
    const about = { tenancyId: book.id };
    const partyFor = (userId) => (userId === book.tenantId ? book.landlordName : book.tenantName);
    return to.filter(Boolean).map((userId) => ({
      ...{ userId, about },
      kind: reminder.kind,
      values: { ...values, party: partyFor(userId) },
    }));
  });

const isAmong = (rows) =>
  inArray(
    tenancies.id,
    rows.map(({ id }) => id),
  );

function scheduleNext({ db }, rows, now) {
  const times = JSON.stringify(rows.map((row) => ({ id: row.id, at: nextReminderAt(row, now) })));
  return db
    .update(tenancies)
    .set({ remindAt: sql`coming.at` })
    .from(sql`json_to_recordset(${times}::text::json) as coming(id uuid, at timestamptz)`)
    .where(and(isAmong(rows), eq(tenancies.id, sql`coming.id`)));
}

async function remindBatch(services, now, limit) {
  const isDue = lte(tenancies.remindAt, now);
  const select = (where) => services.db.select().from(tenancies).where(where);
  const found = await select(isDue).orderBy(tenancies.remindAt).limit(limit);
  if (found.length === 0) return 0;
  await holdParties(services, found);
  // Asked again under the lock, which leaves out those that another server has just dealt with.
  const held = await select(and(isAmong(found), isDue))
    .orderBy(...LOCK_ORDER)
    .for('no key update');
  const books = await openBooks(services, held);
  await notify(
    services,
    books.flatMap((book) => noticesOf(book, now)),
  );
  await scheduleNext(services, held, now);
  return found.length;
}

export async function sendRentReminders(services) {
  const now = services.clock.now();
  await workThrough(services, (services, limit) => remindBatch(services, now, limit));
}
