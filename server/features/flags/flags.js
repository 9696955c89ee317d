import { and, eq, inArray, sql } from 'drizzle-orm';
import * as z from 'zod';
import { FLAGS, OWNER_LISTINGS } from '#domain/flags/rules.js';
import { suspectPhrases, unfairConditions } from '#domain/flags/text.js';
import { REPORT_KINDS } from '#domain/reports/rules.js';
import { users } from '../accounts/tables.js';
import { listings } from '../listings/tables.js';
import { findReusedPhotos } from './photos.js';
import { findLowPrices } from './prices.js';
import { countReportsOf, findTakeDownsOf } from './record.js';

const takeDownShape = z.object({
  listingId: z.string(),
  reason: z.string().nullable(),
  at: z.date(),
});

export const FLAG_FIELDS = {
  flags: z.array(z.enum(Object.keys(FLAGS))),
  evidence: z.object({
    takeDown: takeDownShape.nullable(),
    otherTakeDown: takeDownShape.nullable().describe("The latest among its owner's other listings"),
    reports: z.array(z.object({ reason: z.enum(Object.keys(REPORT_KINDS)), count: z.int() })),
    reusedPhotos: z.array(
      z.object({ url: z.string(), otherUrl: z.string(), otherListingId: z.string() }),
    ),
    marketMid: z.number().nullable().describe('What similar listings ask, if the price is low'),
    ownerListingCount: z.int(),
    phrases: z.array(z.string()),
    conditions: z.array(z.string()).describe('Words that set one of religion, caste or diet'),
  }),
};

const IS_RAISED = {
  taken_down: ({ takeDown }) => takeDown !== null,
  reported: ({ reports }) => reports.length > 0,
  owner_taken_down: ({ otherTakeDown }) => otherTakeDown !== null,
  reused_photo: ({ reusedPhotos }) => reusedPhotos.length > 0,
  low_price: ({ marketMid }) => marketMid !== null,
  many_listings: ({ ownerListingCount }) => ownerListingCount > OWNER_LISTINGS.usualAtMost,
  suspect_text: ({ phrases }) => phrases.length > 0,
  unfair_condition: ({ conditions }) => conditions.length > 0,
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
  const [reused, lowPrices, owners, reports, takeDowns] = await Promise.all([
    findReusedPhotos(services, submitted),
    findLowPrices(services, every('id')),
    countListingsOf(services, every('ownerId')),
    countReportsOf(services, every('id')),
    findTakeDownsOf(services, every('ownerId')),
  ]);
  return submitted.map((listing) => {
    const isAboutIt = ({ listingId }) => listingId === listing.id;
    const ofOwner = takeDowns.filter(({ ownerId }) => ownerId === listing.ownerId);
    const evidence = {
      takeDown: ofOwner.find(isAboutIt) ?? null,
      otherTakeDown: ofOwner.find((takeDown) => !isAboutIt(takeDown)) ?? null,
      reports: reports.filter(isAboutIt),
      reusedPhotos: listing.photos.flatMap((url) => reused.get(url) ?? []),
      marketMid: lowPrices.find(isAboutIt)?.marketMid ?? null,
      ownerListingCount: owners.find(({ id }) => id === listing.ownerId).count,
      phrases: suspectPhrases(listing),
      conditions: unfairConditions(listing),
    };
    const flags = Object.keys(FLAGS).filter((flag) => IS_RAISED[flag](evidence));
    return { ...listing, flags, evidence };
  });
}
