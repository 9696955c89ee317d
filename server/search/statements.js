// The SQL of search. Each statement depends only on its finder and its order, never on a search's
// values, so there are few of them and each is planned once.
import { sql } from 'drizzle-orm';
import { criteriaOf, meets } from './criteria.js';
import { liveListings as live } from './tables.js';

const ASCENDING = { direction: sql`asc`, beyond: sql`>`, start: -1 };
const DESCENDING = { direction: sql`desc`, beyond: sql`<`, start: Number.MAX_SAFE_INTEGER };

export const ORDERS = {
  newest: { lead: live.byNewest, key: live.listedAt, ...DESCENDING },
  price_asc: { lead: live.byPrice, key: live.price, ...ASCENDING },
  price_desc: { lead: live.byPrice, key: live.price, ...DESCENDING },
  area_asc: { lead: live.byArea, key: live.area, ...ASCENDING },
  area_desc: { lead: live.byArea, key: live.area, ...DESCENDING },
};

const given = sql.placeholder;
const wanted = Object.fromEntries(Object.keys(criteriaOf({})).map((name) => [name, given(name)]));

const matchesThrough = (finder) =>
  sql`${live} where ${live[finder]} = any(${given('keys')}) and ${meets(wanted)}`;

const cardOf = (id) => sql`(select ${live.card} from ${live} where ${live.id} = ${id})`;

/**
 * Collects matches up to `enough`. If that is all of them, it sorts them. Otherwise matches are
 * common, and a walk along the sorting index soon fills the page.
 */
function withPage(finder, sort, columns) {
  const { lead, key, direction, beyond } = ORDERS[sort];
  const cursor = sql`(${given('afterKey')}::bigint, ${given('afterId')}::uuid)`;
  const onePage = sql`order by key ${direction}, id ${direction} limit ${given('limit')}`;
  return sql`with found as materialized (
      select ${key} as key, ${columns} from ${matchesThrough(finder)} limit ${given('enough')}
    ), tally as (
      select count(*)::int as total, count(*) = ${given('enough')} as is_common from found
    ), page as (
      (select * from found
        where not (select is_common from tally) and (key, id) ${beyond} ${cursor} ${onePage})
      union all
      (select ${key} as key, ${columns} from ${live}
        where (select is_common from tally) and ${lead} = ${wanted.market}
          and (${key}, id) ${beyond} ${cursor} and ${meets(wanted)} ${onePage})
    )`;
}

export const STATEMENTS = {
  cards: (finder, sort) => ({
    fields: { key: sql`key`.mapWith(Number), id: sql`id`, total: sql`total`, card: sql`card` },
    query: sql`${withPage(finder, sort, sql`id`)}
      select key, id, (select total from tally), ${cardOf(sql`page.id`)} from page
      order by key ${ORDERS[sort].direction}, id ${ORDERS[sort].direction}`,
  }),

  pins: (finder, sort) => ({
    fields: { total: sql`total`, pins: sql`pins` },
    query: sql`${withPage(finder, sort, sql`id, lat, lng, price`)}
      select (select total from tally), coalesce(json_agg(pin)::text, '[]') as pins
      from (select id, lat, lng, price from page) pin`,
  }),

  // Within a city the ground is as good as flat.
  nearest: (finder) => ({
    fields: { card: sql`card`.mapWith(JSON.parse) },
    query: sql`select ${cardOf(sql`near.id`)} from (
        select id, (lat - ${given('lat')}) ^ 2 + ((lng - ${given('lng')}) * cosd(lat)) ^ 2 as gap
        from ${matchesThrough(finder)} and id <> ${given('exceptId')}
        order by gap, id limit ${given('limit')}
      ) near order by gap, id`,
  }),
};
