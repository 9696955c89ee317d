import { guestsToo, signedIn } from '../../support/permission-rows.js';

const IN_PUNE = 'cityId=pune&purpose=rent';

export default [
  ...['/listings', '/listings/count', '/listings/prices'].map((path) => ({
    route: `GET ${path}`,
    expect: guestsToo(),
    prepare: () => ({ path: `${path}?${IN_PUNE}` }),
  })),
  {
    route: 'GET /listings/pins',
    expect: signedIn(),
    prepare: () => ({ path: `/listings/pins?${IN_PUNE}&bbox=73.7,18.4,74,18.7` }),
  },
  ...['ways-out', 'next-door'].map((offers) => ({
    route: `GET /listings/${offers}`,
    expect: guestsToo(),
    prepare: () => ({ path: `/listings/${offers}?${IN_PUNE}` }),
  })),
  ...['similar', 'nearby', 'photos', 'room-types'].map((part) => ({
    route: `GET /listings/:id/${part}`,
    expect: guestsToo(),
    prepare: async ({ server, owner }) => ({
      path: `/listings/${await server.addListing(owner)}/${part}`,
    }),
  })),
];
