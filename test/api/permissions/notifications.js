import { startThread } from '../../support/enquiries.js';
import { ownerOnly, signedIn } from '../../support/permission-rows.js';

export default [
  { route: 'GET /notifications', expect: signedIn() },
  { route: 'GET /notifications/unread', expect: signedIn() },
  { route: 'POST /notifications/read', expect: signedIn() },
  {
    route: 'POST /notifications/:id/read',
    expect: ownerOnly(),
    async prepare({ server, owner }) {
      await startThread(server, { owner });
      const { items } = await owner.get('/notifications');
      return { path: `/notifications/${items[0].id}/read` };
    },
  },
];
