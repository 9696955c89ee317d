import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { userRef } from '../accounts/tables.js';

/** Idempotency keys that made no payment, and whose payers have been told that they never will. */
export const closedAttempts = pgTable(
  'closed_attempts',
  { userId: userRef().notNull(), key: text().notNull() },
  (table) => [primaryKey({ name: 'closed_attempts_key', columns: [table.userId, table.key] })],
);
