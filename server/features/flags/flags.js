import { and, eq, inArray, sql } from 'drizzle-orm';
import * as z from 'zod';
import { FLAGS, OWNER_LISTINGS } from '#domain/flags/rules.js';
import { suspectPhrases } from '#domain/flags/text.js';
import { users } from '../accounts/tables.js';
import { listings } from '../listings/tables.js';
import { findReusedPhotos } from './photos.js';
import { findLowPrices } from './prices.js';

export const FLAG_FIELDS = {
  flags: z.array(z.enum(Object.keys(FLAGS))),
  evidence: z.object({
    reusedPhotos: z.array(
      z.object({ url: z.string(), otherUrl: z.string(), otherListingId: z.string() }),
    ),
    marketMid: z.number().nullable().describe('What similar listings ask, if the price is low'),
    ownerListingCount: z.int(),
    phrases: z.array(z.string()),
  }),
};

const IS_RAISED = {
  reused_photo: ({ reusedPhotos }) => reusedPhotos.length > 0,
  low_price: ({ marketMid }) => marketMid !== null,
  many_listings: ({ ownerListingCount }) => ownerListingCount > OWNER_LISTINGS.usualAtMost,
  suspect_text: ({ phrases }) => phrases.length > 0,
};

function countListingsOf({ db }, ownerIds) {
  const onOffer = db
    .select({ status: listings.status })
    .from(listings)
    .where(
      and(
        eq(listings.ownerId, users.id),
        inArray(listings.status, ['live', 'pending_verification']),
      ),
    )
    .limit(OWNER_LISTINGS.countedUpTo + 1);
  return db
    .select({ id: users.id, count: sql`(select count(*)::int from ${onOffer} on_offer)` })
    .from(users)
    .where(inArray(users.id, ownerIds));
}

/** Gives submitted listings their `FLAG_FIELDS`, in the same few queries however many there are. */
export async function withFlags(services, submitted) {
  const every = (name) => submitted.flatMap((listing) => listing[name]);
  const [reused, lowPrices, owners] = await Promise.all([
    findReusedPhotos(services, submitted),
    findLowPrices(services, every('id')),
    countListingsOf(services, every('ownerId')),
  ]);
  return submitted.map((listing) => {
    const evidence = {
      reusedPhotos: listing.photos.flatMap((url) => reused.get(url) ?? []),
      marketMid: lowPrices.find(({ listingId }) => listingId === listing.id)?.marketMid ?? null,
      ownerListingCount: owners.find(({ id }) => id === listing.ownerId).count,
      phrases: suspectPhrases(listing),
    };
    const flags = Object.keys(FLAGS).filter((flag) => IS_RAISED[flag](evidence));
    return { ...listing, flags, evidence };
  });
}
