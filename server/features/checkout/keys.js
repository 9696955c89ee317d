import { and, eq } from 'drizzle-orm';
import { conflict } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { lockAccount } from '../accounts/hold.js';
import { findPayment } from '../payments/queries.js';
import { payments } from '../payments/tables.js';
import { closedAttempts } from './tables.js';

export const isAttempt = (user, key) =>
  and(eq(payments.userId, user.id), eq(payments.idempotencyKey, key));

/**
 * The payment that a key made, or null once it is certain to make none. Merely finding none proves
 * nothing, since the request may still be on its way.
 */
export const closeAttempt = (services, user, key) =>
  transaction(services, async (services) => {
    const { db } = services;
    await lockAccount(services, user);
    const made = isAttempt(user, key);
    if (await db.$count(payments, made)) return findPayment(services, made);
    await db.insert(closedAttempts).values({ userId: user.id, key }).onConflictDoNothing();
    return null;
  });

/** Call it with the account locked, so that closing and paying take turns. */
export async function refuseIfClosed({ db }, user, key) {
  const isClosed = and(eq(closedAttempts.userId, user.id), eq(closedAttempts.key, key));
  if (await db.$count(closedAttempts, isClosed)) {
    throw conflict('attempt_closed', 'This payment was called off, and nothing was charged');
  }
}

export const forgetClosedAttempts = ({ db }, { user }) =>
  db.delete(closedAttempts).where(eq(closedAttempts.userId, user.id));
