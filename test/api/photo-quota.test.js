import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { PHOTO_LIMITS, cardPhotoUrl } from '#domain/listings/photos.js';
import { fileForm } from '../../dev/drivers/client.js';
import { fileKeysOf } from '../../server/features/uploads/photo-files.js';
import { addWithinQuota } from '../../server/features/uploads/quota.js';
import { uploads } from '../../server/features/uploads/tables.js';
import { draftListing, uniquePhoto, uploadPhotos } from '../support/listings.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const QUOTA = PHOTO_LIMITS.accountMegabytes * 1e6;

const send = async (user) => user.request('POST', '/uploads', fileForm(await uniquePhoto()));
const setBytes = (url, bytes) =>
  server.db.update(uploads).set({ bytes }).where(eq(uploads.url, url));
const bytesOf = async (url) =>
  (await server.db.select().from(uploads).where(eq(uploads.url, url)))[0].bytes;
const statusesOf = (urls) =>
  Promise.all(urls.map(async (url) => (await server.nobody.request('GET', url)).status));

test('a full account is told what to do, and doing it makes room at once', async () => {
  const owner = await server.signIn();
  const { id, photos } = await draftListing(owner);
  const [large, shared] = photos;
  await owner.post('/listings', { photos: [shared] });
  const [inAForm] = await uploadPhotos(owner, 1);
  await setBytes(large, QUOTA);

  const { message } = await assertRefused(send(owner), 409, { code: 'photo_quota' });
  assert.match(message, /250 MB.*Delete drafts or old listings/);
  assert.deepEqual(await statusesOf([large, shared, inAForm]), [200, 200, 200]);
  assert.equal((await send(await server.signIn())).status, 201);

  await owner.delete(`/listings/${id}`);
  assert.equal((await send(owner)).status, 201);
  assert.deepEqual(await statusesOf([large, shared, inAForm]), [404, 200, 200]);
});

test('uploads that race stop exactly at the quota', async () => {
  const { user } = await server.signIn();
  const added = await Promise.allSettled(
    Array.from({ length: 8 }, (_, index) =>
      addWithinQuota(server.services, user, { url: `/photos/${index}.jpg`, bytes: QUOTA / 2 }),
    ),
  );
  assert.deepEqual(
    added.flatMap(({ reason }) => reason?.code ?? []),
    Array(6).fill('photo_quota'),
  );
});

test('an upload counts for both its files, also one that was stored without its size', async () => {
  const [url, lost] = await uploadPhotos(await server.signIn(), 2);
  const copies = await Promise.all([url, cardPhotoUrl(url)].map((path) => server.nobody.get(path)));
  const { length } = Buffer.concat(copies);
  assert.equal(await bytesOf(url), length);

  await Promise.all(fileKeysOf(lost).map(server.services.files.remove));
  await Promise.all([setBytes(url, null), setBytes(lost, null)]);
  await server.app.sweeps.runAll();
  assert.deepEqual([await bytesOf(url), await bytesOf(lost)], [length, 0]);
});
