import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';
import { listings } from '../listings/tables.js';
import { privateFiles } from '../private-files/tables.js';

/** A listing's latest paper. Its replacement has another id, so no decision reaches the wrong file. */
export const papers = pgTable(
  'papers',
  {
    id: primaryId(),
    listingId: uuid()
      .notNull()
      .unique('papers_listing')
      .references(() => listings.id, { onDelete: 'cascade' }),
    ownerId: userRef().notNull(),
    /** Its listing's, for the desk's filter. */
    cityId: text().notNull(),
    kind: text().notNull(),
    status: text().notNull(),
    refusal: text(),
    fileId: uuid().references(() => privateFiles.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
    /** When it stopped waiting, and its file was erased. */
    endedAt: instant(),
  },
  (table) => [
    index('papers_by_owner').on(table.ownerId, table.createdAt, table.id),
    index('papers_by_file').on(table.fileId),
    index('papers_waiting')
      .on(table.createdAt, table.id)
      .where(sql`${table.status} = 'waiting'`),
    index('papers_waiting_by_city')
      .on(table.cityId, table.createdAt, table.id)
      .where(sql`${table.status} = 'waiting'`),
  ],
);
