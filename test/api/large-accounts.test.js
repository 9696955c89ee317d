import assert from 'node:assert/strict';
import { test } from 'node:test';
import { and, eq, isNotNull } from 'drizzle-orm';
import { CLEARED_AT_ONCE, finishClearing } from '../../server/features/accounts/belongings.js';
import { accountsToClear } from '../../server/features/accounts/tables.js';
import { enquiries } from '../../server/features/enquiries/tables.js';
import { listings } from '../../server/features/listings/tables.js';
import { notifications } from '../../server/features/notifications/tables.js';
import { uploads } from '../../server/features/uploads/tables.js';
import { conflict } from '../../server/plumbing/errors.js';
import { fillLargeAccount } from '../support/large-account.js';
import { postListing } from '../support/listings.js';
import { assertRefused, startServer } from '../support/server.js';

const COUNT = CLEARED_AT_ONCE + 1;

const server = await startServer();
const { db, services } = server;
const staff = await server.staff();

async function largeAccount() {
  const [owner, seeker] = [await server.signIn(), await server.signIn()];
  const { id } = owner.user;
  await fillLargeAccount(services, { owner: owner.user, seeker: seeker.user, count: COUNT });
  const countsOf = async () => ({
    addresses: await db.$count(
      listings,
      and(eq(listings.ownerId, id), isNotNull(listings.address)),
    ),
    openThreads: await db.$count(
      enquiries,
      and(eq(enquiries.ownerId, id), eq(enquiries.status, 'open')),
    ),
    photos: await db.$count(uploads, eq(uploads.ownerId, id)),
    notices: await db.$count(notifications, eq(notifications.userId, id)),
    seekersNotices: await db.$count(notifications, eq(notifications.userId, seeker.user.id)),
  });
  return { owner, seeker, countsOf };
}

const CLEARED = { addresses: 0, openThreads: 0, photos: COUNT, notices: 0, seekersNotices: COUNT };

test('a large account is out of everyone’s reach before its first batch is cleared', async () => {
  const { owner, seeker, countsOf } = await largeAccount();
  const waiting = await postListing(owner);
  const [thread] = (await seeker.get('/enquiries')).items;
  const { id, cityId, purpose } = await seeker.get(`/listings/${thread.listing.id}`);
  const found = async () =>
    (await seeker.get(`/listings?cityId=${cityId}&purpose=${purpose}`)).total;
  assert.ok((await found()) > 0);

  await owner.delete('/me');
  assert.equal((await countsOf()).openThreads, COUNT);
  await assertRefused(owner.request('GET', '/me'), 401);
  assert.equal(await found(), 0);
  assert.deepEqual((await staff.get('/staff/listings')).items, []);
  await assertRefused(seeker.request('GET', `/listings/${id}`), 404);
  for (const request of [
    seeker.request('POST', `/enquiries/${thread.id}/messages`, { text: 'Hello?' }),
    seeker.request('POST', `/listings/${id}/reveal-phone`),
    staff.request('POST', `/listings/${id}/enquiries`, { text: 'Is it free?' }),
    staff.request('POST', `/staff/listings/${waiting.id}/approve`, { version: waiting.version }),
  ]) {
    await assertRefused(request, 409, { code: 'account_deleted' });
  }

  await Promise.all([finishClearing(services), finishClearing(services)]);
  assert.deepEqual(await countsOf(), CLEARED);
  assert.equal((await seeker.get(`/listings/${id}`)).status, 'closed');
  await assertRefused(server.nobody.request('GET', waiting.photos[0]), 404);
});

test('clearing that is cut short at any point is finished later, and tells nobody twice', async () => {
  const { owner, countsOf } = await largeAccount();
  await owner.delete('/me');
  const killedAfter = (batches) => ({
    throwIfAborted() {
      if ((batches -= 1) === 0) throw new Error('Killed');
    },
  });

  await assert.rejects(finishClearing({ ...services, stopping: killedAfter(1) }), /Killed/);
  const { openThreads } = await countsOf();
  assert.ok(openThreads > 0 && openThreads < COUNT);
  for (const batches of [5, 10, 15, 20]) {
    await assert.rejects(finishClearing({ ...services, stopping: killedAfter(batches) }), /Killed/);
  }

  await finishClearing(services);
  assert.deepEqual(await countsOf(), CLEARED);
  assert.equal(await db.$count(accountsToClear), 0);
});

test('a large account whose deletion is refused loses nothing', async (t) => {
  const { owner, countsOf } = await largeAccount();
  const before = await countsOf();
  services.features.push({
    on: { accountDeleted: () => Promise.reject(conflict('busy', 'Not now')) },
  });
  t.after(() => services.features.pop());

  await assertRefused(owner.request('DELETE', '/me'), 409);
  await finishClearing(services);
  assert.deepEqual(await countsOf(), before);
  assert.ok((await owner.get('/listings?cityId=bangalore&purpose=rent')).total > 0);
});
