// "Wrong person?" must free a book from a stranger, and never take one from a real party.
import { and, eq, gte, isNotNull, ne, or } from 'drizzle-orm';
import { DAY, istDate, later } from '#domain/basics/time.js';
import { MISTAKE_DAYS, otherRole } from '#domain/tenancies/parties.js';
import { conflict, notAllowed } from '../../plumbing/errors.js';
import { payments } from '../payments/tables.js';
import { openBook } from './books.js';
import { copyBook } from './copies.js';
import { undoNotice } from './notice.js';
import { changesOf, closeProposals } from './proposals.js';
import { dropOffersFor, renewalIdOf } from './renewals.js';
import { changeTenancy, otherPartyId, seatOf, tellOtherParty, withTenancy } from './store.js';
import { rentEntries } from './tables.js';

async function refuseIfPaidByCard({ db }, tenancy) {
  const paidByThem = and(
    eq(payments.userId, otherPartyId(tenancy)),
    eq(payments.tenancyId, tenancy.id),
    ne(payments.status, 'failed'),
  );
  if (await db.$count(payments, paidByThem)) {
    throw conflict('tenant_has_paid', 'A tenant who has paid rent here keeps the book');
  }
}

/**
 * What a wrong person recorded stays in the book, but nothing is their side's word any longer. What
 * anyone before them said stands.
 */
async function disown(services, { sharedAt, ...tenancy }, role) {
  const update = (changes, ...where) =>
    services.db
      .update(rentEntries)
      .set(changes)
      .where(and(eq(rentEntries.tenancyId, tenancy.id), ...where));
  const { kind, status, recordedBy, disputedBy, paidTo, createdAt, answeredAt } = rentEntries;
  const isWrittenSince = gte(createdAt, sharedAt);
  const isAnsweredSince = gte(answeredAt, sharedAt);
  const undisputed = { status: 'confirmed', disputedBy: null, disputeNote: null };
  await update(undisputed, eq(disputedBy, role), isAnsweredSince);
  await update({ recordedBy: null }, ne(kind, 'card'), eq(recordedBy, role), isWrittenSince);
  if (role === 'landlord') {
    await update(
      { status: 'recorded' },
      eq(status, 'confirmed'),
      or(ne(kind, 'card'), isNotNull(paidTo)),
      or(isWrittenSince, isAnsweredSince),
    );
  }
  if (tenancy.noticeBy === role && tenancy.noticeOn >= istDate(sharedAt)) {
    await undoNotice(services, tenancy);
  }
}

export const removeOtherParty = (services, user, { id }) =>
  withTenancy(services, user, id, async (services, tenancy) => {
    if (!tenancy.isCreator) throw notAllowed('Only whoever entered the tenancy can remove someone');
    if (!tenancy.isShared) throw conflict('wrong_state', 'Nobody else shares this tenancy');
    await refuseIfPaidByCard(services, tenancy);
    await dropOffersFor(services, tenancy);
    await closeProposals(services, tenancy, 'outdated', () => true);

    const { sharedAt } = tenancy;
    const role = otherRole(tenancy.role);
    const [book, changes] = [await openBook(services, tenancy), await changesOf(services, tenancy)];
    const isMistake = later(sharedAt, MISTAKE_DAYS * DAY) > services.clock.now();
    const hasHistory = [
      ...book.entries,
      ...changes.filter(({ status }) => status === 'accepted'),
    ].some(({ createdAt, answeredAt }) => (answeredAt ?? createdAt) >= sharedAt);
    const isRenewal = Boolean(tenancy.renewsId || (await renewalIdOf(services, user, tenancy)));
    const copy =
      hasHistory || isRenewal || !isMistake ? await copyBook(services, book, changes) : null;
    if (isMistake) await disown(services, tenancy, role);
    await changeTenancy(services, tenancy, {
      [seatOf(role)]: null,
      isParted: tenancy.isParted || Boolean(copy),
    });
    await tellOtherParty(
      services,
      tenancy,
      copy
        ? { kind: 'tenancy_copied', about: { tenancyId: copy.id } }
        : { kind: 'tenancy_removed' },
    );
  });
