import { and, desc, eq } from 'drizzle-orm';
import { MAX_QUICK_REPLIES } from '#domain/enquiries/choosing.js';
import { limitReached, notFound } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { lockAccount } from '../accounts/hold.js';
import { quickReplies } from './tables.js';

const areOf = (user) => eq(quickReplies.userId, user.id);

export const listQuickReplies = ({ db }, user) =>
  db
    .select()
    .from(quickReplies)
    .where(areOf(user))
    .orderBy(desc(quickReplies.createdAt), quickReplies.id);

/** @returns {Promise<{ kept: object, isNew: boolean }>} The same words are kept once. */
export const keepQuickReply = (services, user, { text }) =>
  transaction(services, async (services) => {
    await lockAccount(services, user);
    const earlier = await listQuickReplies(services, user);
    const same = earlier.find((reply) => reply.text === text);
    if (same) return { kept: same, isNew: false };
    if (earlier.length >= MAX_QUICK_REPLIES) {
      const message = `You can keep ${MAX_QUICK_REPLIES} quick replies. Remove one to add another.`;
      throw limitReached('quick_reply_limit', message);
    }
    const [kept] = await services.db
      .insert(quickReplies)
      .values({ userId: user.id, text, createdAt: services.clock.now() })
      .returning();
    return { kept, isNew: true };
  });

export async function removeQuickReply({ db }, user, id) {
  const [removed] = await db
    .delete(quickReplies)
    .where(and(areOf(user), eq(quickReplies.id, id)))
    .returning();
  if (!removed) throw notFound('quick reply');
  return removed;
}

export const forgetQuickReplies = ({ db }, { user }) => db.delete(quickReplies).where(areOf(user));
