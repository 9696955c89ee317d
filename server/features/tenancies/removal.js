// "Wrong person?" must free a book from a stranger, and never take one from a real party.
import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull, ne, or } from 'drizzle-orm';
import { DAY, later } from '#domain/basics/time.js';
import { MISTAKE_DAYS, otherRole } from '#domain/tenancies/parties.js';
import { inBatches } from '../../plumbing/db/batches.js';
import { conflict, notAllowed } from '../../plumbing/errors.js';
import { payments } from '../payments/tables.js';
import { openBook } from './books.js';
import { undoNotice } from './notice.js';
import { changesOf, closeProposals } from './proposals.js';
import { dropOffersFor } from './renewals.js';
import { changeTenancy, otherPartyId, seatOf, tellOtherParty, withTenancy } from './store.js';
import { rentEntries, tenancies, tenancyChanges } from './tables.js';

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

async function copyRows({ db }, table, rows, tenancyId) {
  const ids = new Map(rows.map(({ id }) => [id, randomUUID()]));
  const copies = rows.map(({ position, ...row }) => ({
    ...row,
    tenancyId,
    id: ids.get(row.id),
    reversesId: ids.get(row.reversesId),
  }));
  for (const batch of inBatches(copies)) await db.insert(table).values(batch);
}

/** The whole book as it stands, with the removed party alone in it. */
async function copyBook(services, book, changes) {
  const [copy] = await services.db
    .insert(tenancies)
    .values({
      ...book,
      id: undefined,
      [seatOf(book.role)]: null,
      creatorRole: otherRole(book.role),
      isParted: true,
      agreementId: null,
      renewsId: null,
      summaryStaleOn: null,
    })
    .returning();
  await copyRows(services, rentEntries, book.entries, copy.id);
  await copyRows(services, tenancyChanges, changes, copy.id);
  return copy;
}

/** What a wrong person recorded stays in the book, but nothing is their side's word any longer. */
async function disown(services, tenancy, role) {
  const update = (changes, where) =>
    services.db
      .update(rentEntries)
      .set(changes)
      .where(and(eq(rentEntries.tenancyId, tenancy.id), where));
  const { kind, status, recordedBy, disputedBy, paidTo } = rentEntries;
  const undisputed = role === 'tenant' ? 'confirmed' : 'recorded';
  await update({ status: undisputed, disputedBy: null, disputeNote: null }, eq(disputedBy, role));
  await update({ recordedBy: null }, and(ne(kind, 'card'), eq(recordedBy, role)));
  if (role === 'landlord') {
    const isOnTheirWord = or(ne(kind, 'card'), isNotNull(paidTo));
    await update({ status: 'recorded' }, and(isOnTheirWord, eq(status, 'confirmed')));
  }
  if (tenancy.noticeBy === role) await undoNotice(services, tenancy);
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
    const copy = hasHistory || !isMistake ? await copyBook(services, book, changes) : null;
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
