import { eq, inArray, sql } from 'drizzle-orm';
import { isFarBelow } from '#domain/flags/rules.js';
import { preparedOnce } from '../../plumbing/db/prepared.js';
import { marketFor } from '../estimates/estimates.js';
import { listings } from '../listings/tables.js';
import { lowPrices } from './tables.js';

const deleteLowPrice = preparedOnce('delete_low_price', (db) =>
  db.delete(lowPrices).where(eq(lowPrices.listingId, sql.placeholder('id'))),
);

export const forgetLowPrice = ({ db }, { listing }) => deleteLowPrice(db).execute(listing);

/** Done as a listing joins the queue, so that a page of the queue works out no market views. */
export async function judgePrice(services, { listing }) {
  await forgetLowPrice(services, { listing });
  const market = await marketFor(services, listing);
  if (!market || !isFarBelow(listing.price, market)) return;
  await services.db.insert(lowPrices).values({ listingId: listing.id, marketMid: market.mid });
}

export async function judgeEditedPrice(services, { listing, before }) {
  if (before.status === 'pending_verification') await judgePrice(services, { listing });
}

export const findLowPrices = ({ db }, listingIds) =>
  db.select().from(lowPrices).where(inArray(lowPrices.listingId, listingIds));

export function forgetLowPrices({ db }, user) {
  const theirs = db.select({ id: listings.id }).from(listings).where(eq(listings.ownerId, user.id));
  return db.delete(lowPrices).where(inArray(lowPrices.listingId, theirs));
}
