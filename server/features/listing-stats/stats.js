import { eq, sql } from 'drizzle-orm';
import { addDays, fromIst, istDate } from '#domain/basics/time.js';
import { CHARTED_DAYS, fixesFor, quietReasonOf } from '#domain/listing-stats/advice.js';
import { enquiries } from '../enquiries/tables.js';
import { marketFor } from '../estimates/estimates.js';
import { findNamedListing } from '../listings/named.js';
import { listings } from '../listings/tables.js';
import { shortlist } from '../shortlist/tables.js';
import { dailyViews } from '../views/tables.js';
import { reachOf } from './reach.js';

/** Each measure's count on each day from `firstDay`, and on all earlier days under a null `day`. */
async function countsOf({ db }, { id, ownerId }, firstDay) {
  const dayOf = (instant) => sql`case when ${instant} >= ${fromIst(firstDay).toISOString()}
    then (${instant} at time zone interval '+05:30')::date end`;
  const { rows } = await db.execute(sql`
    select measure, day::text, count::int from (
      select 'views' as measure, case when day >= ${firstDay} then day end as day, sum(views) as count
      from ${dailyViews} where ${dailyViews.listingId} = ${id} group by 2
      union all
      select 'saves', ${dayOf(shortlist.createdAt)}, count(*) from ${shortlist}
      where ${shortlist.listingId} = ${id} and ${shortlist.userId} <> ${ownerId} group by 2
      union all
      select 'contacts', ${dayOf(enquiries.createdAt)}, count(*) from ${enquiries}
      where ${enquiries.listingId} = ${id} group by 2
    ) counts`);
  return rows;
}

function totalsOf(counts) {
  const totals = { views: 0, saves: 0, contacts: 0 };
  for (const { measure, count } of counts) totals[measure] += count;
  return totals;
}

async function fixesOf(services, listing) {
  if (listing.status !== 'live') return [];
  const market = await marketFor(services, listing);
  return fixesFor(listing, { market, reach: await reachOf(services, listing) });
}

/** How one of the owner's listings is doing. */
export async function statsOf(services, owner, id) {
  const listing = await findNamedListing(services, id, eq(listings.ownerId, owner.id));
  const now = services.clock.now();
  const firstDay = addDays(istDate(now), 1 - CHARTED_DAYS);
  const counts = await countsOf(services, listing, firstDay);
  const totals = totalsOf(counts);
  const recent = totalsOf(counts.filter(({ day }) => day));
  return {
    ...totals,
    days: Array.from({ length: CHARTED_DAYS }, (_, index) => addDays(firstDay, index)).map(
      (day) => ({ day, ...totalsOf(counts.filter((count) => count.day === day)) }),
    ),
    quietReason: totals.contacts > 0 ? null : quietReasonOf(listing, recent.views, now),
    fixes: await fixesOf(services, listing),
    listing,
  };
}
