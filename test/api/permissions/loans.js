import { LOAN } from '../../support/bookings.js';
import { ownerOnly, signedIn, staffOnly } from '../../support/permission-rows.js';
import { rowsAbout } from '../../support/rows-about.js';

const onLoan = rowsAbout(({ owner }) => owner.post('/loans', LOAN));

export default [
  { route: 'POST /loans', expect: signedIn(201), prepare: () => ({ body: LOAN }) },
  { route: 'GET /loans', expect: signedIn() },
  onLoan('GET /loans/:id', ownerOnly()),
  { route: 'GET /staff/loans', expect: staffOnly() },
  onLoan('GET /staff/loans/:id', staffOnly()),
  onLoan('POST /staff/loans/:id/contact', staffOnly(), { note: 'They will call you' }),
  onLoan('POST /staff/loans/:id/decline', staffOnly(), { note: 'The amount is too high' }),
];
