import { and, eq } from 'drizzle-orm';
import { LISTING_LIFECYCLE } from '#domain/listings/lifecycle.js';
import { isPartyTo } from '#domain/reports/rules.js';
import { conflict, notFound } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { transaction } from '../../plumbing/services.js';
import { users } from '../accounts/tables.js';
import { notifyThoseStaying } from '../enquiries/reactions.js';
import { lockListing, saveListing } from '../listings/store.js';
import { notify } from '../notifications/notify.js';
import { actAsStaff } from '../staff/actions.js';
import { isOpen } from './filing.js';
import { suspendAccount } from './suspensions.js';
import { reports } from './tables.js';

/** Locks the reported account, so that decisions about one person happen in turn. */
async function lockOpenReport({ db }, id) {
  const isThisOne = eq(reports.id, id);
  const [account] = await db
    .select()
    .from(users)
    .where(eq(users.id, db.select({ id: reports.userId }).from(reports).where(isThisOne)))
    .for('no key update');
  const [report] = await db.select().from(reports).where(isThisOne);
  if (!report) throw notFound('report');
  if (report.status !== 'open')
    throw conflict('wrong_state', 'This report has already been decided');
  return { report, account };
}

async function settle(services, matching, status) {
  const settled = await services.db
    .update(reports)
    .set({ status, dueAt: null })
    .where(and(isOpen, matching))
    .returning();
  const reporterIds = new Set(settled.flatMap(({ reporterId }) => reporterId ?? []));
  await notifyThoseStaying(
    services,
    [...reporterIds].map((userId) => ({
      userId,
      kind: 'report_decided',
      variant: status,
    })),
  );
}

/** @param {Function} carryOut May give a condition, to settle only some of that person's reports. */
const decision = (status, carryOut) => (services, staff, id, reason) =>
  transaction(services, async (services) => {
    const { report, account } = await lockOpenReport(services, id);
    await actAsStaff(services, staff, {
      kind: status === 'dismissed' ? 'report_dismissed' : 'report_upheld',
      itemId: id,
      ownerId: isPartyTo(report, staff) ? staff.id : account.id,
      values: { note: reason },
    });
    const answered = await carryOut(services, { staff, report, account, reason });
    await settle(services, and(eq(reports.userId, account.id), answered), status);
  });

export const dismissReport = decision('dismissed', (_, { report }) => eq(reports.id, report.id));

export const suspendReported = decision('suspended', (services, { staff, account, reason }) =>
  suspendAccount(services, staff, account, reason),
);

export const takeDownReported = decision(
  'taken_down',
  async (services, { staff, report, reason }) => {
    const { listingId, userId } = report;
    if (!listingId) throw conflict('no_listing', 'This report is not about a listing');
    const before = await lockListing(services, listingId);
    if (before.closedReason === 'taken_down') {
      throw conflict('wrong_state', 'This listing has already been taken down');
    }
    await actAsStaff(services, staff, {
      kind: 'listing_taken_down',
      itemId: listingId,
      ownerId: userId,
      values: { note: reason },
    });
    const listing = await saveListing(services, before, {
      status: statusAfter(LISTING_LIFECYCLE, before.status, 'takeDown', 'staff'),
      closedReason: 'taken_down',
      rejectReason: reason,
    });
    await notify(services, {
      userId,
      kind: 'listing_taken_down',
      values: { listing },
      about: { listingId },
    });
    if (before.status !== 'closed') {
      await announce(services, 'listingsClosed', { listings: [listing] });
    }
    return eq(reports.listingId, listingId);
  },
);
