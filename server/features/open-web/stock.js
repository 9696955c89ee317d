import { sql } from 'drizzle-orm';
import { PURPOSES } from '#domain/listings/kinds.js';
import { localitiesOf, localityScope } from '#domain/localities.js';
import { ENOUGH_TO_INDEX } from '#domain/open-web/places.js';
import { remembering } from '../../plumbing/remember.js';
import * as code from '../search/codes.js';
import { openListings } from '../search/tables.js';

/** What a search for the locality covers, in the codes of search's rows. */
const scopeOf = remembering((cityId, name) => {
  const { familyKeys, key } = localityScope(cityId, name);
  return { name, families: familyKeys.map(code.place.of), part: key && code.place.of(key) };
});

/**
 * Those of a city's listed localities that have public listings, in the order given. Counting stops
 * at `ENOUGH_TO_INDEX`, so the one statement reads a few rows for each however many there are.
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
  const scopes = JSON.stringify(names.map((name) => scopeOf(cityId, name)));
  // Each family is looked up by itself, in the index's order. Otherwise the planner, seeing the
  // limit, would read the table in the hope of an early find.
  const { rows } = await db.execute(sql`
    select name, (
      select count(*)::int from unnest(families) wanted, lateral (
        select from ${openListings}
        where family = wanted and market in ${markets} and (locality = part) is not false
        order by family, market, price limit ${ENOUGH_TO_INDEX}
      ) found
    ) as count
    from json_to_recordset(${scopes}) scope (name text, families bigint[], part bigint)`);
  return rows.filter(({ count }) => count > 0);
}
