import { startThread } from '../../support/enquiries.js';
import { guestsToo, ownerOnly, publicButOwned, signedIn } from '../../support/permission-rows.js';
import { rowsAbout } from '../../support/rows-about.js';
import { TENANCY_TERMS, firstOfMonth } from '../../support/tenancies.js';
import { EVERY_DAY, openForVisits } from '../../support/visit-hours.js';

const aboutListing = rowsAbout(({ server, owner }) =>
  openForVisits(server, owner, { isPublic: true }),
);

async function nearDeal({ server, owner }) {
  const { id, listingId } = await startThread(server, { owner });
  return { path: `/listings/${listingId}/deal`, body: { enquiryId: id } };
}

async function nearRentBook(cast) {
  const { path, body } = await nearDeal(cast);
  await cast.owner.post(path, body);
  const startDate = await firstOfMonth(cast.server, 1);
  return { path: `${path}/tenancy`, body: { ...TENANCY_TERMS, role: 'landlord', startDate } };
}

export default [
  aboutListing('GET /listings/:id/visit-hours', publicButOwned()),
  aboutListing('PUT /listings/:id/visit-hours', publicButOwned(), EVERY_DAY),
  aboutListing('GET /listings/:id/visit-slots', guestsToo()),
  {
    route: 'POST /listings/:id/visits',
    expect: { ...signedIn(201), owner: 403 },
    async prepare({ server, owner }) {
      const { path, slots } = await openForVisits(server, owner);
      return { path: `${path}/visits`, body: { startsAt: slots.at(-1) } };
    },
  },
  aboutListing('GET /listings/:id/candidates', publicButOwned()),
  { route: 'POST /listings/:id/deal', expect: publicButOwned(), prepare: nearDeal },
  { route: 'POST /listings/:id/deal/tenancy', expect: ownerOnly(201), prepare: nearRentBook },
  {
    route: 'PUT /listings/:id/deal/invitation',
    expect: ownerOnly(),
    async prepare(cast) {
      const { path, body } = await nearRentBook(cast);
      await cast.owner.post(path, body);
      return { path: path.replace('tenancy', 'invitation') };
    },
  },
  { route: 'GET /deals', expect: signedIn() },
  { route: 'GET /me/waiting', expect: signedIn() },
];
