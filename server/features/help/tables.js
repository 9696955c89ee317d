import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

export const helpRequests = pgTable(
  'help_requests',
  {
    id: primaryId(),
    /** Null for a guest. */
    userId: userRef(),
    /** A number that a guest typed. Nothing shows that it is theirs, so it is never texted. */
    givenPhone: text(),
    aboutKind: text(),
    aboutId: uuid(),
    opening: text().notNull(),
    status: text().notNull(),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    /** Null unless it waits for staff. */
    dueAt: instant(),
  },
  (table) => [
    index('help_requests_by_user').on(table.userId, table.updatedAt, table.id),
    index('help_requests_by_status').on(table.status, table.updatedAt, table.id),
    index('help_requests_waiting').on(table.dueAt, table.id).where(isNotNull(table.dueAt)),
  ],
);

/** Only the staff log says which staff member wrote one. */
export const helpMessages = pgTable(
  'help_messages',
  {
    id: primaryId(),
    requestId: uuid()
      .notNull()
      .references(() => helpRequests.id, { onDelete: 'cascade' }),
    /** The version that it brought its request to. */
    position: integer().notNull(),
    isFromStaff: boolean().notNull(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex('help_messages_in_order').on(table.requestId, table.position)],
);
