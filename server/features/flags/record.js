// What has been held against a listing and its owner before.
import { and, count, desc, eq, inArray, ne } from 'drizzle-orm';
import { reports } from '../reports/tables.js';
import { staffActions } from '../staff/tables.js';

/** How often each listing was reported for each reason, leaving out what staff dismissed. */
export const countReportsOf = ({ db }, listingIds) =>
  db
    .select({ listingId: reports.listingId, reason: reports.reason, count: count() })
    .from(reports)
    .where(and(inArray(reports.listingId, listingIds), ne(reports.status, 'dismissed')))
    .groupBy(reports.listingId, reports.reason)
    .orderBy(desc(count()), reports.reason);

/** Newest first. They go by owner, who may have posted the same thing again as a new listing. */
export async function findTakeDownsOf({ db }, ownerIds) {
  const { itemId, ownerId, kind, values, position, createdAt } = staffActions;
  const found = await db
    .select({ listingId: itemId, ownerId, values, at: createdAt })
    .from(staffActions)
    .where(and(inArray(ownerId, ownerIds), eq(kind, 'listing_taken_down')))
    .orderBy(desc(position));
  return found.map((takeDown) => ({ ...takeDown, reason: takeDown.values?.note ?? null }));
}
