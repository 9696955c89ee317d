import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { DAY } from '#domain/basics/time.js';
import { createLocalSms } from '../../dev/stand-ins/sms.js';
import { notify } from '../../server/features/notifications/notify.js';
import { sendSmsCopies } from '../../server/features/notifications/sms-copies.js';
import { SMS_TRIES } from '../../server/features/notifications/sms-tries.js';
import { notifications } from '../../server/features/notifications/tables.js';
import { startThread } from '../support/enquiries.js';
import { allPages, startServer } from '../support/server.js';

const provider = createLocalSms();
const refusalsTo = new Map();
const sms = {
  ...provider,
  async send(message) {
    if (!refusalsTo.has(message.to)) return provider.send(message);
    refusalsTo.set(message.to, refusalsTo.get(message.to) + 1);
    throw new Error(`Could not reach ${message.to}`);
  },
};
const server = await startServer({ standIns: { sms } });

/** Puts one notice in the inbox for each locality, and texts it. */
const tell = ({ user }, ...localities) =>
  notify(
    server.services,
    localities.map((locality) => ({
      userId: user.id,
      kind: 'listing_approved',
      values: { locality },
    })),
  );

async function copiesTo({ user }) {
  await server.moveClockBy(0);
  return (await server.smsTo(user.phoneE164)).filter((text) => text.startsWith('Chaabi:'));
}

const storedFor = ({ user }) => server.db.$count(notifications, eq(notifications.userId, user.id));

test('the inbox pages newest first, and is read one by one or all at once', async () => {
  const member = await server.signIn();
  const sectors = Array.from({ length: 45 }, (_, index) => `Sector ${index}`);
  await tell(member, ...sectors);
  const items = await allPages(member, '/notifications');
  assert.deepEqual(
    items.map(({ body }) => /Sector \d+/.exec(body)[0]),
    sectors.toReversed(),
  );

  assert.ok((await member.post(`/notifications/${items[3].id}/read`)).readAt);
  assert.deepEqual(await member.get('/notifications/unread'), { count: 44 });
  await member.post('/notifications/read');
  assert.deepEqual(await member.get('/notifications/unread'), { count: 0 });
});

test('a new enquiry is texted once, unless the owner has turned that off', async () => {
  const { owner, seeker, id, listingId, path } = await startThread(server);
  const [notice] = (await owner.get('/notifications')).items;
  assert.deepEqual(
    [notice.kind, notice.enquiryId, notice.listingId],
    ['enquiry_received', id, listingId],
  );
  await seeker.post(`${path}/close`);
  await seeker.post(`/listings/${listingId}/enquiries`);
  const copies = await copiesTo(owner);
  assert.equal(copies.length, 1);
  assert.match(copies[0], /^Chaabi: New enquiry from .+ about your 2 BHK apartment in Whitefield/);

  await owner.patch('/me', { smsAlerts: false });
  await startThread(server, { owner });
  assert.deepEqual(await copiesTo(owner), copies);
});

test('sweeps that run together send each copy once, short and with nothing like a code', async () => {
  const members = await Promise.all(Array.from({ length: 10 }, () => server.signIn()));
  const locality = `Whitefield 560066, 9123456789 ${'and so on '.repeat(60)}`;
  for (const member of members) await tell(member, ...Array(6).fill(locality));
  await Promise.all([1, 2, 3].map(() => sendSmsCopies(server.services)));
  const copies = (await Promise.all(members.map(copiesTo))).flat();
  assert.equal(copies.length, 60);
  assert.match(copies[0], /Your property in Whitefield is verified/);
});

test('a failing provider fails no enquiry, and is tried only so many times', async () => {
  const [lucky, unlucky] = [await server.signIn(), await server.signIn()];
  for (const owner of [lucky, unlucky]) {
    refusalsTo.set(owner.user.phoneE164, 0);
    await startThread(server, { owner });
  }
  assert.deepEqual(await copiesTo(lucky), []);
  refusalsTo.delete(lucky.user.phoneE164);
  for (let wait = 0; wait < SMS_TRIES.most + 2; wait += 1)
    await server.moveClockBy(SMS_TRIES.apart);
  assert.equal((await copiesTo(lucky)).length, 1);
  assert.equal(refusalsTo.get(unlucky.user.phoneE164), SMS_TRIES.most);
  assert.ok(!server.logLines.join('').includes(unlucky.user.phoneE164));
});

test('notifications go with their account, or after 90 days', async () => {
  const [leaver, member] = [await server.signIn(), await server.signIn()];
  await Promise.all([tell(leaver, 'Baner'), tell(member, 'Baner')]);
  await leaver.delete('/me');
  assert.equal(await storedFor(leaver), 0);

  await server.moveClockBy(89 * DAY);
  await tell(member, 'Baner');
  assert.equal(await storedFor(member), 2);
  await server.moveClockBy(DAY);
  assert.equal(await storedFor(member), 1);
});
