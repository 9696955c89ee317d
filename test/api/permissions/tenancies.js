import { unusedPhone } from '../../../dev/drivers/client.js';
import { requestAgreement, uploadAgreement } from '../../support/agreements.js';
import { ownerOnly, signedIn } from '../../support/permission-rows.js';
import {
  TENANCY_TERMS,
  addTenancy,
  cashFor,
  firstOfMonth,
  shareTenancy,
} from '../../support/tenancies.js';

// In the last month of its term, a tenancy allows every move.
const inLastMonth = async (server) => ({ startDate: await firstOfMonth(server, -10) });

const alone = async ({ server, owner }) => addTenancy(server, owner, await inLastMonth(server));

const invitingOwner = async ({ server, owner }) =>
  addTenancy(server, await server.signIn(), { otherPhone: owner.user.phoneE164 });

async function withTenantsEntry({ server, owner }) {
  const tenant = await server.signIn();
  const tenancy = await shareTenancy(server, owner, tenant, {
    role: 'landlord',
    ...(await inLastMonth(server)),
  });
  return tenant.post(`${tenancy.path}/entries`, cashFor(tenancy, 10));
}

const withProposalBy = (role) =>
  async function ({ server, owner }) {
    const tenant = await server.signIn();
    const { path } = await shareTenancy(server, owner, tenant, { role: 'landlord' });
    return (role === 'tenant' ? tenant : owner).post(`${path}/changes`, { kind: 'stay_on' });
  };

const onNotice = async (cast) => cast.owner.post(`${(await alone(cast)).path}/notice`);

const row = (route, { status, make = alone, body = () => undefined } = {}) => ({
  route,
  expect: ownerOnly(status),
  async prepare(cast) {
    const tenancy = await make(cast);
    const path = route
      .split(' ')[1]
      .replace(':id', tenancy.id)
      .replace(':entryId', tenancy.entries[0]?.id)
      .replace(':changeId', tenancy.changes[0]?.id);
    return { path, body: body(tenancy) };
  },
});

export default [
  {
    route: 'POST /tenancies',
    expect: signedIn(201),
    prepare: () => ({ body: { ...TENANCY_TERMS, startDate: '2027-02-01' } }),
  },
  { route: 'GET /tenancies', expect: signedIn() },
  { route: 'GET /me/rent-agenda', expect: signedIn() },
  { route: 'GET /me/unconfirmed-entries', expect: signedIn() },
  { route: 'GET /me/rent-roll', expect: signedIn() },
  { route: 'GET /me/rent-roll/ledger.csv', expect: signedIn() },
  { route: 'GET /me/rent-roll/statement', expect: signedIn() },
  { route: 'GET /me/rent-roll/statement.csv', expect: signedIn() },
  {
    route: 'POST /agreements/:id/tenancy',
    expect: ownerOnly(201),
    async prepare({ owner, staff }) {
      const { id } = await uploadAgreement(staff, await requestAgreement(owner));
      return { path: `/agreements/${id}/tenancy`, body: { role: 'tenant' } };
    },
  },
  row('GET /tenancies/:id'),
  row('DELETE /tenancies/:id'),
  row('GET /tenancies/:id/payee'),
  row('GET /tenancies/:id/ledger.csv'),
  row('GET /tenancies/:id/receipts', { make: withTenantsEntry }),
  row('GET /tenancies/:id/receipt-years'),
  row('PUT /tenancies/:id/sharers', {
    body: () => ({ coTenants: [{ name: 'Seeker 7', share: 60 }, { name: 'Seeker 8' }] }),
  }),
  row('PUT /tenancies/:id/pan', { body: () => ({ landlordPan: 'ABCPE1234F' }) }),
  row('PUT /tenancies/:id/invitation', { body: () => ({ otherPhone: unusedPhone() }) }),
  row('DELETE /tenancies/:id/invitation'),
  row('POST /tenancies/:id/accept', { make: invitingOwner }),
  row('POST /tenancies/:id/decline', { make: invitingOwner }),
  row('DELETE /tenancies/:id/other-party', { make: withTenantsEntry }),
  row('POST /tenancies/:id/entries', { status: 201, body: (tenancy) => cashFor(tenancy, 0) }),
  row('POST /tenancies/:id/backlog', { status: 201, body: () => ({ mode: 'upi' }) }),
  row('POST /tenancies/:id/entries/:entryId/confirm', { make: withTenantsEntry }),
  row('POST /tenancies/:id/entries/:entryId/reverse', { make: withTenantsEntry }),
  row('POST /tenancies/:id/entries/:entryId/dispute', {
    make: withTenantsEntry,
    body: () => ({ note: 'It never came' }),
  }),
  row('POST /tenancies/:id/charges', {
    status: 201,
    body: ({ months }) => ({ month: months[0].month, amount: 900, note: 'Water' }),
  }),
  row('POST /tenancies/:id/changes', {
    status: 201,
    body: ({ months }) => ({ kind: 'rent', from: months[1].month, rent: 21_000 }),
  }),
  row('POST /tenancies/:id/changes/:changeId/accept', { make: withProposalBy('tenant') }),
  row('POST /tenancies/:id/changes/:changeId/decline', { make: withProposalBy('tenant') }),
  row('POST /tenancies/:id/changes/:changeId/withdraw', { make: withProposalBy('landlord') }),
  row('POST /tenancies/:id/deposit-entries', {
    status: 201,
    body: ({ startDate }) => ({ kind: 'deposit_return', amount: 1000, date: startDate }),
  }),
  row('POST /tenancies/:id/notice'),
  row('DELETE /tenancies/:id/notice', { make: onNotice }),
  row('POST /tenancies/:id/renewal', {
    status: 201,
    body: () => ({ rent: 21_000, termMonths: 11 }),
  }),
];
