import { DAY, later } from '#domain/basics/time.js';
import { unusedPhone } from '../../../dev/drivers/client.js';
import { updateUser } from '../../../server/features/accounts/users.js';
import { addBlock } from '../../../server/features/blocks/blocks.js';
import { leaveBlocksWithNumber } from '../../../server/features/blocks/numbers.js';
import { startRecovery } from '../../../server/features/recovery/store.js';
import { staffOnly } from '../../support/permission-rows.js';
import { rowsAbout } from '../../support/rows-about.js';

const CHECKED = { note: 'Their tenant knows the voice' };
const WHY = { reason: 'Seen the carrier’s letter' };

const onRecovery = rowsAbout(({ server, owner: { user } }) =>
  startRecovery(server.services, user, user.phoneE164),
);

export default [
  { route: 'GET /staff/recoveries', expect: staffOnly() },
  {
    route: 'POST /staff/recoveries',
    expect: staffOnly(201),
    async prepare({ server, owner: { user } }) {
      await updateUser(server.services, user.id, {
        weaklyProvedAt: later(await server.now(), -3 * DAY),
      });
      return { body: { ...CHECKED, userId: user.id, phone: unusedPhone() } };
    },
  },
  onRecovery('GET /staff/recoveries/:id', staffOnly()),
  onRecovery('POST /staff/recoveries/:id/agree', staffOnly(), CHECKED),
  onRecovery('POST /staff/recoveries/:id/refuse', staffOnly(), WHY),
  {
    route: 'GET /staff/numbers',
    expect: staffOnly(),
    prepare: ({ owner }) => ({ path: `/staff/numbers?phone=${owner.user.phoneE164.slice(3)}` }),
  },
  {
    route: 'POST /staff/numbers/clear',
    expect: staffOnly(),
    async prepare({ server, owner: { user } }) {
      await addBlock(server.services, (await server.signIn()).user.id, user.id);
      await leaveBlocksWithNumber(server.services, user);
      return { body: { ...WHY, phone: user.phoneE164 } };
    },
  },
];
