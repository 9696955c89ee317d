import { isNotNull } from 'drizzle-orm';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

export const loans = pgTable(
  'loans',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    cityId: text(),
    status: text().notNull(),
    version: integer().notNull().default(1),
    income: integer().notNull(),
    amount: integer().notNull(),
    /** The lender that the user consented to, at `createdAt`. */
    lenderName: text().notNull(),
    note: text(),
    createdAt: instant().notNull(),
    respondedAt: instant(),
    /** Null once the lender has responded. */
    dueAt: instant(),
  },
  (table) => [
    index('loans_by_user').on(table.userId, table.createdAt, table.id),
    index('loans_answered').on(table.status, table.respondedAt, table.id),
    index('loans_waiting').on(table.dueAt, table.id).where(isNotNull(table.dueAt)),
    index('loans_waiting_by_city')
      .on(table.cityId, table.dueAt, table.id)
      .where(isNotNull(table.dueAt)),
  ],
);
