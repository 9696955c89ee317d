import { and, eq, isNull } from 'drizzle-orm';
import { addMonths } from '#domain/basics/months.js';
import { nextDueOf, sumOf, totalsOf } from '#domain/tenancies/book.js';
import { depositStatementOf } from '#domain/tenancies/ending.js';
import { monthOf } from '#domain/tenancies/schedule.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { users } from '../accounts/tables.js';
import { listings } from '../listings/tables.js';
import { openBook, withMonths } from './books.js';
import { renewalIdOf } from './ending.js';
import { invitationsTo } from './invitations.js';
import { findTenancy, isPartyTo, otherPartyId, seatOf, seenBy, today } from './store.js';
import { tenancies } from './tables.js';

const CHART_MONTHS = 6;

const hasRole = (user, role) => eq(tenancies[seatOf(role)], user.id);

export const tenanciesAs = ({ db }, user, role) =>
  db.select().from(tenancies).where(hasRole(user, role)).orderBy(tenancies.endDate, tenancies.id);

const summarise = (services, book) => ({
  ...book,
  totals: totalsOf(book.months, today(services)),
  nextDue: nextDueOf(book.months),
});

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
    ...summarise(services, book),
    depositStatement: depositStatementOf(book, book.months, book.entries),
    invitation: invitationOf(services, book),
    otherParty: await otherPartyOf(services, book),
    renewalId: await renewalIdOf(services, user, book),
    ownListingId: await ownListingIdOf(services, user, book),
  };
}

export async function listTenancies(services, user, { role, ...query }) {
  const paging = {
    where: role ? hasRole(user, role) : isPartyTo(user),
    by: { endDate: tenancies.endDate, id: tenancies.id },
  };
  const page = await pageOf(services.db.select().from(tenancies), paging, query);
  const books = await withMonths(services, page.items);
  return { ...page, items: books.map((book) => summarise(services, seenBy(services, user, book))) };
}

/** What waits on a user: the earliest rent that they owe, and their invitations. */
export async function rentAgendaOf(services, user) {
  const rented = await withMonths(services, await tenanciesAs(services, user, 'tenant'));
  const [nextDue = null] = rented
    .flatMap(({ id, address, months }) => {
      const row = nextDueOf(months);
      return row ? { ...row, tenancyId: id, address } : [];
    })
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate));
  const landlord = await services.db.$count(tenancies, hasRole(user, 'landlord'));
  return {
    nextDue,
    invitations: await invitationsTo(services, user),
    counts: { tenant: rented.length, landlord },
  };
}

/** All of a landlord's tenancies, added up. */
export async function rentRollOf(services, user) {
  const books = await withMonths(services, await tenanciesAs(services, user, 'landlord'));
  const rows = books.flatMap(({ months }) => months);
  const day = today(services);
  const months = Array.from({ length: CHART_MONTHS }, (_, index) => {
    const month = monthOf(addMonths(day, index + 1 - CHART_MONTHS));
    const own = rows.filter((row) => row.month === month);
    return { month, ...totalsOf(own, day), rent: sumOf(own, 'due') };
  });
  return { totals: totalsOf(rows, day), months };
}
