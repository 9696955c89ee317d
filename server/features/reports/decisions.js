import { and, eq, or } from 'drizzle-orm';
import { outcomeOf } from '#domain/reports/penalties.js';
import { isPartyTo } from '#domain/reports/rules.js';
import { conflict, notFound } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { users } from '../accounts/tables.js';
import { notifyThoseStaying } from '../enquiries/reactions.js';
import { selectListing } from '../listings/summary.js';
import { actAsStaff } from '../staff/actions.js';
import { isOpen } from './filing.js';
import { forgetLeaverIfDecided } from './leavers.js';
import { suspendAccount, suspendLeaver } from './suspensions.js';
import { reports } from './tables.js';
import { takeDownListing, withholdAsReported } from './withholding.js';

/** Makes decisions about one person happen in turn. */
async function lockReported({ db }, userId) {
  const [account] = await db.select().from(users).where(eq(users.id, userId)).for('no key update');
  return account;
}

/** Staff's words about a person go with that person's account, so a deleted one gains none. */
const noteAbout = ({ deletedAt }, reason) => (deletedAt ? null : reason);

/** Logs a decision on a report, and gives that report with its locked account. */
async function startDecision(services, staff, id, { kind, reason }) {
  const { db } = services;
  const isThisOne = eq(reports.id, id);
  const reportedId = db.select({ id: reports.userId }).from(reports).where(isThisOne);
  const account = await lockReported(services, reportedId);
  const [report] = await db.select().from(reports).where(isThisOne);
  if (!report) throw notFound('report');
  const ownerId = isPartyTo(report, staff) ? staff.id : account.id;
  const values = { note: noteAbout(account, reason) };
  await actAsStaff(services, staff, { kind, values, itemId: id, ownerId });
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

const isOpenAbout = (account) => and(isOpen, eq(reports.userId, account.id));

async function suspendOver(services, staff, { account, listingId }, reason) {
  await (account.deletedAt ? suspendLeaver : suspendAccount)(services, staff, account, reason);
  const others = await settle(services, isOpenAbout(account), { status: 'suspended' });
  await withholdAsReported(services, [listingId, ...others.map((other) => other.listingId)]);
}

/** @param {import('#domain/reports/penalties.js').Penalty} penalty */
async function penalise(services, staff, { account, listingId, report }, penalty) {
  const answered = or(
    report && eq(reports.id, report.id),
    and(isOpenAbout(account), eq(reports.listingId, listingId)),
  );
  await settle(services, answered, {
    status: penalty.suspend || report?.status === 'suspended' ? 'suspended' : 'taken_down',
    variant: outcomeOf(penalty),
  });
  const { takeDown, isScam, suspend, reason } = penalty;
  if (takeDown) {
    await takeDownListing(services, staff, listingId, {
      isScam,
      reason: noteAbout(account, reason),
    });
  }
  if (suspend) await suspendOver(services, staff, { account, listingId }, reason);
  await forgetLeaverIfDecided(services, account);
}

export const dismissReport = (services, staff, id) =>
  transaction(services, async (services) => {
    const entry = { kind: 'report_dismissed' };
    const { report, account } = await startDecision(services, staff, id, entry);
    if (report.status !== 'open') {
      throw conflict('wrong_state', 'This report has already been decided');
    }
    await settle(services, eq(reports.id, id), { status: 'dismissed' });
    await forgetLeaverIfDecided(services, account);
  });

/** Acts on a report, whether it is open or was decided long ago. */
export const upholdReport = (services, staff, id, penalty) =>
  transaction(services, async (services) => {
    const entry = { kind: 'report_upheld', reason: penalty.reason };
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
    await penalise(services, staff, { account, listingId }, penalty);
  });
