import { ownFieldsOf } from '#domain/listings/changes.js';
import { LISTING_LIFECYCLE } from '#domain/listings/lifecycle.js';
import { priceHistoryOnApproval } from '#domain/listings/price-history.js';
import { conflict } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { transaction } from '../../plumbing/services.js';
import { holdOwnerOf, lockListing, saveListing } from '../listings/store.js';
import { notify } from '../notifications/notify.js';
import { actAsStaff } from '../staff/actions.js';
import { wasSubmitted } from './queue.js';

const LOGGED_AS = { approve: 'listing_approved', reject: 'listing_rejected' };

/** Locks the listing, checks that it is as staff saw it, and logs the decision. */
async function startDecision(services, staff, { id, move, version, reason }) {
  await holdOwnerOf(services, id);
  const before = await lockListing(services, id, wasSubmitted);
  await actAsStaff(services, staff, {
    kind: LOGGED_AS[move],
    itemId: id,
    ownerId: before.ownerId,
    values: { note: reason },
  });
  const status = statusAfter(LISTING_LIFECYCLE, before.status, move, 'staff');
  if (version !== before.version) {
    throw conflict('stale_version', 'The owner has changed this listing. Check the new version.');
  }
  return { before, status };
}

const tellOwner = (services, listing, kind) =>
  notify(services, {
    kind,
    values: { locality: listing.locality },
    userId: listing.ownerId,
    about: { listingId: listing.id },
  });

export const approveListing = (services, staff, id, { version }) =>
  transaction(services, async (services) => {
    const { before, status } = await startDecision(services, staff, {
      id,
      move: 'approve',
      version,
    });
    const now = services.clock.now();
    const listing = await saveListing(services, before, {
      status,
      approved: ownFieldsOf(before),
      vouched: ownFieldsOf(before),
      priceHistory: priceHistoryOnApproval(before, now),
      listedAt: before.listedAt ?? now,
      verifiedAt: now,
      confirmedAt: now,
      askedAt: null,
    });
    await tellOwner(services, listing, 'listing_approved');
    await announce(services, 'listingApproved', {
      listing,
      before,
      isFirst: before.listedAt === null,
    });
    return listing;
  });

export const rejectListing = (services, staff, id, { version, reason }) =>
  transaction(services, async (services) => {
    const decision = { id, move: 'reject', version, reason };
    const { before, status } = await startDecision(services, staff, decision);
    const listing = await saveListing(services, before, { status, rejectReason: reason });
    await tellOwner(services, listing, 'listing_rejected');
    return listing;
  });
