import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { istDate } from '#domain/basics/time.js';
import { canReopen, expiresAt } from '#domain/listings/freshness.js';
import { LISTING_LIFECYCLE } from '#domain/listings/lifecycle.js';
import { conflict } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { withOwnListing } from '../listings/posting.js';
import { saveListing } from '../listings/store.js';
import { listings } from '../listings/tables.js';
import { markRead } from '../notifications/inbox.js';
import { notifications } from '../notifications/tables.js';
import { tellOwners } from './tell-owners.js';

export const isLive = eq(listings.status, 'live');

/** Asks "Still available?" about each of these live listings, unless that question already stands. */
export async function askOwners(services, listingIds) {
  const asked = await services.db
    .update(listings)
    .set({ askedAt: services.clock.now() })
    .where(and(inArray(listings.id, listingIds), isLive, isNull(listings.askedAt)))
    .returning();
  await tellOwners(services, asked, 'still_available', (listing) => ({
    closesOn: istDate(expiresAt(listing)),
  }));
}

const isQuestionAbout = (listingId) =>
  and(
    inArray(notifications.kind, ['still_available', 'listing_expired']),
    sql`${notifications.about} ->> 'listingId' = ${listingId}`,
  );

export const needsVerification = () =>
  conflict('needs_verification', 'This listing must be verified again. Relist it.');

/** The owner's word that it is still available, which also reopens one that closed for want of it. */
export const confirmListing = (services, owner, id) =>
  withOwnListing(services, owner, id, async (services, before) => {
    const isClosed = before.status === 'closed';
    if (isClosed && !canReopen(before)) throw needsVerification();
    const listing = await saveListing(services, before, {
      status: statusAfter(LISTING_LIFECYCLE, before.status, 'confirm', 'owner'),
      closedReason: null,
      confirmedAt: services.clock.now(),
      askedAt: null,
    });
    if (isClosed) await announce(services, 'listingReopened', { listing });
    await markRead(services, owner.id, isQuestionAbout(listing.id));
    return listing;
  });
