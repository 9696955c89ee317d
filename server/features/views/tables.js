import { date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { listings } from '../listings/tables.js';

/** How many people opened a listing on a day in India. */
export const dailyViews = pgTable(
  'daily_views',
  {
    listingId: uuid()
      .notNull()
      .references(() => listings.id, { onDelete: 'cascade' }),
    day: date().notNull(),
    views: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.listingId, table.day] })],
);

/** A day's random key. It goes when the day ends, and no backup holds it. */
export const viewKeys = pgTable('view_keys', { day: date().primaryKey(), key: text().notNull() });

/** Who has been counted today: hashes of a listing and a person, meaningless without the day's key. */
export const viewMarks = pgTable('view_marks', {
  mark: uuid().primaryKey(),
  day: date().notNull(),
});
