import assert from 'node:assert/strict';
import { test } from 'node:test';
import { arrayContains, eq, sql } from 'drizzle-orm';
import { createRandom } from '../../dev/tools/random.js';
import { findReusedPhotos } from '../../server/features/flags/photos.js';
import { listings } from '../../server/features/listings/tables.js';
import { uploads } from '../../server/features/uploads/tables.js';
import { countRowsRead } from '../support/database-work.js';
import { startServer } from '../support/server.js';
import {
  bandsOfCopy,
  randomBands,
  showInListings,
  storeFingerprints,
} from '../support/store-fingerprints.js';

const server = await startServer();
const { db, services } = server;
const random = createRandom('reused photos');
const newOwner = async () => (await server.signIn()).user;

let ticks = 0;
const clock = { now: () => new Date((ticks += 1)) };

const uploadCopies = (owner, picture, length) =>
  storeFingerprints(
    db,
    owner.id,
    Array.from({ length }, () => bandsOfCopy(random, picture)),
    clock,
  );

test('a look-up reads no more for hundreds of copies, whoever has them and wherever they are', async () => {
  const picture = randomBands(random);
  const [first, copier, asker] = [await newOwner(), await newOwner(), await newOwner()];
  const [original] = await uploadCopies(first, picture, 1);
  await showInListings(db, first, [original]);
  const photos = await uploadCopies(asker, picture, 20);
  const lookUp = async (services) => {
    const reused = await findReusedPhotos(services, [{ photos, ownerId: asker.id }]);
    assert.deepEqual(
      photos.map((url) => reused.get(url).otherUrl),
      Array(20).fill(original),
    );
  };
  const withFew = await countRowsRead(services, lookUp);

  for (const owner of [copier, asker]) {
    await uploadCopies(owner, picture, 50);
    await showInListings(db, owner, await uploadCopies(owner, picture, 50));
    await showInListings(db, owner, await uploadCopies(owner, picture, 50), { isWaiting: true });
  }
  assert.ok(withFew >= photos.length);
  assert.equal(await countRowsRead(services, lookUp), withFew);
});

test('the flag follows its rule through any run of uploads, approvals and removals', async () => {
  const owners = [await newOwner(), await newOwner(), await newOwner()];
  const pictures = Array.from({ length: 6 }, () => randomBands(random));
  let photos = [];
  const change = ({ url }, changes) =>
    db
      .update(listings)
      .set(changes)
      .where(arrayContains(listings.photos, [url]));
  const NEXT = {
    async unused(photo) {
      await showInListings(db, photo.owner, [photo.url], { isWaiting: true });
      photo.state = 'waiting';
    },
    async waiting(photo) {
      await change(photo, { approved: sql`jsonb_build_object('photos', ${listings.photos})` });
      photo.state = 'approved';
    },
    async approved(photo) {
      await change(photo, { deletedAt: clock.now() });
      photo.state = 'released';
    },
    async released(photo) {
      await db.delete(uploads).where(eq(uploads.url, photo.url));
      photos = photos.filter((other) => other !== photo);
    },
  };
  const castsDoubtOn = (photo) => (other, index) =>
    other.picture === photo.picture &&
    other.owner !== photo.owner &&
    (other.state === 'approved' || (other.state === 'waiting' && index < photos.indexOf(photo)));

  for (let step = 0; step < 120; step += 1) {
    if (step % 4 === 0) {
      const [owner, picture] = [random.pick(owners), random.pick(pictures)];
      const [url] = await uploadCopies(owner, picture, 1);
      photos.push({ url, owner, picture, state: 'unused' });
    } else {
      const photo = random.pick(photos);
      await NEXT[photo.state](photo);
    }
    const asked = photos.map(({ url, owner }) => ({ photos: [url], ownerId: owner.id }));
    const reused = await findReusedPhotos(services, asked);
    for (const photo of photos) {
      const rivals = photos.filter(castsDoubtOn(photo));
      const best = rivals.find(({ state }) => state === 'approved') ?? rivals[0];
      assert.equal(reused.get(photo.url)?.otherUrl, best?.url, `step ${step}`);
    }
  }
});
