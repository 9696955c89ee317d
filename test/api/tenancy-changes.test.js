import assert from 'node:assert/strict';
import { test } from 'node:test';
import { detailsOf } from '#domain/agreements/input.js';
import { DAY, addDays, fromIst, istDate } from '#domain/basics/time.js';
import { MAX_TENANCIES } from '#domain/tenancies/parties.js';
import { tenancies } from '../../server/features/tenancies/tables.js';
import { requestAgreement, uploadAgreement } from '../support/agreements.js';
import { readPdf } from '../support/pdf.js';
import { assertRefused, sortedStatuses, startServer } from '../support/server.js';
import { TENANCY_TERMS, addTenancy, firstOfMonth, letHome } from '../support/tenancies.js';

const server = await startServer();
const dues = ({ months }) => months.map(({ due }) => due);
const statuses = ({ changes }) => changes.map(({ status }) => status);
const lastChangePath = ({ id, changes }) => `/tenancies/${id}/changes/${changes.at(-1).id}`;
const today = async () => istDate(await server.now());

test('a change counts once the other side accepts it, and is answered only once', async () => {
  const { tenant, landlord, tenancy, path } = await letHome(server, { termMonths: 3 });
  const proposed = await landlord.post(`${path}/changes`, {
    kind: 'rent',
    from: tenancy.months[1].month,
    rent: '22k',
  });
  assert.deepEqual(dues(proposed), [20_000, 20_000, 20_000]);
  assert.equal((await tenant.get('/me/rent-agenda')).proposals[0].tenancyId, tenancy.id);
  const answer = (client, move) => client.request('POST', `${lastChangePath(proposed)}/${move}`);
  await assertRefused(answer(landlord, 'accept'), 403);
  await assertRefused(answer(tenant, 'withdraw'), 403);
  assert.deepEqual(
    sortedStatuses(await Promise.all([1, 2].map(() => answer(tenant, 'accept')))),
    [200, 409],
  );
  await assertRefused(answer(tenant, 'decline'), 409);
  await assertRefused(answer(landlord, 'withdraw'), 409);
  const agreed = await landlord.get(path);
  assert.deepEqual(
    [dues(agreed), agreed.changes[0].before],
    [[20_000, 22_000, 22_000], { rent: 20_000 }],
  );
});

test('a proposal that was replaced, or made on terms that have changed, is a 409', async () => {
  const { tenant, landlord, tenancy, path } = await letHome(server);
  const rise = (rent, more) => ({ kind: 'rent', from: tenancy.months[1].month, rent, ...more });
  const first = await landlord.post(`${path}/changes`, rise(24_000));
  const counter = await tenant.post(`${path}/changes`, rise(21_000));
  await assertRefused(tenant.request('POST', `${lastChangePath(first)}/accept`), 409);
  const topUp = await landlord.post(`${path}/changes`, { kind: 'deposit', amount: 5000 });
  await landlord.post(`${lastChangePath(counter)}/accept`);
  assert.equal((await tenant.post(`${lastChangePath(topUp)}/accept`)).deposit, 105_000);
  await assertRefused(
    landlord.request('POST', `${path}/changes`, rise(25_000, { version: tenancy.version })),
    409,
    {
      code: 'stale_terms',
    },
  );

  const late = await landlord.post(`${path}/changes`, rise(25_000));
  const onNotice = await tenant.post(`${path}/notice`);
  assert.deepEqual(statuses(onNotice), ['replaced', 'accepted', 'accepted', 'outdated']);
  await assertRefused(tenant.request('POST', `${lastChangePath(late)}/accept`), 409);
});

test('a book kept alone changes at once, as does one whose other party has deleted their account', async () => {
  const { tenant, landlord, tenancy, path } = await letHome(server, { termMonths: 2 });
  const dueDay = { kind: 'due_day', from: tenancy.months[1].month, dueDay: 7 };
  await landlord.post(`${path}/changes`, { kind: 'stay_on' });
  await landlord.delete('/me');
  const changed = await tenant.post(`${path}/changes`, dueDay);
  assert.deepEqual(statuses(changed), ['outdated', 'accepted']);
  assert.deepEqual(
    changed.months.map(({ dueDate }) => dueDate.slice(8)),
    ['01', '07'],
  );
  await assertRefused(tenant.request('POST', `${path}/changes`, dueDay), 400, {
    fields: { dueDay: /already/ },
  });
  await assertRefused(
    tenant.request('POST', `${path}/changes`, { ...dueDay, from: '2001-01' }),
    400,
  );
  await assertRefused(tenant.request('POST', `${path}/changes`, { kind: 'constructor' }), 400);
});

test('a shop runs nine years with a yearly rise, after a first part month by the day', async () => {
  const landlord = await server.signIn();
  const terms = {
    role: 'landlord',
    startDate: '2030-04-21',
    rent: 30_000,
    yearlyRise: '7.5%',
    isFirstMonthByDay: true,
  };
  const { months, endDate } = await addTenancy(server, landlord, { ...terms, termMonths: 108 });
  assert.deepEqual([months.length, endDate], [109, '2039-04-20']);
  assert.deepEqual(
    [0, 1, 12, 13, 25].map((index) => [months[index].dueDate, months[index].due]),
    [
      ['2030-04-21', 10_000],
      ['2030-05-01', 30_000],
      ['2031-04-01', 30_000],
      ['2031-05-01', 32_250],
      ['2032-05-01', 34_669],
    ],
  );
  await assertRefused(
    landlord.request('POST', '/tenancies', { ...TENANCY_TERMS, ...terms, termMonths: 109 }),
    400,
  );
  await assert.rejects(requestAgreement(landlord, { termMonths: 37 }));
});

test('two sides agree a last day that is past and inside the lock-in, or call it off', async () => {
  const lived = await letHome(server, {
    startDate: await firstOfMonth(server, -3),
    lockInMonths: 11,
  });
  const left = await lived.agree({ kind: 'last_day', lastDay: lived.tenancy.months[1].to });
  assert.deepEqual(
    [left.status, dues(left), left.totals.overdue],
    ['ended', [20_000, 20_000], 40_000],
  );
  await assertRefused(
    lived.tenant.request('POST', `${lived.path}/changes`, { kind: 'call_off' }),
    409,
  );

  const { landlord, record, agree } = await letHome(server);
  await record(landlord, 0);
  const off = await agree({ kind: 'call_off' });
  assert.deepEqual(
    [off.status, off.totals.paid, off.nextDue, off.depositStatement.balance],
    ['ended', 0, null, 105_000],
  );
});

test('corrected dates move the months, and no payment or bill is lost', async () => {
  const { landlord, tenancy, path, record, agree } = await letHome(server, { termMonths: 2 });
  await record(landlord, 0, { amount: 20_000 });
  await landlord.post(`${path}/charges`, {
    month: tenancy.months[0].month,
    amount: 500,
    note: 'Keys',
  });
  const startDate = addDays(tenancy.months[1].from, 9);
  const moved = await agree({
    kind: 'correction',
    startDate,
    tenantName: 'Seeker Seven',
    rent: 20_000,
  });
  assert.deepEqual(moved.changes[0].terms, { startDate, tenantName: 'Seeker Seven' });
  assert.deepEqual(
    moved.months.map(({ paid, left }) => [paid, left]),
    [
      [20_000, 500],
      [0, 20_000],
    ],
  );
  assert.equal(moved.months[0].dueDate, startDate);
});

test('a corrected agreement proposes its new terms, a yearly rise among them', async () => {
  const [landlord, tenant, staff] = await Promise.all([
    server.signIn(),
    server.signIn(),
    server.newStaff(),
  ]);
  const agreement = await uploadAgreement(
    staff,
    await requestAgreement(landlord, { termMonths: 24, cityId: 'delhi', use: 'residential' }),
  );
  const { id } = await landlord.post(`/agreements/${agreement.id}/tenancy`, { role: 'landlord' });
  const path = `/tenancies/${id}`;
  await landlord.request('PUT', `${path}/invitation`, { otherPhone: tenant.user.phoneE164 });
  await tenant.post(`${path}/accept`);

  let corrected = agreement;
  for (const details of [{ rent: 26_000 }, { yearlyRise: 10 }]) {
    const body = { ...detailsOf(corrected), ...details, version: corrected.version };
    corrected = (await staff.request('PUT', `/staff/agreements/${agreement.id}/details`, body))
      .body;
  }
  const proposed = await tenant.get(path);
  assert.deepEqual([statuses(proposed), proposed.rent], [['replaced', 'proposed'], 25_000]);
  assert.deepEqual(
    dues(await tenant.post(`${lastChangePath(proposed)}/accept`)).slice(11, 13),
    [26_000, 28_600],
  );
  const draft = await readPdf(await staff.get(`/staff/agreements/${agreement.id}/draft`));
  assert.match(draft.map(({ text }) => text).join(), /rises by\s*10%.*₹28,600/s);
});

test('someone removed from a book with history keeps a copy, and their entries stand', async () => {
  const { tenant, landlord, tenancy, path, record } = await letHome(server, {
    startDate: await firstOfMonth(server, -10),
  });
  await record(landlord, 0, { amount: 20_000 });
  await landlord.post(`${path}/deposit-entries`, {
    kind: 'deduction',
    amount: 30_000,
    note: 'Floor',
    date: await today(),
  });
  await server.moveClockBy(7 * DAY);
  const before = await landlord.get(path);
  const kept = await tenant.delete(`${path}/other-party`);
  assert.deepEqual(kept.entries, before.entries);
  await assertRefused(tenant.request('POST', `${path}/entries/${kept.entries[1].id}/reverse`), 409);
  await assertRefused(record(tenant, 1, { kind: 'waiver' }), 403);
  const asked = await tenant.post(`${path}/changes`, {
    kind: 'rent',
    from: tenancy.months[0].month,
    rent: 1000,
  });
  assert.deepEqual([statuses(asked), asked.totals], [['proposed'], before.totals]);

  const { tenancyId } = (await landlord.get('/notifications')).items.find(
    ({ kind }) => kind === 'tenancy_copied',
  );
  const copy = await landlord.get(`/tenancies/${tenancyId}`);
  assert.deepEqual([copy.totals, copy.depositStatement], [before.totals, before.depositStatement]);
  await assertRefused(tenant.request('GET', `/tenancies/${tenancyId}`), 404);
});

test('a renewal owes and holds nothing until accepted, and is gone if declined, withdrawn or left', async () => {
  const { tenant, landlord, path } = await letHome(server, {
    startDate: await firstOfMonth(server, -13),
  });
  const before = await landlord.get('/me/rent-roll');
  const endings = [
    (offer) => tenant.post(`${offer}/decline`),
    (offer) => landlord.delete(`${offer}/invitation`),
    () => server.moveClockBy(7 * DAY),
  ];
  for (const end of endings) {
    const offer = `/tenancies/${(await landlord.post(`${path}/renewal`, { rent: 21_000, termMonths: 11 })).id}`;
    assert.deepEqual((await landlord.get('/me/rent-roll')).totals, before.totals);
    await assertRefused(landlord.request('POST', `${offer}/backlog`, { mode: 'upi' }), 409);
    await end(offer);
    await assertRefused(landlord.request('GET', offer), 404);
    const { renewalId, depositStatement } = await landlord.get(path);
    assert.deepEqual([renewalId, depositStatement.balance], [null, 100_000]);
  }
  const { id } = await landlord.post(`${path}/renewal`, { rent: 21_000, termMonths: 11 });
  const renewal = await tenant.post(`/tenancies/${id}/accept`);
  const { carried, balance } = (await tenant.get(path)).depositStatement;
  assert.deepEqual([carried, balance, renewal.depositStatement.balance], [100_000, 0, 100_000]);
  assert.ok(renewal.totals.overdue > 0);
});

test('only tenancies that have not ended count towards the limit', async () => {
  const landlord = await server.signIn();
  const { id, path } = await addTenancy(server, landlord, { role: 'landlord' });
  const row = (await server.db.select().from(tenancies)).find((each) => each.id === id);
  await server.db
    .insert(tenancies)
    .values(Array(MAX_TENANCIES.running - 1).fill({ ...row, id: undefined }));
  await assert.rejects(addTenancy(server, landlord));
  await landlord.post(`${path}/changes`, { kind: 'call_off' });
  assert.equal((await addTenancy(server, landlord)).status, 'upcoming');
  await landlord.delete('/me');
});

test('after its term a tenancy stays on from month to month, with reminders, until notice', async () => {
  const { tenant, landlord, path, record, agree } = await letHome(server, {
    startDate: await firstOfMonth(server, -3),
    termMonths: 2,
  });
  const staying = await agree({ kind: 'stay_on', rent: 21_000 });
  assert.deepEqual(
    [staying.status, dues(staying).slice(0, 5)],
    ['active', [20_000, 20_000, 21_000, 21_000, 21_000]],
  );
  await record(landlord, null, { amount: 82_000 });
  await server.moveClockTo(fromIst(staying.months[4].dueDate, '10:00'));
  assert.equal((await tenant.get('/notifications')).items[0].kind, 'rent_due');
  const { endDate, months } = await tenant.post(`${path}/notice`);
  assert.deepEqual([endDate, months.length], [staying.months[4].to, 5]);
  assert.ok((await tenant.delete(`${path}/notice`)).endDate > endDate);
});
