import { and, eq, isNull, sql } from 'drizzle-orm';
import * as z from 'zod';
import { smsTopicsField } from '#domain/accounts/accounts.js';
import { notSignedIn } from '../../plumbing/errors.js';
import { keyedHash } from '../../plumbing/secret.js';
import { suspensions, users } from './tables.js';

export const userShape = z.object({
  id: z.string(),
  phoneE164: z.string(),
  name: z.string().nullable(),
  email: z.string().nullable(),
  cityId: z.string().nullable(),
  roles: z.array(z.enum(['user', 'staff'])),
  smsAlerts: z.boolean(),
  smsTopics: smsTopicsField,
  createdAt: z.date(),
});

/** Stands for a number in limits and suspensions, which outlive its account. */
export const phoneKey = (config, phoneE164) => keyedHash(config, 'phone', phoneE164);

/** An account with no number has a key of its own, so that nothing falls on that number's new holder. */
export const numberKeyOf = (config, { id, phoneE164 }) => phoneKey(config, phoneE164 ?? id);

export const isNumberSuspended = async ({ db, config }, phoneE164) =>
  (await db.$count(suspensions, eq(suspensions.phoneKey, phoneKey(config, phoneE164)))) > 0;

export const withRoles = (user) => ({
  ...user,
  roles: user.isStaff ? ['user', 'staff'] : ['user'],
});

/** For answers to the user themselves, and nobody else. */
export const withTypedName = (user) => ({ ...user, name: user.typedName ?? user.name });

export async function findOrCreateUser({ db, clock }, phoneE164) {
  const [user] = await db
    .insert(users)
    .values({ phoneE164, createdAt: clock.now() })
    // This changes nothing. Setting the number would lock the row as strongly as a deletion does.
    .onConflictDoUpdate({ target: users.phoneE164, set: { deletedAt: null } })
    .returning();
  return withRoles(user);
}

export async function updateUser({ db }, userId, { smsTopics = {}, ...changes }) {
  const [user] = await db
    .update(users)
    .set({
      ...changes,
      ...(changes.name && { typedName: null }),
      smsTopics: sql`${users.smsTopics} || ${JSON.stringify(smsTopics)}::text::jsonb`,
    })
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .returning();
  if (!user) throw notSignedIn();
  return withRoles(user);
}

/** Granting works before the number has ever signed in. */
export async function setStaff(services, phoneE164, isStaff) {
  if (isStaff) await findOrCreateUser(services, phoneE164);
  await services.db.update(users).set({ isStaff }).where(eq(users.phoneE164, phoneE164));
}
