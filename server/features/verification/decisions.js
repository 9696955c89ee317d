import { ownFieldsOf } from '#domain/listings/changes.js';
import { LISTING_LIFECYCLE } from '#domain/listings/lifecycle.js';
import { conflict } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { transaction } from '../../plumbing/services.js';
import { holdOwnerOf, lockListing, saveListing } from '../listings/store.js';
import { notify } from '../notifications/notify.js';
import { actAsStaff } from '../staff/actions.js';
import { wasSubmitted } from './queue.js';

const LOGGED_AS = { approve: 'approved', reject: 'rejected' };

/** Locks the listing, checks that it is as staff saw it, and logs the decision. */
async function startDecision(services, staff, { id, move, version, reason }) {
  await holdOwnerOf(services, id);
  const before = await lockListing(services, id, wasSubmitted);
  await actAsStaff(services, staff, {
    action: LOGGED_AS[move],
    itemKind: 'listing',
    itemId: id,
    ownerId: before.ownerId,
    note: reason,
  });
  const status = statusAfter(LISTING_LIFECYCLE, before.status, move, 'staff');
  if (version !== before.version) {
    throw conflict('stale_version', 'The owner has changed this listing. Check the new version.');
  }
  return { before, status };
}

const tellOwner = (services, listing, notice) =>
  notify(services, {
    ...notice,
    userId: listing.ownerId,
    about: { listingId: listing.id },
    bySms: true,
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
      listedAt: before.listedAt ?? now,
      verifiedAt: now,
      confirmedAt: now,
      askedAt: null,
    });
    await tellOwner(services, listing, {
      kind: 'listing_approved',
      title: 'Your listing is live',
      body: `Your property in ${listing.locality} is verified and now shows in search.`,
    });
    await announce(services, 'listingApproved', { listing, isFirst: before.listedAt === null });
    return listing;
  });

export const rejectListing = (services, staff, id, { version, reason }) =>
  transaction(services, async (services) => {
    const decision = { id, move: 'reject', version, reason };
    const { before, status } = await startDecision(services, staff, decision);
    const listing = await saveListing(services, before, { status, rejectReason: reason });
    await tellOwner(services, listing, {
      kind: 'listing_rejected',
      title: 'Your listing needs changes',
      // The reason may name a person or an address, so it stays on the listing.
      body: `We could not verify your property in ${listing.locality}. See why in My listings.`,
    });
    return listing;
  });
