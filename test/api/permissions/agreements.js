import { fileForm } from '../../../dev/drivers/client.js';
import {
  AGREEMENT_DETAILS,
  pdfSaying,
  requestAgreement,
  uploadAgreement,
} from '../../support/agreements.js';
import { ownerAndStaff, ownerOnly, signedIn, staffOnly } from '../../support/permission-rows.js';

const onNewRequest = (route, expect, body) => ({
  route,
  expect,
  prepare: async ({ owner }) => ({
    path: route.split(' ')[1].replace(':id', (await requestAgreement(owner)).id),
    body,
  }),
});

export default [
  {
    route: 'POST /agreements',
    expect: signedIn(201),
    prepare: () => ({ body: AGREEMENT_DETAILS }),
  },
  { route: 'GET /agreements', expect: signedIn() },
  onNewRequest('GET /agreements/:id', ownerAndStaff()),
  onNewRequest('POST /agreements/:id/cancel', ownerOnly()),
  {
    route: 'GET /agreements/:id/pdf',
    expect: ownerAndStaff(),
    prepare: async ({ owner, staff }) => ({
      path: (await uploadAgreement(staff, await requestAgreement(owner))).pdfUrl,
    }),
  },
  { route: 'GET /staff/agreements', expect: staffOnly() },
  onNewRequest('POST /staff/agreements/:id/take-up', staffOnly()),
  onNewRequest('PUT /staff/agreements/:id/details', staffOnly(), {
    ...AGREEMENT_DETAILS,
    rent: 26_000,
    version: 1,
  }),
  onNewRequest('GET /staff/agreements/:id/draft', staffOnly()),
  onNewRequest('POST /staff/agreements/:id/deliver', staffOnly(), { version: 1 }),
  onNewRequest('POST /staff/agreements/:id/pdf', staffOnly(), fileForm(pdfSaying('Agreement'))),
  onNewRequest('POST /staff/agreements/:id/cancel', staffOnly(), { reason: 'Asked for twice' }),
];
