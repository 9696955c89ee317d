import { index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { userRef } from '../accounts/tables.js';
import { listings } from '../listings/tables.js';

/** Slots are worked out from these. A booked one is a confirmed visit, and has no row here. */
export const visitHours = pgTable(
  'visit_hours',
  {
    listingId: uuid()
      .primaryKey()
      .references(() => listings.id),
    ownerId: userRef().notNull(),
    periods: jsonb().notNull(),
  },
  (table) => [index('visit_hours_by_owner').on(table.ownerId, table.listingId)],
);
