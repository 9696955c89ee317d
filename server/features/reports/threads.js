// What a penalty does to the threads of the person on whom it falls.
import { and, eq, inArray, sql } from 'drizzle-orm';
import { canGoOn, closeEnquiriesFor, releaseEnquiries } from '../enquiries/causes.js';
import { tellOtherParties } from '../enquiries/reactions.js';
import { enquiries } from '../enquiries/tables.js';
import { suspendedAccounts } from './tables.js';

const SEATS = [
  { side: 'owner', seat: enquiries.ownerId, otherSide: 'seeker', otherSeat: enquiries.seekerId },
  { side: 'seeker', seat: enquiries.seekerId, otherSide: 'owner', otherSeat: enquiries.ownerId },
];

export async function closeThreadsOfSuspended(services, userId) {
  for (const { side, seat } of SEATS) {
    const theirs = and(eq(seat, userId), canGoOn);
    const closed = await closeEnquiriesFor(services, theirs, `${side}_suspended`);
    await tellOtherParties(services, closed, userId, 'suspended');
  }
}

export async function releaseThreadsAfterLift(services, userId) {
  const suspended = services.db.select({ id: suspendedAccounts.userId }).from(suspendedAccounts);
  for (const { side, seat, otherSide, otherSeat } of SEATS) {
    const theirs = eq(seat, userId);
    await releaseEnquiries(services, theirs, {
      from: `${side}_suspended`,
      to: 'suspension_lifted',
    });
    const stillHeld = and(theirs, canGoOn, inArray(otherSeat, suspended));
    await closeEnquiriesFor(services, stillHeld, `${otherSide}_suspended`);
  }
}

/** Every thread with these people carries the warning, whatever it is about and however it stood. */
export async function closeThreadsOfScammer(services, userId, warnedIds) {
  for (const { side, seat, otherSeat } of SEATS) {
    const shared = and(eq(seat, userId), sql`${otherSeat} = any(${sql.param(warnedIds)})`);
    await closeEnquiriesFor(services, shared, `${side}_scam`);
  }
}

export async function releaseThreadsAfterClearing(services, userId) {
  for (const { side, seat } of SEATS) {
    await releaseEnquiries(services, eq(seat, userId), {
      from: `${side}_scam`,
      to: 'scam_cleared',
    });
  }
}
