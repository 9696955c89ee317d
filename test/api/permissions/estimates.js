import { guestsToo } from '../../support/permission-rows.js';

const FLAT = { cityId: 'pune', locality: 'Baner', type: 'apartment', areaSqft: 1000 };

export default [
  { route: 'POST /estimates', expect: guestsToo(201), prepare: () => ({ body: FLAT }) },
  {
    route: 'GET /market-view',
    expect: guestsToo(),
    prepare: () => ({ path: `/market-view?purpose=rent&${new URLSearchParams(FLAT)}` }),
  },
];
