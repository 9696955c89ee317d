import { and, eq, isNull, sql } from 'drizzle-orm';
import { holdAccount } from '../accounts/hold.js';
import { rewriteRows } from '../db/rewrite.js';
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

/** Goes with every change to a listing. */
export const nextVersion = ({ clock }) => ({
  version: sql`${listings.version} + 1`,
  updatedAt: clock.now(),
});

/** Writes the next version of a locked listing. */
export async function saveListing(services, before, changes) {
  const [listing] = await services.db
    .update(listings)
    .set({ ...changes, ...nextVersion(services) })
    .where(eq(listings.id, before.id))
    .returning();
  const [had, has] = [before, listing].map(photosHeldBy);
  await claimPhotos(services, listing.ownerId, without(has, had));
  await releasePhotos(services, listing.ownerId, without(had, has));
  return listing;
}

/**
 * Gives many locked listings changes of their own, and leaves their uploads to the caller.
 * @param {(listing: object) => object} changesOf Names the same columns for every listing.
 */
export const rewriteListings = (services, locked, changesOf) =>
  rewriteRows(services, listings, locked, (listing) => ({
    ...changesOf(listing),
    version: listing.version + 1,
    updatedAt: services.clock.now(),
  }));
