import {
  bigint,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';
import { listings } from '../listings/tables.js';

const listingRef = () => uuid().references(() => listings.id, { onDelete: 'cascade' });

/** What search's `criteriaOf` makes of the filters. A change to its codes must rewrite these. */
const criteriaColumns = () => ({
  priceMax: integer().notNull(),
  priceMin: integer().notNull(),
  areaMin: integer().notNull(),
  areaMax: integer().notNull(),
  south: doublePrecision().notNull(),
  north: doublePrecision().notNull(),
  west: doublePrecision().notNull(),
  east: doublePrecision().notNull(),
  availableBy: date().notNull(),
  amenities: integer().notNull(),
  types: integer().notNull(),
  rooms: integer().notNull(),
  furnishings: integer().notNull(),
  locality: bigint({ mode: 'number' }),
  families: bigint({ mode: 'number' }).array(),
});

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
    // Matching reads nothing but this index.
    index('saved_searches_to_match').on(
      table.market,
      table.createdAt,
      ...Object.keys(criteriaColumns()).map((name) => table[name]),
      table.userId,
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
