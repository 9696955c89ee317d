import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';
import { enquiries } from '../enquiries/tables.js';
import { listings } from '../listings/tables.js';

/** To whom a listing was rented or sold. It is kept until the listing is relisted. */
export const deals = pgTable(
  'deals',
  {
    listingId: uuid()
      .primaryKey()
      .references(() => listings.id),
    ownerId: userRef().notNull(),
    /** Both are null when it went to someone who had not enquired. */
    seekerId: userRef(),
    enquiryId: uuid().references(() => enquiries.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('deals_by_owner').on(table.ownerId, table.createdAt),
    index('deals_by_seeker').on(table.seekerId, table.createdAt),
  ],
);
