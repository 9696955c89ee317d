// What either side can say of an entry that is already in the book.
import { eq } from 'drizzle-orm';
import { formatRupees } from '#domain/basics/rupees.js';
import {
  ENTRY_KINDS,
  canConfirm,
  canDispute,
  canReverse,
  isDenied,
} from '#domain/tenancies/entries.js';
import { conflict, notAllowed, notFound } from '../../plumbing/errors.js';
import { withBook } from './books.js';
import { DEPOSIT_HAS_MOVED, tellOfEntry, writeEntries } from './entries.js';
import { refuseIfRenewed } from './renewals.js';
import { changeTenancy, today } from './store.js';
import { rentEntries } from './tables.js';

const withEntry = (services, user, { id, entryId }, work) =>
  withBook(services, user, id, (services, book) => {
    const entry = book.entries.find((candidate) => candidate.id === entryId);
    if (!entry) throw notFound('entry');
    return work(services, book, entry);
  });

async function answer(services, book, { id }, changes) {
  await changeTenancy(services, book);
  await services.db
    .update(rentEntries)
    .set({ ...changes, answeredAt: services.clock.now() })
    .where(eq(rentEntries.id, id));
}

/** While a denied entry did not count, its money may have been returned or carried again. */
function refuseIfOverdrawn({ depositStatement: { balance } }, entry) {
  if (!ENTRY_KINDS[entry.kind].isOfDeposit || !isDenied(entry) || entry.amount <= balance) return;
  const left = formatRupees(Math.max(0, balance));
  throw conflict(
    'wrong_state',
    `Only ${left} of the deposit is left, which is less than this entry`,
  );
}

export const confirmEntry = (services, user, which) =>
  withEntry(services, user, which, async (services, book, entry) => {
    if (book.role !== 'landlord' && entry.disputedBy !== book.role) {
      throw notAllowed('Only the landlord can confirm an entry');
    }
    if (!canConfirm(book, entry)) throw conflict('wrong_state', 'This entry needs no confirming');
    refuseIfOverdrawn(book, entry);
    // A tenant's word cannot stand for the landlord's on what someone since removed wrote.
    const isVouchedFor = [book.role, entry.recordedBy].includes('landlord');
    await answer(services, book, entry, { status: isVouchedFor ? 'confirmed' : 'recorded' });
    await tellOfEntry(services, book, 'confirmed', entry);
  });

export const disputeEntry = (services, user, { note, ...which }) =>
  withEntry(services, user, which, async (services, book, entry) => {
    if (entry.recordedBy === book.role)
      throw notAllowed('This entry is yours. Take it back instead.');
    if (!canDispute(book, entry))
      throw conflict('wrong_state', 'This entry cannot be disputed now');
    await answer(services, book, entry, {
      status: 'disputed',
      disputedBy: book.role,
      disputeNote: note,
    });
    await tellOfEntry(services, book, 'disputed', entry);
  });

export const reversalOf = (services, { id, tenancyId, kind, month, amount, paymentId }) => ({
  ...{ tenancyId, kind, month, paymentId },
  reversesId: id,
  amount: -amount,
  date: today(services),
});

export const reverseEntry = (services, user, which) =>
  withEntry(services, user, which, async (services, book, entry) => {
    if (!canReverse(book, entry)) throw conflict('wrong_state', 'You cannot take this entry back');
    if (ENTRY_KINDS[entry.kind].isOfDeposit && !isDenied(entry)) {
      await refuseIfRenewed(services, user, book, DEPOSIT_HAS_MOVED);
    }
    const [reversal] = await writeEntries(services, book, [reversalOf(services, entry)]);
    await tellOfEntry(services, book, 'reversed', reversal);
  });
