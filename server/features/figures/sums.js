import { count, sql } from 'drizzle-orm';
import { CITY_IDS } from '#domain/basics/cities.js';
import { weekOf } from '#domain/figures/weeks.js';
import { workThrough } from '../../plumbing/db/batches.js';
import * as code from '../search/codes.js';
import { liveListings } from '../search/tables.js';
import { NO_CITY, amountsToAdd, weeklySums } from './tables.js';

/**
 * Adds to the figures, in the caller's transaction.
 * @param {{ cityId?: string, at?: Date, amounts: Record<string, number> }[]} entries
 */
export async function addToFigures({ db, clock }, ...entries) {
  const rows = entries.flatMap(({ cityId, at = clock.now(), amounts }) =>
    Object.entries(amounts).map(([name, amount]) => ({
      week: weekOf(at),
      cityId: cityId ?? NO_CITY,
      name,
      amount,
    })),
  );
  if (rows.length > 0) await db.insert(amountsToAdd).values(rows);
}

/** Writes in one order, so that two servers cannot deadlock. */
export const addUp = (services) =>
  workThrough(services, async ({ db }, limit) => {
    const { rows } = await db.execute(sql`
      with taken as (
        delete from ${amountsToAdd}
        where id = any(array(select id from ${amountsToAdd} limit ${limit} for update skip locked))
        returning *
      ), added as (
        insert into ${weeklySums} (week, city_id, name, amount)
        select week, city_id, name, sum(amount) from taken group by 1, 2, 3 order by 1, 2, 3
        on conflict (week, city_id, name) do update set amount = ${weeklySums.amount} + excluded.amount
      )
      select count(*)::int from taken`);
    return rows[0].count;
  });

/** A week keeps the last count that was made in it. */
export async function countLiveListings({ db, clock }) {
  const { byNewest: market } = liveListings;
  const markets = await db.select({ market, total: count() }).from(liveListings).groupBy(market);
  const totalOf = (cityId, purpose) => {
    const wanted = code.market.of(code.city.of(cityId), code.purpose.of(purpose));
    return markets.find(({ market }) => market === wanted)?.total ?? 0;
  };
  const rows = CITY_IDS.map((cityId) => ({
    week: weekOf(clock.now()),
    cityId,
    name: 'liveListings',
    amount: totalOf(cityId, 'rent') + totalOf(cityId, 'sale'),
  }));
  await db
    .insert(weeklySums)
    .values(rows)
    .onConflictDoUpdate({
      target: [weeklySums.week, weeklySums.cityId, weeklySums.name],
      set: { amount: sql`excluded.amount` },
      setWhere: sql`${weeklySums.amount} <> excluded.amount`,
    });
}
