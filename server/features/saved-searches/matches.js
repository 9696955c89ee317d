import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables.js';
import { listings } from '../listings/tables.js';
import { meets } from '../search/conditions.js';
import { liveCards, liveListings as live } from '../search/tables.js';
import { savedSearches as saved, sentAlerts as sent } from './tables.js';

// Unlike NOT EXISTS, this is one look-up for each match however stale the planner's figures are.
const isUntold = sql`(select true from ${sent}
  where ${sent.listingId} = ${live.id} and ${sent.userId} = ${saved.userId}) is null`;

const matchesOf = ({ listingIds, limit, userId }) => sql`
  select ${live.id} as listing_id, seeker.user_id
  from ${live} join ${listings} on ${listings.id} = ${live.id}, lateral (
    select ${saved.userId} from ${saved}
    where ${meets(saved)} and ${saved.userId} <> ${listings.ownerId} and ${isUntold}
      ${userId && sql`and ${saved.userId} = ${userId}`}
    order by ${saved.createdAt} desc limit ${limit}
  ) seeker
  where ${live.id} = any(${sql.param(listingIds)}::uuid[]) limit ${limit}`;

// With the account held, a deletion under way either comes first or finds the alert to remove.
const hasAccount = sql`(select ${users.deletedAt} is null from ${users}
  where ${users.id} = found.user_id for key share)`;

/**
 * Finds up to `limit` saved searches that these listings meet, the latest saved first, and notes
 * their users as told. A listing's owner and those told of it before are passed over. The notes are
 * written in one order, so that two claims at once cannot deadlock.
 * @param {{ listingIds: string[], limit: number, userId?: string }} wanted
 * @returns {Promise<{ matches: { card: object, userIds: string[] }[], isAll: boolean }>}
 */
export async function claimMatches({ db }, wanted) {
  const { rows } = await db.execute(sql`
    with found as (${matchesOf(wanted)}), claimed as (
      insert into ${sent} (listing_id, user_id)
      select listing_id, user_id from found where ${hasAccount} order by listing_id, user_id
      on conflict do nothing returning listing_id, user_id
    )
    select (select card from ${liveCards} where id = found.listing_id), count(*)::int as searches,
      array(select user_id::text from claimed where listing_id = found.listing_id) as seekers
    from found group by listing_id`);
  return {
    matches: rows.map(({ card, seekers }) => ({ card: JSON.parse(card), userIds: seekers })),
    isAll: rows.reduce((sum, { searches }) => sum + searches, 0) < wanted.limit,
  };
}
