import { sql } from 'drizzle-orm';
import { lowerPrices } from '#domain/listing-stats/advice.js';
import { savedSearches as saved } from '../saved-searches/tables.js';
import { meets } from '../search/conditions.js';
import { liveListings as live } from '../search/tables.js';

// Keeps the work small in a busy city. Beyond it the counts are too low, and never too high.
const MOST_SEARCHES = 300;

/** At each of a few lower prices, how many people have a saved search that only the price fails. */
export async function reachOf({ db }, { id, ownerId, price }) {
  const prices = lowerPrices(price);
  const { rows } = await db.execute(sql`
    select seeker.* from ${live}, lateral (
      select ${saved.userId} as "userId", ${saved.priceMin} as least, ${saved.priceMax} as most
      from ${saved}
      where ${meets(saved, ['price'])} and ${saved.userId} <> ${ownerId}
        and ${saved.priceMax} >= ${prices.at(-1)} and ${saved.priceMax} < ${price}
      order by ${saved.createdAt} desc limit ${MOST_SEARCHES}
    ) seeker where ${live.id} = ${id}`);
  return prices.map((lower) => {
    const met = rows.filter(({ least, most }) => least <= lower && lower <= most);
    return { price: lower, seekers: new Set(met.map(({ userId }) => userId)).size };
  });
}
