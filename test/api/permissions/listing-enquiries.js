import { randomUUID } from 'node:crypto';
import { startThread } from '../../support/enquiries.js';
import { ownerOnly, signedIn } from '../../support/permission-rows.js';
import { rowsAbout } from '../../support/rows-about.js';

const INTRODUCTION = { household: 'families', work: 'Teacher', hasPets: false };

const ofListing = (route, rest) => ({
  route,
  expect: ownerOnly(),
  async prepare({ server, owner }) {
    const { id, listingId } = await startThread(server, { owner });
    return {
      path: route.split(' ')[1].replace(':id', listingId),
      body: rest && { enquiryIds: [id], ...rest() },
    };
  },
});

// The thing owned here is the introduction.
const ofSentEnquiry = rowsAbout(({ server, owner }) => startThread(server, { seeker: owner }));
const ofQuickReply = rowsAbout(({ owner }) => owner.post('/me/quick-replies', { text: 'Yes' }));
const words = () => ({ text: 'Hello', clientId: randomUUID() });

export default [
  { route: 'GET /me/introduction', expect: signedIn() },
  { route: 'PUT /me/introduction', expect: signedIn(), prepare: () => ({ body: INTRODUCTION }) },
  { route: 'DELETE /me/introduction', expect: signedIn() },
  ofSentEnquiry('PUT /enquiries/:id/introduction', ownerOnly(), INTRODUCTION),
  ofSentEnquiry('DELETE /enquiries/:id/introduction', ownerOnly()),
  ofListing('GET /listings/:id/enquiries'),
  ofListing('GET /listings/:id/enquiries/summary'),
  ofListing('POST /listings/:id/enquiries/mark', () => ({ mark: 'starred' })),
  ofListing('POST /listings/:id/enquiries/reply', words),
  ofListing('POST /listings/:id/enquiries/decline', words),
  { route: 'GET /me/quick-replies', expect: signedIn() },
  {
    route: 'POST /me/quick-replies',
    expect: signedIn(201),
    async prepare({ owner }) {
      for (const { id } of (await owner.get('/me/quick-replies')).items) {
        await owner.delete(`/me/quick-replies/${id}`);
      }
      return { body: { text: `Yes, ${randomUUID()}` } };
    },
  },
  ofQuickReply('DELETE /me/quick-replies/:id', ownerOnly()),
];
