import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inArray } from 'drizzle-orm';
import sharp from 'sharp';
import { fileForm } from '../../dev/drivers/client.js';
import { drawPicture } from '../../dev/pictures/index.js';
import { fingerprints } from '../../server/features/flags/tables.js';
import { approve, draftListing, postListing, uploadPhotos } from '../support/listings.js';
import { allPages, startServer } from '../support/server.js';

const server = await startServer();
const staff = await server.staff();

const queued = async ({ id }) =>
  (await allPages(staff, '/staff/listings')).find((listing) => listing.id === id);
const flagsOf = async (listing) => (await queued(listing)).flags;

async function showing(owner, bytes) {
  const { url } = await owner.post('/uploads', fileForm(bytes));
  return { photos: [url, ...(await uploadPhotos(owner, 2))] };
}
const postShowing = async (owner, bytes) => postListing(owner, await showing(owner, bytes));

test("a resized, recompressed copy of another owner's photo is flagged, and decides nothing", async () => {
  const picture = await drawPicture('living', 'flags');
  const original = await postShowing(await server.signIn(), picture);
  const shrunk = await sharp(picture).resize(500).webp({ quality: 40 }).toBuffer();
  const copy = await postShowing(await server.signIn(), shrunk);
  const alike = await postShowing(await server.signIn(), await drawPicture('living', 'other'));

  assert.deepEqual(await flagsOf(original), []);
  assert.deepEqual(await flagsOf(alike), []);
  const { flags, evidence } = await queued(copy);
  assert.deepEqual(flags, ['reused_photo']);
  assert.deepEqual(evidence.reusedPhotos, [
    { url: copy.photos[0], otherUrl: original.photos[0], otherListingId: original.id },
  ]);
  assert.equal(copy.flags, undefined);
  assert.equal((await approve(staff, copy.id)).status, 'live');
  assert.deepEqual(await flagsOf(original), ['reused_photo']);
});

test("one's own photos, private drafts, blank pictures and deleted accounts raise nothing", async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  const picture = await drawPicture('kitchen', 'flags', 400);
  await draftListing(other, await showing(other, picture));
  const first = await approve(staff, (await postShowing(owner, picture)).id);
  assert.deepEqual(await flagsOf(await postShowing(owner, picture)), []);

  const blank = (background) =>
    sharp({ create: { width: 200, height: 150, channels: 3, background } })
      .png()
      .toBuffer();
  await postShowing(owner, await blank('red'));
  assert.deepEqual(await flagsOf(await postShowing(other, await blank('blue'))), []);

  await owner.delete('/me');
  assert.equal(await server.db.$count(fingerprints, inArray(fingerprints.url, first.photos)), 0);
  assert.deepEqual(await flagsOf(await postShowing(other, picture)), []);
});

test('a price far below the market view is flagged, until it is mended', async () => {
  const owner = await server.signIn();
  assert.deepEqual(await flagsOf(await postListing(owner, { type: 'house', price: 2000 })), []);
  await server.addListings(
    [28, 29, 30, 30, 31, 32].map((thousands) => ({ price: thousands * 1000 })),
  );
  const listing = await postListing(owner, { price: 12_000 });
  const { flags, evidence } = await queued(listing);
  assert.deepEqual(flags, ['low_price']);
  assert.ok(Math.abs(evidence.marketMid - 30_000) < 1000);
  await owner.patch(`/listings/${listing.id}`, { price: 25_000 });
  assert.deepEqual(await flagsOf(listing), []);
});

test('a price that suits the locality is flagged when it is far below its own society', async () => {
  const owner = await server.signIn();
  const house = { type: 'house', price: 30_000 };
  const inSociety = { ...house, society: 'Palm Meadows' };
  await server.addListings(Array(8).fill(house));
  await server.addListings(Array(3).fill({ ...inSociety, price: 80_000, areaSqft: 1100 }));
  assert.deepEqual(await flagsOf(await postListing(owner, inSociety)), ['low_price']);
  assert.deepEqual(await flagsOf(await postListing(owner, house)), []);
});

test('an owner is flagged from their sixth live or pending listing', async () => {
  const owner = await server.signIn();
  const [first] = await server.addListings(Array(5).fill({ ownerId: owner.user.id }));
  const sixth = await postListing(owner);
  assert.deepEqual(await flagsOf(sixth), ['many_listings']);
  await owner.post(`/listings/${first}/close`);
  assert.deepEqual(await flagsOf(sixth), []);
});

test('a number or brokerage is flagged in the queue, and reported when edited in later', async () => {
  const owner = await server.signIn();
  const listing = await postListing(owner, { description: 'Society office: 98450 12345' });
  assert.deepEqual(await flagsOf(listing), ['suspect_text']);
  await approve(staff, listing.id);
  const edit = (changes) => owner.patch(`/listings/${listing.id}`, changes);

  await edit({ title: 'Bright flat, no brokerage' });
  assert.deepEqual(await allPages(staff, '/staff/reports'), []);
  await edit({ description: 'Call 99000 11223' });
  assert.equal((await edit({ title: 'Bright flat, 15 days brokerage' })).status, 'live');
  const [report, ...others] = await allPages(staff, '/staff/reports');
  assert.deepEqual([report.reason, report.listingId, others], ['edited_text', listing.id, []]);
  assert.match(report.note, /9900011223.*brokerage/);
});

test('a number edited into a live listing is read by its owner and staff alone', async () => {
  const [owner, seeker] = [await server.signIn(), await server.signIn()];
  const id = await server.addListing(owner, { cityId: 'faridabad', locality: 'Sector 15' });
  const path = `/listings/${id}`;
  await seeker.put(`/shortlist/${id}`);
  const thread = await seeker.post(`${path}/enquiries`);
  const wordsOf = ({ title, description }) => ({ title, description });

  const typed = { title: 'Flat, call 99000 11223', description: 'Or 98450-12345 after six' };
  await owner.patch(path, { ...typed, title: 'Flat, call 99000 11224' });
  await owner.patch(path, { title: typed.title });
  assert.equal((await owner.patch(path, { furnishing: 'full' })).status, 'live');

  assert.deepEqual(wordsOf(await seeker.get(path)), {
    title: 'Flat, call [hidden]',
    description: 'Or [hidden] after six',
  });
  const search = '/listings?cityId=faridabad&purpose=rent';
  for (const page of [path, search, '/shortlist', `/enquiries/${thread.id}`]) {
    const shown = JSON.stringify(await seeker.get(page));
    assert.match(shown, /call \[hidden\]/, page);
    assert.doesNotMatch(shown, /99000 11223|98450-12345/, page);
  }

  const report = (await allPages(staff, '/staff/reports')).find((item) => item.listingId === id);
  assert.match(report.note, /9900011223/);
  const [own] = (await owner.get('/me/listings')).items;
  for (const listing of [own, await owner.get(path), await staff.get(path), report.listing]) {
    assert.deepEqual(wordsOf(listing), typed);
  }
});

test('a phone number cannot be published as the locality', async () => {
  const owner = await server.signIn();
  const path = `/listings/${await server.addListing(owner)}`;
  const { status, body } = await owner.request('PATCH', path, { locality: 'Call 98765 43210' });
  assert.equal(status, 400);
  assert.match(body.error.fields.locality, /phone numbers/);
  await owner.patch(path, { locality: 'HSR Layout Sector 7 560102' });
});
