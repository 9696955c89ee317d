import { sql } from 'drizzle-orm';
import { bigint, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    userId: userRef().notNull(),
    kind: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    about: jsonb().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
    /** Set while an SMS copy is still to be sent. */
    smsDueAt: instant(),
    smsTries: integer().notNull().default(0),
  },
  (table) => [
    index('notifications_by_user').on(table.userId, table.position),
    index('notifications_by_age').on(table.createdAt),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`${table.readAt} is null`),
    index('notifications_to_text')
      .on(table.smsDueAt)
      .where(sql`${table.smsDueAt} is not null`),
  ],
);
