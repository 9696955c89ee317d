// Finding one page of a search. When matches are few, it is quickest to collect them all and sort
// them. When they are common, it is quickest to walk an index that is already in order, and stop
// once the page is full. One statement holds both ways, and the count decides which of them runs.
import { sql } from 'drizzle-orm';
import { given, matchesAlongOrder, matchesThroughFinder } from './matching.js';
import { ORDERS } from './orders.js';

/** Collecting stops at this many matches, which then count as common. */
const ENOUGH = given('enough');

/** The last row of the page before. */
const CURSOR = sql`(${given('afterKey')}::bigint, ${given('afterId')}::uuid)`;

/** Sorts rows that have a `key` and an `id`. */
export const orderBy = ({ direction }) => sql`order by key ${direction}, id ${direction}`;

/** "unnest(key) as key, unnest(id) as id". */
const onEach = (sqlFunction, columns) =>
  sql.raw(['key', ...columns].map((name) => `${sqlFunction}(${name}) as ${name}`).join());

const selectLive = ({ source }, order, columns) =>
  sql`select ${order.key} as key, ${sql.raw(columns.join())} from ${source.rows}`;

/** One row: the number of matches collected, and each of their columns as an array. */
const collectMatches = (shape, order, columns) => sql`
  select count(*)::int as total, ${onEach('array_agg', columns)}
  from (${selectLive(shape, order, columns)} where ${matchesThroughFinder(shape)} limit ${ENOUGH}) match`;

/** The page, if every match was collected. Otherwise no rows. */
const sortCollected = (order, columns) => sql`
  select * from (select ${onEach('unnest', columns)} from collected where total < ${ENOUGH}) match
  where (key, id) ${order.comesAfter} ${CURSOR}
  ${orderBy(order)} limit ${given('limit')}`;

/** The page, if matches are common. Otherwise no rows, and the index is never opened. */
const walkInOrder = (shape, order, columns) => sql`
  ${selectLive(shape, order, columns)}
  where (select total = ${ENOUGH} from collected)
    and (${order.key}, id) ${order.comesAfter} ${CURSOR}
    and ${matchesAlongOrder(shape, order)}
  ${orderBy(order)} limit ${given('limit')}`;

/**
 * A `with` clause. Its table `collected` has the `total`, and `page` has up to `limit` rows, each
 * with its sorting `key` and these columns. In an order that no index holds, the page is empty
 * when matches are common.
 * @param {import('./matching.js').Shape} shape
 * @param {string[]} columns `id` among them.
 */
export function withPage(shape, columns) {
  const order = ORDERS[shape.sort];
  const sorted = sql`(${sortCollected(order, columns)})`;
  const walked = order.marketColumn && sql`union all (${walkInOrder(shape, order, columns)})`;
  return sql`with
    collected as materialized (${collectMatches(shape, order, columns)}),
    page as (${sorted} ${walked})`;
}
