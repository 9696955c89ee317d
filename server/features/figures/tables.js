// Nothing here points at a person or a listing, so no deletion or purge changes a past week.
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { primaryId } from '../../plumbing/db/columns.js';

/** The `cityId` of what belongs to no city, such as a text. */
export const NO_CITY = '';

const sumColumns = () => ({
  /** Its Monday in India. */
  week: date().notNull(),
  cityId: text().notNull(),
  name: text().notNull(),
  amount: bigint({ mode: 'number' }).notNull(),
});

export const weeklySums = pgTable('weekly_sums', sumColumns(), (table) => [
  primaryKey({ columns: [table.week, table.cityId, table.name] }),
]);

/** Amounts yet to be added to those. Were each added at once, all payments would queue for one row. */
export const amountsToAdd = pgTable('amounts_to_add', { id: primaryId(), ...sumColumns() });

export const emptySearches = pgTable(
  'empty_searches',
  {
    week: date().notNull(),
    cityId: text().notNull(),
    /** As `gistOf` gives it. */
    gist: jsonb().notNull(),
    count: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.week, table.cityId, table.gist] }),
    index('empty_searches_by_count').on(table.week, table.count),
  ],
);
