import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

/** A number's one unused code. */
export const codes = pgTable('codes', {
  phoneKey: text().primaryKey(),
  codeHash: text().notNull(),
  sentAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    /** When it last gave a code, if that is known. */
    confirmedAt: instant(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('sessions_by_user').on(table.userId),
    index('sessions_by_expiry').on(table.expiresAt),
  ],
);
