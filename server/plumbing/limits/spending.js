import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { lockName } from '../db/locks.js';
import { transaction } from '../services.js';
import { counters } from './tables.js';

/**
 * @typedef {object} Limit
 * @property {string} key As for `addToCount`.
 * @property {number} max
 * @property {Date} until When a count that starts now lapses.
 *
 * @typedef {{ key: string, expiresAt: Date | string }} Spent
 */

/** One lock for all, since spenders share counts and would take their rows in different orders. */
const inTurn = (services, work) =>
  transaction(services, async (services) => {
    await lockName(services, 'spending');
    return work(services);
  });

/**
 * For each want in order, counts one against all of its limits, or against none if one is reached.
 * @param {Limit[][]} wants
 * @returns {Promise<Array<{ spent: Spent[] } | { reached: Limit & { expiresAt: Date } }>>}
 */
export const spend = (services, wants) =>
  inTurn(services, async ({ db, clock }) => {
    const counts = new Map(
      wants.flat().map(({ key, until }) => [key, { key, count: 0, expiresAt: until }]),
    );
    const running = await db
      .select()
      .from(counters)
      .where(and(inArray(counters.key, [...counts.keys()]), gt(counters.expiresAt, clock.now())));
    for (const counter of running) counts.set(counter.key, counter);

    const outcomes = wants.map((limits) => {
      const full = limits.find(({ key, max }) => counts.get(key).count >= max);
      if (full) return { reached: { ...full, expiresAt: counts.get(full.key).expiresAt } };
      for (const { key } of limits) counts.get(key).count += 1;
      return { spent: limits.map(({ key }) => ({ key, expiresAt: counts.get(key).expiresAt })) };
    });
    if (outcomes.some(({ spent }) => spent)) {
      await db
        .insert(counters)
        .values([...counts.values()].filter(({ count }) => count > 0))
        .onConflictDoUpdate({
          target: counters.key,
          set: { count: sql`excluded.count`, expiresAt: sql`excluded.expires_at` },
        });
    }
    return outcomes;
  });

/**
 * Undoes a spending. A count that has started afresh since then owes nothing.
 * @param {Spent[]} spent
 */
export const giveBack = (services, spent) =>
  inTurn(services, async ({ db }) => {
    for (const { key, expiresAt } of spent) {
      await db
        .update(counters)
        .set({ count: sql`${counters.count} - 1` })
        .where(and(eq(counters.key, key), eq(counters.expiresAt, new Date(expiresAt))));
    }
  });
