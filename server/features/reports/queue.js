import { and, eq, getTableColumns } from 'drizzle-orm';
import { REPORTED_MESSAGES } from '#domain/reports/rules.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { users } from '../accounts/tables.js';
import { pageOfMessages } from '../enquiries/messages.js';
import { enquiries } from '../enquiries/tables.js';
import { requestQueue } from '../staff/request-queue.js';
import { reportedListings, standingOf } from './standing.js';
import { reports } from './tables.js';

const queue = requestQueue(reports, 'report');

export const countReports = queue.count;

async function withReported(services, rows) {
  const ids = rows.flatMap(({ listingId }) => listingId ?? []);
  const summaries = await reportedListings(services, ids);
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

/** Open and decided alike, the newest first. */
export const listAllReports = ({ db }, { listingId, ...paging }) =>
  pageOf(
    db
      .select({ ...getTableColumns(reports), userName: users.name })
      .from(reports)
      .innerJoin(users, eq(users.id, reports.userId)),
    {
      where: listingId && eq(reports.listingId, listingId),
      by: { createdAt: reports.createdAt, id: reports.id },
    },
    paging,
  );

/** A thread is private again once its report is decided. */
async function reportedThread(services, { status, enquiryId, messageCount, userId }) {
  if (!enquiryId || status !== 'open') return { messages: [], work: null };
  const latest = { before: messageCount + 1, limit: REPORTED_MESSAGES };
  const { items } = await pageOfMessages(services, enquiryId, latest);
  const [theirs] = await services.db
    .select({ introduction: enquiries.introduction })
    .from(enquiries)
    .where(and(eq(enquiries.id, enquiryId), eq(enquiries.seekerId, userId)));
  return { messages: items.reverse(), work: theirs?.introduction?.work ?? null };
}

export async function findReport(services, id) {
  const [report] = await withReported(services, [await queue.find(services, id)]);
  const [reporter] = await services.db.select().from(users).where(eq(users.id, report.reporterId));
  return {
    ...report,
    reporterName: reporter?.name ?? null,
    ...(await reportedThread(services, report)),
    ...(await standingOf(services, report)),
  };
}
