import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anonymisePayments } from '../../server/features/payments/retention.js';
import { payments } from '../../server/features/payments/tables.js';
import { upgradedWith } from '../support/released-schema.js';

const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const id = (number) => (number ? `'${uuid(number)}'::uuid` : null);
const [TENANT, LANDLORD, TENANCY, REMOVED_TENANCY] = [1, 2, 3, 4];
const ADDRESS = '4 Lane 7, Viman Nagar';

const payment = (number, status, { payer = TENANT, tenancy } = {}) =>
  `insert into payments (id, user_id, recipient_id, tenancy_id, category, amount, fee, cashback, cashback_used,
      status, created_at, settled_at)
    values (${id(number)}, ${id(payer)}, ${id(LANDLORD)}, ${id(tenancy)}, 'rent', 20000, 300, 100, 0,
      '${status}', '2026-01-05T00:00Z', ${status === 'failed' ? null : "'2026-01-05T00:00Z'"})`;

const RELEASED_ROWS = [
  `insert into users (id, created_at) values (${id(TENANT)}, now()), (${id(LANDLORD)}, now())`,
  `insert into tenancies (id, tenant_id, landlord_id, creator_role, landlord_name, tenant_name, address,
      rent, deposit, start_date, term_months, lock_in_months, notice_months, due_day, end_date, created_at)
    values (${id(TENANCY)}, ${id(TENANT)}, ${id(LANDLORD)}, 'landlord', 'L', 'T', '${ADDRESS}',
      20000, 90000, '2026-01-01', 11, 0, 1, 1, '2026-11-30', now())`,
  payment(10, 'settled', { tenancy: TENANCY }),
  payment(11, 'settled', { tenancy: REMOVED_TENANCY }),
  payment(12, 'settled', { payer: null }),
  payment(13, 'refunded', { tenancy: TENANCY }),
  payment(14, 'failed'),
];

test('stored payments are watched for chargebacks, and name their property until the payer leaves', async (t) => {
  const db = await upgradedWith(RELEASED_ROWS, t);
  const stored = async (column) =>
    (await db.select().from(payments).orderBy(payments.id)).map((row) => row[column]);

  const nextDay = new Date('2026-01-06T00:00Z');
  assert.deepEqual(await stored('recheckAt'), [nextDay, nextDay, nextDay, null, null]);
  assert.deepEqual(await stored('address'), [ADDRESS, null, null, ADDRESS, null]);

  await anonymisePayments({ db }, { user: { id: uuid(TENANT) } });
  assert.deepEqual(await stored('address'), Array(5).fill(null));
});
