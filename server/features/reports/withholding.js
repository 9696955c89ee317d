// A listing that staff have acted against stays hidden until they approve it again.
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { LISTING_LIFECYCLE } from '#domain/listings/lifecycle.js';
import { canTakeDown } from '#domain/reports/penalties.js';
import { conflict } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { needsVerification } from '../freshness/question.js';
import { saveListing } from '../listings/store.js';
import { listings } from '../listings/tables.js';
import { notify } from '../notifications/notify.js';
import { actAsStaff } from '../staff/actions.js';
import { isOpen } from './filing.js';
import { clearOfScam, isReportedAsScam, warnOfScam } from './scams.js';
import { reports } from './tables.js';

/** Reaches a deleted listing too, or deleting a scam would spare its owner the warning. */
export async function takeDownListing(services, staff, id, penalty) {
  const { db } = services;
  const [before] = await db.select().from(listings).where(eq(listings.id, id)).for('no key update');
  const { reason, isScam = await isReportedAsScam(services, id) } = penalty;
  if (!canTakeDown(before, { isScam })) {
    throw conflict('wrong_state', 'This listing has already been taken down');
  }
  const { ownerId } = before;
  await actAsStaff(services, staff, {
    kind: 'listing_taken_down',
    itemId: id,
    ownerId,
    values: { note: reason },
  });
  const wasScam = before.withheldAs === 'scam';
  const listing = await saveListing(services, before, {
    status: statusAfter(LISTING_LIFECYCLE, before.status, 'takeDown', 'staff'),
    closedReason: 'taken_down',
    withheldAs: isScam || wasScam ? 'scam' : 'taken_down',
    rejectReason: before.deletedAt ? null : reason,
  });
  // First, so that those who are warned do not also hear that it is merely off the market.
  if (isScam && !wasScam) await warnOfScam(services, listing);
  if (before.status !== 'closed')
    await announce(services, 'listingsClosed', { listings: [listing] });
  if (before.deletedAt || before.closedReason === 'taken_down') return;
  await notify(services, {
    userId: ownerId,
    kind: 'listing_taken_down',
    values: { listing },
    about: { listingId: id },
  });
}

/** For the listings over which their owner is suspended. */
export const withholdAsReported = ({ db }, ids) =>
  db
    .update(listings)
    .set({ withheldAs: 'reported' })
    .where(and(inArray(listings.id, ids), isNull(listings.withheldAs)));

export async function releaseApproved(services, { listing: { id, ownerId, withheldAs } }) {
  if (!withheldAs) return;
  await services.db.update(listings).set({ withheldAs: null }).where(eq(listings.id, id));
  if (withheldAs === 'scam') await clearOfScam(services, ownerId);
}

export async function refuseWhileReported({ db }, { listing }) {
  if ((await db.$count(reports, and(eq(reports.listingId, listing.id), isOpen))) > 0) {
    throw needsVerification();
  }
}
