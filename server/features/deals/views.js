import { and, desc, eq, gte, isNull, ne, or } from 'drizzle-orm';
import { pageOf } from '../../plumbing/db/paging.js';
import { notFound } from '../../plumbing/errors.js';
import { users } from '../accounts/tables.js';
import { agreements } from '../agreements/tables.js';
import { isUnderWay } from '../enquiries/closing.js';
import { standingIn } from '../enquiries/standing.js';
import { enquiries } from '../enquiries/tables.js';
import { LISTING_COLUMNS, summaryOf } from '../listings/summary.js';
import { listings } from '../listings/tables.js';
import { isInvited } from '../tenancies/invitees.js';
import { isPartyTo } from '../tenancies/store.js';
import { tenancies } from '../tenancies/tables.js';
import { deals } from './tables.js';

/** Older agreements and rent books of a listing are an earlier tenant's. */
async function latestOf({ db }, table, isTheirs, { listingId, listedAt, createdAt }) {
  const [row] = await db
    .select({ id: table.id })
    .from(table)
    .where(
      and(isTheirs, eq(table.listingId, listingId), gte(table.createdAt, listedAt ?? createdAt)),
    )
    .orderBy(desc(table.createdAt))
    .limit(1);
  return row?.id ?? null;
}

async function seenBy(services, user, row) {
  const { listingId, createdAt, enquiry, listing } = row;
  const isOwner = listing.ownerId === user.id;
  const otherId = enquiry && (isOwner ? enquiry.seekerId : enquiry.ownerId);
  const [other] = otherId
    ? await services.db.select().from(users).where(eq(users.id, otherId))
    : [];
  const isTheirAgreement = and(eq(agreements.userId, user.id), ne(agreements.status, 'cancelled'));
  const isTheirBook = or(isPartyTo(user), isInvited(services, user));
  return {
    listingId,
    createdAt,
    isOwner,
    listing: summaryOf(listing),
    enquiryId: enquiry?.id ?? null,
    otherParty: other ?? null,
    offer: enquiry && (await standingIn(services, enquiry.id)).agreedOffer,
    agreementId: await latestOf(services, agreements, isTheirAgreement, row),
    tenancyId: await latestOf(services, tenancies, isTheirBook, row),
  };
}

/**
 * A user's deals, the latest first. Once a thread has closed, by a block for instance, or while
 * staff hold the listing back, its two people are not led towards each other.
 */
export async function listDeals(services, user, { listingId, since, ...query }) {
  const { items, nextPage } = await pageOf(
    services.db
      .select({
        listingId: deals.listingId,
        createdAt: deals.createdAt,
        enquiry: enquiries,
        listing: LISTING_COLUMNS,
        listedAt: listings.listedAt,
      })
      .from(deals)
      .innerJoin(listings, eq(listings.id, deals.listingId))
      .leftJoin(
        enquiries,
        and(eq(enquiries.id, deals.enquiryId), isUnderWay, isNull(listings.withheldAs)),
      ),
    {
      where: and(
        or(eq(deals.ownerId, user.id), and(eq(deals.seekerId, user.id), isUnderWay)),
        listingId && eq(deals.listingId, listingId),
        since && gte(deals.createdAt, since),
      ),
      by: { createdAt: deals.createdAt, listingId: deals.listingId },
    },
    query,
  );
  return { items: await Promise.all(items.map((row) => seenBy(services, user, row))), nextPage };
}

export async function viewDeal(services, user, listingId) {
  const [deal] = (await listDeals(services, user, { listingId, limit: 1 })).items;
  if (!deal) throw notFound('deal');
  return deal;
}
