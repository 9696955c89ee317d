import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../accounts/tables.js';
import { notSignedIn } from '../errors.js';

/** Makes a user's payments, payee changes and account deletion take turns. */
export async function lockAccount({ db }, user) {
  const [account] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, user.id), isNull(users.deletedAt)))
    .for('no key update');
  if (!account) throw notSignedIn();
}
