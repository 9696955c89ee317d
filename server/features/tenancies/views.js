import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { isOpenEnded, periodOn, periodsOf } from '#domain/tenancies/schedule.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { users } from '../accounts/tables.js';
import { listings } from '../listings/tables.js';
import { payableUpiIdOf } from '../payees/upi-ids.js';
import { openBook } from './books.js';
import { invitationsTo } from './invitees.js';
import { changesOf, proposalsTo } from './proposals.js';
import { renewalIdOf } from './renewals.js';
import { figureOf, lettingsOf } from './roll.js';
import { findTenancy, hasRole, isPartyTo, otherPartyId, seenBy, today } from './store.js';
import { isStale, withSummaries } from './summaries.js';
import { tenancies } from './tables.js';

const MOST_RENTS_LISTED = 20;

/** The figures of a summary that put a tenancy on each shorter list. */
export const SHORT_LISTS = { overdue: ['overdue'], waiting: ['toConfirm', 'toAnswer'] };

export const tenanciesAs = ({ db }, user, role) =>
  db.select().from(tenancies).where(hasRole(user, role)).orderBy(tenancies.endDate, tenancies.id);

/** Adds the terms in force. Without a last day, `endDate` is the end of the last month listed. */
function asOfToday(services, tenancy) {
  const day = today(services);
  return {
    ...tenancy,
    current: periodOn(tenancy, day),
    endDate: isOpenEnded(tenancy) ? periodsOf(tenancy, day).at(-1).to : tenancy.endDate,
  };
}

function invitationOf({ clock }, { invitationStatus, inviteeLast4, invitationExpiresAt }) {
  if (!invitationStatus) return null;
  const hasExpired = invitationStatus === 'pending' && invitationExpiresAt <= clock.now();
  return {
    status: hasExpired ? 'expired' : invitationStatus,
    phoneLast4: inviteeLast4,
    expiresAt: invitationExpiresAt,
  };
}

async function otherPartyOf({ db }, tenancy) {
  if (!tenancy.isShared) return null;
  const [other] = await db
    .select()
    .from(users)
    .where(eq(users.id, otherPartyId(tenancy)));
  return { name: other.name, phoneLast4: other.phoneE164?.slice(-4) ?? null };
}

async function ownListingIdOf({ db }, user, { listingId }) {
  const isOwn = and(
    eq(listings.id, listingId),
    eq(listings.ownerId, user.id),
    isNull(listings.deletedAt),
  );
  return listingId && (await db.$count(listings, isOwn)) ? listingId : null;
}

export async function getTenancy(services, user, id) {
  const book = await openBook(services, await findTenancy(services, user, id));
  return {
    ...asOfToday(services, book),
    changes: await changesOf(services, book),
    upi: await payableUpiIdOf(services, book.landlordId),
    invitation: invitationOf(services, book),
    otherParty: await otherPartyOf(services, book),
    renewalId: await renewalIdOf(services, user, book),
    ownListingId: await ownListingIdOf(services, user, book),
  };
}

export async function listTenancies(services, user, { role, only, ...query }) {
  const figures = SHORT_LISTS[only];
  const mayBeListed =
    figures && or(isStale(services), ...figures.map((name) => gt(figureOf(name), 0)));
  const paging = {
    where: and(role ? hasRole(user, role) : isPartyTo(user), mayBeListed),
    by: { endDate: tenancies.endDate, id: tenancies.id },
  };
  const page = await pageOf(services.db.select().from(tenancies), paging, query);
  const items = (await withSummaries(services, page.items))
    .filter(({ summary }) => !figures || figures.some((name) => summary[name] > 0))
    .map(({ summary, ...row }) => ({
      ...asOfToday(services, seenBy(services, user, row)),
      ...summary,
      totals: summary,
    }));
  return { ...page, items };
}

/** What waits on a user: the earliest rent that they owe, invitations, proposals and their lettings. */
export async function rentAgendaOf(services, user) {
  const rented = await withSummaries(services, await tenanciesAs(services, user, 'tenant'));
  const rentsDue = rented
    .flatMap(({ id, address, landlordId, landlordName, summary }) =>
      summary.nextDue
        ? { ...summary.nextDue, tenancyId: id, address, landlordId, landlordName }
        : [],
    )
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate))
    .slice(0, MOST_RENTS_LISTED);
  const [next] = rentsDue;
  const { count, ...lettings } = await lettingsOf(services, user);
  const invitations = await invitationsTo(services, user);
  return {
    nextDue: next ? { ...next, upi: await payableUpiIdOf(services, next.landlordId) } : null,
    rentsDue,
    lettings,
    invitations: invitations.map((invitation) => asOfToday(services, invitation)),
    proposals: await proposalsTo(services, user),
    counts: { tenant: rented.length, landlord: count },
  };
}
