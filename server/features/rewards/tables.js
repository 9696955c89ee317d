import { bigint, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';
import { payments } from '../payments/tables.js';

export const rewardEntries = pgTable(
  'reward_entries',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    userId: userRef().notNull(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    kind: text().notNull(),
    /** Negative for `reverse` and `spend`. A point is a rupee. */
    points: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('reward_entries_one_of_each_kind').on(table.paymentId, table.kind),
    index('reward_entries_by_user').on(table.userId, table.position),
  ],
);

/** The sum of a user's entries, written with each of them so that reading it costs one row. */
export const rewardBalances = pgTable('reward_balances', {
  userId: userRef().primaryKey(),
  points: integer().notNull(),
});
