import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { sumOf } from '#domain/tenancies/entries.js';
import { addPayee, addPayoutAccount, tryToPay } from '../support/payments.js';
import { readPdf } from '../support/pdf.js';
import { allPages, assertRefused, sortedStatuses, startServer } from '../support/server.js';
import { addTenancy, cashFor, payRent, rentFor, shareTenancy } from '../support/tenancies.js';

const server = await startServer();
const staff = await server.staff();
const refund = ({ id }) => staff.post(`/staff/payments/${id}/refund`, { reason: 'Paid twice' });

async function letHome(fields) {
  const [tenant, landlord] = await Promise.all([server.signIn(), server.signIn()]);
  await addPayoutAccount(landlord);
  const tenancy = await shareTenancy(server, tenant, landlord, fields);
  const record = (client, ...entry) =>
    client.request('POST', `${tenancy.path}/entries`, cashFor(tenancy, ...entry));
  return { tenant, landlord, tenancy, record, path: tenancy.path };
}

test('a settled payment marks its month, a failed one does not, and a refund unmarks it', async () => {
  const { tenant, landlord, tenancy, path } = await letHome();
  await payRent(server, tenant, tenancy, 0, { amount: 1013 });
  const payment = await payRent(server, tenant, tenancy, 0);
  const [month] = (await landlord.get(path)).months;
  assert.deepEqual([month.paid, month.state], [20_000, 'paid']);
  assert.equal((await landlord.get('/me/received')).items[0].id, payment.id);
  assert.equal((await tenant.get(`${path}/payee`)).isFirstPayment, false);
  await refund(payment);
  const { months, entries } = await tenant.get(path);
  assert.deepEqual([months[0].paid, entries.map(({ amount }) => amount)], [0, [20_000, -20_000]]);
});

test('rent is refused above what is left, outside the term, and from anyone but the tenant', async () => {
  const { tenant, landlord, tenancy, record } = await letHome();
  const tryRent = (client, fields) => tryToPay(client, rentFor(tenancy, 0, fields));
  await payRent(server, tenant, tenancy, 0, { amount: 12_000 });
  await assertRefused(tryRent(tenant, { amount: 12_000 }), 400, {
    fields: { amount: /^Only ₹8,000 is left/ },
  });
  await assertRefused(tryRent(tenant, { month: '2020-01' }), 400, {
    fields: { month: /^No month of this tenancy/ },
  });
  await assertRefused(tryRent(tenant, { month: '2027-13' }), 400, { fields: { month: /YYYY-MM/ } });
  await assertRefused(tryRent(tenant, { month: undefined }), 400, {
    fields: { month: /which month/ },
  });
  await assertRefused(tryRent(tenant, { tenancyId: undefined }), 400, {
    fields: { tenancyId: /which tenancy/ },
  });
  await assertRefused(tryRent(landlord), 403);
  await assertRefused(tryRent(await server.signIn()), 404);
  await assertRefused(record(landlord, 0, { amount: 8001 }), 400);
  await assertRefused(record(tenant, 0, { date: '2099-01-01' }), 400, {
    fields: { date: /earlier/ },
  });
  assert.equal((await tenant.get('/payments')).items.length, 1);
});

test('payments and entries at once cannot overpay a month, and a repeated key is no second payment', async () => {
  const { tenant, landlord, tenancy, record, path } = await letHome();
  const rent = (index) => rentFor(tenancy, index, { amount: 15_000, confirmDuplicate: true });
  for (const index of [0, 1, 2]) {
    const answers = await Promise.all([
      tryToPay(tenant, rent(index)),
      tryToPay(tenant, rent(index)),
      index > 0 ? record(landlord, index, { amount: 15_000 }) : tryToPay(tenant, rent(index)),
    ]);
    assert.deepEqual(sortedStatuses(answers), [201, 400, 400]);
  }
  const [first, repeat] = await Promise.all([1, 2].map(() => tryToPay(tenant, rent(3), 'one key')));
  assert.equal(first.body.id, repeat.body.id);
  await server.moveClockBy(1500);
  assert.equal((await tenant.get(path)).totals.paid, 60_000);
});

test('a tenant alone pays a saved payee, which is offered again', async () => {
  const tenant = await server.signIn();
  const tenancy = await addTenancy(server, tenant);
  await assertRefused(tryToPay(tenant, rentFor(tenancy, 0)), 409, { code: 'no_payout_account' });
  const society = await addPayee(tenant, { category: 'maintenance' });
  await assertRefused(tryToPay(tenant, rentFor(tenancy, 0, { payeeId: society.id })), 400);
  const payee = await addPayee(tenant);
  await payRent(server, tenant, tenancy, 0, { payeeId: payee.id });
  assert.equal((await tenant.get(`${tenancy.path}/payee`)).account.id, payee.id);
  await assertRefused(tenant.request('DELETE', tenancy.path), 409);
});

test('the landlord confirms an entry, and a correction is a new entry', async () => {
  const { tenant, landlord, record, path } = await letHome();
  await record(tenant, 0);
  const [theirs, landlords] = (await record(landlord, 0)).body.entries;
  const act = (client, { id }, action) => client.request('POST', `${path}/entries/${id}/${action}`);
  assert.deepEqual([theirs.recordedBy, theirs.status], ['tenant', 'recorded']);
  await assertRefused(act(tenant, theirs, 'confirm'), 403);
  await assertRefused(act(tenant, landlords, 'reverse'), 409);
  assert.equal((await act(landlord, theirs, 'confirm')).body.entries[0].status, 'confirmed');
  await Promise.all([tenant, landlord].map((client) => act(client, theirs, 'reverse')));
  assert.deepEqual(
    (await tenant.get(path)).entries.map(({ amount }) => amount),
    [5000, 5000, -5000],
  );
});

test('after any run of payments, refunds and entries, both books equal them', async () => {
  const anyStep = fc.record({
    action: fc.constantFrom('pay', 'pay and refund', 'record'),
    index: fc.nat(1),
    amount: fc.constantFrom(1013, 4000, 9000, 20_000),
  });
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 8, maxLength: 12 }),
    async (steps) => {
      const { tenant, landlord, tenancy, record, path } = await letHome();
      const recorded = [];
      for (const { action, index, amount } of steps) {
        const rent = rentFor(tenancy, index, { amount, confirmDuplicate: true });
        const { status, body } = await (action === 'record'
          ? record(tenant, index, { amount })
          : tryToPay(tenant, rent));
        await server.moveClockBy(1500);
        if (action === 'record' && status === 201) recorded.push(rent);
        if (action === 'pay and refund' && status === 201 && body.status !== 'failed')
          await refund(body);
      }
      const settled = (await allPages(tenant, '/payments')).filter(
        ({ status }) => status === 'settled',
      );
      const { months } = await tenant.get(path);
      for (const { month, paid, due } of months) {
        assert.equal(
          paid,
          sumOf(
            [...settled, ...recorded].filter((item) => item.month === month),
            'amount',
          ),
        );
        assert.ok(paid <= due);
      }
      assert.deepEqual((await landlord.get(path)).months, months);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 3, endOnFailure: true });
});

test('receipts cover only rent paid from April to March, without the fee', async () => {
  const { tenant, tenancy, record, path } = await letHome({
    startDate: '2026-02-01',
    landlordPan: 'ABCPE1234F',
  });
  await assertRefused(tenant.request('GET', `${path}/receipts?year=2025`), 409, {
    code: 'nothing_paid',
  });
  await assertRefused(tenant.request('GET', `${path}/receipts?year=25`), 400);
  const { gatewayRef } = await payRent(server, tenant, tenancy, 0);
  await record(tenant, 1, { kind: 'tax_withheld', amount: 400 });
  await refund(await payRent(server, tenant, tenancy, 1, { amount: 7777 }));
  await payRent(server, tenant, tenancy, 2);

  const pages = (await readPdf(await tenant.get(`${path}/receipts?year=2025`))).map(
    ({ text }) => text,
  );
  const expected = [
    [
      'April 2025 to March 2026',
      '₹20,400',
      'Twenty thousand four hundred rupees',
      '₹400 unconfirmed',
    ],
    [
      'Seeker 7',
      'Owner 12',
      'ABCPE1234F',
      'Lake View',
      '1 Feb 2026 to 28 Feb 2026',
      'Credit card',
      gatewayRef,
      'signature',
    ],
    ['Part of the month’s rent', 'Tax withheld', 'not confirmed by the landlord'],
  ];
  assert.deepEqual(
    pages.map((text, index) => expected[index].filter((words) => text.includes(words))),
    expected,
  );
  assert.doesNotMatch(pages.join(), /20,300|7,777|Apr 2026/);
  assert.equal((await readPdf(await tenant.get(`${path}/receipts?month=2026-04`))).length, 1);
});

test('the ledger has plain amounts, and what users typed stays text', async () => {
  const typed = {
    tenantName: '=HYPERLINK("x")',
    landlordName: '@SUM(1,2)',
    address: '+1;=2, "Lake" View',
  };
  const { tenant, landlord, tenancy, record, path } = await letHome({
    ...typed,
    startDate: '2026-03-01',
    rent: 125_000,
  });
  await record(tenant, 0, { note: '000123' });
  await refund(await payRent(server, tenant, tenancy, 0));
  const csv = await landlord.get(`${path}/ledger.csv?year=2025`);
  const lines = parse(csv, { columns: true, bom: true });
  assert.deepEqual(
    lines.map((line) => [line.Entry, line.Due, line.Paid, line['Taken back']].join()),
    ['Rent due,125000,,', 'Cash,,5000,', 'Credit card,,20000,', 'Refund,,,20000'],
  );
  const { Tenant, Landlord, Property, Reference } = lines[1];
  assert.deepEqual(
    [Tenant, Landlord, Property, Reference],
    [...Object.values(typed), '000123'].map((text) => `'${text}`),
  );
  assert.deepEqual(await landlord.get('/me/rent-roll/ledger.csv?year=2025'), csv);
});

test('only references that a spreadsheet would turn into values are marked as text', async () => {
  const values = ['12/3', '1e5', 'Jan 2027', 'MAR-12', '₹500', 'Rs. 500', '12 pm', 'TRUE'];
  const words = ['Cheque 000123', 'March', 'Rent for Jan 2027'];
  const { landlord, record, path } = await letHome({ rent: 125_000 });
  for (const note of [...values, ...words]) await record(landlord, 0, { note });
  const lines = parse(await landlord.get(`${path}/ledger.csv`), { columns: true, bom: true });
  assert.deepEqual(
    new Set(lines.map(({ Reference }) => Reference)),
    new Set(['', ...values.map((value) => `'${value}`), ...words]),
  );
});
