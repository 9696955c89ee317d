import { sql } from 'drizzle-orm';
import { MINUTE, later } from '#domain/basics/time.js';

export const SMS_TRIES = { batch: 25, most: 4, apart: 5 * MINUTE };

/** Books a row's next try before this one is made, so that no other server takes it meanwhile. */
export const nextTry = (table, clock) => ({
  smsTries: sql`${table.smsTries} + 1`,
  smsDueAt: later(clock.now(), SMS_TRIES.apart),
});

/** @param {{ smsTries: number, status: string }} tried A row as it was claimed, with its outcome. */
export const willBeRetried = ({ smsTries, status }) =>
  status === 'failed' && smsTries + 1 < SMS_TRIES.most;
