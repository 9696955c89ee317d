import { formatRupees } from '#domain/basics/rupees.js';
import { formatMonth, istDate } from '#domain/basics/time.js';
import { groupDigits } from '#domain/basics/words.js';
import { backlogOf, bookOf, owedFor } from '#domain/tenancies/book.js';
import {
  ENTRY_KINDS,
  MAX_ENTRIES,
  canRecord,
  entryDateProblem,
  hasRoomFor,
  meteredAmount,
  sumOf,
  totalOf,
} from '#domain/tenancies/entries.js';
import { latestOf } from '#domain/tenancies/schedule.js';
import { conflict, invalid, limitReached, notAllowed } from '../../plumbing/errors.js';
import { refuseOverpayment, requireMonth, withBook } from './books.js';
import { refuseIfRenewed } from './renewals.js';
import { changeTenancy, requireMove, tellOtherParty, today } from './store.js';
import { rentEntries } from './tables.js';

export const DEPOSIT_HAS_MOVED = 'The renewal carries this deposit over. Settle it there.';

export const tellOfEntry = (services, book, variant, { id, amount, status }) =>
  tellOtherParty(services, book, {
    kind: 'rent_book_changed',
    variant,
    values: { amount: Math.abs(amount) },
    // The landlord can confirm it from the inbox.
    about: status === 'recorded' && variant in ENTRY_KINDS && { entryId: id },
  });

export async function writeEntries(services, book, entries) {
  await changeTenancy(services, book);
  return services.db
    .insert(rentEntries)
    .values(
      entries.map((entry) => ({
        ...entry,
        tenancyId: book.id,
        recordedBy: book.role,
        status: book.role === 'landlord' ? 'confirmed' : 'recorded',
        createdAt: services.clock.now(),
      })),
    )
    .returning();
}

async function record(services, book, entries) {
  if (!hasRoomFor(book, entries.length)) {
    throw limitReached('too_many_entries', `A rent book takes ${groupDigits(MAX_ENTRIES)} entries`);
  }
  const written = await writeEntries(services, book, entries);
  const told = written.length === 1 ? written[0] : { amount: totalOf(written) };
  await tellOfEntry(services, book, written[0].kind, told);
}

function requireAuthor(book, kind, message) {
  if (!canRecord(book, kind)) throw notAllowed(message);
}

function checkDate(services, book, entry) {
  const problem = entryDateProblem(book, today(services), entry);
  if (problem) throw invalid({ date: problem });
}

/** What a renewal took over is settled there. A later overpayment here can still go back. */
async function requireDeposit(services, user, book, amount) {
  const { balance, carried } = book.depositStatement;
  if (!carried || balance <= 0) await refuseIfRenewed(services, user, book, DEPOSIT_HAS_MOVED);
  if (amount > balance) {
    throw invalid({ amount: `Only ${formatRupees(Math.max(0, balance))} of the deposit is left` });
  }
}

function refuseAboveDebt({ months }, amount) {
  const left = sumOf(months, 'left');
  if (amount > left) throw invalid({ amount: `Only ${formatRupees(left)} is left to pay` });
}

/** A waiver stays with its month, so one that names none is shared out now, oldest first. */
function waiversOf(book, waiver) {
  if (waiver.month) {
    const owed = owedFor(requireMonth(book, waiver.month));
    if (waiver.amount <= owed) return [waiver];
    throw invalid({
      amount: `Only ${formatRupees(owed)} is charged for ${formatMonth(waiver.month)}`,
    });
  }
  refuseAboveDebt(book, waiver.amount);
  let rest = waiver.amount;
  return book.months.flatMap(({ month, left }) => {
    const amount = Math.min(rest, left);
    rest -= amount;
    return amount > 0 ? { ...waiver, month, amount } : [];
  });
}

export const recordRent = (services, user, { id, mode, ...typed }) =>
  withBook(services, user, id, async (services, book) => {
    const entry = { ...typed, mode: typed.kind === 'outside' ? mode : null };
    requireAuthor(book, entry.kind, 'Only the landlord can waive an amount');
    checkDate(services, book, entry);
    if (entry.kind === 'waiver') return record(services, book, waiversOf(book, entry));
    if (entry.kind === 'from_deposit') {
      await requireDeposit(services, user, book, entry.amount);
      refuseAboveDebt(book, entry.amount);
    }
    if (entry.month) {
      // A post-dated cheque must fit beside those that come before it.
      refuseOverpayment(bookOf(book, book.entries, latestOf(today(services), entry.date)), entry);
    }
    return record(services, book, [entry]);
  });

/** Records the months from before the tenancy was entered as paid on their due dates. */
export const recordBacklog = (services, user, { id, mode }) =>
  withBook(services, user, id, (services, book) => {
    const entries = backlogOf(book.months, istDate(book.createdAt)).map(
      ({ month, left, dueDate }) => ({ kind: 'outside', month, mode, amount: left, date: dueDate }),
    );
    if (entries.length === 0) throw conflict('wrong_state', 'No earlier month is left to record');
    return record(services, book, entries);
  });

export const recordCharge = (services, user, { id, ...bill }) =>
  withBook(services, user, id, (services, book) => {
    requireAuthor(book, 'charge', 'Only the landlord can add a bill');
    requireMonth(book, bill.month);
    const amount = bill.amount ?? meteredAmount(bill.meter);
    return record(services, book, [{ ...bill, amount, kind: 'charge', date: today(services) }]);
  });

export const recordDepositEntry = (services, user, { id, ...entry }) =>
  withBook(services, user, id, async (services, book) => {
    requireAuthor(book, entry.kind, 'The landlord keeps the deposit’s statement');
    const ofCredit = entry.kind === 'deposit_return' ? Math.min(entry.amount, book.credit) : 0;
    // An overpayment can go back at any time, and the deposit itself only near the end.
    if (ofCredit < entry.amount) requireMove(book, 'settleDeposit');
    checkDate(services, book, entry);
    await requireDeposit(services, user, book, entry.amount);
    return record(services, book, [{ ...entry, ofCredit }]);
  });
