// Deleting an account is no escape from an open accusation, nor is signing up again.
import { and, eq, inArray, isNull, not, sql } from 'drizzle-orm';
import { ACCUSATIONS } from '#domain/reports/rules.js';
import { users } from '../accounts/tables.js';
import { numberKeyOf } from '../accounts/users.js';
import { payments } from '../payments/tables.js';
import { isOpen } from './filing.js';
import { reportedLeavers, reports } from './tables.js';

const isOf = (userId) => eq(reportedLeavers.userId, userId);

/** Deletes the reports about a leaver but for open accusations, and keeps what deciding those takes. */
export async function keepOpenAccusations({ db, config }, { user }) {
  const areAboutThem = eq(reports.userId, user.id);
  const isOpenAccusation = and(isOpen, inArray(reports.reason, ACCUSATIONS));
  await db.delete(reports).where(and(areAboutThem, not(isOpenAccusation)));
  if ((await db.$count(reports, areAboutThem)) === 0) return;
  const listingIds = db.select({ id: reports.listingId }).from(reports).where(areAboutThem);
  await db.insert(reportedLeavers).values({
    userId: user.id,
    phoneKey: numberKeyOf(config, user),
    payments: await db
      .select({ id: payments.id, listingId: payments.listingId })
      .from(payments)
      .where(inArray(payments.listingId, listingIds)),
  });
}

export const noteSuccessor = ({ db, config }, { user }) =>
  db
    .update(reportedLeavers)
    .set({ successorId: user.id })
    .where(
      and(
        eq(reportedLeavers.phoneKey, numberKeyOf(config, user)),
        sql`${reportedLeavers.successorId} is distinct from ${user.id}`,
      ),
    );

export const isReportedLeaver = async ({ db }, userId) =>
  (await db.$count(reportedLeavers, isOf(userId))) > 0;

/** What is kept of a deleted account, if anything, with its `successor` if that is not deleted too. */
export async function lockLeaver({ db }, userId) {
  const [leaver] = await db.select().from(reportedLeavers).where(isOf(userId)).for('update');
  if (!leaver?.successorId) return leaver;
  const [successor] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, leaver.successorId), isNull(users.deletedAt)))
    .for('no key update');
  return { ...leaver, successor };
}

/** Finishes a deletion that waited for staff. Only the reason and outcome of each report stay. */
export async function forgetLeaverIfDecided({ db }, { id, deletedAt }) {
  const areAboutThem = eq(reports.userId, id);
  if (!deletedAt || (await db.$count(reports, and(areAboutThem, isOpen))) > 0) return;
  await db.delete(reportedLeavers).where(isOf(id));
  await db.update(reports).set({ note: null }).where(areAboutThem);
}
