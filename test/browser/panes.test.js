import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findLocality } from '#domain/localities.js';
import { startBrowser } from '../support/browser.js';
import { uploadPhotos } from '../support/listings.js';
import { WINDOWS } from '../support/screen-checks.js';

const { server, open } = await startBrowser();
const LAPTOP = { viewport: WINDOWS[1440] };

const owner = await server.signIn({ name: 'Sample Owner' });
const photos = await uploadPhotos(owner, 7);
const homeId = await server.addListing(owner, { title: 'Sunny corner flat', photos });

// Far enough apart for a pin each. By price, "Flat 1" comes first.
const BANER = findLocality('pune', 'Baner');
await server.addListings(
  Array.from({ length: 20 }, (_, index) => ({
    cityId: 'pune',
    locality: 'Baner',
    title: `Flat ${index + 1}`,
    price: 21_000 + index * 1000,
    lat: BANER.lat + (Math.floor(index / 4) - 2) * 0.008,
    lng: BANER.lng + ((index % 4) - 1.5) * 0.008,
  })),
);
const BY_PRICE = 'search?cityId=pune&sort=price_asc';

const mapOf = ({ page }) => page.getByLabel('Map of results');
const boxOf = (person, words) => person.text(words).boundingBox();
const addressHas = ({ page }, name, value) =>
  page.waitForURL(({ searchParams }) => searchParams.get(name) === value);
const hasTitle = ({ page }, title) =>
  page.waitForFunction((wanted) => document.title === wanted, `${title} · Chaabi`);

/** Rows are recycled, so the title is looked for afresh on each try. */
const comesIntoView = ({ page }, title) =>
  page.waitForFunction((words) => {
    const line = [...document.querySelectorAll('[dir]')].find((one) => one.textContent === words);
    const { top, bottom } = line?.getBoundingClientRect() ?? {};
    return top > 0 && bottom < innerHeight;
  }, title);

const hasColumns = ({ page }, count) =>
  page.waitForFunction((wanted) => {
    const photoRows = [...document.querySelectorAll('[class*=snap-x]')];
    return new Set(photoRows.map((row) => row.getBoundingClientRect().x)).size === wanted;
  }, count);

test('on a laptop a card marks its pin, a pin shows its card, and the list follows the map', async () => {
  const person = await open(await server.signIn(), BY_PRICE, LAPTOP);
  const pin = (price) => mapOf(person).getByRole('button', { name: price });
  await pin('₹22,000').waitFor();
  await hasTitle(person, 'Homes for rent · All of Pune');
  const [first, second] = [await boxOf(person, 'Flat 1'), await boxOf(person, 'Flat 2')];
  assert.equal(first.y, second.y);
  assert.ok(second.x + second.width <= (await mapOf(person).boundingBox()).x);

  await person.text('Flat 2').hover();
  const marked = mapOf(person).getByRole('img', { name: 'Flat 2, ₹22,000' });
  assert.deepEqual(await marked.boundingBox(), await pin('₹22,000').boundingBox());
  await person.look('panes-results');

  await person.tap(pin('₹35,000'));
  await marked.waitFor({ state: 'detached' });
  const chosen = person.page.getByRole('img', { name: 'Chosen on the map' });
  await comesIntoView(person, 'Flat 15');
  assert.match(await chosen.locator('..').textContent(), /Flat 15/);
  await person.sees('1 property here');
  await person.press('Close');

  await person.press('Zoom in');
  await person.press('Search here');
  await person.seesNo('20 homes for rent');
  const total = parseInt(await person.text(/^\d+ homes for rent$/).textContent(), 10);
  await mapOf(person).getByRole('button').nth(total).waitFor({ state: 'detached' });
  assert.equal(await mapOf(person).getByRole('button').count(), total);
  await person.seesNo('Search here');
});

test('an address is put right, and shows someone of another city the same search and view', async () => {
  const seeker = await server.signIn({ cityId: 'pune' });
  const person = await open(seeker, 'search?priceMin=lots&priceMax=30k&view=globe&sort=nearest');
  await person.sees('10 homes for rent');
  await addressHas(person, 'cityId', 'pune');
  assert.deepEqual([...new URL(person.page.url()).searchParams.keys()].sort(), [
    'cityId',
    'priceMax',
    'purpose',
    'type',
  ]);
  await person.choose('Sort by', 'Highest price');
  await person.press('Show map');
  await addressHas(person, 'view', 'map');
  const address = person.page.url();

  await person.press('Choose a locality');
  await person.page.waitForURL(/locality/);
  await person.page.goBack();
  await mapOf(person).waitFor();
  assert.equal(person.page.url(), address);

  const other = await open(await server.signIn(), address.split('/app/')[1]);
  await other.press('Show list');
  await other.sees('10 homes for rent');
  await other.page.getByRole('radio', { name: 'Highest price', checked: true }).waitFor();
  await addressHas(other, 'view', null);
});

test('the grid mounts few cards, and keeps its place at every width', async () => {
  const person = await open(await server.signIn(), `${BY_PRICE}&view=list`, LAPTOP);
  await person.sees('Flat 3');
  assert.equal(await mapOf(person).count(), 0);
  await person.text('Flat 7').evaluate((title) => title.scrollIntoView({ block: 'center' }));
  await person.sees('Flat 13');
  assert.equal(await person.text('Flat 20').count(), 0);

  for (const [width, columns] of Object.entries({ 390: 1, 820: 2, 1440: 3 })) {
    await person.page.setViewportSize(WINDOWS[width]);
    await hasColumns(person, columns);
    await comesIntoView(person, 'Flat 7');
  }
});

test('a listing has a mosaic, a viewer for the keyboard and a card that stands', async () => {
  const person = await open(await server.signIn(), `listings/${homeId}`, LAPTOP);
  const { page } = person;
  await hasTitle(person, 'Sunny corner flat');
  await person.control('Show all 7 photos').waitFor();
  await person.look('panes-listing');
  const fetched = await page.evaluate(() => [...document.images].map(({ src }) => src));
  assert.deepEqual(
    fetched.filter((src) => src.endsWith('.jpg')),
    [server.url + photos[0]],
  );

  await person.press('Open photo 3');
  await person.sees('3 of 7');
  await page.keyboard.press('ArrowRight');
  await person.sees('4 of 7');
  await person.look('panes-viewer');
  await page.keyboard.press('ArrowLeft');
  await person.sees('3 of 7');
  await page.keyboard.press('Escape');
  await person.seesNo('3 of 7');

  await person.text('Next steps').evaluate((title) => title.scrollIntoView());
  const { y } = await person.control('Contact owner').boundingBox();
  assert.ok(y > 0 && y < 400, `The button is at ${y}`);
  await person.press('Contact owner');
  await person.sees('Enquiry sent');
  await page.setViewportSize(WINDOWS[390]);
  await page.getByRole('complementary').waitFor({ state: 'detached' });
  await person.sees(/numbers left today$/);
});

test('a mosaic is filled by however few photos there are', async () => {
  const person = await open(owner, 'profile', LAPTOP);
  await person.sees('Sample Owner');
  for (const count of [0, 1, 2, 4]) {
    const title = `Draft with ${count} photos`;
    const { id } = await owner.post('/listings', {
      title,
      photos: await uploadPhotos(owner, count),
    });
    await person.follow(`listings/${id}`);
    await person.sees(title);
    const tiles = person.page
      .getByRole('button', { name: /^Open photo/ })
      .filter({ visible: true });
    assert.equal(await tiles.count(), count);
    await person.look(`panes-mosaic-${count}`);
  }
});

test('a guest on a laptop has the grid alone, and is asked to sign in for the map', async () => {
  const asked = [];
  const prepare = (page) => page.on('request', (request) => asked.push(request.url()));
  const guest = await open(server.nobody, `${BY_PRICE}&view=map`, { ...LAPTOP, prepare });
  await guest.sees('Flat 3');
  await hasColumns(guest, 3);
  await guest.press('Show map');
  await guest.control('Send code').waitFor();
  assert.deepEqual(
    asked.filter((url) => url.includes('/pins')),
    [],
  );
});
