// Ways in which one side might try to change a book behind the other's back.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, istDate } from '#domain/basics/time.js';
import { MAX_ENTRIES } from '#domain/tenancies/entries.js';
import { renewSummaries } from '../../server/features/tenancies/summaries.js';
import { rentEntries } from '../../server/features/tenancies/tables.js';
import { assertRefused, startServer } from '../support/server.js';
import { addTenancy, cashFor, firstOfMonth, letHome, payRent } from '../support/tenancies.js';

const server = await startServer();
const today = async () => istDate(await server.now());
const NO = { note: 'This is wrong' };
const statusesOf = ({ entries }) => entries.map(({ status }) => status);
const idsOf = async (client) => (await client.get('/tenancies')).items.map(({ id }) => id);

async function bringIn(creator, other, path) {
  await creator.put(`${path}/invitation`, { otherPhone: other.user.phoneE164 });
  return other.post(`${path}/accept`);
}

test('an invitation shows how the tenancy ends, and is not accepted on terms changed since', async () => {
  const [landlord, tenant] = await Promise.all([server.signIn(), server.signIn()]);
  const otherPhone = tenant.user.phoneE164;
  const { path, months, endDate } = await addTenancy(server, landlord, {
    role: 'landlord',
    lockInMonths: 9,
    otherPhone,
  });
  const [seen] = (await tenant.get('/me/rent-agenda')).invitations;
  assert.deepEqual([seen.lockInMonths, seen.endDate], [9, endDate]);
  await landlord.post(`${path}/changes`, { kind: 'rent', from: months[1].month, rent: 90_000 });
  await assertRefused(tenant.request('POST', `${path}/accept`, { version: seen.version }), 409, {
    code: 'stale_terms',
  });
  const [{ version }] = (await tenant.get('/me/rent-agenda')).invitations;
  await tenant.post(`${path}/accept`, { version });
});

test('whoever joins can dispute what someone before them confirmed or was paid', async () => {
  const { tenant, landlord: friend, tenancy, path, record } = await letHome(server);
  const [cash] = (await record(tenant, 0)).body.entries;
  await friend.post(`${path}/entries/${cash.id}/confirm`);
  await payRent(server, tenant, tenancy, 1);
  await friend.delete('/me');

  const landlord = await server.signIn();
  const { entries } = await bringIn(tenant, landlord, path);
  for (const { id } of entries) await landlord.post(`${path}/entries/${id}/dispute`, NO);
  assert.equal((await tenant.get(path)).totals.paid, 0);
  await landlord.post(`${path}/entries/${cash.id}/confirm`);
  await assertRefused(landlord.request('POST', `${path}/entries/${cash.id}/dispute`, NO), 409);
});

test('removal undoes the word of the wrong person alone, and someone who comes back has one book', async () => {
  const { tenant, landlord, tenancy, path, record } = await letHome(server);
  await payRent(server, tenant, tenancy, 1);
  await record(landlord, 0);
  const [card, , claim] = (await record(tenant, 0)).body.entries;
  await landlord.post(`${path}/entries/${claim.id}/dispute`, NO);
  const said = ['confirmed', 'confirmed', 'disputed'];
  await server.moveClockBy(7 * DAY);

  await tenant.delete(`${path}/other-party`);
  await bringIn(tenant, landlord, path);
  assert.deepEqual(await idsOf(landlord), [tenancy.id]);
  await assertRefused(landlord.request('POST', `${path}/entries/${card.id}/dispute`, NO), 409);
  assert.deepEqual(statusesOf(await tenant.delete(`${path}/other-party`)), said);

  const stranger = await server.signIn();
  await bringIn(tenant, stranger, path);
  await stranger.post(`${path}/entries/${card.id}/dispute`, NO);
  assert.deepEqual(statusesOf(await tenant.delete(`${path}/other-party`)), said);
  await stranger.delete(`/tenancies/${await idsOf(stranger)}`);

  await landlord.post(`/tenancies/${await idsOf(landlord)}/entries`, cashFor(tenancy, 2));
  await bringIn(tenant, landlord, path);
  assert.equal((await idsOf(landlord)).length, 2, 'a copy that has been written in is kept');
});

test('someone removed from a renewal keeps its deposit in sight, and cannot renew twice', async () => {
  const { tenant, landlord, tenancy, path } = await letHome(server, {
    startDate: await firstOfMonth(server, -11),
  });
  const renewal = { rent: 21_000, termMonths: 11 };
  const next = `/tenancies/${(await landlord.post(`${path}/renewal`, renewal)).id}`;
  await tenant.post(`${next}/accept`);
  await landlord.delete(`${next}/other-party`);
  const copy = await tenant.get(`/tenancies/${(await tenant.get(path)).renewalId}`);
  assert.deepEqual([copy.renewsId, copy.depositStatement.balance], [tenancy.id, 100_000]);
  await assertRefused(tenant.request('POST', `${path}/renewal`, renewal), 409);
});

test('a notice for a far-off day does not hold the other side, who cannot cancel it either', async () => {
  const { tenant, landlord, tenancy, path } = await letHome(server, {
    startDate: await firstOfMonth(server, -1),
    lockInMonths: 0,
  });
  const lastDay = tenancy.months[8].to;
  await landlord.post(`${path}/notice`, { lastDay });
  await assertRefused(landlord.request('POST', `${path}/notice`), 409);
  await assertRefused(tenant.request('POST', `${path}/notice`, { lastDay }), 400);
  assert.ok((await tenant.post(`${path}/notice`)).endDate <= tenancy.months[3].to);
  const { noticeBy, endDate } = await tenant.delete(`${path}/notice`);
  assert.deepEqual([noticeBy, endDate], ['landlord', lastDay]);
});

test('a rent for staying on leaves alone the months already agreed beyond the term', async () => {
  const { agree } = await letHome(server, {
    startDate: await firstOfMonth(server, -4),
    termMonths: 2,
  });
  const { months } = await agree({ kind: 'stay_on' });
  await agree({ kind: 'last_day', lastDay: months[4].to });
  const staying = await agree({ kind: 'stay_on', rent: 30_000 });
  assert.deepEqual(
    staying.months.slice(2, 6).map(({ due }) => due),
    [20_000, 20_000, 20_000, 30_000],
  );
});

test('a deposit is not returned twice by way of a dispute, nor held twice by way of a deletion', async () => {
  const startDate = await firstOfMonth(server, -30);
  const { tenant, landlord, path } = await letHome(server, { startDate });
  const refund = { kind: 'deposit_return', amount: 100_000, date: await today() };
  const [{ id }] = (await landlord.post(`${path}/deposit-entries`, refund)).entries;
  await tenant.post(`${path}/entries/${id}/dispute`, NO);
  await landlord.post(`${path}/deposit-entries`, refund);
  await assertRefused(tenant.request('POST', `${path}/entries/${id}/confirm`), 409);

  const renew = (term) =>
    landlord.post(`/tenancies/${term.id}/renewal`, { rent: 20_000, termMonths: 11 });
  const first = await addTenancy(server, landlord, { role: 'landlord', startDate });
  const second = await renew(first);
  const third = await renew(second);
  await landlord.delete(`/tenancies/${second.id}`);
  assert.deepEqual(
    [(await landlord.get(first.path)).depositStatement.balance, third.deposit],
    [0, 100_000],
  );
});

test('a side that fills the book does not silence the other', async () => {
  const { tenant, landlord, tenancy, record } = await letHome(server);
  const entry = {
    ...cashFor(tenancy, null, { amount: 1 }),
    tenancyId: tenancy.id,
    status: 'recorded',
    recordedBy: 'tenant',
    createdAt: await server.now(),
  };
  await server.db.insert(rentEntries).values(Array(MAX_ENTRIES).fill(entry));
  assert.equal((await record(tenant, 0)).body.error.code, 'too_many_entries');
  assert.equal((await record(landlord, 0)).status, 201);
});

test('the steepest rise over decades leaves a book that can be read and summarised', async () => {
  const landlord = await server.signIn();
  const terms = { role: 'landlord', startDate: '1951-01-01', rent: 1_000_000, yearlyRise: 50 };
  const { path } = await addTenancy(server, landlord, terms);
  const { totals } = await landlord.post(`${path}/changes`, { kind: 'stay_on' });
  await renewSummaries(server.services);
  assert.deepEqual((await landlord.get('/me/rent-roll')).totals, totals);
});

test('renewing, paying, removing and leaving at once never end in an error', async () => {
  for (let round = 0; round < 4; round += 1) {
    const { tenant, landlord, path, record } = await letHome(server, {
      startDate: await firstOfMonth(server, -11),
    });
    const next = `/tenancies/${(await landlord.post(`${path}/renewal`, { rent: 21_000, termMonths: 11 })).id}`;
    const rivals = [
      () => tenant.request('DELETE', `${path}/other-party`),
      () => landlord.request('DELETE', next),
      () => landlord.request('DELETE', `${next}/invitation`),
      () => landlord.request('DELETE', '/me'),
    ];
    const answers = await Promise.all([
      tenant.request('POST', `${next}/accept`),
      record(landlord, null, { amount: 300_000 }),
      rivals[round](),
      renewSummaries(server.services).then(() => ({ status: 200 })),
    ]);
    assert.deepEqual(
      answers.filter(({ status }) => status >= 500),
      [],
    );
    const books = await Promise.all(
      (await idsOf(tenant)).map((id) => tenant.get(`/tenancies/${id}`)),
    );
    const held = books.reduce((all, book) => all + book.depositStatement.balance, 0);
    assert.equal(held, answers[1].status === 201 ? 180_000 : 100_000);
  }
});
