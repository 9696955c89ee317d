import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  bigint,
  doublePrecision,
  index,
  integer,
  pgTable,
  pgView,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { listings } from '../listings/tables.js';
import { LIVE_ROW, OPEN_ROW } from './row.js';
import { FILTERED_FACTS, byFilteredFact } from './stored-filters.js';

const columns = () => ({
  id: uuid().primaryKey(),
  listedAt: bigint({ mode: 'number' }).notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  family: bigint({ mode: 'number' }).notNull(),
  locality: bigint({ mode: 'number' }).notNull(),
  society: bigint({ mode: 'number' }).notNull(),
  market: smallint().notNull(),
  ...byFilteredFact(({ rowColumn }) => rowColumn().notNull()),
  // Each of these leads one index and is in no other, so a query picks its index by naming one.
  byKind: integer().notNull(),
  byBand: integer().notNull(),
  byAmenities: integer().notNull(),
  byNewest: smallint().notNull(),
  byPrice: smallint().notNull(),
  byArea: smallint().notNull(),
});

// An index tests its columns in their order, so those that rule out the most come first.
const COMMON = ['rooms', 'type', 'price', 'areaSqft', 'availableFrom', 'amenities'];
const BOX = ['lat', 'lng'];
const PLACE = ['family', 'locality'];
// A fact that is given no earlier place comes last in every index.
const ENDING = ['listedAt', 'id', ...FILTERED_FACTS];

// A finder's index lacks the columns of searches that `finderFor` sends to another.
const INDEXES = {
  newest: ['byNewest', 'listedAt', 'id', ...COMMON, ...BOX, ...PLACE],
  price: ['byPrice', 'price', 'id', ...COMMON, ...BOX, ...PLACE],
  area: ['byArea', 'areaSqft', 'id', ...COMMON, ...BOX, ...PLACE],
  locality: ['family', 'market', 'price', ...COMMON, ...BOX, ...PLACE],
  band: ['byBand', 'lng', ...COMMON, ...BOX],
  amenities: ['byAmenities', 'price', ...COMMON],
  kind: ['byKind', 'price', ...COMMON],
};

const searchTable = (tableName) =>
  pgTable(tableName, columns(), (table) => [
    ...Object.entries(INDEXES).map(([name, opening]) =>
      index(`${tableName}_by_${name}`).on(
        ...[...new Set([...opening, ...ENDING])].map((column) => table[column]),
      ),
    ),
    // A society has few listings, so its index holds no filters and its searches read the table.
    index(`${tableName}_by_society`).on(table.society, table.market),
  ]);

/**
 * What search reads. Only a trigger on `listings` adds rows, in the transaction of the change.
 * Any index can filter and sort by itself, so the table is visited just for pages changed of late.
 */
export const liveListings = searchTable('live_listings');

/** What it reads for guests: the public ones alone, each at the centre of its locality. */
export const openListings = searchTable('open_listings');

const cardColumns = () => ({ id: uuid().notNull(), card: text().notNull() });

/** Each live listing's card as JSON, ready to send. The same trigger writes them. */
export const liveCards = pgTable('live_cards', cardColumns(), (table) => [
  index('live_cards_by_id').using('hash', table.id),
]);

// The planner cannot see into coalesce. On a new table, it would read an index of all live listings.
const isInSearch = sql`coalesce(${listings.status} = 'live' and ${listings.deletedAt} is null)`;

const isInOpenSearch = sql`coalesce(${listings.isPublic} and ${isInSearch})`;

function viewOfListings(viewName, fields, row, isIncluded) {
  const values = Object.keys(fields).map(
    (name) => sql`${row[name]} as ${sql.identifier(toSnakeCase(name))}`,
  );
  return pgView(viewName, fields).as(
    sql`select ${sql.join(values, sql`,\n`)}
from ${listings} where ${isIncluded}`,
  );
}

// The rows that these tables should hold. The trigger copies from here.
export const liveListingRows = viewOfListings('live_listing_rows', columns(), LIVE_ROW, isInSearch);
export const liveCardRows = viewOfListings('live_card_rows', cardColumns(), LIVE_ROW, isInSearch);
export const openListingRows = viewOfListings(
  'open_listing_rows',
  columns(),
  OPEN_ROW,
  isInOpenSearch,
);
