// What staff see of a person and their listing before they decide on a penalty.
import { eq, inArray } from 'drizzle-orm';
import { notFound } from '../../plumbing/errors.js';
import { users } from '../accounts/tables.js';
import { LISTING_COLUMNS, summaryOf } from '../listings/summary.js';
import { listings } from '../listings/tables.js';
import { countQueue } from '../staff/queues.js';
import { isReportedLeaver } from './leavers.js';
import { isReportedAsScam } from './scams.js';
import { isSuspended } from './suspensions.js';
import { reports } from './tables.js';

/** Those of these listings that have been public, by id, in their owners' own words. */
export async function reportedListings({ db }, ids) {
  const found = await db
    .select({ ...LISTING_COLUMNS, typedText: listings.typedText })
    .from(listings)
    .where(inArray(listings.id, ids));
  const shown = (row) => ({ ...summaryOf(row), ...row.typedText, closedReason: row.closedReason });
  return new Map(found.filter((row) => row.approved).map((row) => [row.id, shown(row)]));
}

async function canSuspend(services, userId) {
  const [{ deletedAt }] = await services.db.select().from(users).where(eq(users.id, userId));
  return deletedAt ? isReportedLeaver(services, userId) : !(await isSuspended(services, userId));
}

export const standingOf = async (services, { userId, listingId }) => ({
  timesReported: await countQueue(services, reports, eq(reports.userId, userId)),
  isSuspended: await isSuspended(services, userId),
  canSuspend: await canSuspend(services, userId),
  isReportedAsScam: await isReportedAsScam(services, listingId),
});

export async function findListingStanding(services, listingId) {
  const [listing] = (await reportedListings(services, [listingId])).values();
  if (!listing) throw notFound('listing');
  const userId = listing.ownerId;
  const [owner] = await services.db.select().from(users).where(eq(users.id, userId));
  return {
    ...(await standingOf(services, { userId, listingId })),
    userId,
    userName: owner.name,
    userPhone: owner.phoneE164,
    listing,
  };
}
