// Someone who is removed from a book with any history keeps a copy of it.
import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { otherRole } from '#domain/tenancies/parties.js';
import { inBatches } from '../../plumbing/db/batches.js';
import { openBooks } from './books.js';
import { hasRole, seatOf } from './store.js';
import { rentEntries, tenancies, tenancyChanges } from './tables.js';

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
export async function copyBook(services, book, changes) {
  const [copy] = await services.db
    .insert(tenancies)
    .values({
      ...book,
      id: undefined,
      [seatOf(book.role)]: null,
      creatorRole: otherRole(book.role),
      isParted: true,
      agreementId: null,
      copiedFromId: book.id,
      summaryStaleOn: null,
    })
    .returning();
  await copyRows(services, rentEntries, book.entries, copy.id);
  await copyRows(services, tenancyChanges, changes, copy.id);
  return copy;
}

const isSameEntry = (entry, other) =>
  entry.amount === other?.amount && entry.createdAt.getTime() === other.createdAt.getTime();

/** Whether a copy has no party, terms, renewal or entry that its original lacks. */
async function isSpare(services, rows) {
  const [copy, original] = await openBooks(services, rows);
  return (
    !(copy.tenantId && copy.landlordId) &&
    ['version', 'endDate'].every((name) => copy[name] === original[name]) &&
    copy.entries.every((entry, index) => isSameEntry(entry, original.entries[index])) &&
    (await services.db.$count(tenancies, eq(tenancies.renewsId, copy.id))) === 0
  );
}

/**
 * Someone who comes back to a book would have its rent and deposit twice, so a spare copy goes.
 * @returns {Promise<Date | undefined>} When they first joined, if nobody else has in between.
 */
export async function rejoin(services, user, tenancy) {
  const copies = await services.db
    .select()
    .from(tenancies)
    .where(and(hasRole(user, tenancy.role), eq(tenancies.copiedFromId, tenancy.id)))
    .for('update', { skipLocked: true });
  for (const copy of copies) {
    if (await isSpare(services, [copy, tenancy])) {
      await services.db.delete(tenancies).where(eq(tenancies.id, copy.id));
    }
  }
  return copies.find(({ sharedAt }) => sharedAt.getTime() === tenancy.sharedAt.getTime())?.sharedAt;
}
