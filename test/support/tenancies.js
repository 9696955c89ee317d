import { addMonths } from '#domain/basics/months.js';
import { istDate } from '#domain/basics/time.js';
import { addPayoutAccount, paymentCall } from './payments.js';

export const TENANCY_TERMS = {
  role: 'tenant',
  landlordName: 'Owner 12',
  tenantName: 'Seeker 7',
  address: 'Flat 402, Lake View Apartments, Whitefield',
  rent: 20_000,
  deposit: 100_000,
  termMonths: 11,
};

/** The first day of the month that is `months` from the server's present one. */
export const firstOfMonth = async (server, months) =>
  addMonths(`${istDate(await server.now()).slice(0, 7)}-01`, months);

/** A tenancy, with its `path`, that starts next month unless `fields` say otherwise. */
export async function addTenancy(server, client, fields) {
  const startDate = await firstOfMonth(server, 1);
  const tenancy = await client.post('/tenancies', { ...TENANCY_TERMS, startDate, ...fields });
  return { ...tenancy, path: `/tenancies/${tenancy.id}` };
}

export async function shareTenancy(server, creator, other, fields) {
  const tenancy = await addTenancy(server, creator, {
    otherPhone: other.user.phoneE164,
    ...fields,
  });
  await other.post(`${tenancy.path}/accept`);
  return tenancy;
}

/** A tenancy that its tenant entered and shares with a landlord who can be paid by card. */
export async function letHome(server, fields) {
  const [tenant, landlord] = await Promise.all([server.signIn(), server.signIn()]);
  await addPayoutAccount(landlord);
  const tenancy = await shareTenancy(server, tenant, landlord, fields);
  const { path } = tenancy;
  const record = (client, ...entry) =>
    client.request('POST', `${path}/entries`, cashFor(tenancy, ...entry));
  async function agree(change) {
    const { changes } = await landlord.post(`${path}/changes`, change);
    return tenant.post(`${path}/changes/${changes.at(-1).id}/accept`);
  }
  return { tenant, landlord, tenancy, path, record, agree };
}

/** The fields of a payment for one of a tenancy's months. */
export const rentFor = ({ id, months }, index, fields) => ({
  tenancyId: id,
  month: months[index].month,
  ...fields,
});

export async function payRent(server, tenant, ...rent) {
  const payment = await tenant.post(
    ...paymentCall({ confirmDuplicate: true, ...rentFor(...rent) }),
  );
  await server.moveClockBy(1500);
  return payment;
}

/** Without a month's `index`, it goes to the oldest debts. */
export const cashFor = ({ months, createdAt }, index, fields) => ({
  kind: 'outside',
  mode: 'cash',
  month: months[index]?.month,
  amount: 5000,
  date: istDate(createdAt),
  ...fields,
});
