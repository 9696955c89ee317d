import { sql } from 'drizzle-orm';
import { liveListings as live } from './tables.js';

/**
 * @typedef {import('drizzle-orm').SQLWrapper} Sql
 * @typedef {object} Order
 * @property {Sql} key What it sorts by. The id breaks ties.
 * @property {Sql} marketColumn The first column of the index that holds a market in this order.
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

/** @type {Record<keyof import('#domain/search/filters.js').SORTS, Order>} */
export const ORDERS = {
  newest: { key: live.listedAt, marketColumn: live.byNewest, ...falling() },
  price_asc: { key: live.price, marketColumn: live.byPrice, ...rising('priceMin') },
  price_desc: { key: live.price, marketColumn: live.byPrice, ...falling('priceMax') },
  area_asc: { key: live.areaSqft, marketColumn: live.byArea, ...rising('areaMin') },
  area_desc: { key: live.areaSqft, marketColumn: live.byArea, ...falling('areaMax') },
};
