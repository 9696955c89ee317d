import { isNotNull } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

export const waitingChanges = pgTable(
  'waiting_changes',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    kind: text().notNull(),
    status: text().notNull(),
    /** What its kind needs to make the change. Erased when it ends. */
    details: jsonb(),
    /** The end of the new account or number, which is all that anyone is shown. */
    last4: text('last4').notNull(),
    /** The end of the link in its text. It can stop the change, and do nothing else. */
    linkKey: text().notNull(),
    /** Set while it waits. */
    dueAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('waiting_changes_by_user').on(table.userId),
    uniqueIndex('waiting_changes_by_link').on(table.linkKey),
    index('waiting_changes_due').on(table.dueAt, table.id).where(isNotNull(table.dueAt)),
    uniqueIndex('waiting_changes_one_of_a_kind')
      .on(table.userId, table.kind)
      .where(isNotNull(table.dueAt)),
  ],
);
