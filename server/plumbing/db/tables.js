import { pgTable, text } from 'drizzle-orm/pg-core';

/** Facts about the database as a whole. */
export const marks = pgTable('marks', { name: text().primaryKey() });
