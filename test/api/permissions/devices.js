import { startSession } from '../../../server/features/auth/sessions.js';
import { ownerOnly, signedIn } from '../../support/permission-rows.js';
import { rowsAbout } from '../../support/rows-about.js';

const onOtherDevice = rowsAbout(
  async ({ server, owner }) => (await startSession(server.services, owner.user.phoneE164)).session,
);

export default [
  { route: 'GET /me/sessions', expect: signedIn() },
  onOtherDevice('DELETE /me/sessions/:id', ownerOnly()),
  { route: 'POST /auth/sign-out-others', expect: signedIn() },
];
