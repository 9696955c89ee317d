import { and, eq, inArray, lt, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isUndeleted } from '../listings/store.js';
import { listings } from '../listings/tables.js';
import { transaction } from '../services.js';
import { uploads } from '../uploads/tables.js';
import { listingShowsUpload } from '../uploads/unused.js';
import { fingerprintOf } from './fingerprint.js';
import { fingerprints } from './tables.js';

// Of 384. Run dev/score-photo-flag.js after changing this.
const MAX_DIFFERING_BITS = 18;

/** Copies share a whole band, which the index finds. Only those few are compared bit by bit. */
export const looksLike = (one, other) => sql`${one.bands} && ${other.bands} and (
  select sum(bit_count((a # b)::bit(32))) from unnest(${one.bands}, ${other.bands}) pair (a, b)
) <= ${MAX_DIFFERING_BITS}`;

export async function keepFingerprint(services, { url, bytes }) {
  const bands = await fingerprintOf(bytes);
  if (!bands) return;
  await transaction(services, async ({ db, clock }) => {
    // The photo may have gone with its account meanwhile.
    const [upload] = await db.select().from(uploads).where(eq(uploads.url, url)).for('key share');
    if (upload) await db.insert(fingerprints).values({ url, bands, createdAt: clock.now() });
  });
}

/**
 * Those of these photos that another owner's listing shows. An unapproved later copy casts no
 * doubt on its original.
 * @returns {Promise<Array<{ url: string, otherUrl: string, otherListingId: string }>>}
 */
export function findReusedPhotos({ db }, urls) {
  const [own, ownUpload] = [alias(fingerprints, 'own'), alias(uploads, 'own_upload')];
  const twins = db
    .select({ url: fingerprints.url, createdAt: fingerprints.createdAt })
    .from(fingerprints)
    .where(and(ne(fingerprints.url, own.url), looksLike(fingerprints, own)))
    // An offset keeps the planner from starting anywhere but the index of bands.
    .offset(sql`0`)
    .as('twins');
  const use = db
    .select({ url: uploads.url, listingId: listings.id })
    .from(twins)
    .innerJoin(uploads, eq(uploads.url, twins.url))
    .innerJoin(listings, listingShowsUpload)
    .where(
      and(
        ne(uploads.ownerId, ownUpload.ownerId),
        ne(listings.status, 'draft'),
        isUndeleted,
        or(
          lt(twins.createdAt, own.createdAt),
          sql`${listings.approved} -> 'photos' ? ${uploads.url}`,
        ),
      ),
    )
    .limit(1)
    .as('other_use');
  return db
    .select({ url: own.url, otherUrl: use.url, otherListingId: use.listingId })
    .from(own)
    .innerJoin(ownUpload, eq(ownUpload.url, own.url))
    .crossJoinLateral(use)
    .where(inArray(own.url, urls));
}

export function forgetFingerprints({ db }, user) {
  const theirs = db.select({ url: uploads.url }).from(uploads).where(eq(uploads.ownerId, user.id));
  return db.delete(fingerprints).where(inArray(fingerprints.url, theirs));
}
