import { startThread } from '../../support/enquiries.js';
import { ownerOnly, publicButOwned, signedIn, staffOnly } from '../../support/permission-rows.js';
import { reportAsStranger } from '../../support/reports.js';
import { rowsAbout } from '../../support/rows-about.js';

const WHY = { reason: 'A broker' };
const COMPLAINT = { reason: 'broker' };

const reportOn = async (server, reported) =>
  reportAsStranger(server, await server.addListing(reported));

const onListing = rowsAbout(async ({ server, owner }) => ({ id: await server.addListing(owner) }));
const onThread = rowsAbout(({ server, owner }) => startThread(server, { owner }));
const onReport = rowsAbout(({ server, owner }) => reportOn(server, owner));
const onSuspension = rowsAbout(async ({ server, staff }) => {
  const reported = await server.signIn();
  const { id } = await reportOn(server, reported);
  await staff.post(`/staff/reports/${id}/suspend`, WHY);
  return reported.user;
});

export default [
  onListing('POST /listings/:id/confirm', publicButOwned()),
  onListing('POST /listings/:id/reports', { ...signedIn(201), owner: 403 }, COMPLAINT),
  onThread('POST /enquiries/:id/reports', ownerOnly(201), COMPLAINT),
  { route: 'GET /staff/reports', expect: staffOnly() },
  { route: 'GET /staff/reports/all', expect: staffOnly() },
  onListing('GET /staff/listings/:id/standing', staffOnly()),
  onListing('POST /staff/listings/:id/take-down', staffOnly(), WHY),
  onListing('POST /staff/listings/:id/suspend', staffOnly(), WHY),
  onReport('GET /staff/reports/:id', staffOnly()),
  onReport('POST /staff/reports/:id/dismiss', staffOnly()),
  onReport('POST /staff/reports/:id/take-down', staffOnly(), WHY),
  onReport('POST /staff/reports/:id/suspend', staffOnly(), WHY),
  { route: 'GET /staff/suspensions', expect: staffOnly() },
  onSuspension('DELETE /staff/suspensions/:id', staffOnly()),
];
