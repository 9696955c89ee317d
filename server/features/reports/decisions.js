import { and, eq, or } from 'drizzle-orm';
import { outcomeOf } from '#domain/reports/penalties.js';
import { isPartyTo } from '#domain/reports/rules.js';
import { conflict, notFound } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { accountIsDeleted } from '../accounts/belongings.js';
import { users } from '../accounts/tables.js';
import { notifyThoseStaying } from '../enquiries/reactions.js';
import { selectListing } from '../listings/summary.js';
import { actAsStaff } from '../staff/actions.js';
import { isOpen } from './filing.js';
import { suspendAccount } from './suspensions.js';
import { reports } from './tables.js';
import { takeDownListing, withholdAsReported } from './withholding.js';

/** Makes decisions about one person happen in turn. */
async function lockReported({ db }, userId) {
  const [account] = await db.select().from(users).where(eq(users.id, userId)).for('no key update');
  return account;
}

/** Logs a decision on a report, and gives that report with its locked account. */
async function startDecision(services, staff, id, entry) {
  const { db } = services;
  const isThisOne = eq(reports.id, id);
  const reportedId = db.select({ id: reports.userId }).from(reports).where(isThisOne);
  const account = await lockReported(services, reportedId);
  const [report] = await db.select().from(reports).where(isThisOne);
  if (!report) throw notFound('report');
  const ownerId = isPartyTo(report, staff) ? staff.id : account.id;
  await actAsStaff(services, staff, { ...entry, itemId: id, ownerId });
  return { report, account };
}

async function settle(services, matching, { status, variant = status }) {
  const settled = await services.db
    .update(reports)
    .set({ status, dueAt: null })
    .where(matching)
    .returning();
  const reporterIds = new Set(settled.flatMap(({ reporterId }) => reporterId ?? []));
  await notifyThoseStaying(
    services,
    [...reporterIds].map((userId) => ({ userId, kind: 'report_decided', variant })),
  );
  return settled;
}

/** @param {import('#domain/reports/penalties.js').Penalty} penalty */
async function penalise(services, staff, { account, listingId, report }, penalty) {
  const openAndTheirs = and(isOpen, eq(reports.userId, account.id));
  const answered = or(
    report && eq(reports.id, report.id),
    and(openAndTheirs, eq(reports.listingId, listingId)),
  );
  await settle(services, answered, {
    status: penalty.suspend || report?.status === 'suspended' ? 'suspended' : 'taken_down',
    variant: outcomeOf(penalty),
  });
  if (penalty.takeDown) await takeDownListing(services, staff, listingId, penalty);
  if (!penalty.suspend) return;
  await suspendAccount(services, staff, account, penalty.reason);
  const others = await settle(services, openAndTheirs, { status: 'suspended' });
  await withholdAsReported(services, [listingId, ...others.map((other) => other.listingId)]);
}

export const dismissReport = (services, staff, id) =>
  transaction(services, async (services) => {
    const { report } = await startDecision(services, staff, id, { kind: 'report_dismissed' });
    if (report.status !== 'open') {
      throw conflict('wrong_state', 'This report has already been decided');
    }
    await settle(services, eq(reports.id, id), { status: 'dismissed' });
  });

/** Acts on a report, whether it is open or was decided long ago. */
export const upholdReport = (services, staff, id, penalty) =>
  transaction(services, async (services) => {
    const entry = { kind: 'report_upheld', values: { note: penalty.reason } };
    const { report, account } = await startDecision(services, staff, id, entry);
    const { listingId } = report;
    if (penalty.takeDown && !listingId) {
      throw conflict('no_listing', 'This report is not about a listing');
    }
    await penalise(services, staff, { account, listingId, report }, penalty);
  });

/** Acts on a listing that has been public, whether or not anybody has reported it. */
export const penaliseListing = (services, staff, listingId, penalty) =>
  transaction(services, async (services) => {
    const [listing] = await selectListing(services, listingId);
    if (!listing?.approved) throw notFound('listing');
    const account = await lockReported(services, listing.ownerId);
    if (account.deletedAt) throw accountIsDeleted();
    await penalise(services, staff, { account, listingId }, penalty);
  });
