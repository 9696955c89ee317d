import { fileForm } from '../../../dev/drivers/client.js';
import { uniquePhoto } from '../../support/listings.js';
import { ownerAndStaff, publicButOwned, staffOnly } from '../../support/permission-rows.js';
import { rowsAbout } from '../../support/rows-about.js';
import { BETTER_PLACE, addPaper, paperPath, suggestPlace } from '../../support/trust.js';

const newPaper = async ({ server, owner }) => addPaper(owner, await server.addListing(owner));

const ofPaper = rowsAbout(newPaper);
const ofListing = rowsAbout(async (cast) => ({ id: (await newPaper(cast)).listingId }));
const ofLookUp = rowsAbout(async ({ owner, staff }) => ({
  id: (await staff.post('/staff/look-ups', { phone: owner.user.phoneE164 })).lookUpId,
}));

const answering = (move) => ({
  route: `POST /listings/:id/suggestion/${move}`,
  expect: publicButOwned(),
  async prepare({ server, owner, staff }) {
    const listingId = await server.addListing(owner);
    const { id } = await suggestPlace(staff, listingId);
    return { path: `/listings/${listingId}/suggestion/${move}`, body: { suggestionId: id } };
  },
});

export default [
  ofListing('GET /listings/:id/paper', ownerAndStaff()),
  {
    route: 'POST /listings/:id/paper',
    expect: publicButOwned(),
    prepare: async ({ server, owner }) => ({
      path: paperPath(await server.addListing(owner)),
      body: fileForm(await uniquePhoto()),
    }),
  },
  ofListing('DELETE /listings/:id/paper', publicButOwned()),
  { route: 'GET /staff/papers', expect: staffOnly() },
  ofPaper('GET /staff/papers/:id', staffOnly()),
  ofPaper('GET /staff/papers/:id/file', staffOnly()),
  {
    route: 'POST /staff/papers/:id/accept',
    expect: staffOnly(),
    async prepare(cast) {
      const { id } = await newPaper(cast);
      const { listing } = await cast.staff.get(`/staff/papers/${id}`);
      return { path: `/staff/papers/${id}/accept`, body: { listingVersion: listing.version } };
    },
  },
  ofPaper('POST /staff/papers/:id/refuse', staffOnly(), { refusal: 'unreadable' }),
  {
    route: 'PUT /staff/listings/:id/suggestion',
    expect: staffOnly(),
    async prepare({ server, owner }) {
      const { id, version } = await owner.get(`/listings/${await server.addListing(owner)}`);
      return { path: `/staff/listings/${id}/suggestion`, body: { ...BETTER_PLACE, version } };
    },
  },
  rowsAbout(async ({ server, owner }) => ({ id: await server.addListing(owner) }))(
    'GET /listings/:id/suggestion',
    ownerAndStaff(),
  ),
  answering('accept'),
  answering('decline'),
  {
    route: 'POST /staff/look-ups',
    expect: staffOnly(),
    prepare: ({ owner }) => ({ body: { phone: owner.user.phoneE164 } }),
  },
  ofLookUp('GET /staff/look-ups/:id', staffOnly()),
  {
    route: 'GET /staff/look-ups/:id/items',
    expect: staffOnly(),
    async prepare(cast) {
      const { path } = await ofLookUp('GET /staff/look-ups/:id/items').prepare(cast);
      return { path: `${path}?list=listings` };
    },
  },
];
