// The SQL of search. Each statement depends only on a search's shape, never on its values, so there
// are few of them and each is planned once.
import { and, sql } from 'drizzle-orm';
import { criteriaOf, meets } from './criteria.js';
import { settledBy } from './finders.js';
import { liveCards, liveListings as live } from './tables.js';

// A walk starts at the search's own bound on the key, where there is one.
const rising = (min) => ({
  direction: sql`asc`,
  beyond: sql`>`,
  start: (filters) => filters[min] ?? -1,
});
const falling = (max) => ({
  direction: sql`desc`,
  beyond: sql`<`,
  start: (filters) => Math.min((filters[max] ?? Infinity) + 1, Number.MAX_SAFE_INTEGER),
});

export const ORDERS = {
  newest: { lead: live.byNewest, key: live.listedAt, ...falling() },
  price_asc: { lead: live.byPrice, key: live.price, ...rising('priceMin') },
  price_desc: { lead: live.byPrice, key: live.price, ...falling('priceMax') },
  area_asc: { lead: live.byArea, key: live.area, ...rising('areaMin') },
  area_desc: { lead: live.byArea, key: live.area, ...falling('areaMax') },
};

const given = sql.placeholder;
const wanted = Object.fromEntries(Object.keys(criteriaOf({})).map((name) => [name, given(name)]));

/**
 * @typedef {object} Shape
 * @property {string} finder
 * @property {keyof ORDERS} [sort]
 * @property {string[]} unused The conditions that the search does not need.
 */

// An index skips what lies outside a range several times faster than a set can be tested.
const WITHIN_KIND_RANGES = sql`${live.type} between ${given('typeMin')} and ${given('typeMax')}
  and ${live.rooms} between ${given('roomsMin')} and ${given('roomsMax')}`;

/** @param {string[]} settled The conditions that all of `rows` meet. */
function matchesAmong(rows, settled, { unused }) {
  const inRange = WITHIN_KIND_RANGES.if(!settled.includes('kind'));
  return sql`${live} where ${and(rows, meets(wanted, [...unused, ...settled]), inRange)}`;
}

const matchesThrough = (shape) =>
  matchesAmong(sql`${live[shape.finder]} = any(${given('keys')})`, settledBy(shape.finder), shape);

const cardOf = (id) =>
  sql`(select ${liveCards.card} from ${liveCards} where ${liveCards.id} = ${id})`;

const inOrder = ({ sort }) =>
  sql`order by key ${ORDERS[sort].direction}, id ${ORDERS[sort].direction}`;

/**
 * Collects matches up to `enough`. If that is all of them, it sorts them. Otherwise matches are
 * common, and a walk along the sorting index soon fills the page.
 */
function withPage(shape, columnNames) {
  const { lead, key, beyond } = ORDERS[shape.sort];
  const names = ['key', ...columnNames];
  const each = (apply) => sql.raw(names.map((name) => `${apply}(${name}) as ${name}`).join());
  const columns = sql`${key} as ${sql.raw(names.join())}`;
  const cursor = sql`(${given('afterKey')}::bigint, ${given('afterId')}::uuid)`;
  const onePage = sql`${inOrder(shape)} limit ${given('limit')}`;
  const isCommon = sql`(select total = ${given('enough')} from found)`;
  const ahead = sql`${isCommon} and ${lead} = ${wanted.market} and (${key}, id) ${beyond} ${cursor}`;
  return sql`with found as materialized (
      select count(*)::int as total, ${each('array_agg')}
      from (select ${columns} from ${matchesThrough(shape)} limit ${given('enough')}) match
    ), page as (
      (select * from (select ${each('unnest')} from found where total < ${given('enough')}) match
        where (key, id) ${beyond} ${cursor} ${onePage})
      union all
      (select ${columns} from ${matchesAmong(ahead, ['market'], shape)} ${onePage})
    )`;
}

/** @type {Record<string, (shape: Shape) => { fields: object, query: import('drizzle-orm').SQL }>} */
export const STATEMENTS = {
  // The page holds one row more than is shown, if there is one, to tell that another page follows.
  cards: (shape) => ({
    fields: {
      total: sql`total`,
      cards: sql`array_to_string(
        array(select ${cardOf(sql`shown`)} from unnest(ids[:${given('shown')}]) shown), ',')`,
      hasMore: sql`cardinality(ids) > ${given('shown')}`,
      lastKey: sql`keys[${given('shown')}]`.mapWith(Number),
      lastId: sql`ids[${given('shown')}]`,
    },
    query: sql`${withPage(shape, ['id'])}
      select (select total from found), array_agg(key ${inOrder(shape)}) as keys,
        array_agg(id ${inOrder(shape)}) as ids
      from page`,
  }),

  pins: (shape) => ({
    fields: { total: sql`total`, pins: sql`pins` },
    query: sql`${withPage(shape, ['id', 'lat', 'lng', 'price'])}
      select (select total from found), coalesce(json_agg(pin)::text, '[]') as pins
      from (select id, lat, lng, price from page) pin`,
  }),

  // Within a city the ground is as good as flat.
  nearest: (shape) => ({
    fields: { card: sql`card`.mapWith(JSON.parse) },
    query: sql`select ${cardOf(sql`near.id`)} from (
        select id, (lat - ${given('lat')}) ^ 2 + ((lng - ${given('lng')}) * cosd(lat)) ^ 2 as gap
        from ${matchesThrough(shape)} and id <> ${given('exceptId')}
        order by gap, id limit ${given('limit')}
      ) near order by gap, id`,
  }),
};
