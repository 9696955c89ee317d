import { ownerOnly, signedIn, staffOnly } from '../../support/permission-rows.js';
import { rowsAbout } from '../../support/rows-about.js';

const aboutListing = rowsAbout(async ({ server, owner }) => ({
  id: await server.addListing(owner),
}));

export default [
  aboutListing('GET /listings/:id/stats', ownerOnly()),
  aboutListing('GET /listings/:id/owner', signedIn()),
  ...['figures', 'figures.csv', 'empty-searches', 'empty-searches.csv'].map((name) => ({
    route: `GET /staff/${name}`,
    expect: staffOnly(),
  })),
];
