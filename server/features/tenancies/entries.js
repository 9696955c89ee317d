import { eq } from 'drizzle-orm';
import { formatRupees } from '#domain/basics/rupees.js';
import { istDate } from '#domain/basics/time.js';
import { backlogOf, sumOf } from '#domain/tenancies/book.js';
import { depositStatementOf } from '#domain/tenancies/ending.js';
import { MAX_ENTRIES, canConfirm, canReverse } from '#domain/tenancies/entries.js';
import { writesForLandlord } from '#domain/tenancies/parties.js';
import { conflict, invalid, limitReached, notAllowed, notFound } from '../../plumbing/errors.js';
import { openBook, refuseOverpayment } from './books.js';
import { refuseIfRenewed } from './ending.js';
import { requireMove, tellOtherParty, today, withTenancy } from './store.js';
import { rentEntries } from './tables.js';

const DEPOSIT_HAS_MOVED = 'The renewal carries this deposit over. Settle it there.';

const withBook = (services, user, id, work) =>
  withTenancy(services, user, id, async (services, tenancy) =>
    work(services, await openBook(services, tenancy)),
  );

const tellOfEntry = (services, book, variant, amount) =>
  tellOtherParty(services, book, { kind: 'rent_book_changed', variant, values: { amount } });

const writeEntries = ({ db, clock }, { id, role }, entries) =>
  db.insert(rentEntries).values(
    entries.map((entry) => ({
      ...entry,
      tenancyId: id,
      recordedBy: role,
      status: role === 'landlord' ? 'confirmed' : 'recorded',
      createdAt: clock.now(),
    })),
  );

async function record(services, book, entries) {
  if (book.entries.length + entries.length > MAX_ENTRIES) {
    throw limitReached('too_many_entries', `A rent book takes ${MAX_ENTRIES} entries`);
  }
  await writeEntries(services, book, entries);
  await tellOfEntry(services, book, entries[0].kind, sumOf(entries, 'amount'));
}

function refuseFuture(services, { date }) {
  if (date > today(services)) throw invalid({ date: 'Choose today or an earlier day' });
}

export const recordRent = (services, user, { id, ...entry }) =>
  withBook(services, user, id, (services, book) => {
    refuseOverpayment(book, entry);
    refuseFuture(services, entry);
    const mode = entry.kind === 'outside' ? entry.mode : null;
    return record(services, book, [{ ...entry, mode }]);
  });

/** Records the months from before the tenancy was entered as paid on their due dates. */
export const recordBacklog = (services, user, { id, mode }) =>
  withBook(services, user, id, (services, book) => {
    const entries = backlogOf(book.months, istDate(book.createdAt)).map(
      ({ month, due, dueDate }) => ({ kind: 'outside', month, mode, amount: due, date: dueDate }),
    );
    if (entries.length === 0) throw conflict('wrong_state', 'No earlier month is left to record');
    return record(services, book, entries);
  });

export const recordDepositEntry = (services, user, { id, ...entry }) =>
  withBook(services, user, id, async (services, book) => {
    if (!writesForLandlord(book)) throw notAllowed('The landlord keeps the deposit’s statement');
    requireMove(book, 'settleDeposit');
    await refuseIfRenewed(services, user, book, DEPOSIT_HAS_MOVED);
    refuseFuture(services, entry);
    const left = Math.max(0, depositStatementOf(book, book.months, book.entries).balance);
    if (entry.amount > left) {
      throw invalid({ amount: `Only ${formatRupees(left)} of the deposit is left` });
    }
    return record(services, book, [entry]);
  });

function requireEntry({ entries }, entryId) {
  const entry = entries.find(({ id }) => id === entryId);
  if (!entry) throw notFound('entry');
  return entry;
}

export const confirmEntry = (services, user, { id, entryId }) =>
  withBook(services, user, id, async (services, book) => {
    const entry = requireEntry(book, entryId);
    if (book.role !== 'landlord') throw notAllowed('Only the landlord can confirm an entry');
    if (!canConfirm(book, entry)) throw conflict('wrong_state', 'This entry needs no confirming');
    await services.db
      .update(rentEntries)
      .set({ status: 'confirmed' })
      .where(eq(rentEntries.id, entryId));
    await tellOfEntry(services, book, 'confirmed', entry.amount);
  });

export const reversalOf = (services, { id, tenancyId, kind, month, amount, paymentId }) => ({
  ...{ tenancyId, kind, month, paymentId },
  reversesId: id,
  amount: -amount,
  date: today(services),
});

export const reverseEntry = (services, user, { id, entryId }) =>
  withBook(services, user, id, async (services, book) => {
    const entry = requireEntry(book, entryId);
    if (!canReverse(book, entry)) throw conflict('wrong_state', 'You cannot take this entry back');
    if (!entry.month) await refuseIfRenewed(services, user, book, DEPOSIT_HAS_MOVED);
    await writeEntries(services, book, [reversalOf(services, entry)]);
    await tellOfEntry(services, book, 'reversed', entry.amount);
  });
