import { signedIn } from '../../support/permission-rows.js';

const FLAT = { cityId: 'pune', locality: 'Baner', type: 'apartment', areaSqft: 1000 };

export default [
  { route: 'POST /estimates', expect: signedIn(201), prepare: () => ({ body: FLAT }) },
  {
    route: 'GET /market-view',
    expect: signedIn(),
    prepare: () => ({ path: `/market-view?purpose=rent&${new URLSearchParams(FLAT)}` }),
  },
];
