import { ownerOnly } from '../../support/permission-rows.js';

export default [
  {
    route: 'GET /listings/:id/poster',
    expect: ownerOnly(),
    prepare: async ({ server, owner }) => ({
      path: `/listings/${await server.addListing(owner)}/poster`,
    }),
  },
];
