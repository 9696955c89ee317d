import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { connectTo } from './load.js';

const WRITES_PER_SECOND = 50;

// A prime step spreads the edits over the whole table and over all owners.
const editedRows = (count) =>
  sql`bench.listings source join generate_series(1, ${count}::int, 97) serial using (serial)`;

/** Puts back the seeded values, which the other contenders still hold. */
export async function undoEdits({ db, count }) {
  const seeded = sql`(source.status, source.price, source.area_sqft)`;
  await db.execute(sql`update listings edited set (status, price, area_sqft) = ${seeded}
    from ${editedRows(count)}
    where edited.id = source.id and (edited.status, edited.price, edited.area_sqft) <> ${seeded}`);
  await db.execute(sql`vacuum (index_cleanup on) live_listings, live_cards`);
}

/**
 * Gives a way to have owners edit live listings through the API for some seconds, at a steady rate
 * however slow the answers. That in turn gives the rate reached.
 */
export async function prepareEdits({ db, count }, { url, signIns }) {
  const send = connectTo(url);
  const { rows } = await db.execute(sql`select id, owner_id, source.price, source.area_sqft
    from ${editedRows(count)} join listings edited using (id) order by id`);

  function edit(number) {
    const { id, owner_id: ownerId, price, area_sqft: area } = rows[number % rows.length];
    const more = 1 + Math.floor(number / rows.length);
    // A new price takes a listing out of search and into the staff's queue. A new area shows at once.
    const changes = number % 2 ? { price: price + more } : { areaSqft: area + more };
    return send({
      method: 'PATCH',
      path: `/listings/${id}`,
      headers: { authorization: signIns.get(ownerId), 'content-type': 'application/json' },
      body: JSON.stringify(changes),
    });
  }

  return async (seconds) => {
    const start = performance.now();
    const edits = Array.from({ length: seconds * WRITES_PER_SECOND }, (_, number) =>
      sleep((number * 1000) / WRITES_PER_SECOND, number).then(edit),
    );
    await Promise.all(edits);
    return (edits.length * 1000) / (performance.now() - start);
  };
}
