import { and, eq } from 'drizzle-orm';
import { notFound } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { holdAccount } from './hold.js';

/**
 * Runs `work` in a transaction that holds a row and the account in its `userId`.
 * @param {{ table: object, noun: string, id: string, userId?: string }} target With a `userId`,
 *   anybody else's row is a 404.
 */
export const withOwnedRow = (services, { table, noun, id, userId }, work) =>
  transaction(services, async (services) => {
    const { db } = services;
    const isTarget = and(eq(table.id, id), userId && eq(table.userId, userId));
    await holdAccount(services, db.select({ id: table.userId }).from(table).where(isTarget));
    const [row] = await db.select().from(table).where(isTarget).for('update');
    if (!row) throw notFound(noun);
    return work(services, row);
  });
