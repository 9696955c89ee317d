import { isNotNull } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { userRef } from '../accounts/tables.js';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: userRef().notNull(),
    blockedId: userRef().notNull(),
    /** The keyed hash of the blocked number, from when that number first leaves its account. */
    blockedKey: text(),
    /** Made for the blocker, when a listing that they had dealt with was taken down as a scam. */
    isForScam: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ name: 'blocks_pair', columns: [table.blockerId, table.blockedId] }),
    index('blocks_by_blocked').on(table.blockedId),
    index('blocks_by_number').on(table.blockedKey).where(isNotNull(table.blockedKey)),
  ],
);
