import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMonth } from '#domain/basics/time.js';
import { addPayoutAccount, tryToPay } from '../support/payments.js';
import { textOfPdf } from '../support/pdf.js';
import { assertRefused, startServer } from '../support/server.js';
import { TENANCY_TERMS, payRent, rentFor, shareTenancy } from '../support/tenancies.js';

const server = await startServer();

async function paidRent(fields) {
  const [tenant, landlord] = [await server.signIn(), await server.signIn()];
  await addPayoutAccount(landlord);
  const tenancy = await shareTenancy(server, tenant, landlord);
  return { tenant, landlord, tenancy, payment: await payRent(server, tenant, tenancy, 0, fields) };
}

test('both receipts name the property, until the payer leaves', async () => {
  const { tenant, landlord, payment } = await paidRent();
  const path = `/payments/${payment.id}`;
  for (const party of [tenant, landlord]) {
    assert.ok(
      (await textOfPdf(await party.get(`${path}/receipt`))).includes(TENANCY_TERMS.address),
    );
  }
  await tenant.delete('/me');
  assert.equal((await landlord.get(path)).address, null);
});

test('the warning of a repeat names both months', async () => {
  const { tenant, tenancy } = await paidRent({ amount: 5000 });
  const [first, second] = tenancy.months.map(({ month }) => formatMonth(month));
  const warningFor = async (index) =>
    (await assertRefused(tryToPay(tenant, rentFor(tenancy, index, { amount: 5000 })), 409)).message;
  assert.match(await warningFor(0), RegExp(`for ${first}. This one is for the same month.$`));
  assert.match(await warningFor(1), RegExp(`for ${first}. This one is rent for ${second}.$`));
});

test('a chargeback makes the month’s rent due again', async () => {
  const { landlord, tenancy, payment } = await paidRent();
  const left = async () => (await landlord.get(tenancy.path)).months[0].left;
  assert.equal(await left(), 0);
  await server.nobody.post(`/dev/charges/${payment.id}/reverse`);
  assert.equal(await left(), 20_000);
});
