import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision, so that a value survives a trip through a JavaScript Date. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
