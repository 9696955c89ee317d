import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rentEntries, tenancies } from '../../server/features/tenancies/tables.js';
import { upgradedWith } from '../support/released-schema.js';

const id = (number) => `'00000000-0000-4000-8000-${String(number).padStart(12, '0')}'::uuid`;
const [TENANT, LANDLORD] = [id(1), id(2)];

const book = (number, address, { tenant = TENANT, renews }) =>
  `insert into tenancies (id, tenant_id, landlord_id, renews_id, creator_role, landlord_name, tenant_name, address,
      rent, deposit, start_date, term_months, lock_in_months, notice_months, due_day, end_date, created_at)
    values (${id(number)}, ${tenant}, ${LANDLORD}, ${renews ? id(renews) : null}, 'landlord', 'L', 'T', '${address}',
      20000, 90000, '2026-01-01', 11, 0, 1, 1, '2026-11-30', now())`;

const cardRent = (number, { payee, category, recipient }) => [
  `insert into payees (id, user_id, category, name, account_no, fingerprint, details_hash, created_at)
    values (${id(number)}, ${payee}, '${category}', 'Someone', 'XXXX1234', '', '', now())`,
  `insert into payments (id, user_id, payee_id, recipient_id, category, amount, fee, cashback, cashback_used, status, created_at)
    values (${id(number)}, ${TENANT}, ${id(number)}, ${recipient}, 'rent', 20000, 300, 100, 0, 'settled', now())`,
  `insert into rent_entries (tenancy_id, payment_id, kind, month, amount, date, status, recorded_by, created_at)
    values (${id(41)}, ${id(number)}, 'card', '2026-01', 20000, '2026-01-01', 'confirmed', 'tenant', now())`,
];

const RELEASED_ROWS = [
  `insert into users (id, created_at) values (${TENANT}, now()), (${LANDLORD}, now())`,
  book(10, 'a: renewed', {}),
  book(11, 'b: accepted', { renews: 10 }),
  book(20, 'c: offered', {}),
  book(21, 'd: not accepted', { renews: 20, tenant: null }),
  book(30, 'e: renewed alone', { tenant: null }),
  book(31, 'f: kept alone', { renews: 30, tenant: null }),
  book(40, 'g: offered', {}),
  book(41, 'h: not accepted but written in', { renews: 40, tenant: null }),
  book(60, 'i: shared later', {}),
  book(61, 'j: made before that', { renews: 60, tenant: null }),
  book(70, 'k: offered', {}),
  book(71, 'l: not accepted but settled', { renews: 70, tenant: null }),
  `update tenancies set invitation_status = 'declined' where address like '%not accepted%'`,
  `insert into rent_entries (tenancy_id, kind, amount, date, status, created_at)
    values (${id(71)}, 'deduction', 5000, '2026-11-30', 'confirmed', now())`,
  ...cardRent(50, { payee: LANDLORD, category: 'payout', recipient: LANDLORD }),
  ...cardRent(51, { payee: TENANT, category: 'rent', recipient: null }),
];

test('a stored deposit ends up in one book, and rent to a typed account is unconfirmed', async (t) => {
  const db = await upgradedWith(RELEASED_ROWS, t);
  const books = await db.select().from(tenancies).orderBy(tenancies.address);
  const held = books.map(({ isOffer, deposit, depositCarried }) =>
    isOffer ? 'offer' : deposit - depositCarried,
  );
  assert.deepEqual(held, [0, 90_000, 90_000, 'offer', 0, 90_000, 90_000, 0, 90_000, 0, 0, 90_000]);
  const entries = await db.select().from(rentEntries).orderBy(rentEntries.position);
  assert.deepEqual(
    entries.slice(1).map(({ status, paidTo }) => [status, paidTo]),
    [
      ['confirmed', null],
      ['recorded', 'Someone (XXXX1234)'],
    ],
  );
});
