import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../plumbing/db/columns.js';
import { listings } from '../listings/tables.js';
import { uploads } from '../uploads/tables.js';

export const fingerprints = pgTable(
  'fingerprints',
  {
    url: text()
      .primaryKey()
      .references(() => uploads.url, { onDelete: 'cascade' }),
    bands: integer().array().notNull(),
    createdAt: instant().notNull(),
  },
  // With fast updates, every look-up would read through all the recent uploads.
  (table) => [index('fingerprints_by_band').using('gin', table.bands).with({ fastupdate: 'off' })],
);

/** Listings whose price was far below the market view when they were last sent to staff. */
export const lowPrices = pgTable('low_prices', {
  listingId: uuid()
    .primaryKey()
    .references(() => listings.id),
  marketMid: bigint({ mode: 'number' }).notNull(),
});
