import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { distanceKm } from '#domain/basics/geo.js';
import { findLocality } from '#domain/localities.js';
import { drawPicture } from '../../dev/pictures/index.js';
import { startBrowser } from '../support/browser.js';
import {
  approve,
  draftListing,
  noise,
  postListing,
  reject,
  uniquePhoto,
} from '../support/listings.js';
import { addPhotos, file, goToStep, hasUploaded } from '../support/posting.js';

const { server, open } = await startBrowser();
const staff = await server.staff();

const photosOf = (...scenes) =>
  Promise.all(scenes.map(async (scene) => file(`${scene}.jpg`, await drawPicture(scene, 1))));

async function openAtStep(owner, { id }, step) {
  const person = await open(owner, `post?id=${id}`);
  await goToStep(person, step);
  return person;
}

const listingsOf = async (owner, status) =>
  (await owner.get(`/me/listings?status=${status}`)).items;

const idsInSearch = async (locality) =>
  (await staff.get(`/listings?cityId=bangalore&purpose=rent&locality=${locality}`)).items.map(
    ({ id }) => id,
  );

test('acceptance 2: a posted apartment is pending, and once approved is in search as verified', async () => {
  const owner = await server.signIn();
  const person = await open(owner, 'post');
  await person.press('Next');
  await person.sees('Choose a property type');
  await person.press('Apartment');
  await person.look('posting-type');
  await person.press('Next');

  await person.fill('Locality', 'indranagr');
  await person.look('posting-location-suggestions');
  await person.press(/^Indiranagar$/);
  await person.fill('Address', '12, 5th Main');
  await person.control('Use my location').scrollIntoViewIfNeeded();
  await person.look('posting-location-pinned');
  await person.press('Next');

  await person.fill('Monthly rent', '25,000.50');
  await person.press('Next');
  await person.sees('Choose the number of bedrooms');
  await person.sees('Enter whole rupees, without paise');
  await person.look('posting-details-errors');
  await person.choose('Rooms', '2');
  await person.fill('Area', '1,200 sq ft');
  await person.fill('Monthly rent', 'Rs. 25,000/-');
  await person.press('Lift');
  await person.look('posting-details-filled');
  await person.press('Next');

  await person.look('posting-photos-empty');
  await addPhotos(person, photosOf('living', 'kitchen', 'bedroom'));
  await hasUploaded(person, 3);
  await person.look('posting-photos-filled');
  await person.press('Submit');
  await person.page.getByRole('tab', { name: /^Pending/, selected: true }).waitFor();
  await person.sees('2 BHK apartment in Indiranagar');

  const [listing] = await listingsOf(owner, 'pending_verification');
  assert.deepEqual([listing.price, listing.areaSqft, listing.amenities], [25_000, 1200, ['lift']]);
  assert.equal(distanceKm(listing, findLocality('bangalore', 'Indiranagar')), 0);

  const reviewer = await open(staff, 'staff');
  await reviewer.press(/2 BHK apartment in Indiranagar/);
  const approving = reviewer.page.waitForResponse(/approve$/);
  await reviewer.press('Approve');
  await approving;

  const seeker = await open(await server.signIn(), 'search?purpose=rent&locality=Indiranagar');
  await seeker.sees(/₹25,000/);
  await seeker.sees('Verified');
});

test('acceptance 3: a submission with 2 photos is blocked', async () => {
  const owner = await server.signIn();
  const person = await openAtStep(owner, await draftListing(owner, { photos: [] }), 4);
  await addPhotos(person, photosOf('living', 'kitchen'));
  await hasUploaded(person, 2);
  await person.press('Submit');
  await person.sees('Add at least 3 photos');
  assert.deepEqual(await listingsOf(owner, 'pending_verification'), []);
});

test('acceptance 5: a new price on a live listing moves it to Pending and out of search', async () => {
  const owner = await server.signIn();
  await server.addListings(
    Array.from({ length: 40 }, (_, index) => ({ price: 26_000 + 250 * index })),
  );
  const listing = await approve(staff, (await postListing(owner)).id);
  const person = await openAtStep(owner, listing, 3);
  await person.fill('Monthly rent', '32k');
  await person
    .text(/asking prices/)
    .first()
    .scrollIntoViewIfNeeded();
  await person.look('posting-details-market');
  await person.press('Save changes');
  await person.sees('This needs verifying again');
  await person.look('posting-reverification');
  assert.ok((await idsInSearch('Whitefield')).includes(listing.id));

  await person.press('Save and re-verify');
  await person.page.getByRole('tab', { name: /^Pending/, selected: true }).waitFor();
  await person.sees(/₹32,000/);
  assert.ok(!(await idsInSearch('Whitefield')).includes(listing.id));
});

test('photos are shrunk and turned upright, a bad one is named, and a failed one alone is retried', async () => {
  const owner = await server.signIn();
  const draft = await draftListing(owner, { photos: [] });
  const person = await openAtStep(owner, draft, 4);
  await person.page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    window.sentBytes = [];
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) window.sentBytes.push(body.get('file').size);
      return send.call(this, body);
    };
  });
  await person.page.route('**/uploads', (route) => route.abort(), { times: 1 });
  const sideways = noise(2400, 1800)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 0/1' } });
  await addPhotos(person, [
    file('hall.jpg', await uniquePhoto()),
    file('damaged.jpg', Buffer.from('not a photo')),
    file('untyped', await uniquePhoto(), 'application/octet-stream'),
    file('portrait.jpg', await sideways.jpeg().toBuffer()),
  ]);
  await hasUploaded(person, 3);
  await person.sees('Could not read damaged.jpg');
  await person.sees('Could not upload hall.jpg');
  await person.seesNo("You're offline");
  await person.press('Submit');
  await person.sees('Retry or remove the photos that did not upload');
  await person.look('posting-photos-failed');

  await person.press('Retry');
  await hasUploaded(person, 1);
  const sentBytes = await person.page.evaluate(() => window.sentBytes);
  assert.equal(sentBytes.length, 4);
  assert.ok(Math.max(...sentBytes) <= 500_000);

  await person.press('Photo 3');
  await person.press('Make it the cover');
  await person.press('Save draft');
  await person.sees('Draft saved');
  const { photos } = await owner.get(`/listings/${draft.id}`);
  const cover = await sharp(await owner.get(photos[0])).metadata();
  assert.deepEqual([photos.length, cover.width / cover.height, cover.exif], [3, 0.75, undefined]);
});

test('a plot for sale keeps its dragged pin and square yards through leaving, a restart and no network', async () => {
  const owner = await server.signIn({ cityId: 'pune' });
  const baner = findLocality('pune', 'Baner');
  const person = await open(owner, 'post', {
    permissions: ['geolocation'],
    geolocation: { latitude: baner.lat, longitude: baner.lng },
  });
  await person.press('Sale');
  await person.press(/^Plot$/);
  await person.press('Next');
  await person.press('Use my location');
  await person.page.locator('input[value="Baner"]').waitFor();
  await person.fill('Address', 'Survey 41');
  const map = person.field('Map beneath the pin');
  await map.dragTo(map, {
    sourcePosition: { x: 150, y: 60 },
    targetPosition: { x: 100, y: 60 },
    steps: 5,
  });
  await person.press('Next');
  await person.fill('Area', '200');
  await person.press('sq yd');
  await person.sees('That is 1,800 sq ft');
  await person.fill('Price', '85L');
  await person.seesNo('Bedrooms');

  await person.press('Back');
  await person.sees('Your unsaved changes are kept on this phone');
  await person.page.waitForFunction(() => JSON.stringify(localStorage).includes('85L'));
  await person.visit('post');
  await person.sees('Carry on where you left off');
  await person.goOffline();
  await person.sees("You're offline");
  assert.ok(await person.control('Save draft').isDisabled());
  await person.look('posting-details-offline');
  await person.goOnline();
  await person.press('Save draft');
  await person.sees('Draft saved');

  const [draft] = await listingsOf(owner, 'draft');
  assert.deepEqual(
    [draft.purpose, draft.locality, draft.areaSqft, draft.price],
    ['sale', 'Baner', 1800, 85_00_000],
  );
  assert.ok(draft.lng > baner.lng && distanceKm(draft, baner) < 2);
});

test('a rejected listing is mended and resubmitted, even if the first try is cut off', async () => {
  const owner = await server.signIn();
  const listing = await reject(staff, (await postListing(owner)).id, 'The rent is missing a zero');
  const person = await openAtStep(owner, listing, 3);
  await person.sees('The rent is missing a zero');
  await person.fill('Monthly rent', '1.25 lakh');
  await person.press('Next');
  await person.look('posting-photos-rejected');
  await person.page.route('**/submit', (route) => route.abort(), { times: 1 });
  await person.press('Resubmit');
  await person.sees('The connection dropped. Try again.');
  await person.press('Resubmit');
  await person.sees('Sent for verification');
  assert.equal((await listingsOf(owner, 'pending_verification'))[0].price, 1_25_000);
});

test('a closed listing is relisted by its owner, and by nobody else', async () => {
  const owner = await server.signIn();
  const listing = await owner.post(`/listings/${await server.addListing(owner)}/close`);
  const stranger = await openAtStep(await server.signIn(), listing, 1);
  await stranger.sees('Not allowed');

  const person = await openAtStep(owner, listing, 4);
  await person.press('Relist');
  await person.sees('Sent for verification');
  assert.equal((await listingsOf(owner, 'pending_verification'))[0].id, listing.id);
});
