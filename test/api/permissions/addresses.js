import { placeIn } from '../../support/bookings.js';
import { ownerOnly, signedIn } from '../../support/permission-rows.js';
import { rowsAbout } from '../../support/rows-about.js';

const body = placeIn();
const onAddress = rowsAbout(({ owner }) => owner.post('/me/addresses', body));

export default [
  { route: 'GET /me/addresses', expect: signedIn() },
  { route: 'POST /me/addresses', expect: signedIn(201), prepare: () => ({ body }) },
  onAddress('PUT /me/addresses/:id', ownerOnly(), body),
  onAddress('PATCH /me/addresses/:id', ownerOnly(), { label: 'Home' }),
  onAddress('DELETE /me/addresses/:id', ownerOnly()),
];
