// An owner whose account was moved by someone else knows only the number that it left.
import { eq, lte } from 'drizzle-orm';
import { DORMANCY } from '#domain/accounts/dormancy.js';
import { DAY, later } from '#domain/basics/time.js';
import { purgeRows } from '../../plumbing/db/purge.js';
import { phoneKey } from '../accounts/users.js';
import { formerNumbers } from './tables.js';

export async function keepFormerNumber({ db, clock, config }, { user, formerPhone }) {
  if (!formerPhone) return;
  await db
    .insert(formerNumbers)
    .values({ userId: user.id, phoneKey: phoneKey(config, formerPhone), createdAt: clock.now() });
}

export const hasMovedLately = async ({ db }, account) =>
  (await db.$count(formerNumbers, eq(formerNumbers.userId, account.id))) > 0;

export function purgeFormerNumbers(services) {
  const oldest = later(services.clock.now(), -DORMANCY.contestableDays * DAY);
  return purgeRows(services, formerNumbers.id, { where: lte(formerNumbers.createdAt, oldest) });
}
