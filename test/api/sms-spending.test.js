import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, addDays, fromIst, istDate } from '#domain/basics/time.js';
import { unusedPhone } from '../../dev/drivers/client.js';
import { waitUntil } from '../../dev/drivers/waiting.js';
import { sendSmsCopies } from '../../server/features/notifications/sms-copies.js';
import { sendDigests } from '../../server/features/notifications/sms-digests.js';
import { SMS_TRIES } from '../../server/features/notifications/sms-tries.js';
import { tell } from '../support/notices.js';
import { textsTo } from '../support/reports.js';
import { assertRefused, startServer } from '../support/server.js';
import { addTenancy, shareTenancy } from '../support/tenancies.js';

const server = await startServer();

const DIGEST = /Unread updates/;
const countTo = async (member, pattern = /^Chaabi:/) =>
  (await textsTo(server, member, pattern)).length;
const tomorrowAt = async (time) => fromIst(addDays(istDate(await server.now()), 1), time);

test('giving and withdrawing notice in a loop sends three texts, and one digest next morning', async () => {
  const [landlord, tenant] = [await server.signIn(), await server.signIn()];
  const { path } = await shareTenancy(server, landlord, tenant, { role: 'landlord' });
  await landlord.post('/notifications/read');
  for (let round = 0; round < 15; round += 1) {
    await tenant.post(`${path}/notice`);
    await tenant.delete(`${path}/notice`);
  }
  assert.equal(await countTo(landlord), 3);
  await tell(server, landlord, 'listing_approved');
  assert.equal(await countTo(landlord), 4);

  await server.moveClockTo(await tomorrowAt('08:55'));
  assert.equal(await countTo(landlord), 4);
  await server.moveClockBy(5 * MINUTE);
  assert.match(
    (await textsTo(server, landlord, DIGEST))[0],
    /Unread updates in your inbox: 31\. Open \S+\/app\/inbox$/,
  );
  await server.moveClockBy(DAY + HOUR);
  assert.equal(await countTo(landlord, DIGEST), 1);
  await tenant.post(`${path}/notice`);
  assert.equal(await countTo(landlord), 6);
});

test('sweeps that run together send ten ordinary texts and one digest', async () => {
  const member = await server.signIn();
  await tell(server, member, 'listing_approved', 90);
  await Promise.all([1, 2, 3].map(() => sendSmsCopies(server.services)));
  assert.equal(await countTo(member), 10);
  server.services.clock.moveTo(await tomorrowAt('10:00'));
  await Promise.all([1, 2, 3].map(() => sendDigests(server.services)));
  assert.equal(await countTo(member), 11);
});

test('codes, reminders and each kind of warning are counted apart, and each has a bound', async () => {
  const member = await server.signIn();
  for (const kind of ['listing_approved', 'rent_due', 'scam_warning', 'account_restored'])
    await tell(server, member, kind, 30);
  await tell(server, member, 'account_suspended');
  const counts = [];
  for (const pattern of [/is live/, /is due/, /scam/, /restored/, /suspended/])
    counts.push(await countTo(member, pattern));
  assert.deepEqual(counts, [10, 20, 10, 10, 1]);
  await server.confirm(member);
});

test('no digest goes to someone who has read their inbox, turned alerts off or left', async () => {
  const members = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));
  for (const member of members) await tell(server, member, 'listing_approved', 11);
  await server.moveClockBy(0);
  await members[0].post('/notifications/read');
  await members[1].patch('/me', { smsAlerts: false });
  await members[2].delete('/me');
  await server.moveClockBy(DAY);
  const digests = await Promise.all(members.map((member) => countTo(member, DIGEST)));
  assert.deepEqual(digests, [0, 0, 0, 1]);
});

test('texts and a digest that the provider refused use up no allowance', async (t) => {
  const member = await server.signIn();
  async function afterAnOutage(wait) {
    const send = t.mock.method(server.services.sms, 'send', () =>
      Promise.reject(new Error('Down')),
    );
    await server.moveClockBy(wait);
    send.mock.restore();
    await server.moveClockBy(SMS_TRIES.apart);
    return countTo(member);
  }
  await tell(server, member, 'listing_approved', 12);
  assert.equal(await afterAnOutage(0), 10);
  assert.equal(await afterAnOutage(DAY), 11);
});

test('a warning outlasts an outage, but is not tried for ever', async (t) => {
  async function warningsAfterAnOutageOf(days) {
    const member = await server.signIn();
    const send = t.mock.method(server.services.sms, 'send', () =>
      Promise.reject(new Error('Down')),
    );
    await tell(server, member, 'account_given_back');
    for (let day = 0; day < days; day += 1) {
      if (day > 0) await server.moveClockTo(await tomorrowAt('10:00'));
      for (let tries = 0; tries < SMS_TRIES.most; tries += 1) {
        await server.moveClockBy(SMS_TRIES.apart);
      }
    }
    send.mock.restore();
    await server.moveClockTo(await tomorrowAt('10:00'));
    return countTo(member);
  }
  assert.equal(await warningsAfterAnOutageOf(1), 1);
  assert.equal(await warningsAfterAnOutageOf(3), 0);
});

test('one customer texts a number with no account three times a day', async () => {
  const [pest, landlord, otherPhone] = [
    await server.signIn(),
    await server.signIn(),
    unusedPhone(),
  ];
  const { path } = await addTenancy(server, pest, { otherPhone });
  for (let round = 0; round < 4; round += 1) await pest.put(`${path}/invitation`, { otherPhone });
  await addTenancy(server, landlord, { otherPhone });
  await waitUntil('the last is texted', async () => (await server.smsTo(otherPhone)).length >= 4);
  await server.moveClockBy(0);
  assert.equal((await server.smsTo(otherPhone)).length, 4);
});

test('each switch stops its own topic, and none stops a warning', async () => {
  const member = await server.signIn();
  await Promise.all(
    ['listings', 'services'].map((topic) => member.patch('/me', { smsTopics: { [topic]: false } })),
  );
  assert.deepEqual((await member.get('/me')).smsTopics, { listings: false, services: false });
  await tell(server, member, 'listing_approved', 11);
  await tell(server, member, 'rent_due');
  await server.moveClockBy(DAY);
  assert.deepEqual([await countTo(member), await countTo(member, /is due/)], [1, 1]);

  await member.patch('/me', { smsAlerts: false, smsTopics: { listings: true } });
  for (const kind of ['listing_approved', 'rent_due', 'scam_warning', 'account_restored'])
    await tell(server, member, kind);
  assert.deepEqual([await countTo(member), await countTo(member, /scam|restored/)], [3, 2]);
  await assertRefused(member.request('PATCH', '/me', { smsTopics: { security: false } }), 400);
});

test('a number that may have a new holder is told only that there is news', async () => {
  const member = await server.signIn();
  await server.moveClockBy(200 * DAY);
  await tell(server, member, 'rent_due');
  assert.equal(await countTo(member), 0);
  await server.moveClockBy(DAY);
  assert.deepEqual([await countTo(member), await countTo(member, DIGEST)], [1, 1]);
});
