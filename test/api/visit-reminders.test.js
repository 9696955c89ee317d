import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { DAY, HOUR, MINUTE, formatInstant, later } from '#domain/basics/time.js';
import { remindAndLapseVisits } from '../../server/features/enquiries/coming-visits.js';
import { notifications } from '../../server/features/notifications/tables.js';
import { agree, startThread, usualTerms } from '../support/enquiries.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer();

// The usual visit is at 11:00.
const EVENING_BEFORE = -17 * HOUR;

async function threadWithVisit() {
  const thread = await startThread(server);
  return { ...thread, visit: await agree(thread, 'visit', (await usualTerms(server)).visit) };
}

const moveTo = async ({ startsAt }, offset) =>
  server.moveClockBy(later(startsAt, offset) - new Date(await server.now()));

const noticesOf = async (person, kind) =>
  (await person.get('/notifications')).items.filter((notice) => notice.kind === kind);

const reminderCount = async (person) => (await noticesOf(person, 'visit_reminder')).length;

async function visitTexts({ user }) {
  await server.moveClockBy(0);
  return (await server.smsTo(user.phoneE164)).filter((text) => /visit/.test(text));
}

test('both sides are reminded of a confirmed visit the evening before, and two hours before', async () => {
  const { owner, seeker, id, visit } = await threadWithVisit();
  for (const [offset, count] of [
    [EVENING_BEFORE - 5 * MINUTE, 0],
    [EVENING_BEFORE, 1],
    [-2 * HOUR - 5 * MINUTE, 1],
    [-2 * HOUR, 2],
    [DAY, 2],
  ]) {
    await moveTo(visit, offset);
    for (const person of [owner, seeker]) {
      assert.equal(await reminderCount(person), count);
      assert.equal((await visitTexts(person)).length, count);
    }
  }
  assert.equal((await noticesOf(owner, 'visit_reminder'))[0].enquiryId, id);
  assert.ok((await visitTexts(seeker))[0].includes(formatInstant(visit.startsAt)));
});

test('after an outage a reminder goes once, and only while it is of use', async () => {
  for (const [backAt, count] of [
    [-8 * HOUR, 0],
    [-HOUR, 1],
    [10 * MINUTE, 0],
  ]) {
    const { seeker, visit } = await threadWithVisit();
    server.services.clock.moveTo(later(visit.startsAt, backAt));
    await Promise.all([1, 2, 3].map(() => remindAndLapseVisits(server.services)));
    assert.equal(await reminderCount(seeker), count);
  }
});

test('a visit confirmed late is texted to its proposer, and gets only the reminder still ahead', async () => {
  const thread = await startThread(server);
  const { visit } = await usualTerms(server);
  await moveTo(visit, -3 * HOUR);
  await agree(thread, 'visit', visit);
  assert.match((await visitTexts(thread.seeker)).join(), /is confirmed/);
  assert.equal(await reminderCount(thread.seeker), 0);
  await moveTo(visit, -2 * HOUR);
  assert.equal(await reminderCount(thread.seeker), 1);
});

test('reminders follow a visit once its move is confirmed, and stop when it is cancelled', async () => {
  const { owner, seeker, path, visit } = await threadWithVisit();
  const moved = await seeker.post(`${path}/visits`, { startsAt: later(visit.startsAt, 2 * DAY) });
  await moveTo(visit, EVENING_BEFORE);
  await owner.post(`/visits/${moved.id}/confirm`);
  await moveTo(visit, -HOUR);
  assert.equal(await reminderCount(seeker), 1);
  await moveTo(moved, EVENING_BEFORE);
  await owner.post(`/visits/${moved.id}/cancel`);
  await moveTo(moved, -HOUR);
  assert.equal(await reminderCount(seeker), 2);
  assert.match((await visitTexts(seeker)).join(), /is cancelled/);
});

test('a reminder says so when the home has gone off the market', async () => {
  const { owner, seeker, listingId, visit } = await threadWithVisit();
  await owner.post(`/listings/${listingId}/close`);
  await moveTo(visit, EVENING_BEFORE);
  assert.match((await visitTexts(seeker)).join(), /off the market/);
});

test('relisting a home that was taken down does not take that out of the reminder', async () => {
  const { owner, seeker, listingId, visit } = await threadWithVisit();
  const staff = await server.staff();
  await staff.post(`/staff/listings/${listingId}/take-down`, { reason: 'The details are false' });
  await owner.post(`/listings/${listingId}/submit`);
  await moveTo(visit, EVENING_BEFORE);
  assert.match((await visitTexts(seeker)).join(), /off the market/);
});

test('a proposed visit lapses at its time, and a confirmed one an hour later', async () => {
  const confirmed = await threadWithVisit();
  const { visit, owner } = confirmed;
  const unanswered = await startThread(server);
  await unanswered.seeker.post(`${unanswered.path}/visits`, { startsAt: visit.startsAt });
  const statusIn = async ({ seeker, path }) => (await seeker.get(path)).visit.status;

  await moveTo(visit, 0);
  assert.deepEqual(
    [await statusIn(unanswered), await statusIn(confirmed)],
    ['lapsed', 'confirmed'],
  );
  await moveTo(visit, HOUR);
  assert.equal(await statusIn(confirmed), 'lapsed');
  assert.deepEqual((await owner.get('/visits')).items, []);
  await assertRefused(owner.request('POST', `/visits/${visit.id}/cancel`), 409);
});

const CLOSINGS = {
  'closes it': ({ owner, path }) => owner.post(`${path}/close`),
  'blocks the seeker': ({ owner, path }) => owner.post(`${path}/block`),
  'deletes the listing': ({ owner, listingId }) => owner.delete(`/listings/${listingId}`),
  async 'deletes the account'({ owner }) {
    await owner.delete('/me');
    for (const column of [notifications.userId, notifications.personId]) {
      assert.equal(await server.db.$count(notifications, eq(column, owner.user.id)), 0);
    }
  },
};

for (const [cause, close] of Object.entries(CLOSINGS)) {
  test(`a thread's coming visits are cancelled when its owner ${cause}`, async () => {
    const thread = await threadWithVisit();
    const { owner, seeker, path, visit } = thread;
    await seeker.post(`${path}/visits`, { startsAt: later(visit.startsAt, DAY) });
    await close(thread);
    const enquiry = await seeker.get(path);
    assert.deepEqual([enquiry.visit.status, enquiry.agreedVisit], ['cancelled', null]);
    await moveTo(visit, -HOUR);
    const texts = await visitTexts(seeker);
    assert.equal(texts.length, 1);
    const name = cause === 'deletes the account' ? 'a Chaabi member' : owner.user.name;
    assert.ok(
      texts[0].includes(`${name} on ${formatInstant(visit.startsAt)} is cancelled`),
      texts[0],
    );
  });
}
