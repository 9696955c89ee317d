import { and, eq, getTableColumns, not } from 'drizzle-orm';
import { notFound } from '../../plumbing/errors.js';
import { isBeingCleared } from '../accounts/belongings.js';
import { users } from '../accounts/tables.js';
import { isUndeleted } from './store.js';
import { listings } from './tables.js';

export const selectNamedListings = (services, columns = getTableColumns(listings)) =>
  services.db
    .select({ ...columns, ownerName: users.name })
    .from(listings)
    .innerJoin(users, and(eq(users.id, listings.ownerId), not(isBeingCleared(services, users.id))));

/** @param {import('drizzle-orm').SQL} [isWithinReach] Any other listing is a 404. */
export async function findNamedListing(services, id, isWithinReach) {
  const [listing] = await selectNamedListings(services).where(
    and(eq(listings.id, id), isUndeleted, isWithinReach),
  );
  if (!listing) throw notFound('listing');
  return listing;
}
