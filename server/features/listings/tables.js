import { sql } from 'drizzle-orm';
import { date, doublePrecision, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

export const listings = pgTable(
  'listings',
  {
    id: primaryId(),
    ownerId: userRef().notNull(),
    status: text().notNull(),
    version: integer().notNull().default(1),
    purpose: text(),
    type: text(),
    title: text(),
    description: text(),
    /** The title and description as typed, when a phone number is hidden in the two above. */
    typedText: jsonb(),
    price: integer(),
    deposit: integer(),
    maintenance: integer(),
    areaSqft: integer(),
    rooms: integer(),
    furnishing: text(),
    amenities: text().array().notNull().default([]),
    photos: text().array().notNull().default([]),
    availableFrom: date(),
    cityId: text(),
    address: text(),
    locality: text(),
    localityKey: text(),
    localityFamilyKey: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    rejectReason: text(),
    closedReason: text(),
    /** The listing's own fields as the public last saw them. */
    approved: jsonb(),
    submittedAt: instant(),
    /** The first approval since it was posted or relisted. "Newest" sorts by this. */
    listedAt: instant(),
    verifiedAt: instant(),
    /** The last approval, or the owner's last word that it is still available. */
    confirmedAt: instant(),
    /** When the owner was asked "Still available?", until the next approval or confirmation. */
    askedAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    /** A deleted listing keeps its row, for the shortlists and threads that point at it. */
    deletedAt: instant(),
  },
  (table) => [
    index('listings_by_owner').on(table.ownerId, table.status, table.createdAt, table.id),
    index('listings_to_expire')
      .on(table.confirmedAt)
      .where(sql`${table.status} = 'live'`),
    index('listings_to_ask_about')
      .on(table.confirmedAt)
      .where(sql`${table.status} = 'live' and ${table.askedAt} is null`),
    index('listings_to_verify')
      .on(table.submittedAt, table.id)
      .where(sql`${table.status} = 'pending_verification'`),
    index('listings_to_verify_by_city')
      .on(table.cityId, table.submittedAt, table.id)
      .where(sql`${table.status} = 'pending_verification'`),
  ],
);
