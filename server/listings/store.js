import { and, eq, isNull } from 'drizzle-orm';
import { holdAccount } from '../accounts/hold.js';
import { notFound } from '../errors.js';
import { claimPhotos, releasePhotos } from '../uploads/uploads.js';
import { listings } from './tables.js';

export const isUndeleted = isNull(listings.deletedAt);

/** Comes before `lockListing` when anyone but the owner is about to change it. */
export function holdOwnerOf(services, id) {
  const { db } = services;
  return holdAccount(
    services,
    db.select({ id: listings.ownerId }).from(listings).where(eq(listings.id, id)),
  );
}

/**
 * The listing, locked until the transaction ends.
 * @param {import('drizzle-orm').SQL} isWithinReach Any other listing is a 404.
 */
export async function lockListing({ db }, id, isWithinReach) {
  const [listing] = await db
    .select()
    .from(listings)
    .where(and(eq(listings.id, id), isUndeleted, isWithinReach))
    .for('no key update');
  if (!listing) throw notFound('listing');
  return listing;
}

/** The public goes on seeing the approved photos while their replacements wait. */
const photosHeldBy = ({ photos, approved }) => [
  ...new Set([...photos, ...(approved?.photos ?? [])]),
];

const without = (urls, others) => urls.filter((url) => !others.includes(url));

/** Writes the next version of a locked listing. Every change goes through here. */
export async function saveListing(services, before, changes) {
  const [listing] = await services.db
    .update(listings)
    .set({ ...changes, version: before.version + 1, updatedAt: services.clock.now() })
    .where(eq(listings.id, before.id))
    .returning();
  const [had, has] = [before, listing].map(photosHeldBy);
  await claimPhotos(services, listing.ownerId, without(has, had));
  await releasePhotos(services, listing.ownerId, without(had, has));
  return listing;
}
