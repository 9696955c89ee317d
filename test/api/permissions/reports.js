import { startThread } from '../../support/enquiries.js';
import { ownerOnly, signedIn, staffOnly } from '../../support/permission-rows.js';
import { reportAsStranger } from '../../support/reports.js';
import { rowsAbout } from '../../support/rows-about.js';

const WHY = { reason: 'A broker' };
const COMPLAINT = { reason: 'broker' };

/** Its subject is a new account, which a row may suspend. */
async function newReport({ server }) {
  const subject = await server.signIn();
  return { ...(await reportAsStranger(server, await server.addListing(subject))), subject };
}

const onListing = rowsAbout(async ({ server, owner }) => ({ id: await server.addListing(owner) }));
const onThread = rowsAbout(({ server, owner }) => startThread(server, { owner }));
const onReport = rowsAbout(newReport);
const onSuspension = rowsAbout(async (cast) => {
  const { id, subject } = await newReport(cast);
  await cast.staff.post(`/staff/reports/${id}/suspend`, WHY);
  return subject.user;
});

export default [
  onListing('POST /listings/:id/confirm', ownerOnly()),
  onListing('POST /listings/:id/reports', { ...signedIn(201), owner: 403 }, COMPLAINT),
  onThread('POST /enquiries/:id/reports', ownerOnly(201), COMPLAINT),
  { route: 'GET /staff/reports', expect: staffOnly() },
  onReport('GET /staff/reports/:id', staffOnly()),
  onReport('POST /staff/reports/:id/dismiss', staffOnly()),
  onReport('POST /staff/reports/:id/take-down', staffOnly(), WHY),
  onReport('POST /staff/reports/:id/suspend', staffOnly(), WHY),
  { route: 'GET /staff/suspensions', expect: staffOnly() },
  onSuspension('DELETE /staff/suspensions/:id', staffOnly()),
];
