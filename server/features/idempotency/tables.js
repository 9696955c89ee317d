import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

/** What each `Idempotency-Key` has made. */
export const requestKeys = pgTable(
  'request_keys',
  {
    /** Of the key together with its user and path. */
    keyHash: text().primaryKey(),
    userId: userRef().notNull(),
    bodyHash: text().notNull(),
    itemId: uuid().notNull(),
    /** The version that the request left its item at, for kinds that have versions. */
    itemVersion: integer(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('request_keys_by_user').on(table.userId),
    index('request_keys_to_drop').on(table.expiresAt),
  ],
);

/** Each write that has lately come with a `Write-Id`, and its answer. */
export const recentWrites = pgTable(
  'recent_writes',
  {
    /** Of the id together with its sender. */
    idHash: text().primaryKey(),
    userId: userRef(),
    requestHash: text().notNull(),
    /** Null while the write is under way. */
    status: integer(),
    answer: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('recent_writes_to_drop').on(table.expiresAt)],
);
