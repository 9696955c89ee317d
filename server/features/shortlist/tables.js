import { index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';
import { listings } from '../listings/tables.js';

const listingRef = () =>
  uuid()
    .notNull()
    .references(() => listings.id, { onDelete: 'cascade' });

export const shortlist = pgTable(
  'shortlist',
  {
    userId: userRef().notNull(),
    listingId: listingRef(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.listingId, table.userId] }),
    index('shortlist_by_user').on(table.userId, table.createdAt, table.listingId),
  ],
);

/** Drops that some of those who shortlisted the listing have yet to be told of. */
export const priceDropsToTell = pgTable('price_drops_to_tell', {
  id: primaryId(),
  listingId: listingRef(),
  was: integer().notNull(),
  price: integer().notNull(),
  droppedAt: instant().notNull(),
  /** People are told in the order of their ids. */
  toldUpTo: uuid().notNull(),
});
