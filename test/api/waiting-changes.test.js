import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { CHANGES_A_DAY, CHANGE_KINDS, CHANGE_WAIT } from '#domain/accounts/waiting-changes.js';
import { MINUTE } from '#domain/basics/time.js';
import { endOfUpiId } from '#domain/payments/upi.js';
import { waitingChanges } from '../../server/features/waiting-changes/tables.js';
import { makeDueChanges } from '../../server/features/waiting-changes/waiting.js';
import { bankDetails } from '../support/payments.js';
import { noticesOf, textsTo } from '../support/reports.js';
import { assertRefused, startServer } from '../support/server.js';
import { ASK_FOR, stopLinkTo, suspendNumber, waitOutChanges } from '../support/waiting-changes.js';

const server = await startServer();
const { nobody } = server;
const staff = await server.staff();

const LAST4_NOW = {
  payout_account: async (owner) =>
    (await owner.get('/me/payout-account')).account.accountNo.slice(-4),
  upi_id: async (owner) => endOfUpiId((await owner.get('/me/upi-id')).upiId),
  number: async (owner) => (await owner.get('/me')).phoneE164.slice(-4),
};

const WAYS_TO_STOP = {
  async 'another device'({ owner, change }) {
    const otherDevice = await server.signIn({ phone: owner.user.phoneE164 });
    return otherDevice.post(`/me/changes/${change.id}/stop`);
  },
  'the link': ({ link }) => nobody.post(`${link.path}/stop`),
  staff: ({ change }) => staff.post(`/staff/changes/${change.id}/stop`, { reason: 'Not you' }),
};

async function askFor(kind, owner) {
  owner ??= await server.signIn();
  const change = await ASK_FOR[kind](server, owner);
  return { owner, change, link: await stopLinkTo(server, owner) };
}

const waitingIdsOf = async (owner) => (await owner.get('/me/changes')).changes.map(({ id }) => id);

for (const kind of Object.keys(CHANGE_KINDS)) {
  test(`a new ${kind} starts after 48 hours, and a preview of its link stops nothing`, async () => {
    const { owner, change, link } = await askFor(kind);
    await fetch(link.url);
    assert.deepEqual(await nobody.get(link.path), { kind, status: 'waiting', dueAt: change.dueAt });
    await server.moveClockBy(CHANGE_WAIT - MINUTE);
    assert.deepEqual(await waitingIdsOf(owner), [change.id]);

    await server.moveClockBy(MINUTE);
    assert.deepEqual(await waitingIdsOf(owner), []);
    assert.equal(await LAST4_NOW[kind](owner), change.last4);
    await assertRefused(nobody.request('POST', `${link.path}/stop`), 409, { code: 'wrong_state' });
  });

  for (const [way, stop] of Object.entries(WAYS_TO_STOP)) {
    test(`${way} stops a new ${kind}, and stopping twice tells the owner once`, async () => {
      const asked = await askFor(kind);
      const before = await LAST4_NOW[kind](asked.owner);
      assert.equal((await stop(asked)).status, 'stopped');
      assert.equal((await stop(asked)).status, 'stopped');
      await waitOutChanges(server);
      assert.equal(await LAST4_NOW[kind](asked.owner), before);
      assert.equal((await noticesOf(asked.owner, `${kind}_stopped`)).length, 1);
    });
  }

  test(`a new ${kind} is called off if the account is suspended meanwhile`, async () => {
    const { owner, link } = await askFor(kind);
    const before = await LAST4_NOW[kind](owner);
    await suspendNumber(server, owner.user.phoneE164);
    await waitOutChanges(server);
    assert.equal((await nobody.get(link.path)).status, 'failed');
    assert.equal(await LAST4_NOW[kind](owner), before);
  });

  test(`a new ${kind} that is stopped as it falls due is either made or stopped`, async () => {
    const all = await Promise.all(Array.from({ length: 6 }, () => askFor(kind)));
    server.services.clock.moveTo(new Date((await server.now()).getTime() + CHANGE_WAIT));
    const [, ...answers] = await Promise.all([
      makeDueChanges(server.services),
      ...all.map(({ link }) => nobody.request('POST', `${link.path}/stop`)),
    ]);
    for (const [index, { owner, change }] of all.entries()) {
      const wasMade = (await LAST4_NOW[kind](owner)) === change.last4;
      assert.equal(answers[index].status, wasMade ? 409 : 200);
    }
  });
}

test('the warning is texted in spite of the opt-out, with a link to this server', async () => {
  const owner = await server.signIn();
  await owner.patch('/me', { smsAlerts: false });
  const { link } = await askFor('payout_account', owner);
  assert.equal(link.url, `${server.url}/app/stop?k=${link.key}`);
  assert.match(link.key, /^[a-z]{16}$/);
  await assertRefused(nobody.request('POST', `/stop-links/${link.key.slice(1)}/stop`), 404);
});

test('without a public address, the text says how to stop the change in the app', async (t) => {
  const { config } = server.services;
  t.after(() => void (config.publicUrl = server.url));
  config.publicUrl = undefined;
  const owner = await server.signIn();
  await ASK_FOR.number(server, owner);
  const [text] = await textsTo(server, owner, /will move/);
  assert.match(text, /Not you\? Open Chaabi and tap Stop this change on Home\.$/);
});

test('asking again starts the wait afresh, and the first link stops the second change', async () => {
  const { owner, change, link } = await askFor('number');
  await server.moveClockBy(CHANGE_WAIT / 2);
  const second = await ASK_FOR.number(server, owner);
  assert.deepEqual(await waitingIdsOf(owner), [second.id]);
  assert.equal(new Date(second.dueAt) - new Date(second.createdAt), CHANGE_WAIT);
  await assertRefused(owner.request('POST', `/me/changes/${change.id}/stop`), 409);
  await nobody.post(`${link.path}/stop`);
  assert.deepEqual(await waitingIdsOf(owner), []);

  await waitOutChanges(server);
  const third = await ASK_FOR.number(server, owner);
  await assertRefused(nobody.request('POST', `${link.path}/stop`), 409);
  assert.deepEqual(await waitingIdsOf(owner), [third.id]);
});

test('changes in a loop cannot send texts without end', async () => {
  const owner = await server.signIn();
  for (let count = 0; count < CHANGES_A_DAY; count += 1)
    await ASK_FOR.payout_account(server, owner);
  const oneMore = owner.request('PUT', '/me/payout-account', bankDetails());
  await assertRefused(oneMore, 429, { code: 'change_limit' });
});

test('staff find a change by number or city, and their stop is logged and explained', async () => {
  const { owner, change } = await askFor('number', await server.signIn({ cityId: 'noida' }));
  const idsAt = async (query) =>
    (await staff.get(`/staff/changes?${new URLSearchParams(query)}`)).items.map(({ id }) => id);
  assert.deepEqual(await idsAt({ search: `0${owner.user.phoneE164.slice(3)}` }), [change.id]);
  assert.deepEqual(await idsAt({ cityId: 'noida' }), [change.id]);
  assert.deepEqual(await idsAt({ search: '98' }), []);
  const { changes } = await staff.get('/staff/queues?cityId=noida');
  assert.deepEqual(changes, { waiting: 1, overdue: 0 });

  await WAYS_TO_STOP.staff({ change });
  const [entry] = (await staff.get(`/staff/activity?itemId=${owner.user.id}`)).items;
  assert.deepEqual([entry.action, entry.note], ['change stopped', 'Not you']);
  assert.match((await noticesOf(owner, 'number_stopped'))[0].body, /Our reason: Not you$/);
});

test('a waiting change goes with its account', async () => {
  const { owner, link } = await askFor('number');
  await owner.delete('/me');
  assert.equal(await server.db.$count(waitingChanges, eq(waitingChanges.userId, owner.user.id)), 0);
  await assertRefused(nobody.request('GET', link.path), 404);
});
