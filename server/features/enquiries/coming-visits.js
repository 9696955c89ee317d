// What happens to a visit without either side's answer: reminders, lapsing, and its thread closing.
import { and, eq, gt, isNotNull, lte, sql } from 'drizzle-orm';
import { otherPartyId } from '#domain/enquiries/lifecycle.js';
import { hasLapsed, isWorthReminding, nextDueAt } from '#domain/enquiries/visit-timetable.js';
import { workThrough } from '../../plumbing/db/batches.js';
import { LISTING_COLUMNS, summaryOf } from '../listings/summary.js';
import { listings } from '../listings/tables.js';
import { notify } from '../notifications/notify.js';
import { changeEnquiry, noticeAbout, publishChange } from './parties.js';
import { storeProposal } from './standing.js';
import { enquiries, proposals } from './tables.js';

const SIDES = ['seeker', 'owner'];

const selectVisits = ({ db }, matching) =>
  db
    .select({ visit: proposals, enquiry: enquiries, listing: LISTING_COLUMNS })
    .from(proposals)
    .innerJoin(enquiries, eq(enquiries.id, proposals.enquiryId))
    .innerJoin(listings, eq(listings.id, enquiries.listingId))
    .where(and(isNotNull(proposals.dueAt), matching))
    .orderBy(proposals.dueAt);

/** Skips an account that is being deleted, which may be waiting for the thread that we hold. */
function tell(services, sides, { visit: { startsAt }, enquiry, listing }, notice) {
  const values = { listing: summaryOf(listing), startsAt };
  const notices = sides
    .map((side) => enquiry[`${side}Id`])
    .map((userId) =>
      noticeAbout(enquiry, userId, { ...notice, values, personId: otherPartyId(enquiry, userId) }),
    );
  return notify(services, notices, { skipLocked: true });
}

async function attendTo(services, row) {
  const { visit, enquiry, listing } = row;
  const now = services.clock.now();
  if (hasLapsed(visit, now)) {
    await storeProposal(services, { ...visit, status: 'lapsed' });
    if (visit.status === 'confirmed') {
      await changeEnquiry(services, enquiry, { visitedAt: visit.startsAt });
    }
    await publishChange(services, enquiry);
    return;
  }
  await services.db
    .update(proposals)
    .set({ dueAt: nextDueAt(visit, now) })
    .where(eq(proposals.id, visit.id));
  if (!isWorthReminding(visit, now)) return;
  const variant = summaryOf(listing).status === 'closed' ? 'off_market' : undefined;
  await tell(services, SIDES, row, { kind: 'visit_reminder', variant });
}

export const remindAndLapseVisits = (services) =>
  workThrough(services, async (services, limit) => {
    const due = await selectVisits(services, lte(proposals.dueAt, services.clock.now()))
      .limit(limit)
      .for('no key update', { of: [enquiries, proposals], skipLocked: true });
    for (const row of due) await attendTo(services, row);
    return due.length;
  });

/**
 * Whoever still expects a confirmed visit in these threads is told not to go.
 * @param {'seeker' | 'owner'} [by] The side whose doing it is, if not the one that closed the thread.
 */
export async function cancelComingVisits(services, threads, by) {
  const coming = await selectVisits(
    services,
    and(
      sql`${proposals.enquiryId} = any(${sql.param(threads.map(({ id }) => id))})`,
      gt(proposals.startsAt, services.clock.now()),
    ),
  );
  for (const row of coming) {
    await storeProposal(services, { ...row.visit, status: 'cancelled' });
    if (row.visit.status !== 'confirmed') continue;
    const unaware = SIDES.filter((side) => side !== (by ?? row.enquiry.closedBy));
    await tell(services, unaware, row, { kind: 'visit_cancelled', variant: 'was_agreed' });
  }
}
