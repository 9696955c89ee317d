import { and, eq, isNull } from 'drizzle-orm';
import { priceDropOf } from '#domain/listings/price-history.js';
import { MAX_SHORTLISTED, absenceOf } from '#domain/shortlist/rules.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { conflict, notFound } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { lockAccount } from '../accounts/hold.js';
import { LISTING_COLUMNS, summaryOf } from '../listings/summary.js';
import { listings } from '../listings/tables.js';
import { shortlist } from './tables.js';

const { status, verifiedAt, deletedAt, priceHistory } = listings;

const ownedBy = (user) => eq(shortlist.userId, user.id);
const entryOf = (user, listingId) => and(ownedBy(user), eq(shortlist.listingId, listingId));

const selectEntries = ({ db }) =>
  db
    .select({
      listingId: shortlist.listingId,
      createdAt: shortlist.createdAt,
      priceHistory,
      ...LISTING_COLUMNS,
    })
    .from(shortlist)
    .innerJoin(listings, eq(listings.id, shortlist.listingId));

function asEntry({ listingId, createdAt, ...row }) {
  const listing = summaryOf(row);
  const absence = absenceOf(listing);
  const priceDrop = (!absence && priceDropOf(listing)) || null;
  return { listingId, createdAt, available: !absence, absence, priceDrop, listing };
}

export async function shortlistOf(services, user, query) {
  const by = { createdAt: shortlist.createdAt, listingId: shortlist.listingId };
  const page = await pageOf(selectEntries(services), { where: ownedBy(user), by }, query);
  return { ...page, items: page.items.map(asEntry) };
}

export async function shortlistedIds({ db }, user) {
  const rows = await db.select({ id: shortlist.listingId }).from(shortlist).where(ownedBy(user));
  return rows.map(({ id }) => id);
}

async function checkCanAdd({ db }, user, listingId) {
  const [listing] = await db
    .select({ status, verifiedAt })
    .from(listings)
    .where(and(eq(listings.id, listingId), isNull(deletedAt)));
  if (listing?.status === 'closed' && listing.verifiedAt) {
    throw conflict('wrong_state', 'This listing is no longer available');
  }
  if (listing?.status !== 'live') throw notFound('listing');
  if ((await db.$count(shortlist, ownedBy(user))) >= MAX_SHORTLISTED) {
    throw conflict(
      'shortlist_full',
      `Your shortlist is full at ${MAX_SHORTLISTED} listings. Remove one to add another.`,
    );
  }
}

export const addToShortlist = (services, user, listingId) =>
  transaction(services, async (services) => {
    const findEntry = async () =>
      (await selectEntries(services).where(entryOf(user, listingId)))[0];
    await lockAccount(services, user);
    const existing = await findEntry();
    if (existing) return asEntry(existing);
    await checkCanAdd(services, user, listingId);
    await services.db
      .insert(shortlist)
      .values({ userId: user.id, listingId, createdAt: services.clock.now() });
    return asEntry(await findEntry());
  });

export const removeFromShortlist = ({ db }, user, listingId) =>
  db.delete(shortlist).where(entryOf(user, listingId));

export const forgetShortlist = ({ db }, { user }) => db.delete(shortlist).where(ownedBy(user));
