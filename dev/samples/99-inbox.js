import { inArray } from 'drizzle-orm';
import { users } from '../../server/features/accounts/tables.js';
import { notifications } from '../../server/features/notifications/tables.js';
import { POOLED_PHONES } from '../loader/owners.js';

/** The samples' texts would push the tour and the sign-in codes off the terminal. */
async function add({ db }) {
  await db.update(notifications).set({ smsDueAt: null });
  await db.update(users).set({ smsAlerts: false }).where(inArray(users.phoneE164, POOLED_PHONES));
}

export default { label: 'inboxes', add };
