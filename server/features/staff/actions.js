import { notAllowed } from '../../plumbing/errors.js';
import { staffActions } from './tables.js';

/**
 * Every staff action passes through here, in its own transaction: it is refused on the staff
 * member's own item, and otherwise logged.
 *
 * @param {{ id: string }} staff
 * @param {object} entry
 * @param {string} entry.action A past-tense verb, such as `approved`.
 * @param {string} entry.itemKind Such as `listing`.
 * @param {string} entry.itemId
 * @param {string | null} entry.ownerId Whose item it is.
 * @param {string} [entry.note]
 */
export async function actAsStaff({ db, clock }, staff, entry) {
  if (entry.ownerId === staff.id) {
    throw notAllowed(`This ${entry.itemKind} is yours, so a colleague must handle it`, 'own_item');
  }
  await db.insert(staffActions).values({ ...entry, staffId: staff.id, createdAt: clock.now() });
}
