import { providerIn } from '../../support/bookings.js';
import { staffOnly } from '../../support/permission-rows.js';
import { rowsAbout } from '../../support/rows-about.js';

const body = providerIn('Whitefield');
const onProvider = rowsAbout(({ staff }) => staff.post('/staff/providers', body));

export default [
  { route: 'GET /staff/providers', expect: staffOnly() },
  { route: 'POST /staff/providers', expect: staffOnly(201), prepare: () => ({ body }) },
  onProvider('GET /staff/providers/:id', staffOnly()),
  onProvider('PUT /staff/providers/:id', staffOnly(), body),
  onProvider('PATCH /staff/providers/:id', staffOnly(), { name: 'Provider 2' }),
  onProvider('DELETE /staff/providers/:id', staffOnly()),
];
