import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { addDays, istDate } from '#domain/basics/time.js';
import { sumOf } from '#domain/tenancies/entries.js';
import { financialYearOf } from '#domain/tenancies/schedule.js';
import { readPdf } from '../support/pdf.js';
import { assertRefused, startServer } from '../support/server.js';
import { cashFor, letHome, payRent } from '../support/tenancies.js';

const server = await startServer();
const staff = await server.staff();
const refund = ({ id }) => staff.post(`/staff/payments/${id}/refund`, { reason: 'Paid twice' });
const today = istDate(await server.now());
const pagesAt = async (client, url) =>
  (await readPdf(await client.get(url))).map(({ text }) => text);
const linesAt = async (client, url) =>
  parse(await client.get(url), { columns: true, bom: true, cast: true });

/** The latest financial year that is over. */
const YEAR = financialYearOf(today) - 1;

test('receipts cover only rent paid from April to March, without the fee', async () => {
  const { tenant, tenancy, record, path } = await letHome(server, {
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
  const { tenant, landlord, tenancy, record, path } = await letHome(server, {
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
  const { landlord, record, path } = await letHome(server, { rent: 125_000 });
  for (const note of [...values, ...words]) await record(landlord, 0, { note });
  const lines = parse(await landlord.get(`${path}/ledger.csv`), { columns: true, bom: true });
  assert.deepEqual(
    new Set(lines.map(({ Reference }) => Reference)),
    new Set(['', ...values.map((value) => `'${value}`), ...words]),
  );
});

test('rent paid past the last day and returned is on no receipt, ledger or total', async () => {
  const { tenant, landlord, path, record, agree } = await letHome(server, {
    rent: 25_000,
    startDate: `${YEAR}-02-15`,
    termMonths: 24,
  });
  for (let index = 0; index < 14; index += 1) await record(landlord, index, { amount: 25_000 });
  const ended = await agree({ kind: 'last_day', lastDay: `${YEAR + 1}-02-07` });
  assert.equal(ended.depositStatement.advance, 55_645);
  const returned = await landlord.post(`${path}/deposit-entries`, {
    kind: 'deposit_return',
    amount: 55_645,
    date: today,
  });
  assert.deepEqual([returned.totals.paid, returned.depositStatement.balance], [294_355, 100_000]);
  assert.equal((await landlord.get('/me/rent-roll')).totals.paid, 294_355);

  const pages = await pagesAt(tenant, `${path}/receipts?year=${YEAR}`);
  assert.equal(pages.length, 11);
  assert.match(pages[0], /₹2,44,355/);
  const ledger = await linesAt(tenant, `${path}/ledger.csv?year=${YEAR}`);
  const total = (name) => ledger.reduce((sum, line) => sum + Number(line[name]), 0);
  assert.deepEqual([total('Due'), total('Paid'), total('Not counted')], [244_355, 244_355, 55_645]);

  const stayed = await agree({ kind: 'stay_on' });
  assert.equal(stayed.totals.paid, 294_355, 'what went back does not pay the months that return');
});

test('a year’s receipts span a renewal, show only rent, and are made out by share', async () => {
  const { tenant, landlord, path, record } = await letHome(server, {
    startDate: `${YEAR}-04-01`,
    termMonths: 2,
    rent: 20_001,
    maintenance: 2000,
  });
  await record(landlord, null, { amount: 44_002 });
  const offer = await landlord.post(`${path}/renewal`, { rent: 22_000, termMonths: 2 });
  const next = `/tenancies/${offer.id}`;
  await landlord.post(
    `${next}/entries`,
    cashFor(await tenant.post(`${next}/accept`), 0, { amount: 24_000 }),
  );
  for (const each of [path, next]) {
    assert.deepEqual((await tenant.get(`${each}/receipt-years`)).years, [
      { year: YEAR, rentPaid: 62_002, months: 3 },
    ]);
  }

  const name = (sharers) => tenant.request('PUT', `${next}/sharers`, sharers);
  await assertRefused(
    name({
      coTenants: [
        { name: 'A', share: 70 },
        { name: 'B', share: '40%' },
      ],
    }),
    400,
    {
      fields: { 'coTenants.0.share': /add up to 100%/ },
    },
  );
  await name({ coTenants: [{ name: 'Seeker 7' }, { name: 'Seeker 8' }] });
  await name({
    coOwners: [
      { name: 'Owner 12', pan: 'abcpe1234f', share: '60%' },
      { name: 'Owner 13', pan: 'ABCPE9999G' },
    ],
  });
  const summaryOf = async (share) =>
    (await pagesAt(tenant, `${next}/receipts?year=${YEAR}${share}`))[0];
  assert.match(await summaryOf(''), /ABCPE1234F: ₹37,202.*ABCPE9999G: ₹24,800.*₹62,002/s);
  assert.match(await summaryOf('&tenant=0'), /Seeker 7.*₹31,002/s);
  assert.match(await summaryOf('&tenant=1'), /Seeker 8.*₹31,000/s);
  await assertRefused(tenant.request('GET', `${next}/receipts?year=${YEAR}&tenant=2`), 400);
});

test('a landlord’s statement totals rent, tax, bills and each rupee of the deposit', async () => {
  const { tenant, landlord, tenancy, path, record } = await letHome(server, {
    address: '=1+1, Lake View',
    startDate: `${YEAR}-03-01`,
    termMonths: 3,
  });
  const date = addDays(tenancy.endDate, 1);
  await landlord.post(`${path}/charges`, { month: `${YEAR}-04`, amount: 900, note: 'Water' });
  await record(tenant, 1, { kind: 'tax_withheld', amount: 400 });
  await record(landlord, null, { amount: 40_500 });
  await record(landlord, 2, { kind: 'from_deposit', amount: 15_000, date });
  await landlord.post(`${path}/deposit-entries`, {
    kind: 'deduction',
    amount: 8000,
    note: 'Paint',
    date,
  });
  const offer = await landlord.post(`${path}/renewal`, { rent: 21_000, termMonths: 1 });
  await tenant.post(`/tenancies/${offer.id}/accept`);

  const lines = await linesAt(landlord, `/me/rent-roll/statement.csv?year=${YEAR}`);
  assert.equal(lines[0].Property, "'=1+1, Lake View");
  assert.deepEqual(Object.values(lines.at(-1)).slice(3), [
    ...[61_000, 900, 0, 35_000, 400, 900, 400, 26_000],
    ...[100_000, 0, 0, 15_000, 8000, 0, 77_000],
  ]);
  assert.equal(sumOf(lines.slice(0, -1), 'Rent received'), 35_000);
  const [page] = await pagesAt(landlord, `/me/rent-roll/statement?year=${YEAR}`);
  assert.match(page, /All tenancies.*Rent received\s*₹35,000.*31 March\s*₹77,000/s);
});
