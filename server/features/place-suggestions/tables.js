import { doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';
import { listings } from '../listings/tables.js';

/** Only those that await an answer. The staff log keeps who made each. */
export const placeSuggestions = pgTable(
  'place_suggestions',
  {
    id: primaryId(),
    listingId: uuid()
      .notNull()
      .unique('place_suggestions_listing')
      .references(() => listings.id, { onDelete: 'cascade' }),
    ownerId: userRef().notNull(),
    locality: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('place_suggestions_by_owner').on(table.ownerId, table.createdAt, table.id)],
);
