import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { upgradedWith } from '../support/released-schema.js';

const day = (date, time = '11:00') => `2027-01-${date}T${time}+05:30`;
const created = { created_at: day(10) };
const PLACE = {
  city_id: 'pune',
  locality: 'Baner',
  address: 'Lane 1',
  lat: 18.5,
  lng: 73.8,
  ...created,
};

const statements = [];
const expectations = [];

const literal = (value) => (value === null ? 'null' : `'${value}'`);

/** Stores a row as the last release would have, and notes the columns that it must come to have. */
function store(table, columns, expected) {
  const row = { id: randomUUID(), ...columns };
  statements.push(
    `insert into ${table} (${Object.keys(row)}) values (${Object.values(row).map(literal)})`,
  );
  if (expected) expectations.push({ table, row, expected });
  return row.id;
}

const storing = (table, usual) => (columns, expected) =>
  store(table, { ...usual, ...columns }, expected);

const user = storing('users', created);
const [staff, owner, seeker, suspended] = [user(), user(), user(), user()];
const leaver = user({ deleted_at: day(11) });
statements.push(
  `insert into suspensions values ('key', now())`,
  `insert into suspended_accounts values ('${suspended}', 'key', 'A broker', now())`,
);

const payment = storing('payments', {
  category: 'rent',
  amount: 1,
  fee: 0,
  cashback: 0,
  cashback_used: 0,
  status: 'failed',
  ...created,
});
const action = storing('staff_actions', { staff_id: staff, ...created });
const listing = storing('listings', {
  owner_id: owner,
  status: 'closed',
  updated_at: day(10),
  ...created,
});
const enquiry = (columns, expected) =>
  store(
    'enquiries',
    {
      listing_id: listing(),
      seeker_id: seeker,
      owner_id: owner,
      status: 'closed',
      active_at: day(15),
      ...created,
      ...columns,
    },
    expected,
  );

function storeFailuresAndRefunds() {
  payment({ failure_reason: 'Not charged' }, { failure: { kind: 'not_charged' } });
  payment(
    { failure_reason: 'The payment did not go through' },
    { failure: { kind: 'unexplained' } },
  );
  payment({ failure_reason: 'No funds' }, { failure: { kind: 'declined', reason: 'No funds' } });

  const refund = (item_id, kind) =>
    action({ item_kind: 'payment', action: 'refunded', item_id }, { kind, values: null });
  const refundedAtLast = payment({ status: 'refunded' }, { failure: null });
  refund(refundedAtLast, 'payment_refund_refused');
  refund(refundedAtLast, 'payment_refunded');
  refund(payment({ status: 'settled' }), 'payment_refund_refused');
  refund(payment({ status: 'settled', waiting_since: day(10) }), 'payment_refund_started');
}

function storeWords() {
  action(
    {
      item_kind: 'loan request',
      action: 'marked declined',
      item_id: randomUUID(),
      note: 'Too high',
    },
    { kind: 'loan_request_marked_declined', values: { note: 'Too high' } },
  );
  const words = { title: 'Your listing is live', body: 'It is in search now.' };
  store(
    'notifications',
    { user_id: owner, kind: 'listing_approved', about: '{}', ...words, ...created },
    { variant: 'verbatim', values: words },
  );
}

function storeRequests() {
  const provider = storing('providers', {
    ...PLACE,
    trades: '{plumbing}',
    phone_e164: '+919000000002',
  });
  const booking = storing('bookings', {
    ...PLACE,
    user_id: seeker,
    category: 'plumbing',
    queue: 'services',
    status: 'confirmed',
    slot_start: day(20),
    requested_at: day(10),
    due_at: day(20),
    provider_phone: '+919000000001',
  });
  const unlinked = { provider_id: null, provider_phone: '+919000000001' };
  const only = provider({ name: 'Only' });
  provider({ name: 'Only', lat: 28.6 });
  provider({ name: 'Only', trades: '{painting}' });
  provider({ name: 'Twin' });
  provider({ name: 'Twin' });
  booking({ provider_name: 'Only' }, { provider_id: only, provider_phone: '+919000000002' });
  booking({ provider_name: 'Only', status: 'completed', due_at: null }, unlinked);
  booking({ provider_name: 'Twin' }, unlinked);

  const agreement = storing('agreements', {
    user_id: seeker,
    status: 'delivered',
    landlord_name: 'A',
    tenant_name: 'B',
    address: 'Lane 1',
    rent: 1,
    deposit: 1,
    start_date: '2027-02-01',
    term_months: 11,
    lock_in_months: 0,
    notice_months: 1,
    due_at: day(11),
    is_pdf_outdated: true,
    ...created,
  });
  agreement({ is_erased: true }, { is_pdf_outdated: false });
  agreement({ is_erased: false }, { is_pdf_outdated: true });
}

function storeVisits() {
  const visitIn = (status, columns, expected) =>
    store(
      'proposals',
      {
        enquiry_id: enquiry({ status }),
        kind: 'visit',
        from_id: seeker,
        status: 'confirmed',
        starts_at: day(20),
        ...columns,
      },
      expected,
    );
  visitIn('open', {}, { status: 'confirmed', due_at: new Date(day(19, '18:00')) });
  visitIn('open', { status: 'proposed' }, { due_at: new Date(day(20)) });
  visitIn('open', { status: 'declined' }, { due_at: null, to_id: owner });
  visitIn('open', { from_id: owner }, { to_id: seeker });
  visitIn('closed', {}, { status: 'cancelled', due_at: null });
  visitIn('closed', { starts_at: day(12) }, { status: 'confirmed' });
}

function storePenalties() {
  listing({ closed_reason: 'taken_down' }, { withheld_as: 'taken_down' });
  for (const [history, withheld_as] of [
    [['approved', 'taken down'], 'taken_down'],
    [['taken down', 'approved'], null],
  ]) {
    const item_id = listing({ status: 'pending_verification' }, { withheld_as });
    for (const step of history) action({ item_kind: 'listing', action: step, item_id });
  }

  action({ item_kind: 'account', action: 'suspended', item_id: owner, created_at: day(12) });
  const report = storing('reports', {
    user_id: owner,
    city_id: 'pune',
    reason: 'scam',
    status: 'suspended',
    ...created,
  });
  report({ listing_id: listing({ confirmed_at: day(11) }, { withheld_as: 'reported' }) });
  report({ listing_id: listing({ confirmed_at: day(13) }, { withheld_as: null }) });
}

function storeClosedThreads() {
  const closedFor = (closed_for, columns) =>
    enquiry({ closed_by: 'system', ...columns }, { closed_by: 'system', closed_for });
  closedFor('account_deleted', { seeker_id: leaver });
  closedFor('listing_deleted', { listing_id: listing({ deleted_at: day(11) }) });
  closedFor('owner_suspended', { owner_id: suspended });
  closedFor('seeker_suspended', { seeker_id: suspended });
  enquiry({ closed_by: 'system' }, { closed_by: null, closed_for: 'suspension_lifted' });
  enquiry({ closed_by: 'owner' }, { closed_by: 'owner', closed_for: null });
}

test('migrations give the last release’s rows their present meaning', async (t) => {
  storeFailuresAndRefunds();
  storeWords();
  storeRequests();
  storeVisits();
  storePenalties();
  storeClosedThreads();
  const db = await upgradedWith(statements, t);

  for (const { table, row, expected } of expectations) {
    const { rows } = await db.execute(
      sql.raw(`select to_jsonb(t) as stored from ${table} t where id = '${row.id}'`),
    );
    const [{ stored }] = rows;
    for (const [name, value] of Object.entries(expected)) {
      const found = value instanceof Date ? new Date(stored[name]) : stored[name];
      assert.deepEqual({ table, ...row, [name]: found }, { table, ...row, [name]: value });
    }
  }
});
