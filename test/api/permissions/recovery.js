import { unusedPhone } from '../../../dev/drivers/client.js';
import { dormantMember, leaveUnused, lockOut } from '../../support/dormancy.js';
import { staffOnly } from '../../support/permission-rows.js';
import { rowsAbout } from '../../support/rows-about.js';

const CHECKED = { note: 'Their tenant knows the voice' };
const WHY = { reason: 'Seen the carrier’s letter' };

const onRecovery = rowsAbout(async ({ server, staff }) =>
  lockOut(server, staff, await dormantMember(server)),
);

export default [
  { route: 'GET /staff/recoveries', expect: staffOnly() },
  {
    route: 'POST /staff/recoveries',
    expect: staffOnly(201),
    prepare: async ({ server }) => ({
      body: { ...CHECKED, userId: (await dormantMember(server)).user.id, phone: unusedPhone() },
    }),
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
    async prepare({ server, staff }) {
      const broker = await server.signIn();
      await staff.post(`/staff/listings/${await server.addListing(broker)}/suspend`, WHY);
      await leaveUnused(server, broker);
      return { body: { ...WHY, phone: broker.user.phoneE164 } };
    },
  },
];
