import { createHmac, randomBytes } from 'node:crypto';
import { eq, lt, sql } from 'drizzle-orm';
import { istDate } from '#domain/basics/time.js';
import { inBatches } from '../../plumbing/db/batches.js';
import { purgeRows } from '../../plumbing/db/purge.js';
import { transaction } from '../../plumbing/services.js';
import { listings } from '../listings/tables.js';
import { notedViews } from './noting.js';
import { dailyViews, viewKeys, viewMarks } from './tables.js';

/** The first server to count a day's views chooses its key. */
async function keyOf({ db }, day) {
  const [{ key }] = await db
    .insert(viewKeys)
    .values({ day, key: randomBytes(32).toString('hex') })
    .onConflictDoUpdate({ target: viewKeys.day, set: { day } })
    .returning();
  return key;
}

const markOf = (key, view) => createHmac('sha256', key).update(view).digest('hex').slice(0, 32);

/** Counts those of one day's views that no server has counted. The key's lock makes them take turns. */
const countNew = (services, day, views) =>
  transaction(services, async (services) => {
    const key = await keyOf(services, day);
    const marked = views.map(([view, { listingId }]) => ({ mark: markOf(key, view), listingId }));
    await services.db.execute(sql`
      with noted as (
        select * from json_to_recordset(${JSON.stringify(marked)}) as noted(mark uuid, "listingId" uuid)
      ), fresh as (
        insert into ${viewMarks} (mark, day) select mark, ${day}::date from noted order by mark
        on conflict do nothing returning mark
      )
      insert into ${dailyViews} (listing_id, day, views)
      select "listingId", ${day}::date, count(*) from noted join fresh using (mark)
      where (select ${listings.deletedAt} is null from ${listings} where ${listings.id} = "listingId")
      group by "listingId"
      on conflict (listing_id, day) do update set views = ${dailyViews.views} + excluded.views`);
  });

/** Stores what this server has noted. A batch that fails stays noted, and is safe to store again. */
export async function storeViews(services) {
  const noted = notedViews(services);
  const all = [...noted];
  for (const day of new Set(all.map(([, view]) => view.day))) {
    for (const batch of inBatches(all.filter(([, view]) => view.day === day))) {
      await countNew(services, day, batch);
      for (const [view] of batch) noted.delete(view);
    }
  }
}

export const dropOldKeys = ({ db, clock }) =>
  db.delete(viewKeys).where(lt(viewKeys.day, istDate(clock.now())));

export const dropOldMarks = (services) =>
  purgeRows(services, viewMarks.mark, { where: lt(viewMarks.day, istDate(services.clock.now())) });

export const forgetViews = ({ db }, { listing }) =>
  db.delete(dailyViews).where(eq(dailyViews.listingId, listing.id));
