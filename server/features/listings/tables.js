import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { byFact } from '#domain/listings/facts.js';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';
import { uploads } from '../uploads/tables.js';

const textList = () => text().array().notNull().default([]);

const COLUMN_OF_KIND = {
  words: text,
  name: text,
  time: text,
  yesOrNo: boolean,
  oneOf: text,
  severalOf: textList,
  photos: textList,
  rupees: integer,
  deposit: integer,
  area: integer,
  count: integer,
  number: integer,
  measure: doublePrecision,
  degrees: doublePrecision,
  date,
};

export const listings = pgTable(
  'listings',
  {
    id: primaryId(),
    ownerId: userRef().notNull(),
    status: text().notNull(),
    version: integer().notNull().default(1),
    ...byFact(({ kind }) => COLUMN_OF_KIND[kind]()),
    /** The title and description as typed, when a phone number is hidden in their own columns. */
    typedText: jsonb(),
    localityKey: text(),
    localityFamilyKey: text(),
    societyKey: text(),
    stationMetres: integer(),
    /** The centre of its locality, if that is known, and how far that is from a station. */
    centreLat: doublePrecision(),
    centreLng: doublePrecision(),
    centreStationMetres: integer(),
    /** Its owner lets guests and search engines see it. It acts at once, so no copy holds it. */
    isPublic: boolean().notNull().default(false),
    /** Its owner has said yes or no to that. */
    isAudienceChosen: boolean().notNull().default(false),
    rejectReason: text(),
    closedReason: text(),
    /** One of `WITHHOLDINGS`, until staff approve it again. */
    withheldAs: text(),
    /** The listing's own fields as the public last saw them. */
    approved: jsonb(),
    /** The same as staff last saw them. Edits to a live listing leave this copy alone. */
    vouched: jsonb(),
    /** Each approved `price` since it was listed, with its `since`, once there has been a change. */
    priceHistory: jsonb(),
    submittedAt: instant(),
    /** The first approval since it was posted or relisted. "Newest" sorts by this. */
    listedAt: instant(),
    verifiedAt: instant(),
    /** When staff accepted a paper for its present address. */
    papersSeenAt: instant(),
    /** The last approval, or the owner's last word that it is still available. */
    confirmedAt: instant(),
    /** When the owner was asked "Still available?", until the next approval or confirmation. */
    askedAt: instant(),
    /** When an abandoned draft goes. Only its warning sets this, and any save clears it. */
    discardAt: instant(),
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
    index('live_societies')
      .on(table.cityId, table.lat, table.lng)
      .where(sql`${table.status} = 'live' and ${table.societyKey} is not null`),
    index('live_societies_by_name')
      .on(table.cityId, table.societyKey)
      .where(sql`${table.status} = 'live' and ${table.societyKey} is not null`),
    index('public_societies_by_name')
      .on(table.cityId, table.societyKey)
      .where(
        sql`${table.status} = 'live' and ${table.societyKey} is not null and ${table.isPublic}`,
      ),
    index('drafts_to_warn_about')
      .on(table.updatedAt)
      .where(sql`${table.status} = 'draft' and ${table.discardAt} is null`),
    index('drafts_to_discard')
      .on(table.discardAt)
      .where(sql`${table.discardAt} is not null`),
    index('listings_to_verify')
      .on(table.submittedAt, table.id)
      .where(sql`${table.status} = 'pending_verification'`),
    index('listings_to_verify_by_city')
      .on(table.cityId, table.submittedAt, table.id)
      .where(sql`${table.status} = 'pending_verification'`),
  ],
);

/** The uploads in each listing or its approved copy. Only a trigger on `listings` writes here. */
export const photoUses = pgTable(
  'photo_uses',
  {
    listingId: uuid()
      .notNull()
      .references(() => listings.id, { onDelete: 'cascade' }),
    url: text()
      .notNull()
      .references(() => uploads.url, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.listingId, table.url] }),
    index('photo_uses_by_url').on(table.url),
  ],
);
