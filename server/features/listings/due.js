import { and, eq, exists, isNull, lte } from 'drizzle-orm';
import { users } from '../accounts/tables.js';
import { listings } from './tables.js';

/**
 * Locks a sweep's next listings, earliest first, and gives their ids. It leaves an account that is
 * being deleted alone, since its deletion waits for these listings.
 * @param {{ by: import('drizzle-orm').Column, upTo: Date, matching?: import('drizzle-orm').SQL,
 *   limit: number }} due
 */
export async function lockDueListings({ db }, { by, upTo, matching, limit }) {
  const ownerIsStaying = exists(
    db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, listings.ownerId), isNull(users.deletedAt)))
      .for('key share', { skipLocked: true }),
  );
  const due = await db
    .select({ id: listings.id })
    .from(listings)
    .where(and(lte(by, upTo), matching, ownerIsStaying))
    .orderBy(by)
    .limit(limit)
    .for('no key update', { skipLocked: true });
  return due.map(({ id }) => id);
}
