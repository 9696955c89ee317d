import { and, eq, isNotNull } from 'drizzle-orm';
import { HOUR, later } from '#domain/basics/time.js';
import { otherPartyId } from '#domain/enquiries/lifecycle.js';
import { flaggedPhrases, quotePhrases } from '#domain/flags/text.js';
import { REPORT_TARGET_HOURS } from '#domain/reports/rules.js';
import { conflict, notAllowed, notFound } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { accountIsDeleted } from '../accounts/belongings.js';
import { spendDailyAllowance } from '../accounts/daily-allowance.js';
import { holdAccount } from '../accounts/hold.js';
import { areKeptApart } from '../blocks/blocks.js';
import { lockParties, withEnquiry } from '../enquiries/parties.js';
import { askOwners } from '../freshness/question.js';
import { listingOf, selectListing } from '../listings/summary.js';
import { inOwnersWords } from '../listings/typed-text.js';
import { reports } from './tables.js';

const DAILY_LIMIT = { name: 'report', max: 20, cause: 'You have sent too many reports today' };

export const isOpen = isNotNull(reports.dueAt);

function opening({ clock }) {
  const createdAt = clock.now();
  return { status: 'open', createdAt, dueAt: later(createdAt, REPORT_TARGET_HOURS * HOUR) };
}

async function fileReport(services, reporter, fields) {
  if ((await holdAccount(services, fields.userId)).deletedAt) throw accountIsDeleted();
  const [report] = await services.db
    .insert(reports)
    .values({ ...fields, ...opening(services), reporterId: reporter.id })
    .onConflictDoNothing()
    .returning();
  if (!report) {
    throw conflict(
      'already_reported',
      'You have already reported this. Our team is looking at it.',
    );
  }
  await spendDailyAllowance(services, reporter, DAILY_LIMIT);
  const asksOwner = report.reason === 'already_let' && report.listingId;
  if (asksOwner && !(await areKeptApart(services, reporter.id, report.userId))) {
    await askOwners(services, [report.listingId]);
  }
  return report;
}

export const reportListing = (services, reporter, listingId, complaint) =>
  transaction(services, async (services) => {
    const [listing] = await selectListing(services, listingId);
    if (!listing?.approved || listing.deletedAt) throw notFound('listing');
    const { ownerId: userId, approved } = listing;
    if (userId === reporter.id) throw notAllowed('This is your own listing', 'own_listing');
    await lockParties(services, reporter.id, userId);
    return fileReport(services, reporter, {
      ...complaint,
      userId,
      listingId,
      cityId: approved.cityId,
    });
  });

export const reportOtherParty = (services, reporter, enquiryId, complaint) =>
  withEnquiry(services, reporter, enquiryId, async (services, enquiry) => {
    const userId = otherPartyId(enquiry, reporter.id);
    return fileReport(services, reporter, {
      ...complaint,
      userId,
      listingId: userId === enquiry.ownerId ? enquiry.listingId : null,
      enquiryId,
      messageCount: enquiry.messageCount,
      cityId: (await listingOf(services, enquiry)).cityId,
    });
  });

/** Edited text goes live unverified, so staff hear of it. A listing has one such report open. */
export async function reportEditedText(services, { listing, before }) {
  if (listing.status !== 'live') return;
  const [known, phrases] = [before, listing].map(inOwnersWords).map(flaggedPhrases);
  if (phrases.every((phrase) => known.includes(phrase))) return;
  const { id: listingId, ownerId: userId, cityId } = listing;
  const [reason, note] = ['edited_text', `The edited text had ${quotePhrases(phrases)}.`];
  const [standing] = await services.db
    .update(reports)
    .set({ note })
    .where(
      and(
        isOpen,
        eq(reports.userId, userId),
        eq(reports.listingId, listingId),
        eq(reports.reason, reason),
      ),
    )
    .returning();
  if (standing) return;
  await services.db
    .insert(reports)
    .values({ userId, listingId, cityId, reason, note, ...opening(services) });
}

/** What a leaver reported still matters to others, so it stays, without their name or words. */
export const forgetReporter = ({ db }, user) =>
  db
    .update(reports)
    .set({ reporterId: null, note: null, enquiryId: null, messageCount: null })
    .where(eq(reports.reporterId, user.id));
