import { inArray } from 'drizzle-orm';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatMonth } from '#domain/basics/time.js';
import { bookOf } from '#domain/tenancies/book.js';
import { withReversals } from '#domain/tenancies/entries.js';
import { invalid } from '../../plumbing/errors.js';
import { refuseIfOffer, today, withTenancy } from './store.js';
import { rentEntries } from './tables.js';

/** Tenancies with their `entries`, oldest first, and all that `bookOf` makes of those today. */
export async function openBooks(services, rows) {
  if (rows.length === 0) return [];
  const byTenancy = new Map(rows.map(({ id }) => [id, []]));
  const found = await services.db
    .select()
    .from(rentEntries)
    .where(inArray(rentEntries.tenancyId, [...byTenancy.keys()]))
    .orderBy(rentEntries.position);
  for (const entry of found) byTenancy.get(entry.tenancyId).push(entry);
  return rows.map((row) => {
    const entries = withReversals(byTenancy.get(row.id));
    return { ...row, entries, ...bookOf(row, entries, today(services)) };
  });
}

export const openBook = async (services, tenancy) => (await openBooks(services, [tenancy]))[0];

/** Runs `work` in a transaction that holds one of the user's books, to write in it. */
export const withBook = (services, user, id, work) =>
  withTenancy(services, user, id, async (services, tenancy) => {
    refuseIfOffer(tenancy);
    return work(services, await openBook(services, tenancy));
  });

export function requireMonth({ months }, month) {
  const row = months.find((candidate) => candidate.month === month);
  if (row) return row;
  const listed =
    months.length > 0 && [months[0], months.at(-1)].map((end) => formatMonth(end.month));
  throw invalid({
    month: listed
      ? `No month of this tenancy (${listed.join(' to ')}) starts in ${formatMonth(month)}`
      : 'No rent falls due in this tenancy',
  });
}

/**
 * A payment that names its month must fit in it, which catches one that both sides record. Call it
 * with the tenancy held, so that two at once cannot both fit.
 * @param {number} [smallest] What can be paid however little is left. The rest goes to later months.
 */
export function refuseOverpayment(book, { month, amount }, smallest = 0) {
  const { left, pending } = requireMonth(book, month);
  if (left > 0 && amount <= Math.max(left, smallest)) return;
  const room = left ? `Only ${formatRupees(left)} is` : 'Nothing is';
  const cause = pending ? `, with ${formatRupees(pending)} on its way` : '';
  throw invalid({ amount: `${room} left to pay for ${formatMonth(month)}${cause}` });
}
