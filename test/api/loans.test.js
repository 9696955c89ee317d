import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#domain/basics/time.js';
import { LOAN } from '../support/bookings.js';
import { allPages, assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const staff = await server.staff();

const NOTE = { note: 'Keep your salary slips ready' };
const respond = ({ id }, move, body = NOTE, caller = staff) =>
  caller.request('POST', `/staff/loans/${id}/${move}`, body);

test('a lead waits in its city’s queue until the lender’s response reaches the user', async () => {
  const user = await server.signIn({ cityId: 'chennai' });
  const loan = await user.post('/loans', { income: '1.2 lakh', amount: '85L', consent: true });
  assert.deepEqual(
    [loan.status, loan.income, loan.amount, loan.lenderName],
    ['submitted', 1_20_000, 85_00_000, 'Sample Finance Ltd'],
  );

  await server.moveClockBy(49 * HOUR);
  assert.deepEqual((await staff.get('/staff/queues?cityId=chennai')).loans, {
    waiting: 1,
    overdue: 1,
  });
  assert.deepEqual(await allPages(staff, '/staff/loans?cityId=pune'), []);
  const [queued] = await allPages(staff, '/staff/loans');
  assert.equal(queued.customerPhone, user.user.phoneE164);

  await respond(loan, 'contact');
  const [{ status, note }] = await allPages(user, '/loans');
  assert.deepEqual({ status, note }, { status: 'contacted', ...NOTE });
  assert.deepEqual(await allPages(staff, '/staff/loans'), []);
  assert.deepEqual(
    (await allPages(user, '/notifications')).map(({ kind, loanId }) => [kind, loanId]),
    [
      ['loan_contacted', loan.id],
      ['loan_submitted', loan.id],
    ],
  );
});

test('a lead needs sensible figures, and consent to the present lender', async () => {
  const user = await server.signIn();
  const sending = (fields) => user.request('POST', '/loans', { ...LOAN, ...fields });
  for (const consent of [undefined, false, 'true']) {
    await assertRefused(sending({ consent }), 400, { fields: { consent: /Tick the box/ } });
  }
  await assertRefused(sending({ income: -5, amount: 1e12 }), 400, {
    fields: { income: /negative/, amount: /from ₹10,000/ },
  });
  await assertRefused(sending({ lenderName: 'Earlier Finance' }), 409, { code: 'lender_changed' });
  assert.deepEqual(await allPages(user, '/loans'), []);
});

test('every move by every actor in every state', async () => {
  const user = await server.signIn();
  const outcomes = {};
  for (const first of [undefined, 'contact', 'decline']) {
    for (const move of ['contact', 'decline']) {
      const sent = await user.post('/loans', LOAN);
      const loan = first ? (await respond(sent, first)).body : sent;
      await assertRefused(respond(loan, move, NOTE, user), 403);
      const { status, body } = await respond(loan, move);
      outcomes[`${loan.status} ${move}`] = body.status ?? status;
    }
  }
  assert.deepEqual(outcomes, {
    'submitted contact': 'contacted',
    'submitted decline': 'declined',
    'contacted contact': 409,
    'contacted decline': 'declined',
    'declined contact': 409,
    'declined decline': 409,
  });
});

test('staff neither answer their own lead nor say "approved"', async () => {
  await assertRefused(respond(await staff.post('/loans', LOAN), 'contact'), 403, {
    code: 'own_item',
  });
  const loan = await (await server.signIn()).post('/loans', LOAN);
  await assertRefused(respond(loan, 'contact', { note: 'You are pre-Approved' }), 400, {
    fields: { note: /only the lender/ },
  });
});

test('a note may say "Not approved", but not "Loan sanctioned"', async () => {
  const loan = await (await server.signIn()).post('/loans', LOAN);
  await assertRefused(respond(loan, 'contact', { note: 'Loan sanctioned' }), 400, {
    fields: { note: /only the lender/ },
  });
  assert.equal(
    (await respond(loan, 'decline', { note: 'Not approved' })).body.note,
    'Not approved',
  );
});

test('an answered lead stays on its shelf, and a response names the version that it saw', async () => {
  const user = await server.signIn({ cityId: 'noida' });
  const [first, second] = [await user.post('/loans', LOAN), await user.post('/loans', LOAN)];
  const shelf = async (name) =>
    (await allPages(staff, `/staff/loans?cityId=noida&limit=1&shelf=${name}`)).map(({ id }) => id);
  for (const loan of [second, first]) await respond(loan, 'contact');
  assert.deepEqual(await shelf('contacted'), [first.id, second.id]);

  const decline = (version) => respond(first, 'decline', { ...NOTE, version });
  await assertRefused(decline(first.version), 409, { code: 'stale_version' });
  await decline(first.version + 1);
  assert.deepEqual([await shelf('contacted'), await shelf('declined')], [[second.id], [first.id]]);
});

test('without a lender, loans say that they are unavailable', async (t) => {
  const { config } = server.services;
  const { lenderName } = config;
  t.after(() => Object.assign(config, { lenderName }));
  config.lenderName = undefined;
  const user = await server.signIn();
  await assertRefused(user.request('POST', '/loans', LOAN), 503, { code: 'loans_unavailable' });
});
