import { and, eq, ne } from 'drizzle-orm';
import { HOUR } from '#domain/basics/time.js';
import { VERIFICATION_TARGET_HOURS } from '#domain/listings/lifecycle.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { withFlags } from '../flags/flags.js';
import { findNamedListing, selectNamedListings } from '../listings/named.js';
import { presentListing } from '../listings/shapes.js';
import { listings } from '../listings/tables.js';
import { queueDeadlines } from '../staff/deadlines.js';

/** A draft is private, from staff too. */
export const wasSubmitted = ne(listings.status, 'draft');

export const isWaitingIn = (cityId) =>
  and(eq(listings.status, 'pending_verification'), cityId && eq(listings.cityId, cityId));

const deadlines = queueDeadlines(listings, {
  from: 'submittedAt',
  allowed: VERIFICATION_TARGET_HOURS * HOUR,
});

function asReview(services, listing) {
  const { status, approved, listedAt } = listing;
  const presented = presentListing(listing);
  return {
    ...presented,
    approved: presented.vouched,
    submission: approved ? (listedAt ? 'edit' : 'relisting') : 'new',
    ...deadlines.of(services, listing, status === 'pending_verification'),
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
    { where: isWaitingIn(cityId), ...deadlines.earliestFirst },
    paging,
  );
  return { items: await asReviews(services, items), nextPage };
}

export const findReview = async (services, id) =>
  (await asReviews(services, [await findNamedListing(services, id, wasSubmitted)]))[0];

export const countWaitingListings = (services, { cityId }) =>
  deadlines.count(services, isWaitingIn(cityId));
