import { signedIn } from '../../support/permission-rows.js';

const prepare = async ({ server, owner }) => ({
  path: `/shortlist/${await server.addListing(owner)}`,
});

export default [
  { route: 'GET /shortlist', expect: signedIn() },
  { route: 'GET /shortlist/ids', expect: signedIn() },
  { route: 'PUT /shortlist/:listingId', expect: signedIn(), prepare },
  { route: 'DELETE /shortlist/:listingId', expect: signedIn(), prepare },
];
