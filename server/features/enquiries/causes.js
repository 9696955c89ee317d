// Threads that neither party closed say why they are closed, for as long as that holds.
import { and, eq, not, or, sql } from 'drizzle-orm';
import { closeEnquiries, isUnderWay } from './closing.js';
import { publishChange } from './parties.js';
import { enquiries } from './tables.js';

/** @typedef {keyof import('#domain/enquiries/causes.js').CLOSING_CAUSES} Cause */

/** After a lift a thread reopens even if its listing is closed, so it needs closing like any other. */
export const canGoOn = or(isUnderWay, eq(enquiries.closedFor, 'suspension_lifted'));

async function changeAll(services, matching, changes) {
  const changed = await services.db.update(enquiries).set(changes).where(matching).returning();
  await publishChange(services, changed);
  return changed;
}

/**
 * Gives the matching threads a cause, closes those that are under way, and returns them all.
 * @param {Cause} closedFor
 */
export async function closeEnquiriesFor(services, matching, closedFor) {
  const closedBefore = await changeAll(services, and(matching, not(isUnderWay)), {
    closedFor,
    closedBy: sql`coalesce(${enquiries.closedBy}, 'system')`,
  });
  return [...closedBefore, ...(await closeEnquiries(services, matching, 'system', closedFor))];
}

/**
 * Ends the hold of a cause on the matching threads. A party's own closing still holds.
 * @param {{ from: Cause, to: Cause }} causes
 */
export const releaseEnquiries = (services, matching, { from, to }) =>
  changeAll(services, and(matching, eq(enquiries.closedFor, from)), {
    closedFor: to,
    closedBy: sql`nullif(${enquiries.closedBy}, 'system')`,
  });
