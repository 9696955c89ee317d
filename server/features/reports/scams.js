import { and, eq, ne } from 'drizzle-orm';
import { holdLivingAccounts } from '../accounts/hold.js';
import { addScamBlocks, removeScamBlocks } from '../blocks/blocks.js';
import { enquiries } from '../enquiries/tables.js';
import { summaryOf } from '../listings/summary.js';
import { listings } from '../listings/tables.js';
import { notify } from '../notifications/notify.js';
import { payments } from '../payments/tables.js';
import { reports } from './tables.js';
import { closeThreadsOfScammer, releaseThreadsAfterClearing } from './threads.js';

const UNPAID = ['failed', 'refunded'];

export async function isReportedAsScam({ db }, listingId) {
  const isScam = and(eq(reports.reason, 'scam'), ne(reports.status, 'dismissed'));
  return (await db.$count(reports, and(eq(reports.listingId, listingId), isScam))) > 0;
}

/** The `variant` and `about` of one warning each, by the id of all who asked about it or tried to pay. */
async function warningsAbout({ db }, listingId) {
  const threads = await db.select().from(enquiries).where(eq(enquiries.listingId, listingId));
  const attempts = await db.select().from(payments).where(eq(payments.listingId, listingId));
  const paid = attempts.filter(({ status }) => !UNPAID.includes(status));
  const toPayer = ({ userId, id }, variant) => [
    userId,
    { variant, about: { paymentId: id, listingId } },
  ];
  return new Map([
    ...attempts.map((payment) => toPayer(payment)),
    ...threads.map(({ seekerId, id }) => [seekerId, { about: { enquiryId: id, listingId } }]),
    ...paid.map((payment) => toPayer(payment, 'to_payer')),
  ]);
}

/** Warns everybody who dealt with a listing, and puts them out of its owner's reach. */
export async function warnOfScam(services, listing) {
  const warnings = await warningsAbout(services, listing.id);
  const staying = await holdLivingAccounts(services, [...warnings.keys()], { skipLocked: true });
  const userIds = [...staying];
  await addScamBlocks(services, userIds, listing.ownerId);
  await closeThreadsOfScammer(services, listing.ownerId, userIds);
  const values = { listing: summaryOf(listing) };
  await notify(
    services,
    userIds.map((userId) => ({ ...warnings.get(userId), userId, kind: 'scam_warning', values })),
  );
}

/** Lets an owner be reached again, once staff have approved every listing that they had called a scam. */
export async function clearOfScam(services, ownerId) {
  const isScam = and(eq(listings.ownerId, ownerId), eq(listings.withheldAs, 'scam'));
  if ((await services.db.$count(listings, isScam)) > 0) return;
  await removeScamBlocks(services, ownerId);
  await releaseThreadsAfterClearing(services, ownerId);
}
