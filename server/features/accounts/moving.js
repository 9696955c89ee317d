import { eq } from 'drizzle-orm';
import { conflict, notFound } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { transaction } from '../../plumbing/services.js';
import { carryDailyCounts } from './daily-allowance.js';
import { users } from './tables.js';
import { isNumberSuspended, withRoles } from './users.js';

const numberUnavailable = () =>
  conflict(
    'number_unavailable',
    'That number already has an account, or cannot be used on Chaabi. Its holder can free it by signing in with it and deleting that account.',
  );

/** The refusal tells something of a number, so it is only for its proven holder and for staff. */
export async function requireFreeNumber(services, phoneE164) {
  const isTaken = (await services.db.$count(users, eq(users.phoneE164, phoneE164))) > 0;
  if (isTaken || (await isNumberSuspended(services, phoneE164))) throw numberUnavailable();
}

export async function refuseIfSuspended(services, { phoneE164 }) {
  if (phoneE164 && (await isNumberSuspended(services, phoneE164))) {
    throw conflict('suspended', 'This account has been suspended');
  }
}

/** In a savepoint, so that losing to that number's first sign-in leaves the transaction usable. */
const takeNumber = ({ db }, isUser, phoneE164) =>
  db
    .transaction((db) => db.update(users).set({ phoneE164 }).where(isUser).returning())
    .catch((error) => {
      throw error.cause?.constraint === 'users_phone' ? numberUnavailable() : error;
    });

/**
 * Gives an account another number, whether or not it has one now, with all that is kept by number.
 * @returns The user, as moved.
 * @throws A 409 before anything has changed, so that the caller's transaction may go on.
 */
export const moveAccount = (services, userId, phoneE164) =>
  transaction(services, async (services) => {
    const isUser = eq(users.id, userId);
    const [account] = await services.db.select().from(users).where(isUser).for('update');
    if (!account || account.deletedAt) throw notFound('account');
    const formerPhone = account.phoneE164;
    await refuseIfSuspended(services, account);
    await requireFreeNumber(services, phoneE164);

    const [user] = await takeNumber(services, isUser, phoneE164);
    if (formerPhone) await carryDailyCounts(services, formerPhone, phoneE164);
    await announce(services, 'numberChanged', { user, formerPhone });
    return withRoles(user);
  });
