// A listing posted without the choice was promised to members only, and stays so until its owner agrees.
import { and, eq, inArray, not } from 'drizzle-orm';
import { withAccountHeld } from '../accounts/hold.js';
import { isUndeleted, nextVersion } from './store.js';
import { listings } from './tables.js';

/** The columns that keep an owner's choice. None, if they have made none. */
export const choiceColumns = (isPublic) =>
  isPublic === undefined ? {} : { isPublic, isAudienceChosen: true };

const isUnasked = (owner) =>
  and(
    eq(listings.ownerId, owner.id),
    inArray(listings.status, ['live', 'pending_verification']),
    isUndeleted,
    not(listings.isPublic),
    not(listings.isAudienceChosen),
  );

export const countUnasked = ({ db }, owner) => db.$count(listings, isUnasked(owner));

/** Gives one answer for all of them, and tells how many they were. */
export const answerForUnasked = (services, owner, isPublic) =>
  withAccountHeld(services, owner, async (services) => {
    const answered = await services.db
      .update(listings)
      .set({ ...nextVersion(services), ...choiceColumns(isPublic) })
      .where(isUnasked(owner))
      .returning({ id: listings.id });
    return answered.length;
  });
