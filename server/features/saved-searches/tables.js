import {
  bigint,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';
import { listings } from '../listings/tables.js';
import { FACT_CRITERIA } from '../search/stored-filters.js';

const listingRef = () => uuid().references(() => listings.id, { onDelete: 'cascade' });

/**
 * What search's `criteriaOf` makes of the filters. Each default passes every listing, so a search
 * that was saved before a filter existed keeps its meaning.
 */
const criteriaColumns = () => ({
  ...Object.fromEntries(
    FACT_CRITERIA.map(({ name, column, of }) => [name, column().notNull().default(of({}))]),
  ),
  south: doublePrecision().notNull(),
  north: doublePrecision().notNull(),
  west: doublePrecision().notNull(),
  east: doublePrecision().notNull(),
  firstLat: doublePrecision(),
  firstLng: doublePrecision(),
  secondLat: doublePrecision(),
  secondLng: doublePrecision(),
  withinKm: doublePrecision(),
  society: bigint({ mode: 'number' }),
  localities: bigint({ mode: 'number' }).array(),
  families: bigint({ mode: 'number' }).array(),
});

// These rule out the most, so the index holds them. It has no room for all.
const TESTED_FIRST = [
  'priceMax',
  'priceMin',
  'areaMin',
  'areaMax',
  'south',
  'north',
  'west',
  'east',
  'availableFrom',
];

export const savedSearches = pgTable(
  'saved_searches',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    createdAt: instant().notNull(),
    market: smallint().notNull(),
    ...criteriaColumns(),
    /** The strings of the search's query. */
    filters: jsonb().notNull(),
  },
  (table) => [
    index('saved_searches_by_user').on(table.userId, table.createdAt, table.id),
    index('saved_searches_to_match').on(
      table.market,
      table.createdAt,
      ...TESTED_FIRST.map((name) => table[name]),
    ),
  ],
);

/** Who has been told of which listing. It outlasts the notification, and a relisting. */
export const sentAlerts = pgTable(
  'sent_alerts',
  { listingId: listingRef().notNull(), userId: userRef().notNull() },
  (table) => [
    primaryKey({ columns: [table.listingId, table.userId] }),
    index('sent_alerts_by_user').on(table.userId),
  ],
);

/** New listings that some people have yet to be told of. */
export const listingsToAlert = pgTable('listings_to_alert', {
  listingId: listingRef().primaryKey(),
});
