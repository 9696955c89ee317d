import { and, eq, getTableColumns } from 'drizzle-orm';
import { notFound } from '../../plumbing/errors.js';
import { users } from '../accounts/tables.js';
import { isUndeleted } from './store.js';
import { listings } from './tables.js';

export const selectNamedListings = ({ db }) =>
  db
    .select({ ...getTableColumns(listings), ownerName: users.name })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId));

/** @param {import('drizzle-orm').SQL} [isWithinReach] Any other listing is a 404. */
export async function findNamedListing(services, id, isWithinReach) {
  const [listing] = await selectNamedListings(services).where(
    and(eq(listings.id, id), isUndeleted, isWithinReach),
  );
  if (!listing) throw notFound('listing');
  return listing;
}
