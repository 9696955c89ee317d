import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceKm } from '#domain/basics/geo.js';
import { findLocality } from '#domain/localities.js';
import { startBrowser } from '../support/browser.js';
import { uniquePhoto } from '../support/listings.js';
import { addPhotos, file, goToStep, hasUploaded } from '../support/posting.js';

const { server, open } = await startBrowser();

const AD =
  '*2BHK semi furnished* in Sample Greens, Whitefield. 3rd floor of 7, 2 bath, 980 sft. Rent 24k + 2500 maint, dep 2 months. Family only. Call 91234 56789';

const countingTaps = (page) =>
  page.addInitScript(() => {
    window.taps = 0;
    // The trial that comes before each of the finger's taps gets no further than the window.
    document.addEventListener('pointerdown', () => (window.taps += 1), true);
  });

test('a pasted ad and three photos are submitted in 12 taps or fewer, with the owner placing the pin', async () => {
  const owner = await server.signIn();
  const person = await open(owner, '', {
    prepare: countingTaps,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await person.press('Post Property');
  await person.look('ad-empty');
  await person.page.evaluate((text) => navigator.clipboard.writeText(text), AD);
  await person.press('Paste');
  await person.sees(/^We filled in 14 answers/);
  await person.look('ad-pasted');
  await person.press('Next');

  await person.tap(person.field('Address'));
  await person.page.keyboard.type('B 302, Sample Greens');
  await person.press('Next');
  await person.sees('Place the pin on the map');
  await person.look('ad-location');
  const map = await person.field('Map beneath the pin').boundingBox();
  await person.page.mouse.move(map.x + 100, map.y + 100);
  await person.page.mouse.down();
  await person.page.mouse.move(map.x + 130, map.y + 120, { steps: 5 });
  await person.page.mouse.up();
  await person.seesNo('Place the pin on the map');
  await person.press('Next');

  await person.sees('From your ad');
  await person.look('ad-details');
  await person.press('Next');
  await addPhotos(
    person,
    Promise.all([1, 2, 3].map(async (number) => file(`${number}.jpg`, await uniquePhoto()))),
  );
  await hasUploaded(person, 3);
  await person.press('Submit');
  await person.sees('2 BHK apartment in Sample Greens, Whitefield');

  // That includes the Next that was refused for want of a pin.
  assert.equal(await person.page.evaluate(() => window.taps), 10);
  const [{ id }] = (await owner.get('/me/listings?status=pending_verification')).items;
  const listing = await owner.get(`/listings/${id}`);
  const { price, maintenance, deposit, rooms, floor, totalFloors, areaSqft, welcomes } = listing;
  assert.deepEqual(
    [price, maintenance, deposit, rooms, floor, totalFloors, areaSqft, welcomes],
    [24_000, 2500, 48_000, 2, 3, 7, 980, ['families']],
  );
  const fromCentre = distanceKm(listing, findLocality('bangalore', 'Whitefield'));
  assert.ok(fromCentre > 0 && fromCentre < 3, `${fromCentre} km`);
});

test('an ad spares the owner’s answers, refuses a huge paste, and outlasts a reload', async () => {
  const person = await open(await server.signIn(), 'post');
  const isChosen = async (type) =>
    (await person.control(type).getAttribute('aria-checked')) === 'true';
  await person.fill('Paste your ad', 'Lovely and airy');
  await person.sees('We found no facts in this, so it is kept as your description.');
  await person.fill('Paste your ad', 'a'.repeat(10_001));
  await person.sees('This has 10,001 characters. Paste one ad, of at most 10,000.');
  await person.fill('Paste your ad', 'Airy. '.repeat(800));
  await person.sees(/^A description takes 4,000 characters/);
  await person.press('Clear the ad');

  await person.press('Independent house');
  await person.fill('Paste your ad', AD);
  await person.sees('Your ad differs in: Type.');
  await person.look('ad-differs');
  assert.ok(await isChosen('Independent house'));
  await person.press('Use the ad’s answers');
  await person.seesNo('Your ad differs in: Type.');
  assert.ok(await isChosen('Apartment'));

  await person.press('Next');
  await person.press(/^Whitefield$/);
  await person.fill('Address', 'B 302');
  await goToStep(person, 2);
  const marks = person.text('From your ad');
  await person.field('Monthly rent').waitFor();
  const marked = await marks.count();
  await person.fill('Monthly rent', '26000');
  await person.fill('Title', 'My own title');
  await person.choose('Rooms', '3');
  assert.equal(await marks.count(), marked - 2);
  assert.equal(await person.field('Title').inputValue(), 'My own title');

  await person.page.waitForFunction(() => JSON.stringify(localStorage).includes('My own title'));
  await person.page.reload();
  await person.sees('From your ad');
  assert.equal(await person.field('Monthly rent').inputValue(), '26,000');
});
