import { notify } from '../../server/features/notifications/notify.js';

const VALUES = {
  listing: { type: 'apartment', rooms: 2, locality: 'Baner' },
  locality: 'Baner',
  amount: 20_000,
  month: '2027-02',
  dueDate: '2027-02-05',
  party: 'Test Landlord',
};

/** Puts notices of one kind in a member's inbox. */
export const tell = (server, { user }, kind, count = 1) =>
  notify(server.services, Array(count).fill({ userId: user.id, kind, values: VALUES }));
