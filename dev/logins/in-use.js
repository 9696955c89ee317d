import { eq, inArray } from 'drizzle-orm';
import { isDormant } from '#domain/accounts/dormancy.js';
import { users } from '../../server/features/accounts/tables.js';

/** Makes it as if these numbers' holders had used the app while the clock jumped ahead. */
export async function keepInUse({ db, clock }, phones) {
  const now = clock.now();
  const accounts = await db.select().from(users).where(inArray(users.phoneE164, phones));
  for (const { id } of accounts.filter((account) => isDormant(account, now))) {
    await db.update(users).set({ lastUsedAt: now }).where(eq(users.id, id));
  }
}
