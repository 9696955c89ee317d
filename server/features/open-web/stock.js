import { sql } from 'drizzle-orm';
import { PURPOSES } from '#domain/listings/kinds.js';
import { localitiesOf, localityScope } from '#domain/localities.js';
import { ENOUGH_TO_INDEX } from '#domain/open-web/places.js';
import { inBatches } from '../../plumbing/db/batches.js';
import { remembering } from '../../plumbing/remember.js';
import * as code from '../search/codes.js';
import { openListings } from '../search/tables.js';

const LOCALITIES_A_STATEMENT = 60;

/** What a search for the locality covers, in the codes of search's rows. */
const scopeOf = remembering((cityId, name) => {
  const { familyKeys, key } = localityScope(cityId, name);
  return { name, families: familyKeys.map(code.place.of), part: key && code.place.of(key) };
});

// The order makes the planner use the index, and not read the table in the hope of an early find. It
// cannot see into coalesce; if it expected few matches, it would read a whole family and sort it.
const countsIn = (markets, scopes) => sql`
  select name, (
    select count(*)::int from unnest(families) wanted, lateral (
      select from ${openListings}
      where family = wanted and market in ${markets} and coalesce(locality = part, true)
      order by family, market, price limit ${ENOUGH_TO_INDEX}
    ) found
  ) as count
  from json_to_recordset(${JSON.stringify(scopes)}) scope (name text, families bigint[], part bigint)`;

/**
 * Those of a city's listed localities that have public listings, in the order given. Each `count` is
 * exact only up to `ENOUGH_TO_INDEX`, so that a few rows are read however many there are.
 * @returns {Promise<{ name: string, count: number }[]>}
 */
export async function stockOfLocalities(
  { db },
  cityId,
  names = localitiesOf(cityId).map(({ name }) => name),
) {
  const markets = Object.keys(PURPOSES).map((purpose) =>
    code.market.of(code.city.of(cityId), code.purpose.of(purpose)),
  );
  const stock = [];
  for (const batch of inBatches(names, LOCALITIES_A_STATEMENT)) {
    const scopes = batch.map((name) => scopeOf(cityId, name));
    stock.push(...(await db.execute(countsIn(markets, scopes))).rows);
  }
  return stock.filter(({ count }) => count > 0);
}
