import { isNotNull } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

/** Files that have no address. The feature that keeps one decides who may read it. */
export const privateFiles = pgTable(
  'private_files',
  {
    id: primaryId(),
    ownerId: userRef().notNull(),
    contentType: text().notNull(),
    /** When it goes, unless a feature has kept it by then. */
    unclaimedUntil: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('private_files_by_owner').on(table.ownerId),
    index('private_files_unclaimed')
      .on(table.unclaimedUntil)
      .where(isNotNull(table.unclaimedUntil)),
  ],
);
