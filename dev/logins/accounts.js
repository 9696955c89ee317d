import { findOrCreateUser, updateUser } from '../../server/features/accounts/users.js';

/** The account with this number. A new one gets the given profile. */
export async function ensureAccount(services, { phoneE164, ...profile }) {
  const user = await findOrCreateUser(services, phoneE164);
  return user.name ? user : updateUser(services, user.id, { cityId: 'bangalore', ...profile });
}
