import { startThread } from '../../support/enquiries.js';
import { ownerOnly, signedIn } from '../../support/permission-rows.js';
import { rowsAbout } from '../../support/rows-about.js';

const aboutNotice = rowsAbout(async ({ server, owner }) => {
  await startThread(server, { owner });
  return (await owner.get('/notifications')).items[0];
});

export default [
  { route: 'GET /notifications', expect: signedIn() },
  { route: 'GET /notifications/unread', expect: signedIn() },
  { route: 'POST /notifications/read', expect: signedIn() },
  aboutNotice('GET /notifications/:id', ownerOnly()),
  aboutNotice('POST /notifications/:id/read', ownerOnly()),
];
