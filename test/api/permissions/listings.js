import { fileForm } from '../../../dev/drivers/client.js';
import { draftListing, postListing, uniquePhoto, uploadPhotos } from '../../support/listings.js';
import {
  everyone,
  guestsToo,
  ownerAndStaff,
  ownerOnly,
  publicButOwned,
  signedIn,
  staffOnly,
} from '../../support/permission-rows.js';

const onLiveListing =
  (action, body) =>
  async ({ server, owner }) => ({
    path: `/listings/${await server.addListing(owner)}${action}`,
    body,
  });

const onPendingListing =
  (folder) =>
  async ({ owner }) => ({ path: `${folder}/${(await postListing(owner)).id}` });

const deciding =
  (move, body) =>
  async ({ owner }) => {
    const { id, version } = await postListing(owner);
    return { path: `/staff/listings/${id}/${move}`, body: { ...body, version } };
  };

export default [
  {
    route: 'POST /uploads',
    expect: signedIn(201),
    prepare: async () => ({ body: fileForm(await uniquePhoto()) }),
  },
  {
    route: 'GET /photos/:name',
    expect: everyone(),
    prepare: async ({ owner }) => ({ path: (await uploadPhotos(owner, 1))[0] }),
  },
  { route: 'POST /listings', expect: signedIn(201), prepare: () => ({ body: { type: 'plot' } }) },
  {
    route: 'GET /listings/:id',
    expect: { ...ownerAndStaff(), guest: 404 },
    prepare: onPendingListing('/listings'),
  },
  {
    route: 'PATCH /listings/:id',
    expect: publicButOwned(),
    prepare: onLiveListing('', { rooms: 3 }),
  },
  { route: 'DELETE /listings/:id', expect: publicButOwned(), prepare: onLiveListing('') },
  {
    route: 'POST /listings/:id/submit',
    expect: ownerOnly(),
    prepare: async ({ owner }) => ({ path: `/listings/${(await draftListing(owner)).id}/submit` }),
  },
  { route: 'POST /listings/:id/close', expect: publicButOwned(), prepare: onLiveListing('/close') },
  {
    route: 'GET /societies',
    expect: signedIn(),
    prepare: () => ({ path: '/societies?cityId=pune&lat=18.56&lng=73.78' }),
  },
  {
    route: 'GET /societies/suggestions',
    expect: guestsToo(),
    prepare: () => ({ path: '/societies/suggestions?cityId=noida&name=gaur' }),
  },
  { route: 'GET /me/listings', expect: signedIn() },
  { route: 'GET /me/listings/counts', expect: signedIn() },
  { route: 'GET /me/listings/open-web', expect: signedIn() },
  {
    route: 'POST /me/listings/open-web',
    expect: signedIn(),
    async prepare({ server, owner }) {
      await server.addListing(owner, { isPublic: false });
      return { body: { isPublic: true } };
    },
  },
  { route: 'GET /staff/listings', expect: staffOnly() },
  {
    route: 'GET /staff/listings/:id',
    expect: staffOnly(),
    prepare: onPendingListing('/staff/listings'),
  },
  { route: 'POST /staff/listings/:id/approve', expect: staffOnly(), prepare: deciding('approve') },
  {
    route: 'POST /staff/listings/:id/reject',
    expect: staffOnly(),
    prepare: deciding('reject', { reason: 'The photos are unclear' }),
  },
];
