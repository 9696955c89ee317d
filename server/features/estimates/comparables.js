import { sql } from 'drizzle-orm';
import { ENOUGH_COMPARABLES, comparableAreas, comparableSince } from '#domain/estimates/range.js';
import { isLetPerPerson } from '#domain/listings/kinds.js';
import { preparedOnce } from '../../plumbing/db/prepared.js';
import { comparables, marketOf, spotOf } from './tables.js';

// The market view reads a few dozen rows however many listings there are, since more made it no more
// accurate. Those chosen by area are this many larger and this many smaller.
const NEAREST = { inLocality: 8, inSociety: 4, inCity: 8, toPin: 16, sharedAlike: 12 };
/** With fewer than this from the locality, the city and the neighbourhood are read too. */
const THIN_LOCALITY = 12;
const NEARBY_DEGREES = 0.06;
const AREA_REACH = 2;
const ANY_AREA = { smallest: 0, largest: 2 ** 31 - 1 };
const NO_LISTING = '00000000-0000-0000-0000-000000000000';

const TYPE_OF_GIVEN = {
  cityId: 'text',
  type: 'text',
  listingId: 'uuid',
  since: 'timestamptz',
  familyKeys: 'text[]',
  partKey: 'text',
  societyKey: 'text',
  areaSqft: 'int',
  areaMin: 'int',
  areaMax: 'int',
  smallest: 'int',
  largest: 'int',
  sharing: 'int',
  lat: 'float8',
  lng: 'float8',
  hasPin: 'boolean',
  isPinExact: 'boolean',
};

// Each use of a placeholder is a parameter of its own, to be sent and parsed. So the values go once,
// in a single row, which the planner folds back into every place that names it.
const givenRow = sql`(select ${sql.join(
  Object.entries(TYPE_OF_GIVEN).map(
    ([name, type]) => sql`${sql.placeholder(name)}::${sql.raw(type)} as ${sql.identifier(name)}`,
  ),
  sql`, `,
)}) given`;
const given = (name) => sql`given.${sql.identifier(name)}`;
// Written into the statement, so that the planner can keep one plan for it.
const constant = (number) => sql.raw(String(number));

const counts = sql`is_counted and verified_at >= ${given('since')}`;
const inMarket = sql`${counts} and city_id = ${given('cityId')} and type = ${given('type')}
  and purpose = asked.purpose`;
const families = given('familyKeys');
const inNumberedPart = sql`(locality_key = ${given('partKey')}) is not false`;
const inLocality = sql`locality_family_key = any(${families}) and ${inNumberedPart}`;
const inFamily = sql`locality_family_key = family and ${inNumberedPart}`;

const fromEachFamily = (rows) =>
  sql`select found.* from unnest(${families}) family, lateral (${rows}) found`;

const ratesWhere = (place) => sql`
  select price::float8 / area_sqft as rate from comparables
  where ${inMarket} and ${place} and area_sqft between ${given('areaMin')} and ${given('areaMax')}`;

// The offset keeps the planner from making this a join, for which it would read the whole city.
const localRates = fromEachFamily(sql`${ratesWhere(inFamily)} offset 0`);
const cityRates = ratesWhere(sql`true`);

const medianOf = (rates) => sql`
  select count(*)::int as comparables,
    percentile_cont(0.5) within group (order by rate) as median_rate
  from (${rates}) rates`;

// Coalesce stops at its first value, so the city is read only when the locality has too few.
const rate = sql`coalesce(
  (select json_build_array(comparables, median_rate, true) from (${medianOf(localRates)}) found
    where comparables >= ${constant(ENOUGH_COMPARABLES)}),
  (select json_build_array(comparables, median_rate, false) from (${medianOf(cityRates)}) found))`;

const candidatesWhere = (condition, order, limit) => sql`(
  select listing_id, figures, area_sqft, verified_at, locality_family_key, locality_key, society_key
  from comparables
  where ${condition} and listing_id <> ${given('listingId')}
  order by ${order} limit ${constant(limit)})`;

// The index is in order only within a family, so each family gives its own best few.
const candidatesInLocality = (condition, order, limit) => sql`(
  ${fromEachFamily(candidatesWhere(sql`${condition} and ${inFamily}`, order, limit))}
  order by ${order} limit ${constant(limit)})`;

const nearestInArea = (find, condition, eachWay) => sql`
  ${find(
    sql`${condition} and area_sqft between ${given('smallest')} and ${given('areaSqft')}`,
    sql`area_sqft desc, verified_at desc`,
    eachWay,
  )}
  union all
  ${find(
    sql`${condition} and area_sqft > ${given('areaSqft')} and area_sqft <= ${given('largest')}`,
    sql`area_sqft`,
    eachWay,
  )}`;

const market = { cityId: given('cityId'), type: given('type'), purpose: sql`asked.purpose` };
const pin = spotOf({ ...market, lat: given('lat'), lng: given('lng') });
const isLocalityThin = sql`(select count(*) from in_locality) < ${constant(THIN_LOCALITY)}`;

// Naming the market's columns one by one would tempt the planner to read the whole city. It
// cannot see into coalesce; if it expected few matches, it would read the whole circle and sort it.
const nearestToPin = candidatesWhere(
  sql`(${given('isPinExact')} or ${given('hasPin')} and ${isLocalityThin})
    and ${spotOf(comparables)} <@ circle(${pin}, ${constant(NEARBY_DEGREES)})
    and ${counts} and coalesce(${marketOf(comparables)} = ${marketOf(market)}
      and area_sqft between ${given('smallest')} and ${given('largest')}, false)`,
  sql`${spotOf(comparables)} <-> ${pin}`,
  NEAREST.toPin,
);

const nearestInCity = nearestInArea(
  candidatesWhere,
  sql`${inMarket} and ${isLocalityThin}`,
  NEAREST.inCity,
);

// A society is known within its locality, since a city has many a "Sai Residency".
const inSociety = sql`society_key = ${given('societyKey')} and ${inLocality}`;
const nearestInSociety = nearestInArea(
  candidatesWhere,
  sql`${given('societyKey')} is not null and ${inMarket} and ${inSociety}`,
  NEAREST.inSociety,
);

const sharedAlike = candidatesInLocality(
  sql`${inMarket} and sharing = ${given('sharing')}`,
  sql`verified_at desc`,
  NEAREST.sharedAlike,
);

const LOOKUPS_BY_NAME = [nearestInCity, nearestInSociety];

const candidatesAmong = (lookups) => sql`(
  with in_locality as (${nearestInArea(candidatesInLocality, inMarket, NEAREST.inLocality)})
  select concat('[', string_agg('[' || figures || ',' || (${inLocality})::text
    || ',' || ((${inSociety}) is true)::text || ']', ','), ']')
  from (
    select distinct on (listing_id) *
    from (table in_locality union all ${sql.join(lookups, sql` union all `)}) repeated
  ) found)`;

// This name hides the table's, and the planner folds it into each lookup, for the public indexes.
const amongPublic = (query) => sql`(with comparables as not materialized
  (select * from ${comparables} where is_public) select ${query})`;
const amongAll = (query) => query;

const readRate = ([count, medianRate, isLocal]) => ({ comparables: count, medianRate, isLocal });

/** In the order of the table's `figures`. */
const readCandidate = ([
  price,
  areaSqft,
  rooms,
  furnishing,
  lat,
  lng,
  bathrooms,
  floor,
  totalFloors,
  builtYear,
  sharing,
  facilities,
  isLocal,
  isInSociety,
]) => ({
  price,
  areaSqft,
  rooms,
  furnishing,
  lat,
  lng,
  bathrooms,
  floor,
  totalFloors,
  builtYear,
  sharing,
  facilities,
  isLocal,
  isInSociety,
});

const readCandidates = (json) => JSON.parse(json).map(readCandidate);

const areasWithinReach = ({ type, sharing, areaSqft }) =>
  isLetPerPerson({ type, sharing })
    ? ANY_AREA
    : { smallest: Math.ceil(areaSqft / AREA_REACH), largest: areaSqft * AREA_REACH };

/** The caller's transaction if there is one, and otherwise the connections that plan only once. */
const readerOf = ({ db, database }) => (db === database.db ? database.searchDb : db);

function finder(name, fieldsAmong, purposes) {
  const statementWith = (suffix, among, lookups) =>
    preparedOnce(name + suffix, (db) =>
      db
        .select({
          purpose: sql`asked.purpose`,
          ...fieldsAmong(among),
          candidates: among(candidatesAmong(lookups)).mapWith(readCandidates),
        })
        .from(sql`(values ${purposes}) asked (purpose), ${givenRow}`),
    );
  // A lookup costs time to set up even when it finds nothing, and few properties are shared.
  const statementsWith = (suffix, among, lookups) => ({
    usual: statementWith(suffix, among, lookups),
    shared: statementWith(`${suffix}_shared`, among, [...lookups, sharedAlike]),
  });
  const ofMembers = statementsWith('', amongAll, [nearestToPin, ...LOOKUPS_BY_NAME]);
  const ofGuests = statementsWith('_public', amongPublic, LOOKUPS_BY_NAME);
  const statementFor = ({ isForGuest }, { sharing }) =>
    (isForGuest ? ofGuests : ofMembers)[sharing ? 'shared' : 'usual'];
  return (services, property) =>
    statementFor(
      services,
      property,
    )(readerOf(services)).execute({
      ...property,
      ...comparableAreas(property.areaSqft),
      familyKeys: property.scope.familyKeys,
      partKey: property.scope.key ?? null,
      ...areasWithinReach(property),
      since: comparableSince(services.clock.now()).toISOString(),
      listingId: property.listingId ?? NO_LISTING,
      hasPin: Boolean(property.pin),
      lat: property.pin?.lat ?? 0,
      lng: property.pin?.lng ?? 0,
    });
}

/** For a property that `asCompared` has read: one row of `{ candidates }` for its market view. */
export const findCandidates = finder(
  'market_candidates',
  () => ({}),
  sql`(${sql.placeholder('purpose')}::text)`,
);

/** The same for rent and for sale in one trip, each row with its `purpose` and median `rate`. */
export const findComparables = finder(
  'estimate_comparables',
  (among) => ({ rate: among(rate).mapWith(readRate) }),
  sql`('rent'), ('sale')`,
);
