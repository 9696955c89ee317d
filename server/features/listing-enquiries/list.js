import { exists, sql } from 'drizzle-orm';
import { istDate } from '#domain/basics/time.js';
import { MOST_COUNTED } from '#domain/enquiries/choosing.js';
import { fitOf } from '#domain/enquiries/fit.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { notFound } from '../../plumbing/errors.js';
import { enquiries, messages, proposals } from '../enquiries/tables.js';
import { isLastMessage, seenBy, selectAs } from '../enquiries/views.js';
import { selectListing, summaryOf } from '../listings/summary.js';
import { filtersFor, isProposalOf } from './filters.js';

/** The owner's listing as seekers see it, so that fit is judged by the terms that they read. */
export async function ownListing(services, owner, listingId) {
  const [listing] = await selectListing(services, listingId);
  if (listing?.ownerId !== owner.id || listing.deletedAt) throw notFound('listing');
  return summaryOf(listing) ?? listing;
}

/** The newest first. Answering one does not move it, so a list holds still while it is worked through. */
export async function listListingEnquiries(services, owner, listingId, { filter, ...query }) {
  const { db, clock } = services;
  const listing = await ownListing(services, owner, listingId);
  const today = istDate(clock.now());
  const acceptedOffers = db
    .select({ id: proposals.id })
    .from(proposals)
    .where(isProposalOf('offer', ['accepted']));
  const { items, nextPage } = await pageOf(
    selectAs(services, owner, {
      createdAt: enquiries.createdAt,
      lastMessage: messages,
      visitAt: proposals.startsAt,
      hasAcceptedOffer: exists(acceptedOffers),
    })
      .leftJoin(messages, isLastMessage)
      .leftJoin(proposals, isProposalOf('visit', ['confirmed'])),
    {
      where: filtersFor(services, listing, today)[filter],
      by: { createdAt: enquiries.createdAt, id: enquiries.id },
    },
    query,
  );
  const present = (row) => {
    const enquiry = seenBy(owner, row);
    return { ...enquiry, fit: fitOf(enquiry.introduction, listing, today) };
  };
  return { items: items.map(present), nextPage };
}

export async function summariseListingEnquiries(services, owner, listingId) {
  const { db, clock } = services;
  const listing = await ownListing(services, owner, listingId);
  const countOf = (matching) =>
    sql`(select count(*) from (select from ${enquiries} where ${matching} limit ${MOST_COUNTED}) counted)`.mapWith(
      Number,
    );
  const filters = Object.entries(filtersFor(services, listing, istDate(clock.now())));
  const [counts] = await db
    .select(Object.fromEntries(filters.map(([name, matching]) => [name, countOf(matching)])))
    .from(sql`(select) once`);
  return { listing, counts };
}
