import { startThread, usualTerms } from '../../support/enquiries.js';
import { everyone, ownerOnly, signedIn } from '../../support/permission-rows.js';

const inThread = (route, expect, bodyFor = () => undefined) => ({
  route,
  expect,
  async prepare({ server, owner }) {
    const { id } = await startThread(server, { owner });
    return { path: route.split(' ')[1].replace(':id', id), body: await bodyFor(server) };
  },
});

const proposing = (kind) =>
  inThread(
    `POST /enquiries/:id/${kind}s`,
    ownerOnly(201),
    async (server) => (await usualTerms(server))[kind],
  );

const answering = (kind) => (move) => ({
  route: `POST /${kind}s/:id/${move}`,
  expect: ownerOnly(),
  async prepare({ server, owner }) {
    const { seeker, path } = await startThread(server, { owner });
    const proposer = move === 'withdraw' ? owner : seeker;
    const { id } = await proposer.post(`${path}/${kind}s`, (await usualTerms(server))[kind]);
    if (move === 'cancel') await owner.post(`/visits/${id}/confirm`);
    return { path: `/${kind}s/${id}/${move}` };
  },
});

export default [
  {
    route: 'POST /listings/:id/enquiries',
    expect: { ...signedIn(201), owner: 403 },
    prepare: async ({ server, owner }) => ({
      path: `/listings/${await server.addListing(owner)}/enquiries`,
    }),
  },
  {
    // The thing owned here is the enquiry.
    route: 'POST /listings/:id/reveal-phone',
    expect: { ...signedIn(409), owner: 200 },
    async prepare({ server, owner }) {
      const { listingId } = await startThread(server, { seeker: owner });
      return { path: `/listings/${listingId}/reveal-phone` };
    },
  },
  { route: 'GET /enquiries', expect: signedIn() },
  { route: 'GET /enquiries/summary', expect: signedIn() },
  { route: 'GET /enquiries/contacted', expect: signedIn() },
  { route: 'GET /visits', expect: signedIn() },
  { route: 'GET /offers', expect: signedIn() },
  inThread('GET /enquiries/:id', ownerOnly()),
  inThread('GET /enquiries/:id/messages', ownerOnly()),
  inThread('POST /enquiries/:id/messages', ownerOnly(201), () => ({ text: 'Hello' })),
  ...['read', 'close', 'block', 'unblock'].map((action) =>
    inThread(`POST /enquiries/:id/${action}`, ownerOnly()),
  ),
  proposing('visit'),
  proposing('offer'),
  ...['confirm', 'decline', 'withdraw', 'cancel'].map(answering('visit')),
  ...['accept', 'decline', 'withdraw'].map(answering('offer')),
  // It takes its token only in a WebSocket handshake, which live.test.js covers.
  { route: 'GET /live', expect: everyone(401) },
];
