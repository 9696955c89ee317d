import { sql } from 'drizzle-orm';
import { kmToFirst, kmToSecond } from './distances.js';
import { wanted } from './matching.js';
import { liveListings as live } from './tables.js';

/**
 * @typedef {import('drizzle-orm').SQLWrapper} Sql
 * @typedef {object} Order
 * @property {Sql} key What it sorts by. The id breaks ties.
 * @property {Sql} [marketColumn] The first column of the index that holds a market in this order.
 * @property {Sql} direction
 * @property {Sql} comesAfter The operator for "later in this order".
 * @property {(filters: object) => number} keyBeforeFirst Where the first page starts: at the
 *   search's own bound on the key, if it has one.
 */

const rising = (min) => ({
  direction: sql`asc`,
  comesAfter: sql`>`,
  keyBeforeFirst: (filters) => filters[min] ?? -1,
});

const falling = (max) => ({
  direction: sql`desc`,
  comesAfter: sql`<`,
  keyBeforeFirst: (filters) => Math.min((filters[max] ?? Infinity) + 1, Number.MAX_SAFE_INTEGER),
});

/** Keys are whole numbers, so a distance is in millimetres. */
export const KEYS_PER_KM = 1_000_000;

const summedDistance = sql`((${kmToFirst(wanted)} + ${kmToSecond(wanted)}) * ${sql.raw(String(KEYS_PER_KM))})::bigint`;

/** @type {Record<keyof import('#domain/search/filters.js').SORTS, Order>} */
export const ORDERS = {
  nearest: { key: summedDistance, ...rising() },
  newest: { key: live.listedAt, marketColumn: live.byNewest, ...falling() },
  price_asc: { key: live.price, marketColumn: live.byPrice, ...rising('priceMin') },
  price_desc: { key: live.price, marketColumn: live.byPrice, ...falling('priceMax') },
  area_asc: { key: live.areaSqft, marketColumn: live.byArea, ...rising('areaMin') },
  area_desc: { key: live.areaSqft, marketColumn: live.byArea, ...falling('areaMax') },
};
