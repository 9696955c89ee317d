import { and, eq, gt, lt, lte, ne, or, sql } from 'drizzle-orm';
import { MINUTE } from '#domain/basics/time.js';
import { preparedOnce } from '../db/prepared.js';
import { purgeRows } from '../db/purge.js';
import { counters } from './tables.js';

const given = sql.placeholder;
const lapsed = lte(counters.expiresAt, given('now'));

const addition = preparedOnce('add_to_count', (db) =>
  db
    .insert(counters)
    .values({ key: given('key'), count: given('amount'), expiresAt: given('until') })
    .onConflictDoUpdate({
      target: counters.key,
      set: {
        count: sql`excluded.count + case when ${lapsed} then 0 else ${counters.count} end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${counters.expiresAt} end`,
      },
    })
    .returning(),
);

/**
 * Adds to a count that all servers share. A new or lapsed count starts afresh and lasts `until`.
 * In a transaction, the row stays locked to the end and a rollback takes the addition back, so
 * "add, then throw if over the limit" counts only what succeeded.
 *
 * @param {string} key Holds no phone number or network address, only their keyed hashes.
 * @returns {Promise<{ count: number, expiresAt: Date }>}
 */
export async function addToCount({ db, clock }, key, { until, amount = 1 }) {
  const now = clock.now().toISOString();
  const [counter] = await addition(db).execute({ key, amount, until, now });
  return counter;
}

/** @returns {Promise<{ count: number, expiresAt?: Date }>} */
export async function currentCount({ db, clock }, key) {
  const [counter] = await db
    .select()
    .from(counters)
    .where(and(eq(counters.key, key), gt(counters.expiresAt, clock.now())));
  return counter ?? { count: 0 };
}

export const keepCountUntil = ({ db }, key, expiresAt) =>
  db.update(counters).set({ expiresAt }).where(eq(counters.key, key));

/** Copies the counts that last `until` and name `from` to keys that name `to`. The higher stands. */
export async function copyCounts({ db }, { from, to, until }) {
  const counts = await db
    .select()
    .from(counters)
    .where(and(eq(counters.expiresAt, until), sql`strpos(${counters.key}, ${from}) > 0`));
  if (counts.length === 0) return;
  await db
    .insert(counters)
    .values(counts.map((count) => ({ ...count, key: count.key.replace(from, to) })))
    .onConflictDoUpdate({
      target: counters.key,
      set: { count: sql`excluded.count`, expiresAt: until },
      setWhere: or(ne(counters.expiresAt, until), lt(counters.count, sql`excluded.count`)),
    });
}

// Most counts lapse between two sweeps, so an index would save this nothing and slow each write.
export const DROP_LAPSED_COUNTS = {
  name: 'drop lapsed counts',
  everyMs: 5 * MINUTE,
  run: (services) =>
    purgeRows(services, counters.key, { where: lte(counters.expiresAt, services.clock.now()) }),
};
