import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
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
    /** Shared by all the copies of one picture. */
    pictureId: uuid().notNull().defaultRandom(),
    /** The copy that others are compared with. When it goes, a trigger appoints the oldest left. */
    isExemplar: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    // With fast updates, every look-up would read through all the recent uploads.
    index('fingerprints_of_exemplars')
      .using('gin', table.bands)
      .with({ fastupdate: 'off' })
      .where(sql`${table.isExemplar}`),
    index('fingerprints_by_picture').on(table.pictureId, table.createdAt),
  ],
);

/** The photos of listings that are neither drafts nor deleted. Only a trigger on `listings` writes here. */
export const shownPhotos = pgTable(
  'shown_photos',
  {
    listingId: uuid()
      .notNull()
      .references(() => listings.id, { onDelete: 'cascade' }),
    url: text()
      .notNull()
      .references(() => fingerprints.url, { onDelete: 'cascade' }),
    pictureId: uuid().notNull(),
    ownerId: uuid().notNull(),
    isApproved: boolean().notNull(),
    uploadedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.listingId, table.url] }),
    index('shown_photos_by_url').on(table.url),
    index('shown_photos_by_claim').on(table.pictureId, table.isApproved.desc(), table.uploadedAt),
  ],
);

/** Listings whose price was far below the market view when they were last sent to staff. */
export const lowPrices = pgTable('low_prices', {
  listingId: uuid()
    .primaryKey()
    .references(() => listings.id),
  marketMid: bigint({ mode: 'number' }).notNull(),
});
