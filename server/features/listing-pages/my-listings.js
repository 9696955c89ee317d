import { and, count, eq, getTableColumns } from 'drizzle-orm';
import { LISTING_LIFECYCLE } from '#domain/listings/lifecycle.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { enquiries } from '../enquiries/tables.js';
import { presentListing } from '../listings/shapes.js';
import { isUndeleted } from '../listings/store.js';
import { listings } from '../listings/tables.js';

const isOwnedBy = (owner) => and(eq(listings.ownerId, owner.id), isUndeleted);

export async function listOwnListings({ db }, owner, { status, ...paging }) {
  const enquiryCount = db.$count(enquiries, eq(enquiries.listingId, listings.id));
  const { items, nextPage } = await pageOf(
    db.select({ ...getTableColumns(listings), enquiryCount }).from(listings),
    {
      where: and(isOwnedBy(owner), status && eq(listings.status, status)),
      by: { createdAt: listings.createdAt, id: listings.id },
    },
    paging,
  );
  return { items: items.map(presentListing), nextPage };
}

/** How many listings the owner has in each status. */
export async function countOwnListings({ db }, owner) {
  const rows = await db
    .select({ status: listings.status, total: count() })
    .from(listings)
    .where(isOwnedBy(owner))
    .groupBy(listings.status);
  return Object.fromEntries([
    ...Object.keys(LISTING_LIFECYCLE.states).map((status) => [status, 0]),
    ...rows.map(({ status, total }) => [status, total]),
  ]);
}
