// Each tenancy keeps a summary of its book, so that a landlord's totals cost little however many
// they have. A sweep renews those that a write or a new day has outdated. Until then readers open the book.
import { gt, isNull, lte, or } from 'drizzle-orm';
import { summaryOf } from '#domain/tenancies/summary.js';
import { workThrough } from '../../plumbing/db/batches.js';
import { rewriteRows } from '../../plumbing/db/rewrite.js';
import { openBooks } from './books.js';
import { today } from './store.js';
import { tenancies } from './tables.js';

export const isFresh = (services) => gt(tenancies.summaryStaleOn, today(services));

export const isStale = (services) =>
  or(isNull(tenancies.summaryStaleOn), lte(tenancies.summaryStaleOn, today(services)));

async function summarise(services, rows) {
  // Taken first, so that a book opened as midnight passes is stale at once, and not for a day.
  const day = today(services);
  const books = await openBooks(services, rows);
  return new Map(books.map((book) => [book.id, summaryOf(book, day)]));
}

/** The rows, each with a `summary` and `chart` that are true today. */
export async function withSummaries(services, rows) {
  const stale = rows.filter(({ summaryStaleOn }) => !(summaryStaleOn > today(services)));
  const renewed = await summarise(services, stale);
  return rows.map((row) => ({ ...row, ...renewed.get(row.id) }));
}

export const renewSummaries = (services) =>
  workThrough(services, async (services, limit) => {
    const rows = await services.db
      .select()
      .from(tenancies)
      .where(isStale(services))
      .limit(limit)
      .for('no key update', { skipLocked: true });
    const renewed = await summarise(services, rows);
    await rewriteRows(services, tenancies, rows, ({ id }) => renewed.get(id));
    return rows.length;
  });
