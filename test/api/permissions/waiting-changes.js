import { everyone, ownerOnly, signedIn, staffOnly } from '../../support/permission-rows.js';
import { ASK_FOR, newNumber, stopLinkTo } from '../../support/waiting-changes.js';

const changeIdOf = async ({ server, owner }) => (await ASK_FOR.payout_account(server, owner)).id;

async function linkPathOf(cast) {
  await changeIdOf(cast);
  return (await stopLinkTo(cast.server, cast.owner)).path;
}

export default [
  {
    route: 'POST /me/number',
    expect: { ...signedIn(), staff: 409 },
    spendsCaller: true,
    prepare: async ({ server }) => ({ body: await newNumber(server) }),
  },
  { route: 'GET /me/changes', expect: signedIn() },
  {
    route: 'POST /me/changes/:id/stop',
    expect: ownerOnly(),
    prepare: async (cast) => ({ path: `/me/changes/${await changeIdOf(cast)}/stop` }),
  },
  {
    route: 'GET /stop-links/:key',
    expect: everyone(),
    prepare: async (cast) => ({ path: await linkPathOf(cast) }),
  },
  {
    route: 'POST /stop-links/:key/stop',
    expect: everyone(),
    prepare: async (cast) => ({ path: `${await linkPathOf(cast)}/stop` }),
  },
  { route: 'GET /staff/changes', expect: staffOnly() },
  {
    route: 'POST /staff/changes/:id/stop',
    expect: staffOnly(),
    prepare: async (cast) => ({
      path: `/staff/changes/${await changeIdOf(cast)}/stop`,
      body: { reason: 'You told us that this was not you' },
    }),
  },
];
