import { eq, inArray, max } from 'drizzle-orm';
import { STAFF_ACTIONS, actionValuesToStore } from '#domain/notices/staff-actions.js';
import { notAllowed } from '../../plumbing/errors.js';
import { staffActions } from './tables.js';

/**
 * Every staff action passes through here, in its own transaction: it is refused on the staff
 * member's own item, and otherwise logged.
 *
 * @param {{ id: string }} staff
 * @param {object} entry
 * @param {keyof STAFF_ACTIONS} entry.kind
 * @param {string} entry.itemId
 * @param {string | null} entry.ownerId Whose item it is.
 * @param {object} [entry.values] Those that its kind names, or the `note` that was typed.
 */
export async function actAsStaff({ db, clock }, staff, entry) {
  const { itemKind } = STAFF_ACTIONS[entry.kind];
  if (entry.ownerId === staff.id) {
    throw notAllowed(`This ${itemKind} is yours, so a colleague must handle it`, 'own_item');
  }
  await db.insert(staffActions).values({
    ...entry,
    values: actionValuesToStore(entry),
    staffId: staff.id,
    createdAt: clock.now(),
  });
}

/**
 * Renames an item's latest action, once a third party has decided how it ends.
 * @param {keyof STAFF_ACTIONS} kind
 * @returns {Promise<{ staffId: string }>}
 */
export async function concludeAction({ db }, itemId, kind) {
  const latest = db
    .select({ position: max(staffActions.position) })
    .from(staffActions)
    .where(eq(staffActions.itemId, itemId));
  const [action] = await db
    .update(staffActions)
    .set({ kind })
    .where(eq(staffActions.position, latest))
    .returning();
  return action;
}

/** Notes are free text about a person, so they go with that person's account. Who did what stays. */
export const notesAboutOwner = {
  id: staffActions.id,
  of: (userId) => eq(staffActions.ownerId, userId),
  clear: ({ db }, { ids }) =>
    db
      .update(staffActions)
      .set({ ownerId: null, values: null })
      .where(inArray(staffActions.id, ids)),
};
