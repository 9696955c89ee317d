import { sql } from 'drizzle-orm';
import { insertListings, listingBatches, ownedBy } from './bulk-listings.js';

/**
 * Gives an owner `count` live listings, each with three stored photos, a thread with the seeker
 * and five notices.
 */
export async function fillLargeAccount({ db, clock }, { owner, seeker, count }) {
  for (const rows of listingBatches({ seed: 'large account', count, now: clock.now() })) {
    const urls = sql.param(rows.flatMap(({ photos }) => photos));
    await db.execute(
      sql`insert into uploads (url, owner_id) select unnest(${urls}::text[]), ${owner.id}`,
    );
    await insertListings(db, 'listings', ownedBy(owner, rows));
  }
  const owned = sql`(select * from listings where owner_id = ${owner.id}) owned`;
  await db.execute(sql`insert into enquiries
      (listing_id, seeker_id, owner_id, status, created_at, active_at)
    select id, ${seeker.id}, owner_id, 'open', created_at, created_at from ${owned}`);
  await db.execute(sql`insert into notifications (user_id, person_id, kind, "values", about, created_at)
    select owner_id, ${seeker.id}, 'enquiry_received', '{}', '{}', created_at
    from ${owned}, generate_series(1, 5)`);
}
