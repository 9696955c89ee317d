import { and, eq, sql } from 'drizzle-orm';
import { otherPartyId } from '#domain/enquiries/lifecycle.js';
import { summaryOf } from '../listings/summary.js';
import { notify } from '../notifications/notify.js';
import { canGoOn, closeEnquiriesFor } from './causes.js';
import { isUnderWay } from './closing.js';
import { noticeAbout } from './parties.js';
import { enquiries } from './tables.js';

const about = (listing) => eq(enquiries.listingId, listing.id);

/** Skips accounts that are being deleted: they may be waiting for the threads that we have locked. */
export const notifyThoseStaying = (services, notices) =>
  notify(services, notices, { skipLocked: true });

const tellSeekers = (services, threads, noticeFor) =>
  notifyThoseStaying(
    services,
    threads.map((enquiry) => noticeAbout(enquiry, enquiry.seekerId, noticeFor(enquiry))),
  );

/** The threads stay open, since one of these seekers may be the new tenant. */
export async function listingsClosed(services, { listings, toEnquiryId }) {
  const byId = new Map(listings.map((listing) => [listing.id, summaryOf(listing)]));
  const threads = await services.db
    .select()
    .from(enquiries)
    .where(and(sql`${enquiries.listingId} = any(${sql.param([...byId.keys()])})`, isUnderWay));
  const others = threads.filter(({ id }) => id !== toEnquiryId);
  await tellSeekers(services, others, ({ listingId }) => ({
    kind: 'listing_unavailable',
    values: { listing: byId.get(listingId) },
  }));
}

export async function listingDeleted(services, { listing }) {
  const closed = await closeEnquiriesFor(services, and(about(listing), canGoOn), 'listing_deleted');
  await tellSeekers(services, closed, () => ({
    kind: 'enquiry_closed',
    variant: 'listing_deleted',
    values: { listing: summaryOf(listing) },
  }));
}

/** A relisting is a fresh start, so those whom the owner turned away may ask again. */
export async function listingApproved({ db }, { listing, isFirst }) {
  if (!isFirst) return;
  await db
    .update(enquiries)
    .set({ closedBy: null })
    .where(and(about(listing), eq(enquiries.closedBy, 'owner')));
}

/**
 * Tells the other parties of a person's threads why those have closed.
 * @param {'account_deleted' | 'account_set_aside' | 'suspended'} variant
 */
export const tellOtherParties = (services, closed, userId, variant) =>
  notifyThoseStaying(
    services,
    closed.map((enquiry) =>
      noticeAbout(enquiry, otherPartyId(enquiry, userId), {
        kind: 'enquiry_closed',
        variant,
        personId: variant === 'suspended' ? userId : null,
      }),
    ),
  );
