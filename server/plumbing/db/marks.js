import { eq, sql } from 'drizzle-orm';
import { marks } from './tables.js';

const LOCAL = 'local';

export const hasMark = async (db, name) => (await db.$count(marks, eq(marks.name, name))) > 0;

export const addMark = (db, name) => db.insert(marks).values({ name }).onConflictDoNothing();

export const removeMarksStarting = (db, prefix) =>
  db.delete(marks).where(sql`starts_with(${marks.name}, ${prefix})`);

/** Whether the database may hold test logins, and so must never serve real users. */
export const isMarkedLocal = (db) => hasMark(db, LOCAL);

export const markLocal = (db) => addMark(db, LOCAL);
