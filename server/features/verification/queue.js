import { and, eq, lt, ne } from 'drizzle-orm';
import { HOUR, later } from '#domain/basics/time.js';
import { ownFieldsOf } from '#domain/listings/changes.js';
import { VERIFICATION_TARGET_HOURS, verificationDueAt } from '#domain/listings/lifecycle.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { withFlags } from '../flags/flags.js';
import { findNamedListing, selectNamedListings } from '../listings/named.js';
import { presentListing } from '../listings/shapes.js';
import { listings } from '../listings/tables.js';
import { countQueue } from '../staff/queues.js';

/** A draft is private, from staff too. */
export const wasSubmitted = ne(listings.status, 'draft');

const isWaitingIn = (cityId) =>
  and(eq(listings.status, 'pending_verification'), cityId && eq(listings.cityId, cityId));

function asReview({ clock }, listing) {
  const { status, submittedAt, approved, listedAt } = listing;
  const dueAt = status === 'pending_verification' ? verificationDueAt(submittedAt) : null;
  return {
    ...presentListing(listing),
    approved: approved && ownFieldsOf(approved),
    submission: approved ? (listedAt ? 'edit' : 'relisting') : 'new',
    dueAt,
    overdue: dueAt !== null && dueAt < clock.now(),
  };
}

const asReviews = (services, submitted) =>
  withFlags(
    services,
    submitted.map((listing) => asReview(services, listing)),
  );

export async function listQueue(services, { cityId, ...paging }) {
  const { items, nextPage } = await pageOf(
    selectNamedListings(services),
    {
      where: isWaitingIn(cityId),
      by: { submittedAt: listings.submittedAt, id: listings.id },
      order: 'asc',
    },
    paging,
  );
  return { items: await asReviews(services, items), nextPage };
}

export const findReview = async (services, id) =>
  (await asReviews(services, [await findNamedListing(services, id, wasSubmitted)]))[0];

export async function countWaitingListings(services, { cityId }) {
  const isLate = lt(
    listings.submittedAt,
    later(services.clock.now(), -VERIFICATION_TARGET_HOURS * HOUR),
  );
  return {
    waiting: await countQueue(services, listings, isWaitingIn(cityId)),
    overdue: await countQueue(services, listings, and(isWaitingIn(cityId), isLate)),
  };
}
