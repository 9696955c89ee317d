import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { FACILITIES } from '#domain/estimates/traits.js';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

export const marketOf = ({ cityId, type, purpose }) =>
  sql`${cityId}::text || ${type} || ${purpose}`;

/**
 * A pin on a plane where each city, type and purpose has a strip of its own. Without an extension,
 * that is how one GiST index finds the nearest pins of a single market.
 */
export const spotOf = ({ lat, lng, ...market }) =>
  sql`point(${lng}::float8 + 1000 * (hashtext(${marketOf(market)}) % 100000), ${lat})`;

const eachFacility = FACILITIES.map((name) => `('${name}' = any(amenities))::int`);

// The last two are as `derivedTraits` works them out.
const FIGURES = [
  ...['price', 'area_sqft', 'rooms', `'"' || furnishing || '"'`, 'lat', 'lng'],
  ...['bathrooms', 'floor', 'total_floors', 'built_year'],
  `coalesce(sharing, case when type = 'room' then 1 end)`,
  `case when cardinality(amenities) > 0 then ${eachFacility.join(' + ')} end`,
];
const figuresAsJson = sql.raw(
  FIGURES.map((figure) => `coalesce((${figure})::text, 'null')`).join(` || ',' || `),
);

/** Each listing as it stood when last live. A trigger on `listings` writes these rows. */
export const comparables = pgTable(
  'comparables',
  {
    listingId: uuid().primaryKey(),
    verifiedAt: instant().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    price: integer().notNull(),
    areaSqft: integer().notNull(),
    rooms: integer(),
    /** Whether the listing is live or closed now. */
    isCounted: boolean().notNull(),
    isPublic: boolean().notNull().default(false),
    cityId: text().notNull(),
    type: text().notNull(),
    purpose: text().notNull(),
    locality: text().notNull(),
    localityKey: text().notNull(),
    localityFamilyKey: text().notNull(),
    furnishing: text(),
    society: text(),
    societyKey: text(),
    bathrooms: integer(),
    sharing: integer(),
    builtYear: integer(),
    floor: integer(),
    totalFloors: integer(),
    amenities: text().array(),
    /** The items of a JSON array, kept ready: writing JSON at each read was the dearer part of it. */
    figures: text().generatedAlwaysAs(figuresAsJson),
  },
  (table) => {
    const market = [table.cityId, table.type, table.purpose];
    const byArea = [...market, table.areaSqft, table.verifiedAt, table.price];
    const counted = sql`${table.isCounted}`;
    const lookUpsAmong = (name, isIncluded) => [
      index(`${name}_in_locality`)
        .on(table.localityFamilyKey, ...byArea, table.localityKey)
        .where(isIncluded),
      index(`${name}_in_city`)
        .on(...byArea)
        .where(isIncluded),
      index(`${name}_in_society`)
        .on(table.societyKey, ...byArea)
        .where(sql`${isIncluded} and ${table.societyKey} is not null`),
      index(`${name}_by_sharing`)
        .on(table.localityFamilyKey, ...market, table.sharing, table.verifiedAt)
        .where(sql`${isIncluded} and ${table.sharing} is not null`),
    ];
    return [
      ...lookUpsAmong('comparables', counted),
      ...lookUpsAmong('public_comparables', sql`${counted} and ${table.isPublic}`),
      index('comparables_near').using('gist', spotOf(table)).where(counted),
      index('comparables_by_age').on(table.verifiedAt),
    ];
  },
);

export const estimates = pgTable(
  'estimates',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    input: jsonb().notNull(),
    rentLow: integer(),
    rentHigh: integer(),
    valueLow: integer(),
    valueHigh: integer(),
    comparables: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('estimates_by_user').on(table.userId),
    index('estimates_by_age').on(table.createdAt),
  ],
);
