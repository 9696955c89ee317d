import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.js';

export const counters = pgTable('counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});
