import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

export const uploads = pgTable(
  'uploads',
  {
    url: text().primaryKey(),
    ownerId: userRef().notNull(),
    /** Set while it may be unused: when it is new, and after a listing lets go of it. */
    sweepAt: instant(),
    /** Whether a listing has ever held it. Until then, a form on a phone may be about to. */
    wasSaved: boolean().notNull().default(false),
    /** Of both its files. */
    bytes: integer(),
  },
  (table) => [
    index('uploads_by_owner').on(table.ownerId),
    index('uploads_to_weigh')
      .on(table.url)
      .where(sql`${table.bytes} is null`),
    index('uploads_to_sweep')
      .on(table.sweepAt)
      .where(sql`${table.sweepAt} is not null`),
  ],
);
