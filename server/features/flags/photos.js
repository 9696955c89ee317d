import { sql } from 'drizzle-orm';
import { transaction } from '../../plumbing/services.js';
import { MAX_DIFFERING_BITS, differingBits, isExemplarNear, keepToIndexes } from './pictures.js';
import { fingerprints, shownPhotos } from './tables.js';

/** Each photo, beside every picture that it may be a copy of. */
function selectNearPictures(photos) {
  const every = (name) => sql.param(photos.map((photo) => photo[name]));
  return sql`
    select own.url, own.bands, own.created_at, asked.owner_id, ${fingerprints.pictureId},
      ${differingBits(sql`own.bands`, fingerprints.bands)} as distance
    from unnest(${every('url')}::text[], ${every('ownerId')}::uuid[]) asked (url, owner_id)
    join ${fingerprints} own using (url)
    join ${fingerprints} on ${isExemplarNear(sql`own.bands`)}`;
}

/** The best claim that anyone else has to each picture: an approved copy, or else the oldest. */
const selectRivals = sql`
  select asked.*, rival.* from (select distinct picture_id, owner_id from near) asked,
  lateral (
    select url, listing_id, is_approved, uploaded_at from ${shownPhotos}
    where picture_id = asked.picture_id and owner_id <> asked.owner_id
    order by is_approved desc nulls last, uploaded_at limit 1
  ) rival`;

/**
 * The photos of these listings that another owner's listing shows. An unapproved later copy casts
 * no doubt on its original.
 * @returns {Promise<Map<string, { url: string, otherUrl: string, otherListingId: string }>>} By `url`.
 */
export const findReusedPhotos = (services, submitted) =>
  transaction(services, async (services) => {
    const asked = submitted.flatMap(({ photos, ownerId }) =>
      photos.map((url) => ({ url, ownerId })),
    );
    const rivalsBands = sql`(select bands from ${fingerprints} where url = rivals.url)`;
    await keepToIndexes(services);
    const { rows } = await services.db.execute(sql`
      with near as materialized (${selectNearPictures(asked)}), rivals as materialized (${selectRivals})
      select distinct on (near.url) near.url, rivals.url as "otherUrl", listing_id as "otherListingId"
      from near join rivals using (picture_id, owner_id)
      where (is_approved or uploaded_at < near.created_at)
        and least(distance, ${differingBits(sql`near.bands`, rivalsBands)}) <= ${MAX_DIFFERING_BITS}
      order by near.url, distance`);
    return new Map(rows.map((row) => [row.url, row]));
  });
