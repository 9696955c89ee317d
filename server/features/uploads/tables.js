import { sql } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

export const uploads = pgTable(
  'uploads',
  {
    url: text().primaryKey(),
    ownerId: userRef().notNull(),
    /** Set while it may be unused: when it is new, and after a listing lets go of it. */
    sweepAt: instant(),
  },
  (table) => [
    index('uploads_by_owner').on(table.ownerId),
    index('uploads_to_sweep')
      .on(table.sweepAt)
      .where(sql`${table.sweepAt} is not null`),
  ],
);
