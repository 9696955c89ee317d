import { notifications } from '../../server/features/notifications/tables.js';

/** The samples' SMS copies would push the tour and the sign-in codes off the terminal. */
async function add({ db }) {
  await db.update(notifications).set({ smsDueAt: null });
}

export default { label: 'inboxes', add };
