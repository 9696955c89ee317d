import { and, eq, exists, inArray, isNotNull, ne, or } from 'drizzle-orm';
import { users } from '../accounts/tables.js';
import { canGoOn, closeEnquiriesFor } from './causes.js';
import { forgetSavedIntroduction, withdrawIntroductions } from './introductions.js';
import { involves } from './parties.js';
import { tellOtherParties } from './reactions.js';
import { enquiries, messages, proposals, reveals } from './tables.js';

async function leaveThreads(services, { ids, userId }) {
  const areThese = inArray(enquiries.id, ids);
  // Of two parties who leave at once, the second must see that the first has gone.
  await services.db
    .select({ id: enquiries.id })
    .from(enquiries)
    .where(areThese)
    .orderBy(enquiries.id)
    .for('no key update');
  await withdrawIntroductions(services, areThese);
  await services.db
    .update(enquiries)
    .set({ mark: null })
    .where(and(areThese, eq(enquiries.ownerId, userId), isNotNull(enquiries.mark)));
  const closed = await closeEnquiriesFor(services, and(areThese, canGoOn), 'account_deleted');
  await tellOtherParties(services, closed, userId, 'account_deleted');
}

/** A thread is kept for the other party, so its contents go when they have left too. */
function selectAbandoned({ db }, userId) {
  const otherPartyHasLeft = exists(
    db
      .select({ id: users.id })
      .from(users)
      .where(and(involves(users.id), ne(users.id, userId), isNotNull(users.deletedAt))),
  );
  return db
    .select({ id: enquiries.id })
    .from(enquiries)
    .where(and(involves(userId), otherPartyHasLeft));
}

/** @type {import('../accounts/belongings.js').Belongings[]} */
export const belongings = [
  { id: enquiries.id, of: involves, clear: leaveThreads },
  ...[messages, proposals].map(({ id, enquiryId }) => ({
    id,
    of: (userId, services) => inArray(enquiryId, selectAbandoned(services, userId)),
  })),
];

export async function forgetAccount(services, { user }) {
  await services.db
    .delete(reveals)
    .where(or(eq(reveals.seekerId, user.id), eq(reveals.ownerId, user.id)));
  await forgetSavedIntroduction(services, user);
}
