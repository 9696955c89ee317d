import { and, desc, eq, gte, sql } from 'drizzle-orm';
import { CITY_IDS } from '#domain/basics/cities.js';
import { gistText } from '#domain/figures/empty-searches.js';
import { figuresFrom } from '#domain/figures/figures.js';
import { latestWeeks } from '#domain/figures/weeks.js';
import { amountsToAdd, emptySearches, weeklySums } from './tables.js';

/** Sums by name, under `week` or, `byCity`, under the week and city joined by a space. */
async function sumsSince({ db }, firstWeek, { cityId, byCity }) {
  const rowsOf = (table) => sql`select week, city_id, name, amount from ${table}
    where ${and(gte(table.week, firstWeek), cityId && eq(table.cityId, cityId))}`;
  const key = byCity ? sql`week || ' ' || city_id` : sql`week::text`;
  const { rows } = await db.execute(sql`
    select key, json_object_agg(name, amount) as sums from (
      select ${key} as key, name, sum(amount) as amount
      from (${rowsOf(weeklySums)} union all ${rowsOf(amountsToAdd)}) amounts group by 1, 2
    ) named group by key`);
  return new Map(rows.map(({ key, sums }) => [key, sums]));
}

const figuresOf = (sums = {}, cityId) => ({ ...figuresFrom(sums), ...(cityId && { texts: null }) });

/** The latest weeks' figures, oldest first, for one city or for all together. */
export async function weeklyFigures(services, { cityId, weeks: count }) {
  const weeks = latestWeeks(services.clock.now(), count);
  const sums = await sumsSince(services, weeks[0], { cityId });
  return weeks.map((week) => ({ week, ...figuresOf(sums.get(week), cityId) }));
}

/** The same with each city apart. Unless one is named, each week ends with all cities together. */
export async function figuresByCity(services, query) {
  const asked = await weeklyFigures(services, query);
  if (query.cityId) return asked.map((figures) => ({ ...figures, cityId: query.cityId }));
  const sums = await sumsSince(services, asked[0].week, { byCity: true });
  return asked.flatMap(({ week, ...together }) => [
    ...CITY_IDS.map((cityId) => ({
      week,
      cityId,
      ...figuresOf(sums.get(`${week} ${cityId}`), cityId),
    })),
    { week, ...together },
  ]);
}

/** A week's commonest searches that found nothing. */
export async function commonestEmptySearches({ db }, { week, cityId, limit }) {
  const rows = await db
    .select()
    .from(emptySearches)
    .where(and(eq(emptySearches.week, week), cityId && eq(emptySearches.cityId, cityId)))
    .orderBy(desc(emptySearches.count))
    .limit(limit);
  return rows.map(({ gist, ...row }) => ({ ...row, place: gist.place, wanted: gistText(gist) }));
}
