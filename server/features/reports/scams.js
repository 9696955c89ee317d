import { and, eq, ne, or, sql } from 'drizzle-orm';
import { holdLivingAccounts } from '../accounts/hold.js';
import { addScamBlocks, removeScamBlocks } from '../blocks/blocks.js';
import { inheritBlocksOfNumber, leaveBlocksWithKey } from '../blocks/numbers.js';
import { enquiries } from '../enquiries/tables.js';
import { summaryOf } from '../listings/summary.js';
import { listings } from '../listings/tables.js';
import { notify } from '../notifications/notify.js';
import { payments } from '../payments/tables.js';
import { lockLeaver } from './leavers.js';
import { reports } from './tables.js';
import { closeThreadsOfScammer, releaseThreadsAfterClearing } from './threads.js';

const UNPAID = ['failed', 'refunded'];

export async function isReportedAsScam({ db }, listingId) {
  const isScam = and(eq(reports.reason, 'scam'), ne(reports.status, 'dismissed'));
  return (await db.$count(reports, and(eq(reports.listingId, listingId), isScam))) > 0;
}

/** The `variant` and `about` of one warning each, by the id of all who asked about it or tried to pay. */
async function warningsAbout({ db }, listingId, unlinked = []) {
  const unlinkedIds = unlinked
    .filter((payment) => payment.listingId === listingId)
    .map(({ id }) => id);
  const threads = await db.select().from(enquiries).where(eq(enquiries.listingId, listingId));
  const attempts = await db
    .select()
    .from(payments)
    .where(
      or(eq(payments.listingId, listingId), sql`${payments.id} = any(${sql.param(unlinkedIds)})`),
    );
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

async function blockNumberOf(services, { userId, phoneKey, successor }) {
  await leaveBlocksWithKey(services, userId, phoneKey);
  if (successor?.phoneE164) await inheritBlocksOfNumber(services, { user: successor });
}

/** Warns everybody who dealt with a listing, and puts them out of its owner's reach. */
export async function warnOfScam(services, listing) {
  const leaver = await lockLeaver(services, listing.ownerId);
  const warnings = await warningsAbout(services, listing.id, leaver?.payments);
  const staying = await holdLivingAccounts(services, [...warnings.keys()], { skipLocked: true });
  const userIds = [...staying];
  await addScamBlocks(services, userIds, listing.ownerId);
  if (leaver) await blockNumberOf(services, leaver);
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
