import { and, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import { placeholderFor, preparedOnce } from '../../plumbing/db/prepared.js';
import { rewriteRows } from '../../plumbing/db/rewrite.js';
import { notFound } from '../../plumbing/errors.js';
import { refuseWhileClearing } from '../accounts/belongings.js';
import { holdAccount } from '../accounts/hold.js';
import { claimPhotos, releasePhotos } from '../uploads/uploads.js';
import { listings } from './tables.js';

const given = sql.placeholder;

export const isUndeleted = isNull(listings.deletedAt);

/** Comes before `lockListing` when anyone but the owner is about to change it. */
export async function holdOwnerOf(services, id) {
  const ownerId = services.db
    .select({ id: listings.ownerId })
    .from(listings)
    .where(eq(listings.id, id));
  await refuseWhileClearing(services, await holdAccount(services, ownerId));
}

const selectLocked = (db, id, isWithinReach) =>
  db
    .select()
    .from(listings)
    .where(and(eq(listings.id, id), isUndeleted, isWithinReach))
    .for('no key update');

function found([listing]) {
  if (!listing) throw notFound('listing');
  return listing;
}

/**
 * The listing, locked until the transaction ends.
 * @param {import('drizzle-orm').SQL} isWithinReach Any other listing is a 404.
 */
export const lockListing = async ({ db }, id, isWithinReach) =>
  found(await selectLocked(db, id, isWithinReach));

const lockOwnOrLive = preparedOnce('lock_own_or_live_listing', (db) =>
  selectLocked(
    db,
    given('id'),
    or(eq(listings.ownerId, given('userId')), eq(listings.status, 'live')),
  ),
);

/** The same, for a listing that is the user's own or is live. */
export const lockListingInSight = async ({ db }, user, id) =>
  found(await lockOwnOrLive(db).execute({ id, userId: user.id }));

/** The public goes on seeing the approved photos while their replacements wait. */
const photosHeldBy = ({ photos, approved }) => [
  ...new Set([...photos, ...(approved?.photos ?? [])]),
];

const without = (urls, others) => urls.filter((url) => !others.includes(url));

/** Goes with every update that changes listings without reading them. */
export const nextVersion = ({ clock }) => ({
  version: sql`${listings.version} + 1`,
  updatedAt: clock.now(),
});

// Setting every column lets one statement serve any change.
const writeListing = preparedOnce('write_listing', (db) => {
  const { id, ...columns } = getTableColumns(listings);
  const values = Object.entries(columns).map(([name, column]) => [
    name,
    placeholderFor(name, column),
  ]);
  return db
    .update(listings)
    .set(Object.fromEntries(values))
    .where(eq(id, given('id')));
});

const versionAfter = ({ clock }, { version }) => ({
  version: version + 1,
  updatedAt: clock.now(),
  discardAt: null,
});

/** Writes the next version of a locked listing. */
export async function saveListing(services, before, changes) {
  const listing = { ...before, ...changes, ...versionAfter(services, before) };
  await writeListing(services.db).execute(listing);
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
    ...versionAfter(services, listing),
  }));
