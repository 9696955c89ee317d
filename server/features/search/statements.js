// The questions that search asks of the database. Each function takes a search's shape, and
// gives a `query` and the `fields` to select from it.
import { sql } from 'drizzle-orm';
import { kmTo } from './distances.js';
import { given, matchesThroughFinder, omittersThroughFinder } from './matching.js';
import { ORDERS } from './orders.js';
import { orderBy, withPage } from './page.js';

/**
 * One row: the total, the cards of a page joined by commas, and where the next page starts. The
 * `limit` is one more than is `shown`, so a page that reaches it has another after it.
 */
function cards(shape) {
  const inOrder = orderBy(ORDERS[shape.sort]);
  const shown = given('shown');
  const shownCards = sql`array(select ${shape.source.cardOf(sql`shown_id`)} from unnest(ids[:${shown}]) shown_id)`;
  return {
    query: sql`${withPage(shape, ['id'])}
      select
        (select total from collected),
        array_agg(key ${inOrder}) as keys,
        array_agg(id ${inOrder}) as ids
      from page`,
    fields: {
      total: sql`total`,
      cards: sql`array_to_string(${shownCards}, ',')`,
      hasMore: sql`cardinality(ids) > ${shown}`,
      lastKey: sql`keys[${shown}]`.mapWith(Number),
      lastId: sql`ids[${shown}]`,
    },
  };
}

/** One row: the total, and the pins of a page as JSON text. */
const pins = (shape) => ({
  query: sql`${withPage(shape, ['id', 'lat', 'lng', 'price'])}
    select (select total from collected), coalesce(json_agg(pin)::text, '[]') as pins
    from (select id, lat, lng, price from page) pin`,
  fields: { total: sql`total`, pins: sql`pins` },
});

/** A row for each of the `limit` matches nearest to a point, other than `exceptId`, with its card. */
function nearest(shape) {
  const nearestIds = sql`
    select id, ${kmTo(given('lat'), given('lng'))} as km
    from ${shape.source.rows} where ${matchesThroughFinder(shape)} and id <> ${given('exceptId')}
    order by km, id limit ${given('limit')}`;
  return {
    query: sql`select ${shape.source.cardOf(sql`near.id`)} as card from (${nearestIds}) near order by km, id`,
    fields: { card: sql`card`.mapWith(JSON.parse) },
  };
}

/** One row: how many listings a `where` clause picks, up to `enough`. */
const counting = (whereOf) => (shape) => ({
  query: sql`select count(*)::int as total
    from (select from ${shape.source.rows} where ${whereOf(shape)} limit ${given('enough')}) match`,
  fields: { total: sql`total` },
});

/** One row: the prices of a page. */
const prices = (shape) => ({
  query: sql`${withPage(shape, ['id', 'price'])}
    select coalesce(json_agg(price)::text, '[]') as prices from page`,
  fields: { prices: sql`prices`.mapWith(JSON.parse) },
});

export const STATEMENTS = {
  cards,
  pins,
  nearest,
  prices,
  count: counting(matchesThroughFinder),
  omitters: counting(omittersThroughFinder),
};
