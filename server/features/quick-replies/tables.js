import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

export const quickReplies = pgTable(
  'quick_replies',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('quick_replies_by_user').on(table.userId)],
);
