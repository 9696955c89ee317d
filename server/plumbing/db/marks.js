import { eq } from 'drizzle-orm';
import { marks } from './tables.js';

const LOCAL = 'local';

/** Whether the database may hold test logins, and so must never serve real users. */
export const isMarkedLocal = async (db) => (await db.$count(marks, eq(marks.name, LOCAL))) > 0;

export const markLocal = (db) => db.insert(marks).values({ name: LOCAL }).onConflictDoNothing();
