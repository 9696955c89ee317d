import { eq, inArray } from 'drizzle-orm';
import { REPORTED_MESSAGES } from '#domain/reports/rules.js';
import { users } from '../accounts/tables.js';
import { pageOfMessages } from '../enquiries/messages.js';
import { LISTING_COLUMNS, summaryOf } from '../listings/summary.js';
import { listings } from '../listings/tables.js';
import { countQueue } from '../staff/queues.js';
import { requestQueue } from '../staff/request-queue.js';
import { isSuspended } from './suspensions.js';
import { reports } from './tables.js';

const queue = requestQueue(reports, 'report');

export const countReports = queue.count;

async function withReported({ db }, rows) {
  const ids = rows.flatMap(({ listingId }) => listingId ?? []);
  const found = await db
    .select({
      ...LISTING_COLUMNS,
      typedText: listings.typedText,
    })
    .from(listings)
    .where(inArray(listings.id, ids));
  const summaries = new Map(
    found.map((listing) => [listing.id, { ...summaryOf(listing), ...listing.typedText }]),
  );
  return rows.map(({ customerName, customerPhone, ...report }) => ({
    ...report,
    userName: customerName,
    userPhone: customerPhone,
    listing: summaries.get(report.listingId) ?? null,
  }));
}

export async function listReports(services, query) {
  const { items, nextPage } = await queue.list(services, query);
  return { items: await withReported(services, items), nextPage };
}

/** A thread is private again once its report is decided. */
async function reportedMessages(services, { status, enquiryId, messageCount }) {
  if (!enquiryId || status !== 'open') return [];
  const latest = { before: messageCount + 1, limit: REPORTED_MESSAGES };
  return (await pageOfMessages(services, enquiryId, latest)).items.reverse();
}

export async function findReport(services, id) {
  const [report] = await withReported(services, [await queue.find(services, id)]);
  const [reporter] = await services.db.select().from(users).where(eq(users.id, report.reporterId));
  return {
    ...report,
    reporterName: reporter?.name ?? null,
    messages: await reportedMessages(services, report),
    timesReported: await countQueue(services, reports, eq(reports.userId, report.userId)),
    isSuspended: await isSuspended(services, report.userId),
  };
}
