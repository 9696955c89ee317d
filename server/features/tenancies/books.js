import { inArray, sum } from 'drizzle-orm';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate, formatMonth } from '#domain/basics/time.js';
import { bookOf } from '#domain/tenancies/book.js';
import { invalid } from '../../plumbing/errors.js';
import { today } from './store.js';
import { rentEntries } from './tables.js';

const isEntryOf = (rows) =>
  inArray(
    rentEntries.tenancyId,
    rows.map(({ id }) => id),
  );

function attachBooks(services, rows, entries) {
  const byTenancy = new Map(rows.map(({ id }) => [id, []]));
  for (const entry of entries) byTenancy.get(entry.tenancyId).push(entry);
  return rows.map((row) => {
    const own = byTenancy.get(row.id);
    return { ...row, entries: own, months: bookOf(row, own, today(services)) };
  });
}

/** Tenancies with their `months`, from sums that the database makes. */
export async function withMonths(services, rows) {
  const { tenancyId, month, status, amount } = rentEntries;
  const sums = await services.db
    .select({ tenancyId, month, status, amount: sum(amount).mapWith(Number) })
    .from(rentEntries)
    .where(isEntryOf(rows))
    .groupBy(tenancyId, month, status);
  return attachBooks(services, rows, sums).map(({ entries, ...tenancy }) => tenancy);
}

/** Tenancies with their `months` and all their `entries`, oldest first. */
export async function withEntries(services, rows) {
  const entries = await services.db
    .select()
    .from(rentEntries)
    .where(isEntryOf(rows))
    .orderBy(rentEntries.position);
  const reversed = new Set(entries.map(({ reversesId }) => reversesId));
  const marked = entries.map((entry) => ({ ...entry, isReversed: reversed.has(entry.id) }));
  return attachBooks(services, rows, marked);
}

export const openBook = async (services, tenancy) => (await withEntries(services, [tenancy]))[0];

export function requireMonth({ months, startDate, endDate }, month) {
  const row = months.find((candidate) => candidate.month === month);
  if (row) return row;
  const term = `${formatDate(startDate)} to ${formatDate(endDate)}`;
  throw invalid({ month: `No month of this tenancy (${term}) starts in ${formatMonth(month)}` });
}

/** Call it with the tenancy held, so that two payments at once cannot both fit. */
export function refuseOverpayment(book, { month, amount }) {
  const { left, pending } = requireMonth(book, month);
  if (amount <= left) return;
  const room = left ? `Only ${formatRupees(left)} is` : 'Nothing is';
  const cause = pending ? `, with ${formatRupees(pending)} on its way` : '';
  throw invalid({ amount: `${room} left to pay for ${formatMonth(month)}${cause}` });
}
